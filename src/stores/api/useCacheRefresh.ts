import {
  CACHE_POLL_INTERVAL_MS,
  FAST_POLL_INTERVAL_MS,
  SCREEN_POLL_INTERVAL_MS,
} from '../../config/network';
import { selectIsServerReachable } from '../connectivity/connectivitySlice';
import { useAppSelector } from '../hooks';
import { api } from './api';
import { selectCanPoll } from './useRemoteData';

/** Keeps the data of every top-level screen cached, so that each opens offline even if unvisited. */
export function useCacheRefresh(): void {
  const isServerReachable = useAppSelector(selectIsServerReachable);
  const options = {
    skip: !useAppSelector(selectCanPoll),
    pollingInterval: CACHE_POLL_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
  };
  const { endpoints } = api;

  endpoints.listMotors.useQuerySubscription(undefined, options);
  endpoints.listSensors.useQuerySubscription(undefined, options);
  endpoints.listHierarchyNodes.useQuerySubscription(undefined, options);
  endpoints.getNotificationPrefs.useQuerySubscription(undefined, options);
  // The Alerts tab always shows its count.
  endpoints.listAlertPages.useInfiniteQuerySubscription(undefined, {
    ...options,
    pollingInterval: SCREEN_POLL_INTERVAL_MS,
  });
  // While offline, this small request detects the server's return.
  endpoints.getCurrentUser.useQuerySubscription(undefined, {
    ...options,
    pollingInterval: isServerReachable ? CACHE_POLL_INTERVAL_MS : FAST_POLL_INTERVAL_MS,
  });
}
