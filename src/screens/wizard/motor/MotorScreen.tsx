import { SensorLoader } from '../SensorLoader';
import type { WizardScreenProps } from '../wizardRoutes';
import { MotorStep } from './MotorStep';

export function MotorScreen({ route }: WizardScreenProps<'Motor'>) {
  const { sensorId, motorId, previousMotorId } = route.params;
  const isFirstSensor = previousMotorId === undefined;
  return (
    <SensorLoader step="motor" sensorId={sensorId}>
      {(sensor) => (
        <MotorStep
          sensor={sensor}
          preselectedMotorId={isFirstSensor ? motorId : undefined}
          previousMotorId={previousMotorId}
        />
      )}
    </SensorLoader>
  );
}
