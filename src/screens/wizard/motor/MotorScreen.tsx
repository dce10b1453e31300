import { SensorLoader } from '../SensorLoader';
import type { WizardScreenProps } from '../wizardRoutes';
import { MotorStep } from './MotorStep';

export function MotorScreen({ route }: WizardScreenProps<'Motor'>) {
  const { sensorId, previousMotorId } = route.params;
  return (
    <SensorLoader step="motor" sensorId={sensorId}>
      {(sensor) => <MotorStep sensor={sensor} previousMotorId={previousMotorId} />}
    </SensorLoader>
  );
}
