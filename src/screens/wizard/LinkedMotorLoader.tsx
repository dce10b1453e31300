import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import type { Motor, Sensor } from '../../stores/api/generatedApi';
import { useMotor } from '../../stores/motors/hooks';
import { useSensor } from '../../stores/sensors/hooks';
import { DataPlaceholder } from '../common/DataPlaceholder';
import type { WizardNavigation } from './wizardRoutes';

type RenderMotor = (motor: Motor) => ReactNode;

/** Renders the sensor's motor. The link can vanish: a colleague may undo it, or the server refuse it. */
export function LinkedMotorLoader({ sensor, children }: { sensor: Sensor; children: RenderMotor }) {
  return sensor.motorId === null ? (
    <UnlinkedState sensorId={sensor.id} />
  ) : (
    <MotorLoader motorId={sensor.motorId} sensorId={sensor.id} renderMotor={children} />
  );
}

function MotorLoader(props: { motorId: string; sensorId: string; renderMotor: RenderMotor }) {
  const motor = useMotor(props.motorId);
  const { refresh: refreshSensor } = useSensor(props.sensorId);

  // The Motor step accepts the sensor only once its own record shows that the link is gone.
  useEffect(() => {
    if (motor.isDeleted) refreshSensor();
  }, [motor.isDeleted, refreshSensor]);

  if (motor.data) {
    return props.renderMotor(motor.data);
  }
  return <DataPlaceholder sources={motor.isDeleted ? [] : [motor]} />;
}

function UnlinkedState({ sensorId }: { sensorId: string }) {
  const { t } = useTranslation('wizard');
  const navigation = useNavigation<WizardNavigation>();
  return (
    <EmptyState
      icon="link-variant-off"
      tone="neutral"
      title={t('unlinked.title')}
      message={t('unlinked.message')}
      action={{
        label: t('unlinked.action'),
        onPress: () => navigation.replace('Motor', { sensorId }),
      }}
    />
  );
}
