import { generatedApi, type AlertPage } from './generatedApi';

// Structural sharing would compare every response deeply, for a cache that no screen reads.
const LIVE_QUERY = { providesTags: ['ServerData'], structuralSharing: false } as const;
const ACCOUNT_QUERY = { ...LIVE_QUERY, providesTags: ['ServerData', 'Account'] } as const;
const ALERTS_QUERY = { ...LIVE_QUERY, providesTags: ['ServerData', 'Alerts'] } as const;

export const api = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getCurrentUser: ACCOUNT_QUERY,
      getNotificationPrefs: ACCOUNT_QUERY,
      listHierarchyNodes: LIVE_QUERY,
      listMotors: LIVE_QUERY,
      getMotor: ALERTS_QUERY,
      listSensors: LIVE_QUERY,
      getSensor: LIVE_QUERY,
      listReadings: LIVE_QUERY,
      getMotorTimeline: ALERTS_QUERY,
      getLatestCapture: LIVE_QUERY,
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listAlertPages: build.infiniteQuery<AlertPage, undefined, string | null>({
        ...ALERTS_QUERY,
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        query: ({ pageParam }) => ({ url: '/alerts', params: { cursor: pageParam } }),
      }),
    }),
  });

/** Returns the action that refetches everything that a mounted screen shows. */
export function refreshServerData() {
  return api.util.invalidateTags(['ServerData']);
}
