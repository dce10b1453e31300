import type { HierarchyNode } from '../../stores/api/generatedApi';
import type { WriteRequest } from '../../stores/writeQueue/write';

export function createNodeWrite(node: Omit<HierarchyNode, 'orgId'>): WriteRequest {
  const { id, kind, name, parentId } = node;
  return {
    operation: 'createHierarchyNode',
    args: { kind, hierarchyNodeCreate: { id, name, parentId } },
    subject: name,
  };
}
