import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { useServices } from '../../services/ServicesContext';
import { NotificationReminder } from '../shared/NotificationReminder';
import { useNotificationReminder } from '../shared/useNotificationReminder';
import { NotificationToggles } from './NotificationToggles';

export function NotificationSection() {
  const { t } = useTranslation('settings');
  const { permissions } = useServices();
  const { permission } = useNotificationReminder();
  // iOS lists an app under its notification settings only after the first prompt.
  const hasSettingsPage = permission === 'granted' || permission === 'blocked';

  return (
    <>
      <SectionTitle title={t('notifications.title')} />
      <NotificationReminder />
      <NotificationToggles />
      <RowGroup>
        <ListRow
          icon="cellphone-cog"
          title={t('permission.title')}
          subtitle={permission && t(`permission.${permission}`)}
          onPress={hasSettingsPage ? () => permissions.openSettings('notifications') : undefined}
        />
        <ListRow icon="timer-sand" title={t('delivery.title')} subtitle={t('delivery.message')} />
        <ListRow
          icon="email-outline"
          title={t('faultEmail.title')}
          subtitle={t('faultEmail.message')}
        />
      </RowGroup>
    </>
  );
}
