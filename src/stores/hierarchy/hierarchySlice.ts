import { api } from '../api/api';
import type { HierarchyNode } from '../api/generatedApi';
import { createListSlice } from '../createListSlice';
import { addRecord, removeRecord, updateRecord } from '../records';
import type { QueuedWrite } from '../writeQueue/write';

function removeSubtree(nodes: HierarchyNode[], rootId: string): HierarchyNode[] {
  return nodes
    .filter((node) => node.parentId === rootId)
    .reduce((remaining, child) => removeSubtree(remaining, child.id), removeRecord(nodes, rootId));
}

export function applyWriteToNodes(nodes: HierarchyNode[], write: QueuedWrite): HierarchyNode[] {
  switch (write.operation) {
    case 'createHierarchyNode': {
      const { id, name, parentId = null } = write.args.hierarchyNodeCreate;
      return addRecord(nodes, {
        id,
        name,
        parentId,
        kind: write.args.kind,
        orgId: write.author.orgId,
      });
    }
    case 'renameHierarchyNode':
      return updateRecord(nodes, write.args.id, (node) => ({
        ...node,
        ...write.args.hierarchyNodeRename,
      }));
    case 'deleteHierarchyNode':
      return removeSubtree(nodes, write.args.id);
    default:
      return nodes;
  }
}

export const hierarchySlice = createListSlice<HierarchyNode>({
  name: 'hierarchy',
  applyWrite: applyWriteToNodes,
  applyResponse: (nodes, action) =>
    api.endpoints.listHierarchyNodes.matchFulfilled(action) ? action.payload : nodes,
});
