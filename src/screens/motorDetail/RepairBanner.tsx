import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { isSensorOverdue } from '../../models/motorCondition';
import { isIntervalChangePending } from '../../models/reportInterval';
import type { Motor } from '../../stores/api/generatedApi';
import { useSensor } from '../../stores/sensors/hooks';
import { useFormatters } from '../common/useFormatters';
import { useNow } from '../common/useNow';
import { useResumeMessage } from './useResumeMessage';

interface RepairBannerProps {
  motor: Motor;
  sensorId: string;
  onExitRepair: () => void;
}

/** Shown during a repair, and afterwards until the sensor is back on hourly readings. */
export function RepairBanner({ motor, sensorId, onExitRepair }: RepairBannerProps) {
  const { t } = useTranslation(['motorDetail', 'motors']);
  const { formatDuration } = useFormatters();
  const nowMs = useNow();
  const sensor = useSensor(sensorId).data;
  const resumeMessage = useResumeMessage(sensorId);

  if (motor.repairStartedAt !== null) {
    const duration = formatDuration(nowMs - Date.parse(motor.repairStartedAt));
    return (
      <Banner
        tone="repair"
        icon="wrench"
        title={t('motors:row.inRepair', { duration })}
        message={t('repair.bannerMessage')}
        action={{ label: t('repair.exit'), variant: 'secondary', onPress: onExitRepair }}
        testID="repair-banner"
      />
    );
  }
  if (!sensor || !isIntervalChangePending(sensor) || isSensorOverdue(motor, nowMs)) return null;
  return <Banner icon="timer-sand" title={t('repair.resumeTitle')} message={resumeMessage} />;
}
