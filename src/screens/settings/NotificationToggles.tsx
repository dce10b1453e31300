import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../components/ListSkeleton';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { NOTIFICATION_TOGGLES, type NotificationToggle } from '../../models/notificationPrefs';
import { useNotificationPrefs } from '../../stores/account/hooks';
import { useSubmitWrite } from '../../stores/writeQueue/hooks';
import { LoadErrorBanner } from './LoadErrorBanner';

export function NotificationToggles() {
  const { t } = useTranslation('settings');
  const submitWrite = useSubmitWrite();
  const { data: prefs, error, refresh } = useNotificationPrefs();

  function updateToggle(toggle: NotificationToggle, isOn: boolean) {
    void submitWrite({
      operation: 'updateNotificationPrefs',
      args: { notificationPrefsUpdate: { [toggle]: isOn } },
    });
  }

  if (prefs) {
    return (
      <RowGroup>
        {NOTIFICATION_TOGGLES.map((toggle) => (
          <SwitchRow
            key={toggle}
            title={t(`toggles.${toggle}.title`)}
            subtitle={t(`toggles.${toggle}.subtitle`)}
            value={prefs[toggle]}
            onValueChange={(isOn) => updateToggle(toggle, isOn)}
          />
        ))}
      </RowGroup>
    );
  }
  if (error) {
    return (
      <LoadErrorBanner title={t('notifications.loadFailed')} error={error} onRetry={refresh} />
    );
  }
  return <ListSkeleton rowCount={NOTIFICATION_TOGGLES.length} />;
}
