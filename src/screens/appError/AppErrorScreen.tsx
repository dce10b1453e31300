import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LargeHeader } from '../../components/LargeHeader';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../stores/hooks';
import { cacheCleared } from '../../stores/persistence/cacheCleared';

export function AppErrorScreen({ onRecover }: { onRecover: () => void }) {
  const { t } = useTranslation(['errors', 'common']);
  const dispatch = useAppDispatch();
  const services = useServices();

  // The error can precede the first screen, which is what normally hides the splash screen.
  useEffect(() => {
    void services.hideSplashScreen();
  }, [services]);

  function reloadData() {
    dispatch(cacheCleared());
    onRecover();
  }

  return (
    <Screen>
      <LargeHeader title={t('common:appName')} />
      <EmptyState
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
      />
      <ActionBar>
        <Button label={t('crash.restart')} onPress={onRecover} />
        <Button label={t('crash.reload')} variant="text" onPress={reloadData} />
      </ActionBar>
    </Screen>
  );
}
