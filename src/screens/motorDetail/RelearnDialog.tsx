import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { CONDITION_APPEARANCE } from '../../components/conditionAppearance';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { PREDICTIVE_STAGE_DURATION_MS } from '../../models/learningProgress';
import type { Motor } from '../../stores/api/generatedApi';
import { useSubmitWrite } from '../../stores/writeQueue/hooks';
import { useFormatters } from '../common/useFormatters';
import { useNow } from '../common/useNow';

interface RelearnDialogProps {
  motor: Motor;
  isVisible: boolean;
  onConfirmed: () => void;
  onCancel: () => void;
}

export function RelearnDialog({ motor, isVisible, onConfirmed, onCancel }: RelearnDialogProps) {
  const { t } = useTranslation(['motorDetail', 'common']);
  const { formatDate } = useFormatters();
  const submitWrite = useSubmitWrite();
  const date = formatDate(useNow() + PREDICTIVE_STAGE_DURATION_MS);
  const { id, name, status } = motor;

  function startRelearning(): void {
    onConfirmed();
    submitWrite({ operation: 'startRelearning', args: { id }, subject: name });
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon="refresh"
      title={t('relearn.title')}
      message={t('relearn.message', { name, date })}
      confirmLabel={t('relearn.confirm')}
      onConfirm={startRelearning}
      onCancel={onCancel}
    >
      {(status === 'warning' || status === 'fault') && (
        <Banner
          {...CONDITION_APPEARANCE[status]}
          message={t('relearn.caution', { status: t(`common:status.${status}`) })}
        />
      )}
    </ConfirmDialog>
  );
}
