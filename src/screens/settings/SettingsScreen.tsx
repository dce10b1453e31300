import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/drawings/Logo';
import { LargeHeader } from '../../components/LargeHeader';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { useCurrentUser } from '../../stores/account/hooks';
import { spacing } from '../../theme/metrics';
import { SyncBar } from '../common/SyncBar';
import { AccountSection } from './AccountSection';
import { DisplaySection } from './DisplaySection';
import { LoadErrorBanner } from './LoadErrorBanner';
import { NotificationSection } from './NotificationSection';
import { SignOutSection } from './SignOutSection';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { appVersion } = useServices();
  const { data: user, error, refresh } = useCurrentUser();

  return (
    <Screen>
      <LargeHeader title={t('common:tabs.settings')} />
      <SyncBar />
      <ScrollContent>
        {user && <AccountSection user={user} />}
        {user && <DisplaySection user={user} />}
        {!user && error && (
          <LoadErrorBanner title={t('loadFailed')} error={error} onRetry={refresh} />
        )}
        {!user && !error && <ListSkeleton rowCount={2} />}
        <NotificationSection />
        <SignOutSection />
        <View style={styles.footer}>
          <Logo size={32} />
          <Text variant="label">{t('common:appName')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('version', { version: appVersion })}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.md },
});
