import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { AppScreenProps } from '../../navigation/types';
import { useHierarchyNodes } from '../../stores/hierarchy/hooks';
import { useMotor } from '../../stores/motors/hooks';
import { DataPlaceholder } from '../common/DataPlaceholder';
import { DeletedMotorState } from '../common/DeletedMotorState';
import { SyncBar } from '../common/SyncBar';
import { MotorEditor } from './MotorEditor';
import { MotorFormSkeleton } from './MotorFormSkeleton';

export function MotorFormScreen({ navigation, route }: AppScreenProps<'MotorForm'>) {
  const { t } = useTranslation('motorForm');
  const motorId = route.params?.motorId;
  return (
    <Screen>
      <Header title={t(motorId ? 'editTitle' : 'createTitle')} onBack={navigation.goBack} />
      <SyncBar />
      {motorId ? <ExistingMotorEditor motorId={motorId} /> : <MotorEditor />}
    </Screen>
  );
}

function ExistingMotorEditor({ motorId }: { motorId: string }) {
  const { t } = useTranslation('motorDetail');
  const motor = useMotor(motorId);
  const nodes = useHierarchyNodes();
  // Kept after the motor leaves the cache, so that the form stays in place while it closes.
  const [loadedMotor, setLoadedMotor] = useState(motor.data);
  if (loadedMotor === undefined && motor.data !== undefined) {
    setLoadedMotor(motor.data);
  }

  if (motor.isDeleted) {
    return <DeletedMotorState />;
  }
  if (loadedMotor === undefined || nodes.data === undefined) {
    return (
      <DataPlaceholder
        sources={[motor, nodes]}
        errorTitle={t('loadFailed')}
        skeleton={<MotorFormSkeleton />}
      />
    );
  }
  return <MotorEditor motor={loadedMotor} />;
}
