import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import {
  findSibling,
  getAncestorPath,
  indexHierarchyNodes,
  MAX_NODE_NAME_LENGTH,
} from '../../models/hierarchy';
import type { SelectedNode } from '../../models/hierarchySelection';
import { collapseWhitespace } from '../../models/textSearch';
import type { HierarchyNode } from '../../stores/api/generatedApi';
import { useSubmitWrite } from '../../stores/writeQueue/hooks';
import type { WriteRequest } from '../../stores/writeQueue/write';
import { spacing } from '../../theme/metrics';
import { createNodeWrite } from '../common/createNodeWrite';

interface NodeFormProps {
  node: SelectedNode;
  nodes: HierarchyNode[];
  motorCount: number;
  onSaved: () => void;
  /** Called only if the node has no motors. */
  onDelete: () => void;
}

function createSaveWrite(node: SelectedNode, name: string): WriteRequest {
  if (node.isNew) {
    return createNodeWrite({ ...node, name });
  }
  const args = { kind: node.kind, id: node.id, hierarchyNodeRename: { name } };
  return { operation: 'renameHierarchyNode', args, subject: name };
}

export function NodeForm({ node, nodes, motorCount, onSaved, onDelete }: NodeFormProps) {
  const { t } = useTranslation(['locations', 'common']);
  const submitWrite = useSubmitWrite();
  const [isDeletionRefused, setIsDeletionRefused] = useState(false);
  const path = getAncestorPath(node, indexHierarchyNodes(nodes));

  const nameSchema = string()
    .trim()
    .required(t('errors.nameRequired'))
    .test((name = '', { createError }) => {
      const sibling = findSibling(nodes, { ...node, name });
      const isTaken = sibling !== undefined && sibling.id !== node.id;
      // A function, because yup would expand a "${…}" in the user's text.
      return (
        !isTaken || createError({ message: () => t('errors.nameTaken', { name: sibling.name }) })
      );
    });

  const form = useFormik({
    initialValues: { name: node.name },
    validationSchema: object({ name: nameSchema }),
    async onSubmit(values) {
      const name = collapseWhitespace(values.name);
      if (name === node.name || (await submitWrite(createSaveWrite(node, name)))) {
        onSaved();
      }
    },
  });

  return (
    <>
      <TextField
        label={t('name')}
        hint={path === '' ? undefined : t('parentHint', { path })}
        value={form.values.name}
        error={form.touched.name ? form.errors.name : undefined}
        onChangeText={form.handleChange('name')}
        onSubmitEditing={form.submitForm}
        maxLength={MAX_NODE_NAME_LENGTH}
        autoFocus={node.isNew}
        autoCorrect={false}
        returnKeyType="done"
      />
      {isDeletionRefused && (
        <Banner
          tone="fault"
          icon="delete-off-outline"
          title={t('inUse.title')}
          message={t('inUse.message', { name: node.name, count: motorCount })}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={t('common:actions.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
        {!node.isNew && (
          <Button
            variant="destructiveText"
            label={t('common:actions.delete')}
            onPress={motorCount > 0 ? () => setIsDeletionRefused(true) : onDelete}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.xs, marginTop: spacing.xs } });
