import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useServices } from '../../services/ServicesContext';
import { NotificationReminder } from '../common/NotificationReminder';
import { useNotificationReminder } from '../common/useNotificationReminder';
import { NotificationToggles } from './NotificationToggles';
import { SettingTitle } from './SettingTitle';

export function NotificationSection() {
  const { t } = useTranslation('settings');
  const { permissions } = useServices();
  const { permission } = useNotificationReminder();
  // iOS lists an app under its notification settings only after the first prompt.
  const hasSettingsPage = permission === 'granted' || permission === 'blocked';

  return (
    <>
      <SettingTitle setting="notifications" title={t('notifications.title')} />
      <NotificationReminder />
      <NotificationToggles />
      <RowGroup>
        <ListRow
          icon="cellphone-cog"
          title={t('permission.title')}
          subtitle={permission && t(`permission.${permission}`)}
          onPress={hasSettingsPage ? () => permissions.openSettings('notifications') : undefined}
        />
      </RowGroup>
      <Banner
        tone="neutral"
        icon="timer-sand"
        title={t('delivery.title')}
        message={t('delivery.message')}
      />
      <Banner
        tone="neutral"
        icon="email-outline"
        title={t('faultEmail.title')}
        message={t('faultEmail.message')}
      />
    </>
  );
}
