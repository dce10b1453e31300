import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useNotificationReminder } from './useNotificationReminder';

/** Renders nothing while notifications are on. */
export function NotificationReminder() {
  const { t } = useTranslation('notifications');
  const { areNotificationsOff, enableNotifications } = useNotificationReminder();
  if (!areNotificationsOff) return null;

  return (
    <Banner
      icon="bell-off-outline"
      title={t('reminder.title')}
      message={t('reminder.message')}
      action={{ label: t('reminder.enable'), onPress: enableNotifications }}
    />
  );
}
