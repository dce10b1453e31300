import type { Database } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { getNode } from './hierarchyNodes.js';
import type { HierarchyNode } from './hierarchySchemas.js';

interface HierarchyPath {
  locationId: string | null;
  plantId: string | null;
  processId: string | null;
}

/** Fills each null level from the level below it. Throws if a child contradicts its parent. */
export async function resolveHierarchyPath(
  db: Database,
  orgId: string,
  path: HierarchyPath,
): Promise<HierarchyPath> {
  const findNode = async (kind: HierarchyNode['kind'], id: string | null) =>
    id === null ? null : getNode(db, orgId, { kind, id });

  const process = await findNode('process', path.processId);
  const plant = await findNode('plant', path.plantId ?? process?.parentId ?? null);
  const location = await findNode('location', path.locationId ?? plant?.parentId ?? null);
  assertChildOf(process, plant);
  assertChildOf(plant, location);
  return {
    locationId: location?.id ?? null,
    plantId: plant?.id ?? null,
    processId: process?.id ?? null,
  };
}

function assertChildOf(child: HierarchyNode | null, parent: HierarchyNode | null): void {
  if (child && parent && child.parentId !== parent.id) {
    const message = `${child.kind} ${child.id} does not belong to ${parent.kind} ${parent.id}`;
    throw new ApiError('parent_mismatch', message);
  }
}
