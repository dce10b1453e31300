import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { RowGroupItem } from '../../components/RowGroupItem';
import { SearchField } from '../../components/SearchField';
import {
  getAncestorPath,
  indexHierarchyNodes,
  MAX_NODE_NAME_LENGTH,
  type HierarchyKind,
} from '../../models/hierarchy';
import {
  getSelectedParentId,
  searchNodes,
  type HierarchySelection,
  type SelectedNode,
} from '../../models/hierarchySelection';
import { collapseWhitespace } from '../../models/textSearch';
import type { HierarchyNode } from '../../stores/api/generatedApi';
import { spacing } from '../../theme/metrics';
import { HIERARCHY_ICONS } from '../common/hierarchyIcons';

interface NodePickerProps {
  kind: HierarchyKind;
  selection: HierarchySelection;
  nodes: HierarchyNode[];
  onSelect: (node: SelectedNode | null) => void;
}

/** Searches the nodes of one level, and offers to create a name only if it does not exist. */
export function NodePicker({ kind, selection, nodes, onSelect }: NodePickerProps) {
  const { t } = useTranslation(['motorForm', 'common']);
  const [query, setQuery] = useState('');
  const nodesById = useMemo(() => indexHierarchyNodes(nodes), [nodes]);
  const name = collapseWhitespace(query);
  const { options, exactMatches } = searchNodes(selection, kind, name, nodes);
  const [exactMatch] = exactMatches;
  const canCreate = name !== '' && exactMatch === undefined;
  // The null row clears the level.
  const rows = name === '' && options.length > 0 ? [null, ...options] : options;

  function createNode() {
    const parentId = getSelectedParentId(selection, kind);
    onSelect({ id: createUuid(), kind, name, parentId, isNew: true });
  }

  function submitName() {
    if (canCreate) {
      createNode();
    } else if (exactMatch !== undefined && exactMatches.length === 1) {
      onSelect(exactMatch);
    }
  }

  function getSubtitle(node: SelectedNode): string {
    return node.isNew ? t('picker.createdOnSave') : getAncestorPath(node, nodesById);
  }

  return (
    <View style={styles.picker}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('picker.search')}
        autoCapitalize="sentences"
        returnKeyType="done"
        maxLength={MAX_NODE_NAME_LENGTH}
        onSubmitEditing={submitName}
      />
      {exactMatch && <Banner message={t('picker.alreadyExists', { name: exactMatch.name })} />}
      {canCreate && (
        <RowGroup>
          <ListRow
            variant="action"
            icon="plus"
            title={t('picker.create', { name })}
            onPress={createNode}
          />
        </RowGroup>
      )}
      {name === '' && options.length === 0 ? (
        <EmptyState
          icon={HIERARCHY_ICONS[kind]}
          title={t(`picker.emptyTitle.${kind}`)}
          message={t('picker.emptyMessage')}
        />
      ) : (
        <FlatList
          role="radiogroup"
          data={rows}
          keyExtractor={(node) => String(node?.id)}
          keyboardShouldPersistTaps="handled"
          style={styles.list}
          renderItem={({ item: node, index }) => (
            <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
              <ListRow
                title={node?.name ?? t('common:notSet')}
                subtitle={node ? getSubtitle(node) : undefined}
                isSelected={node?.id === selection[kind]?.id}
                onPress={() => onSelect(node)}
              />
            </RowGroupItem>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { flex: 1, gap: spacing.md }, list: { flex: 1 } });
