import { LinkedMotorLoader } from '../LinkedMotorLoader';
import { SyncBar } from '../../common/SyncBar';
import { SensorLoader } from '../SensorLoader';
import { WizardLayout } from '../WizardLayout';
import type { WizardScreenProps } from '../wizardRoutes';
import { DoneSummary } from './DoneSummary';

export function DoneScreen({ navigation, route }: WizardScreenProps<'Done'>) {
  return (
    <SensorLoader step="done" sensorId={route.params.sensorId}>
      {(sensor) => (
        <WizardLayout step="done" serial={sensor.id} onClose={navigation.goBack}>
          <SyncBar />
          <LinkedMotorLoader sensor={sensor}>
            {(motor) => <DoneSummary motor={motor} />}
          </LinkedMotorLoader>
        </WizardLayout>
      )}
    </SensorLoader>
  );
}
