import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Text } from '../../components/Text';
import type { HierarchyNode } from '../../stores/api/generatedApi';
import { useSubmitWrite } from '../../stores/writeQueue/hooks';
import { useConfirmDialog } from '../common/useConfirmDialog';
import { NodeForm } from './NodeForm';
import type { NodeEditorState } from './useNodeEditor';

interface NodeEditorProps {
  editor: NodeEditorState;
  nodes: HierarchyNode[];
}

/** The sheet that adds or renames a node, and the dialog that deletes it. */
export function NodeEditor({ editor, nodes }: NodeEditorProps) {
  const { t } = useTranslation(['locations', 'common']);
  const submitWrite = useSubmitWrite();
  const [isDeletionRequested, setIsDeletionRequested] = useState(false);
  const deleteDialog = useConfirmDialog(() => deleteNode());
  if (editor.editedNode === null) {
    return null;
  }
  const { node, motorCount, descendantCount } = editor.editedNode;
  const { id, kind, name } = node;

  function requestDeletion() {
    setIsDeletionRequested(true);
    editor.closeSheet();
  }

  function openDialogIfRequested() {
    if (isDeletionRequested) {
      setIsDeletionRequested(false);
      deleteDialog.open();
    }
  }

  function deleteNode() {
    void submitWrite({ operation: 'deleteHierarchyNode', args: { kind, id }, subject: name });
  }

  return (
    <>
      <BottomSheet
        isVisible={editor.isSheetVisible}
        title={t(node.isNew ? `add.${kind}` : `edit.${kind}`)}
        onClose={editor.closeSheet}
        onHidden={openDialogIfRequested}
      >
        <NodeForm
          key={id}
          node={node}
          nodes={nodes}
          motorCount={motorCount}
          onSaved={editor.closeSheet}
          onDelete={requestDeletion}
        />
      </BottomSheet>
      <ConfirmDialog
        {...deleteDialog.props}
        icon="delete-outline"
        title={t('delete.title', { name })}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
      >
        {descendantCount > 0 && kind !== 'process' && (
          <Text color="textSecondary">{t(`delete.withDescendants.${kind}`)}</Text>
        )}
      </ConfirmDialog>
    </>
  );
}
