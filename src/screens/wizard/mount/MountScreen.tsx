import { SensorLoader } from '../SensorLoader';
import type { WizardScreenProps } from '../wizardRoutes';
import { MountStep } from './MountStep';

export function MountScreen({ route }: WizardScreenProps<'Mount'>) {
  return (
    <SensorLoader step="mount" sensorId={route.params.sensorId}>
      {(sensor) => <MountStep sensor={sensor} />}
    </SensorLoader>
  );
}
