import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { FacilityNetwork } from '../../../models/facilityNetwork';
import type { Sensor } from '../../../stores/api/generatedApi';
import type { WifiSetupState } from '../../../stores/commissioning/wifiSetupState';
import { useStepAdvance } from '../useStepAdvance';
import { useWizardNavigation } from '../useWizardNavigation';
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
  const { closeWizard } = useWizardNavigation();
  const setup = useWifiSetup(sensor.id, rememberedNetwork);
  const [stopPrompt, setStopPrompt] = useState<'hidden' | 'visible' | 'confirmed'>('hidden');
  const isInProgress = INTERRUPTIBLE_PHASES.includes(setup.state.phase);

  // Android's back button returns to the start of the step, like Cancel.
  usePreventRemove(isInProgress, setup.cancelSetup);
  useStepAdvance({
    sensor,
    currentStep: 'wifi',
    previousMotorId,
    isPaused: step === 'wifiChange' || isInProgress || stopPrompt !== 'hidden',
  });

  return (
    <WizardLayout
      step={step}
      serial={sensor.id}
      onClose={isInProgress ? () => setStopPrompt('visible') : closeWizard}
    >
      <WifiPhaseView sensor={sensor} rememberedNetwork={rememberedNetwork} setup={setup} />
      <ConfirmDialog
        isVisible={stopPrompt === 'visible'}
        title={t('wifi.stop.title')}
        message={t('wifi.stop.message')}
        confirmLabel={t('wifi.stop.confirm')}
        cancelLabel={t('wifi.stop.cancel')}
        onConfirm={() => {
          setup.cancelSetup();
          setStopPrompt('confirmed');
        }}
        onCancel={() => setStopPrompt('hidden')}
        onHidden={stopPrompt === 'confirmed' ? closeWizard : undefined}
      />
    </WizardLayout>
  );
}
