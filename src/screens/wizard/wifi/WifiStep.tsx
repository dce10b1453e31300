import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { FacilityNetwork } from '../../../models/facilityNetwork';
import type { Sensor } from '../../../stores/api/generatedApi';
import type { WifiSetupState } from '../../../stores/commissioning/wifiSetupState';
import { useConfirmDialog } from '../../common/useConfirmDialog';
import { useStepAdvance } from '../useStepAdvance';
import { WizardLayout } from '../WizardLayout';
import { useWifiSetup } from './useWifiSetup';
import { WifiPhaseView } from './WifiPhaseView';

/** In these phases, leaving would interrupt the sensor's setup or discard typed credentials. */
const INTERRUPTIBLE_PHASES: WifiSetupState['phase'][] = [
  'joining',
  'joining_manually',
  'choosing',
  'connecting',
  'timed_out',
];

interface WifiStepProps {
  step: 'wifi' | 'wifiChange';
  sensor: Sensor;
  rememberedNetwork: FacilityNetwork | null;
  previousMotorId: string | undefined;
}

export function WifiStep({ step, sensor, rememberedNetwork, previousMotorId }: WifiStepProps) {
  const { t } = useTranslation('wizard');
  const navigation = useNavigation();
  const setup = useWifiSetup(sensor.id, rememberedNetwork);
  const [isStopped, setIsStopped] = useState(false);
  // Lasts through the closing animation: iOS can freeze if a screen with a modal is replaced.
  const [isDialogPresented, setIsDialogPresented] = useState(false);
  const stopDialog = useConfirmDialog(() => {
    setup.cancelSetup();
    setIsStopped(true);
  });
  const isInProgress = INTERRUPTIBLE_PHASES.includes(setup.state.phase);

  // Android's back button returns to the start of the step, like Cancel.
  usePreventRemove(isInProgress, setup.cancelSetup);
  useStepAdvance({
    sensor,
    currentStep: 'wifi',
    previousMotorId,
    isPaused: step === 'wifiChange' || isInProgress || isStopped || isDialogPresented,
  });
  // `usePreventRemove` blocks navigation until the render that follows the cancellation.
  useEffect(() => {
    if (isStopped) navigation.goBack();
  }, [isStopped, navigation]);

  function openStopDialog() {
    setIsDialogPresented(true);
    stopDialog.open();
  }

  function finishStopDialog() {
    stopDialog.props.onHidden();
    setIsDialogPresented(false);
  }

  return (
    <WizardLayout
      step={step}
      serial={sensor.id}
      onClose={isInProgress ? openStopDialog : navigation.goBack}
    >
      <WifiPhaseView sensor={sensor} rememberedNetwork={rememberedNetwork} setup={setup} />
      <ConfirmDialog
        {...stopDialog.props}
        onHidden={finishStopDialog}
        title={t('wifi.stop.title')}
        message={t('wifi.stop.message')}
        confirmLabel={t('wifi.stop.confirm')}
        cancelLabel={t('wifi.stop.cancel')}
      />
    </WizardLayout>
  );
}
