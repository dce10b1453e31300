import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../../stores/hooks';
import { signOut } from '../../stores/session/sessionThunks';
import { selectPendingWrites } from '../../stores/writeQueue/selectors';

/** Signs out at once, or asks first if that would discard unsent writes. */
export function SignOutSection() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const pendingWriteCount = useAppSelector((state) => selectPendingWrites(state).length);
  const [dialogState, setDialogState] = useState<'hidden' | 'visible' | 'confirmed'>('hidden');

  function requestSignOut() {
    if (pendingWriteCount > 0) setDialogState('visible');
    else void dispatch(signOut());
  }

  // Signing out unmounts this screen, which must not happen while its modal is presented.
  function finishDialog() {
    if (dialogState === 'confirmed') void dispatch(signOut());
    else setDialogState('hidden');
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label={t('signOut.action')}
        onPress={requestSignOut}
      />
      <ConfirmDialog
        // The warning no longer applies once the writes have been sent.
        isVisible={dialogState === 'visible' && pendingWriteCount > 0}
        icon="cloud-off-outline"
        title={t('signOut.title')}
        message={t('signOut.message', { count: pendingWriteCount })}
        confirmLabel={t('signOut.confirm')}
        cancelLabel={t('signOut.cancel')}
        isDestructive
        onConfirm={() => setDialogState('confirmed')}
        onCancel={() => setDialogState('hidden')}
        onHidden={finishDialog}
      />
    </>
  );
}
