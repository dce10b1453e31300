import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';

/** Asks before its screen is left with unsaved changes, by a button, a gesture or Android back. */
export function DiscardPrompt({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const { t } = useTranslation('motorForm');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  // iOS cannot remove a screen while its dialog is closing.
  function leaveIfConfirmed() {
    if (isConfirmed && blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null && !isConfirmed}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={() => setIsConfirmed(true)}
      onCancel={() => setBlockedAction(null)}
      onHidden={leaveIfConfirmed}
    />
  );
}
