import type { AxiosInstance } from 'axios';
import type { HierarchyPath } from '../control/fixtureSchema';

export interface HierarchyIds {
  locationId: string | null;
  plantId: string | null;
  processId: string | null;
}

export type ResolvePath = (path: HierarchyPath) => Promise<HierarchyIds>;

/** Returns a function that creates the nodes of a path, each at most once. */
export function createPathResolver(api: AxiosInstance): ResolvePath {
  const nodeIdsByKey = new Map<string, Promise<string>>();

  function resolveNode(kind: string, name: string | undefined, parentId: string | null) {
    if (name === undefined) return null;
    const key = JSON.stringify([kind, name, parentId]);
    const nodeId =
      nodeIdsByKey.get(key) ??
      api
        .post<{ id: string }>(`/hierarchy/${kind}`, { name, parentId })
        .then(({ data }) => data.id);
    nodeIdsByKey.set(key, nodeId);
    return nodeId;
  }

  return async (path) => {
    const locationId = await resolveNode('location', path.location, null);
    const plantId = await resolveNode('plant', path.plant, locationId);
    const processId = await resolveNode('process', path.process, plantId);
    return { locationId, plantId, processId };
  };
}
