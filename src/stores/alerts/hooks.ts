import { api } from '../api/api';
import type { Alert } from '../api/generatedApi';
import { useLiveQueryOptions, useRemoteData, type RemoteData } from '../api/useRemoteData';
import { useAppSelector } from '../hooks';
import { selectAlertFeed } from './selectors';

interface RemoteAlerts extends RemoteData<Alert[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

export function useAlerts(): RemoteAlerts {
  const feed = useAppSelector(selectAlertFeed);
  const query = api.endpoints.listAlertPages.useInfiniteQuery(undefined, useLiveQueryOptions());

  return {
    ...useRemoteData(feed?.items, query),
    hasMore: feed !== undefined && feed.nextCursor !== null,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}

export function useUnacknowledgedCount(): number {
  return useAppSelector((state) => selectAlertFeed(state)?.unacknowledgedCount ?? 0);
}
