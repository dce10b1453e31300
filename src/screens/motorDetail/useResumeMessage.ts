import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../stores/hooks';
import { selectSensor } from '../../stores/sensors/selectors';
import { useFormatters } from '../common/useFormatters';
import { useNow } from '../common/useNow';

/** Returns the sentence that says when hourly readings resume after a repair. */
export function useResumeMessage(sensorId: string): string {
  const { t } = useTranslation('motorDetail');
  const { formatDayAndTime } = useFormatters();
  const nowMs = useNow();
  const nextReportAt = useAppSelector((state) => selectSensor(state, sensorId)?.nextReportAt);

  return nextReportAt && Date.parse(nextReportAt) > nowMs
    ? t('repair.resumeAt', { time: formatDayAndTime(nextReportAt, nowMs) })
    : t('repair.resumeUnknown');
}
