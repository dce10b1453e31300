import type { HierarchyNode } from '../stores/api/generatedApi';
import { groupBy } from './groupBy';
import { compareNames, HIERARCHY_KINDS, type HierarchyIds } from './hierarchy';

export interface HierarchyTreeRow {
  node: HierarchyNode;
  /** 0 for a node with no parent. */
  depth: number;
  /** Includes the motors of the node's descendants. */
  motorCount: number;
  descendantCount: number;
  /** The last row under its root. */
  isLast: boolean;
}

function countMotorsByNodeId(motors: readonly HierarchyIds[]): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const { locationId, plantId, processId } of motors) {
    for (const nodeId of [locationId, plantId, processId]) {
      counts.set(nodeId, (counts.get(nodeId) ?? 0) + 1);
    }
  }
  return counts;
}

function compareNodes(first: HierarchyNode, second: HierarchyNode): number {
  const kindOrder = HIERARCHY_KINDS.indexOf(first.kind) - HIERARCHY_KINDS.indexOf(second.kind);
  return kindOrder || compareNames(first, second);
}

/** Lists each node before its children. Plants and processes with no parent follow the locations. */
export function buildHierarchyTreeRows(
  nodes: readonly HierarchyNode[],
  motors: readonly HierarchyIds[],
): HierarchyTreeRow[] {
  const motorCounts = countMotorsByNodeId(motors);
  const childrenByParentId = groupBy([...nodes].sort(compareNodes), (node) => node.parentId);

  function listSubtree(node: HierarchyNode, depth: number): Omit<HierarchyTreeRow, 'isLast'>[] {
    const children = childrenByParentId.get(node.id) ?? [];
    const descendants = children.flatMap((child) => listSubtree(child, depth + 1));
    const motorCount = motorCounts.get(node.id) ?? 0;
    return [{ node, depth, motorCount, descendantCount: descendants.length }, ...descendants];
  }

  return (childrenByParentId.get(null) ?? []).flatMap((root) =>
    listSubtree(root, 0).map((row, index, rows) => ({ ...row, isLast: index === rows.length - 1 })),
  );
}
