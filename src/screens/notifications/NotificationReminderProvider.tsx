import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ALL_TOGGLES_ON, areAllTogglesOff } from '../../models/notificationPrefs';
import { selectNotificationPrefs } from '../../stores/account/selectors';
import { useAppSelector } from '../../stores/hooks';
import { useSubmitWrite } from '../../stores/writeQueue/hooks';
import { NotificationReminderContext } from '../common/useNotificationReminder';
import { useNotificationPermission } from './useNotificationPermission';

/** iOS can freeze if a modal is presented during a screen transition, which lasts this long. */
const SCREEN_TRANSITION_MS = 600;

/** Shares one permission state between all reminders, and hosts the dialog above the screens. */
export function NotificationReminderProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation('notifications');
  const submitWrite = useSubmitWrite();
  const { permission, refreshPermission, requestPermission } = useNotificationPermission();
  const prefs = useAppSelector(selectNotificationPrefs);
  const [dialogState, setDialogState] = useState<'hidden' | 'scheduled' | 'visible'>('hidden');

  const hasNoToggleOn = prefs !== undefined && areAllTogglesOff(prefs);
  const areNotificationsOff = hasNoToggleOn || permission === 'denied' || permission === 'blocked';

  useEffect(() => {
    if (dialogState !== 'scheduled') return;
    const timer = setTimeout(
      () => setDialogState(areNotificationsOff ? 'visible' : 'hidden'),
      SCREEN_TRANSITION_MS,
    );
    return () => clearTimeout(timer);
  }, [dialogState, areNotificationsOff]);

  const remindIfOff = useCallback(() => {
    void refreshPermission();
    setDialogState('scheduled');
  }, [refreshPermission]);

  const enableNotifications = useCallback(async () => {
    if (hasNoToggleOn) {
      await submitWrite({
        operation: 'updateNotificationPrefs',
        args: { notificationPrefsUpdate: ALL_TOGGLES_ON },
      });
    }
    await requestPermission();
  }, [hasNoToggleOn, requestPermission, submitWrite]);

  const controls = useMemo(
    () => ({ permission, areNotificationsOff, enableNotifications, remindIfOff }),
    [permission, areNotificationsOff, enableNotifications, remindIfOff],
  );

  function confirmDialog() {
    setDialogState('hidden');
    void enableNotifications();
  }

  return (
    <NotificationReminderContext value={controls}>
      {children}
      <ConfirmDialog
        isVisible={dialogState === 'visible'}
        icon="bell-off-outline"
        title={t('reminder.title')}
        message={t('reminder.dialogMessage')}
        confirmLabel={t('reminder.enable')}
        cancelLabel={t('reminder.notNow')}
        onConfirm={confirmDialog}
        onCancel={() => setDialogState('hidden')}
      />
    </NotificationReminderContext>
  );
}
