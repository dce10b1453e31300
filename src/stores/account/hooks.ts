import { api } from '../api/api';
import type { NotificationPrefs, User } from '../api/generatedApi';
import { useLiveQueryOptions, useRemoteData, type RemoteData } from '../api/useRemoteData';
import { useAppSelector } from '../hooks';
import { selectCurrentUser, selectNotificationPrefs } from './selectors';

export function useCurrentUser(): RemoteData<User> {
  const query = api.endpoints.getCurrentUser.useQuery(undefined, useLiveQueryOptions());
  return useRemoteData(useAppSelector(selectCurrentUser), query);
}

export function useNotificationPrefs(): RemoteData<NotificationPrefs> {
  const query = api.endpoints.getNotificationPrefs.useQuery(undefined, useLiveQueryOptions());
  return useRemoteData(useAppSelector(selectNotificationPrefs), query);
}

export function useUnits(): User['units'] {
  return useAppSelector((state) => selectCurrentUser(state)?.units ?? 'metric');
}
