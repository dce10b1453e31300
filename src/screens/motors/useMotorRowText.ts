import { useTranslation } from 'react-i18next';
import { getLearningProgress } from '../../models/learningProgress';
import { isSensorOverdue, type MotorCondition } from '../../models/motorCondition';
import type { Motor } from '../../stores/api/generatedApi';
import { useFormatters } from '../common/useFormatters';
import { useLearningText } from '../common/useLearningText';

/** Returns the line under a motor's name, which gives the reason for its `condition`. */
export function useMotorRowText(motor: Motor, condition: MotorCondition, nowMs: number): string {
  const { t } = useTranslation(['motors', 'common']);
  const format = useFormatters();
  const { formatTimeLeft } = useLearningText(nowMs);
  const { latestReading, repairStartedAt, sensor } = motor;

  if (condition === 'noSensor' || condition === 'notMounted') {
    return t(`row.${condition}`);
  }
  if (isSensorOverdue(motor, nowMs)) {
    const noRecentData = t('common:status.noRecentData');
    if (!sensor?.lastReportAt) return noRecentData;
    const age = format.formatAge(sensor.lastReportAt, nowMs);
    return condition === 'noRecentData' ? t('row.lastReport', { age }) : `${noRecentData} · ${age}`;
  }
  if (repairStartedAt !== null) {
    return t('row.inRepair', {
      duration: format.formatDuration(nowMs - Date.parse(repairStartedAt)),
    });
  }
  const progress = condition === 'learning' && getLearningProgress(motor, nowMs);
  if (progress) {
    const stage = motor.relearning ? t('relearning') : t(`common:stage.${progress.stage}`);
    return `${stage} · ${formatTimeLeft(progress)}`;
  }
  if (latestReading === null) {
    return t('row.noReading');
  }
  const value = latestReading.running
    ? format.formatQuantity('vibration', latestReading.vibRmsMmS)
    : t('stopped');
  return `${value} · ${format.formatAge(latestReading.takenAt, nowMs)}`;
}
