import type { HierarchyNode, Motor } from '../stores/api/generatedApi';
import { collapseWhitespace } from './textSearch';

export type HierarchyKind = HierarchyNode['kind'];

/** The nodes that a motor belongs to. Each level is optional. */
export type HierarchyIds = Pick<Motor, 'locationId' | 'plantId' | 'processId'>;

export type HierarchyIndex = ReadonlyMap<string, HierarchyNode>;

/** From the root to the leaf. */
export const HIERARCHY_KINDS = ['location', 'plant', 'process'] as const;

export const HIERARCHY_PATH_SEPARATOR = ' › ';

export const MAX_NODE_NAME_LENGTH = 60;

/** Sorts "Line 2" before "Line 10". */
const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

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

export function compareNames(first: { name: string }, second: { name: string }): number {
  return NAME_COLLATOR.compare(first.name, second.name);
}

type NodeIdentity = Pick<HierarchyNode, 'kind' | 'parentId' | 'name'>;

function listNamesakes(nodes: readonly HierarchyNode[], { kind, name }: NodeIdentity) {
  const nameKey = getNameKey(name);
  return nodes.filter((node) => node.kind === kind && getNameKey(node.name) === nameKey);
}

/** Returns the node that already has this name under this parent. */
export function findSibling(
  nodes: readonly HierarchyNode[],
  identity: NodeIdentity,
): HierarchyNode | undefined {
  return listNamesakes(nodes, identity).find(({ parentId }) => parentId === identity.parentId);
}

/** Returns the node that the server would answer with, instead of creating `identity`. */
export function findExistingNode(
  nodes: readonly HierarchyNode[],
  identity: NodeIdentity,
): HierarchyNode | undefined {
  const namesakes = listNamesakes(nodes, identity);
  const isUniqueName = identity.parentId === null && namesakes.length === 1;
  return isUniqueName ? namesakes[0] : findSibling(namesakes, identity);
}

/** Returns the names of the node's ancestors, as a path, or "" for a root. */
export function getAncestorPath(
  node: Pick<HierarchyNode, 'parentId'>,
  nodesById: HierarchyIndex,
): string {
  const parent = findNode(node.parentId, nodesById);
  const grandparent = findNode(parent?.parentId ?? null, nodesById);
  return [grandparent, parent]
    .flatMap((ancestor) => ancestor?.name ?? [])
    .join(HIERARCHY_PATH_SEPARATOR);
}
