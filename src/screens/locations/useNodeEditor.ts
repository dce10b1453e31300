import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { HierarchyKind } from '../../models/hierarchy';
import type { SelectedNode } from '../../models/hierarchySelection';
import type { HierarchyTreeRow } from '../../models/hierarchyTree';

export interface EditedNode extends Pick<HierarchyTreeRow, 'motorCount' | 'descendantCount'> {
  node: SelectedNode;
}

export type NodeEditorState = ReturnType<typeof useNodeEditor>;

/** `editedNode` outlives the sheet, which still displays it during the closing animation. */
export function useNodeEditor() {
  const [editedNode, setEditedNode] = useState<EditedNode | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function editNode(row: EditedNode) {
    setEditedNode(row);
    setIsSheetVisible(true);
  }

  function addNode(kind: HierarchyKind, parentId: string | null) {
    const node = { id: createUuid(), kind, parentId, name: '', isNew: true } as const;
    editNode({ node, motorCount: 0, descendantCount: 0 });
  }

  const closeSheet = () => setIsSheetVisible(false);

  return { editedNode, isSheetVisible, editNode, addNode, closeSheet };
}
