import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PendingMark } from '../../components/PendingMark';
import { RowGroupItem } from '../../components/RowGroupItem';
import { Text } from '../../components/Text';
import type { HierarchyKind } from '../../models/hierarchy';
import type { HierarchyTreeRow } from '../../models/hierarchyTree';
import { useIsPending } from '../../stores/writeQueue/hooks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing } from '../../theme/metrics';
import { HIERARCHY_ICONS } from '../common/hierarchyIcons';
import { useRowLabel } from '../common/useRowLabel';

const CHILD_KINDS = { location: 'plant', plant: 'process', process: null } as const;
const INDENT_PER_LEVEL = 20;

interface NodeRowProps {
  row: HierarchyTreeRow;
  onEdit: (row: HierarchyTreeRow) => void;
  onAddChild: (kind: HierarchyKind, parentId: string) => void;
}

/** A root and its descendants form one card. */
export function NodeRow({ row, onEdit, onAddChild }: NodeRowProps) {
  const { node, depth, motorCount, isLast } = row;
  const { t } = useTranslation(['locations', 'motors', 'common']);
  const styles = useStyles();
  const isPending = useIsPending(node.id);
  const isRoot = depth === 0;
  const childKind = CHILD_KINDS[node.kind];
  const countText =
    motorCount === 0 ? t('noMotors') : t('motors:motorCount', { count: motorCount });
  const summary = `${t(`common:hierarchy.${node.kind}`)} · ${countText}`;
  const accessibilityLabel = useRowLabel([node.name, summary], { isPending });

  return (
    <RowGroupItem
      isFirst={isRoot}
      isLast={isLast}
      style={[styles.item, isRoot && styles.rootItem, isLast && styles.lastItem]}
    >
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        onPress={() => onEdit(row)}
        style={({ pressed }) => [
          styles.row,
          { paddingLeft: spacing.lg + depth * INDENT_PER_LEVEL },
          childKind === null && styles.rowWithoutButton,
          pressed && styles.pressed,
        ]}
      >
        <Icon name={HIERARCHY_ICONS[node.kind]} color={isRoot ? 'primary' : 'textSecondary'} />
        <View style={styles.texts}>
          <Text variant="rowTitle" weight={isRoot ? 'semiBold' : 'medium'}>
            {node.name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {summary}
          </Text>
          {isPending && <PendingMark hasLabel />}
        </View>
      </Pressable>
      {childKind !== null && (
        <View style={styles.addButton}>
          <IconButton
            icon="plus"
            color="primary"
            label={t(`addTo.${childKind}`, { name: node.name })}
            onPress={() => onAddChild(childKind, node.id)}
          />
        </View>
      )}
    </RowGroupItem>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { flexDirection: 'row', alignItems: 'center' },
  rootItem: { backgroundColor: colors.surfaceMuted },
  lastItem: { marginBottom: spacing.md },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  rowWithoutButton: { paddingRight: spacing.lg },
  pressed: { backgroundColor: colors.pressed },
  texts: { flex: 1 },
  addButton: { marginRight: spacing.xs },
}));
