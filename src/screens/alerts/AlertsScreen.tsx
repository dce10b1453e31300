import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { LargeHeader } from '../../components/LargeHeader';
import { ListSkeleton } from '../../components/ListSkeleton';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { useAlerts, useUnacknowledgedCount } from '../../stores/alerts/hooks';
import { SyncBar } from '../common/SyncBar';
import { useErrorMessage } from '../common/useErrorMessage';
import { AlertList } from './AlertList';

export function AlertsScreen() {
  const { t } = useTranslation(['alerts', 'common']);
  const getErrorMessage = useErrorMessage();
  const {
    data: alerts,
    error,
    isRefreshing,
    refresh,
    hasMore,
    isLoadingMore,
    loadMore,
  } = useAlerts();
  const unacknowledgedCount = useUnacknowledgedCount();

  function getSubtitle(): string | undefined {
    if (unacknowledgedCount > 0) return t('unacknowledgedCount', { count: unacknowledgedCount });
    return alerts?.length ? t('allAcknowledged') : undefined;
  }

  return (
    <Screen>
      <LargeHeader title={t('common:tabs.alerts')} subtitle={getSubtitle()} />
      <SyncBar />
      {alerts && (
        <AlertList
          alerts={alerts}
          hasMore={hasMore}
          isLoadingMore={isLoadingMore}
          onLoadMore={loadMore}
          refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
        />
      )}
      {!alerts && error && (
        <ErrorState title={t('loadFailed')} message={getErrorMessage(error)} onRetry={refresh} />
      )}
      {!alerts && !error && (
        <ScrollContent>
          <Skeleton width={96} height={18} />
          <ListSkeleton />
        </ScrollContent>
      )}
    </Screen>
  );
}
