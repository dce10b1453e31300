import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Motor } from '../../stores/api/generatedApi';
import { useSubmitWrite } from '../../stores/writeQueue/hooks';
import { useResumeMessage } from './useResumeMessage';

interface RepairDialogProps {
  motor: Motor;
  sensorId: string;
  /** Set by the action that opened the dialog, so a colleague's change cannot reverse it. */
  direction: 'enter' | 'exit';
  isVisible: boolean;
  onConfirmed: () => void;
  onCancel: () => void;
}

export function RepairDialog({
  motor,
  sensorId,
  direction,
  isVisible,
  onConfirmed,
  onCancel,
}: RepairDialogProps) {
  const { t } = useTranslation('motorDetail');
  const submitWrite = useSubmitWrite();
  const resumeMessage = useResumeMessage(sensorId);
  const message = t(`repair.${direction}Message`, { name: motor.name });

  function setRepairMode(): void {
    onConfirmed();
    submitWrite({
      operation: 'setRepairMode',
      args: { id: motor.id, repairModeUpdate: { enabled: direction === 'enter' } },
      subject: motor.name,
    });
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon="wrench-outline"
      title={t(`repair.${direction}Title`)}
      message={direction === 'exit' ? `${message} ${resumeMessage}` : message}
      confirmLabel={t(`repair.${direction}Confirm`)}
      onConfirm={setRepairMode}
      onCancel={onCancel}
    />
  );
}
