import type { ReactNode } from 'react';
import type { Sensor } from '../../stores/api/generatedApi';
import { useSensor } from '../../stores/sensors/hooks';
import { DataPlaceholder } from '../common/DataPlaceholder';
import { RemovedSensorState } from './RemovedSensorState';
import { useWizardNavigation } from './useWizardNavigation';
import { WizardLayout, type LayoutStep } from './WizardLayout';

interface SensorLoaderProps {
  step: LayoutStep;
  sensorId: string;
  children: (sensor: Sensor) => ReactNode;
}

/** Renders a step with its sensor, or the loading, error or removed state. */
export function SensorLoader({ step, sensorId, children }: SensorLoaderProps) {
  const sensor = useSensor(sensorId);
  const { closeWizard } = useWizardNavigation();

  if (sensor.data) {
    return children(sensor.data);
  }
  return (
    <WizardLayout step={step} serial={sensorId} onClose={closeWizard}>
      {sensor.isDeleted ? <RemovedSensorState /> : <DataPlaceholder sources={[sensor]} />}
    </WizardLayout>
  );
}
