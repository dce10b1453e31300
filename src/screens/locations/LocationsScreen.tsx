import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useContentPadding } from '../../components/useContentPadding';
import { buildHierarchyTreeRows } from '../../models/hierarchyTree';
import type { AppScreenProps } from '../../navigation/types';
import { useHierarchyNodes } from '../../stores/hierarchy/hooks';
import { useMotors } from '../../stores/motors/hooks';
import { spacing } from '../../theme/metrics';
import { DataPlaceholder } from '../common/DataPlaceholder';
import { SyncBar } from '../common/SyncBar';
import { NodeEditor } from './NodeEditor';
import { NodeRow } from './NodeRow';
import { useNodeEditor } from './useNodeEditor';

export function LocationsScreen({ navigation }: AppScreenProps<'Locations'>) {
  const { t } = useTranslation(['locations', 'common']);
  const contentPadding = useContentPadding();
  const nodes = useHierarchyNodes();
  const motors = useMotors();
  const editor = useNodeEditor();
  const rows = useMemo(
    () => nodes.data && motors.data && buildHierarchyTreeRows(nodes.data, motors.data),
    [nodes.data, motors.data],
  );

  function refreshAll() {
    nodes.refresh();
    motors.refresh();
  }

  function renderContent() {
    if (rows === undefined) {
      return <DataPlaceholder sources={[nodes, motors]} errorTitle={t('loadFailed')} />;
    }
    if (rows.length === 0) {
      return (
        <EmptyState
          icon="map-marker-radius"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      );
    }
    const firstUnassignedRow = rows.find(
      ({ node, depth }) => depth === 0 && node.kind !== 'location',
    );
    return (
      <FlatList
        data={rows}
        keyExtractor={({ node }) => node.id}
        contentContainerStyle={contentPadding}
        refreshControl={<PullToRefresh refreshing={nodes.isRefreshing} onRefresh={refreshAll} />}
        ListHeaderComponent={
          <Text variant="secondary" color="textSecondary" style={styles.listLabel}>
            {t('hint')}
          </Text>
        }
        renderItem={({ item }) => (
          <>
            {item === firstUnassignedRow && (
              <View style={styles.listLabel}>
                <SectionTitle title={t('common:hierarchy.unassigned')} />
              </View>
            )}
            <NodeRow row={item} onEdit={editor.editNode} onAddChild={editor.addNode} />
          </>
        )}
      />
    );
  }

  return (
    <Screen>
      <Header title={t('title')} onBack={navigation.goBack} />
      <SyncBar />
      {renderContent()}
      {rows !== undefined && (
        <ActionBar>
          <Button
            icon="plus"
            label={t('add.location')}
            onPress={() => editor.addNode('location', null)}
          />
        </ActionBar>
      )}
      <NodeEditor editor={editor} nodes={nodes.data ?? []} />
    </Screen>
  );
}

const styles = StyleSheet.create({ listLabel: { marginBottom: spacing.md } });
