import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { SCREEN_POLL_INTERVAL_MS } from '../../config/network';
import { asApiError, type ApiError } from '../../services/http/apiError';
import { selectIsForeground, selectIsOnSetupNetwork } from '../connectivity/connectivitySlice';
import { useAppSelector } from '../hooks';
import { selectSignedInUserId } from '../session/sessionSlice';
import type { RootState } from '../types';

/** Cached server data with pending writes applied. No data and no error means loading. */
export interface RemoteData<Data> {
  data: Data | undefined;
  error: ApiError | undefined;
  /** True during `refresh` only, so that background polling shows no spinner. */
  isRefreshing: boolean;
  refresh: () => void;
}

interface QueryState {
  error?: object;
  isUninitialized: boolean;
  refetch: () => PromiseLike<unknown>;
}

export function selectCanPoll(state: RootState): boolean {
  return (
    selectSignedInUserId(state) !== null &&
    selectIsForeground(state) &&
    !selectIsOnSetupNetwork(state)
  );
}

/** Returns query options that fetch on focus, on foreground and periodically while in front. */
export function useLiveQueryOptions(pollingInterval = SCREEN_POLL_INTERVAL_MS) {
  const isFocused = useIsFocused();
  const canPoll = useAppSelector(selectCanPoll);
  return { skip: !isFocused || !canPoll, pollingInterval, refetchOnMountOrArgChange: true };
}

/** Combines cached `data` with the state of the `query` that refreshes it. */
export function useRemoteData<Data>(data: Data | undefined, query: QueryState): RemoteData<Data> {
  const { error, isUninitialized, refetch } = query;
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    if (isUninitialized) return;
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }, [isUninitialized, refetch]);

  return {
    data,
    error: error && !isRefreshing ? asApiError(error) : undefined,
    isRefreshing,
    refresh,
  };
}
