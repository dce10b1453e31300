import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { CONDITION_APPEARANCE } from '../../components/conditionAppearance';
import { isSensorOverdue } from '../../models/motorCondition';
import type { Motor, MotorSensor } from '../../stores/api/generatedApi';
import { useFormatters } from '../common/useFormatters';
import { useNow } from '../common/useNow';

/** Says that the motor's sensor has stopped reporting. Renders nothing while it reports. */
export function OverdueSensorBanner({ motor }: { motor: Motor }) {
  const { t } = useTranslation('motorDetail');
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const nowMs = useNow();
  const { sensor, sensorId } = motor;
  if (!sensor || !sensorId || !isSensorOverdue(motor, nowMs)) return null;

  function getMessage({ online, lastReportAt }: MotorSensor): string {
    if (lastReportAt === null) return t('overdue.neverReported');
    // An overdue sensor that is still marked online means that this phone's cache is old.
    return t(online ? 'overdue.oldCache' : 'overdue.message', {
      age: formatAge(lastReportAt, nowMs),
    });
  }

  return (
    <Banner
      tone="warning"
      icon={CONDITION_APPEARANCE.noRecentData.icon}
      title={t('overdue.title')}
      message={getMessage(sensor)}
      action={{
        label: t('overdue.action'),
        variant: 'secondary',
        onPress: () => navigation.navigate('SensorDetail', { sensorId }, { pop: true }),
      }}
      testID="overdue-sensor-banner"
    />
  );
}
