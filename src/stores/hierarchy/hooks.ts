import { api } from '../api/api';
import type { HierarchyNode } from '../api/generatedApi';
import { useLiveQueryOptions, useRemoteData, type RemoteData } from '../api/useRemoteData';
import { useAppSelector } from '../hooks';
import { selectHierarchyNodes } from './selectors';

export function useHierarchyNodes(): RemoteData<HierarchyNode[]> {
  const query = api.endpoints.listHierarchyNodes.useQuery(undefined, useLiveQueryOptions());
  return useRemoteData(useAppSelector(selectHierarchyNodes), query);
}
