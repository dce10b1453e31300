import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useConfirmDialog } from './useConfirmDialog';

/** Asks before its screen is left with unsaved changes, by a button, a gesture or Android back. */
export function DiscardPrompt({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const { t } = useTranslation('motorForm');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const dialog = useConfirmDialog(() => blockedAction && navigation.dispatch(blockedAction));

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
    dialog.open();
  });

  return (
    <ConfirmDialog
      {...dialog.props}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
    />
  );
}
