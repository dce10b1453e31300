import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { Motor } from '../../../stores/api/generatedApi';
import { useConfirmDialog } from '../../common/useConfirmDialog';

interface LinkMotorButtonProps {
  motor: Motor | undefined;
  isLinking: boolean;
  onLink: (motor: Motor, shouldReplace: boolean) => void;
}

/** Links the selected motor, after a prompt if that replaces its sensor. */
export function LinkMotorButton({ motor, isLinking, onLink }: LinkMotorButtonProps) {
  const { t } = useTranslation('wizard');
  const replaceDialog = useConfirmDialog(() => motor && onLink(motor, true));

  function requestLink() {
    if (motor?.sensorId) {
      replaceDialog.open();
    } else if (motor) {
      onLink(motor, false);
    }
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
        {...replaceDialog.props}
        title={t('motor.replace.title', { motorName: motor?.name })}
        message={t('motor.replace.message', { oldSerial: motor?.sensorId })}
        confirmLabel={t('motor.replace.confirm')}
      />
    </>
  );
}
