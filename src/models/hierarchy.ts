import type { HierarchyNode, Motor } from '../stores/api/generatedApi';
import { collapseWhitespace } from './textSearch';

export type HierarchyKind = HierarchyNode['kind'];

/** The nodes that a motor belongs to. Each level is optional. */
export type HierarchyIds = Pick<Motor, 'locationId' | 'plantId' | 'processId'>;

export type HierarchyIndex = ReadonlyMap<string, HierarchyNode>;

/** From the root to the leaf. */
export const HIERARCHY_KINDS = ['location', 'plant', 'process'] as const;

export const HIERARCHY_PATH_SEPARATOR = ' › ';

export function indexHierarchyNodes(nodes: readonly HierarchyNode[]): HierarchyIndex {
  return new Map(nodes.map((node) => [node.id, node]));
}

export function findNode(id: string | null, nodesById: HierarchyIndex): HierarchyNode | undefined {
  return id === null ? undefined : nodesById.get(id);
}

/** Returns "Riverside › Plant A › Cooling water" without the missing levels, or "" if all are. */
export function getHierarchyPath(ids: HierarchyIds, nodesById: HierarchyIndex): string {
  return HIERARCHY_KINDS.flatMap((kind) => findNode(ids[`${kind}Id`], nodesById)?.name ?? []).join(
    HIERARCHY_PATH_SEPARATOR,
  );
}

/** Returns the form in which the server compares node names. Unlike a search, it keeps accents. */
export function getNameKey(name: string): string {
  return collapseWhitespace(name).normalize('NFC').toLowerCase();
}
