import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LargeHeader } from '../../components/LargeHeader';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services/ServicesContext';

const SLOW_STORAGE_DELAY_MS = 5_000;

/** Leaves the splash screen up while storage is read, and explains the wait if the read is slow. */
export function StartupScreen() {
  const { t } = useTranslation(['errors', 'common']);
  const services = useServices();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => {
      setIsSlow(true);
      void services.hideSplashScreen();
    }, SLOW_STORAGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [services]);

  if (!isSlow) return null;
  return (
    <Screen>
      <LargeHeader title={t('common:appName')} />
      <EmptyState
        icon="database-clock-outline"
        title={t('slowStorage.title')}
        message={t('slowStorage.message')}
      />
    </Screen>
  );
}
