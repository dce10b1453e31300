import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import {
  PREDICTIVE_STAGE_DURATION_MS,
  type LearningProgress,
  type LearningStep,
} from '../../models/learningProgress';
import { useFormatters } from './useFormatters';

/** Returns the functions that describe learning progress at `nowMs` in the user's language. */
export function useLearningText(nowMs: number) {
  const { t } = useTranslation('motorDetail');
  const format = useFormatters();
  const predictiveDuration = format.formatDuration(PREDICTIVE_STAGE_DURATION_MS);

  function formatTimeLeft({ isPaused, timeLeftMs }: LearningProgress): string {
    return isPaused ? t('learning.paused') : format.formatTimeLeft(nowMs + timeLeftMs, nowMs);
  }

  function formatEstimatedStart(startMs: number): string {
    const dayOffset = differenceInCalendarDays(startMs, nowMs);
    if (dayOffset === 0) return t('learning.fromToday');
    if (dayOffset === 1) return t('learning.fromTomorrow');
    return t('learning.from', { date: format.formatDate(startMs) });
  }

  /** The short caption under a segment of the stepper. */
  function formatStepCaption(step: LearningStep, progress: LearningProgress): string {
    if (step.state === 'done') return t('learning.done');
    if (step.stage === 'full') {
      const date = format.formatDate(step.startMs);
      return t(step.state === 'current' ? 'learning.since' : 'learning.from', { date });
    }
    return step.state === 'current' ? formatTimeLeft(progress) : predictiveDuration;
  }

  /** The start and the length of a step. */
  function formatStepSchedule(step: LearningStep, progress: LearningProgress): string {
    if (step.state === 'done') return t('learning.done');
    if (step.stage === 'full') {
      const date = format.formatDate(step.startMs);
      return t(step.state === 'current' ? 'learning.alertsSince' : 'learning.alertsStart', {
        date,
      });
    }
    if (step.state === 'upcoming') {
      return `${formatEstimatedStart(step.startMs)} · ${predictiveDuration}`;
    }
    const time = format.formatDayAndTime(step.startMs, nowMs);
    return `${t('learning.started', { time })} · ${formatTimeLeft(progress)}`;
  }

  return { formatTimeLeft, formatStepCaption, formatStepSchedule };
}
