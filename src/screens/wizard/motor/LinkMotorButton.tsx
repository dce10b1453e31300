import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { Motor } from '../../../stores/api/generatedApi';

interface LinkMotorButtonProps {
  motor: Motor | undefined;
  isLinking: boolean;
  onLink: (motor: Motor, shouldReplace: boolean) => void;
}

/** Links the selected motor, after a prompt if that replaces its sensor. */
export function LinkMotorButton({ motor, isLinking, onLink }: LinkMotorButtonProps) {
  const { t } = useTranslation('wizard');
  const [prompt, setPrompt] = useState<'hidden' | 'visible' | 'confirmed'>('hidden');

  function requestLink() {
    if (motor?.sensorId) {
      setPrompt('visible');
    } else if (motor) {
      onLink(motor, false);
    }
  }

  // Linking opens the next screen, which must wait until the dialog has closed.
  function finishPrompt() {
    if (motor && prompt === 'confirmed') {
      onLink(motor, true);
    }
    setPrompt('hidden');
  }

  return (
    <>
      <Button
        label={t('motor.link')}
        disabled={!motor}
        isLoading={isLinking}
        onPress={requestLink}
      />
      <ConfirmDialog
        isVisible={prompt === 'visible'}
        icon="swap-horizontal"
        title={t('motor.replace.title', { motorName: motor?.name })}
        message={t('motor.replace.message', { oldSerial: motor?.sensorId })}
        confirmLabel={t('motor.replace.confirm')}
        onConfirm={() => setPrompt('confirmed')}
        onCancel={() => setPrompt('hidden')}
        onHidden={finishPrompt}
      />
    </>
  );
}
