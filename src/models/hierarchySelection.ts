import type { HierarchyNode } from '../stores/api/generatedApi';
import {
  compareNames,
  findExistingNode,
  findNode,
  findSibling,
  getNameKey,
  indexHierarchyNodes,
  type HierarchyIds,
  type HierarchyKind,
} from './hierarchy';
import { matchesSearch } from './textSearch';

/** A node that `isNew` exists only in the form, and is created when the motor is saved. */
export type SelectedNode = Omit<HierarchyNode, 'orgId'> & { isNew?: true };

export type HierarchySelection = Record<HierarchyKind, SelectedNode | null>;

type Nodes = readonly HierarchyNode[];

export function createSelection(ids: Partial<HierarchyIds>, nodes: Nodes): HierarchySelection {
  const nodesById = indexHierarchyNodes(nodes);
  const getNode = (id: string | null = null) => findNode(id, nodesById) ?? null;
  return {
    location: getNode(ids.locationId),
    plant: getNode(ids.plantId),
    process: getNode(ids.processId),
  };
}

export function getSelectedIds({ location, plant, process }: HierarchySelection): HierarchyIds {
  return {
    locationId: location?.id ?? null,
    plantId: plant?.id ?? null,
    processId: process?.id ?? null,
  };
}

/** Returns the parent under which a new node of `kind` is created. */
export function getSelectedParentId(selection: HierarchySelection, kind: HierarchyKind) {
  const { locationId, plantId } = getSelectedIds(selection);
  return { location: null, plant: locationId, process: plantId }[kind];
}

/** An existing node stays only under its own parent. A new one moves to the parent just chosen. */
function keepUnderParent(child: SelectedNode | null, parent: SelectedNode | null, nodes: Nodes) {
  const parentId = parent?.id ?? null;
  if (child === null || child.parentId === parentId) {
    return child;
  }
  if (!child.isNew || parentId === null) {
    return null;
  }
  const movedChild = { ...child, parentId };
  return findSibling(nodes, movedChild) ?? movedChild;
}

/** Sets one level, fills in the levels above it, and clears those below that do not belong to it. */
export function selectNode(
  selection: HierarchySelection,
  kind: HierarchyKind,
  node: SelectedNode | null,
  nodes: Nodes,
): HierarchySelection {
  const getParent = ({ parentId }: SelectedNode) =>
    [selection.location, selection.plant, ...nodes].find((parent) => parent?.id === parentId) ??
    null;

  const requested: HierarchySelection = { ...selection, [kind]: node };
  let { location, plant, process } = requested;
  if (kind === 'process' && process !== null) {
    plant = getParent(process);
  }
  if (kind !== 'location' && plant !== null) {
    location = getParent(plant);
  }
  plant = keepUnderParent(plant, location, nodes);
  process = keepUnderParent(process, plant, nodes);
  return { location, plant, process };
}

function listCandidates(selection: HierarchySelection, kind: HierarchyKind, nodes: Nodes): Nodes {
  const nodesOfKind = nodes.filter((node) => node.kind === kind);
  const parentId = getSelectedParentId(selection, kind);
  if (parentId !== null) {
    return nodesOfKind.filter((node) => node.parentId === parentId);
  }
  if (kind !== 'process' || selection.location === null) {
    return nodesOfKind;
  }
  const plantIds = listCandidates(selection, 'plant', nodes).map(({ id }) => id);
  return nodesOfKind.filter((node) => node.parentId === null || plantIds.includes(node.parentId));
}

/** A node created offline and a colleague's equal node coexist until the queue is sent. */
function removeDuplicates(nodes: SelectedNode[]): SelectedNode[] {
  const entries = nodes.map((node) => [`${node.parentId} ${getNameKey(node.name)}`, node] as const);
  return [...new Map(entries).values()];
}

export interface NodeSearchResult {
  /** Sorted by name. */
  options: SelectedNode[];
  /** The options that are named `query`. A new node can be created only if there are none. */
  exactMatches: SelectedNode[];
}

export function searchNodes(
  selection: HierarchySelection,
  kind: HierarchyKind,
  query: string,
  nodes: Nodes,
): NodeSearchResult {
  const parentId = getSelectedParentId(selection, kind);
  const candidates = [
    ...listCandidates(selection, kind, nodes),
    findExistingNode(nodes, { kind, parentId, name: query }),
    selection[kind],
  ].flatMap((node) => (node && matchesSearch(node.name, query) ? node : []));
  const options = removeDuplicates(candidates).sort(compareNames);
  const exactMatches = options.filter(({ name }) => getNameKey(name) === getNameKey(query));
  return { options, exactMatches };
}
