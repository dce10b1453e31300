import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { CONDITION_APPEARANCE } from '../../components/conditionAppearance';
import { isSensorOverdue } from '../../models/motorCondition';
import type { Motor } from '../../stores/api/generatedApi';
import { useFormatters } from '../shared/useFormatters';
import { useNow } from '../shared/useNow';

/** Says that the motor's sensor has stopped reporting. Renders nothing while it reports. */
export function OverdueSensorBanner({ motor }: { motor: Motor }) {
  const { t } = useTranslation(['motorDetail', 'common']);
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const nowMs = useNow();
  const { sensor, sensorId } = motor;
  if (!sensor || !sensorId || !isSensorOverdue(motor, nowMs)) return null;

  return (
    <Banner
      tone="warning"
      icon={CONDITION_APPEARANCE.noRecentData.icon}
      title={t('common:status.noRecentData')}
      message={
        sensor.lastReportAt
          ? t('overdue.message', { age: formatAge(sensor.lastReportAt, nowMs) })
          : t('overdue.neverReported')
      }
      action={{
        label: t('overdue.action'),
        variant: 'secondary',
        onPress: () => navigation.navigate('SensorDetail', { sensorId }),
      }}
      testID="overdue-sensor-banner"
    />
  );
}
