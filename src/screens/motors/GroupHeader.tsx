import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { CONDITION_APPEARANCE } from '../../components/conditionAppearance';
import { Icon } from '../../components/Icon';
import { RowGroupItem } from '../../components/RowGroupItem';
import { Text } from '../../components/Text';
import { HIERARCHY_PATH_SEPARATOR } from '../../models/hierarchy';
import type { BranchSummary, LocationBranch, ProcessBranch } from '../../models/motorTree';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { opacity, sizes, spacing } from '../../theme/metrics';
import { useFormatters } from '../common/useFormatters';

const ICON_SIZE = 20;

interface GroupHeaderProps<Branch> {
  branch: Branch;
  isCollapsed: boolean;
  onToggle: (key: string) => void;
}

function useGroupLabel(title: string, summary: BranchSummary): string {
  const { t } = useTranslation(['motors', 'common']);
  const worstStatus = t('filter.option', {
    status: t(`common:status.${summary.worstCondition}`),
    count: summary.worstCount,
  });
  return [title, t('motorCount', { count: summary.motorCount }), worstStatus].join(', ');
}

/** The worst condition in a collapsed group, and the number of motors that have it. */
function WorstConditionChip({ summary }: { summary: BranchSummary }) {
  const { t } = useTranslation(['motors', 'common']);
  const { formatNumber } = useFormatters();
  const status = t(`common:status.${summary.worstCondition}`);
  return (
    <Chip
      label={t('worstStatus', { status, total: formatNumber(summary.worstCount) })}
      {...CONDITION_APPEARANCE[summary.worstCondition]}
    />
  );
}

export function LocationHeader({
  branch,
  isCollapsed,
  onToggle,
}: GroupHeaderProps<LocationBranch>) {
  const { t } = useTranslation(['motors', 'common']);
  const styles = useStyles();
  const title = branch.locationName ?? t('common:hierarchy.unassigned');

  return (
    <Pressable
      role="button"
      aria-label={useGroupLabel(title, branch.summary)}
      aria-expanded={!isCollapsed}
      onPress={() => onToggle(branch.key)}
      style={({ pressed }) => [styles.header, styles.location, pressed && styles.pressedLocation]}
    >
      <Icon
        name={branch.locationName === null ? 'map-marker-off' : 'map-marker'}
        size={ICON_SIZE}
        color="primary"
      />
      <View style={[styles.summary, isCollapsed && styles.wrappingSummary]}>
        <Text variant="button" style={styles.title}>
          {title}
        </Text>
        {isCollapsed ? (
          <WorstConditionChip summary={branch.summary} />
        ) : (
          <Text variant="secondary" color="textSecondary">
            {t('motorCount', { count: branch.summary.motorCount })}
          </Text>
        )}
      </View>
      <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} />
    </Pressable>
  );
}

export function ProcessHeader({ branch, isCollapsed, onToggle }: GroupHeaderProps<ProcessBranch>) {
  const { t } = useTranslation('common');
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const unassigned = t('hierarchy.unassigned');
  const names = [branch.plantName, branch.processName];
  const title = names.every((name) => name === null)
    ? unassigned
    : names.map((name) => name ?? unassigned).join(HIERARCHY_PATH_SEPARATOR);

  return (
    <RowGroupItem isFirst isLast={isCollapsed} style={!isCollapsed && styles.expandedProcess}>
      <Pressable
        role="button"
        aria-label={useGroupLabel(title, branch.summary)}
        aria-expanded={!isCollapsed}
        onPress={() => onToggle(branch.key)}
        style={({ pressed }) => [styles.header, styles.process, pressed && styles.pressedProcess]}
      >
        <View style={[styles.summary, isCollapsed && styles.wrappingSummary]}>
          <Text variant="label" color={isCollapsed ? 'text' : 'textSecondary'} style={styles.title}>
            {title}
          </Text>
          {isCollapsed ? (
            <WorstConditionChip summary={branch.summary} />
          ) : (
            <Text variant="secondary" color="textSecondary">
              {formatNumber(branch.summary.motorCount)}
            </Text>
          )}
        </View>
        <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} />
      </Pressable>
    </RowGroupItem>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  // The border's width aligns this chevron with those inside the cards.
  location: { paddingRight: spacing.sm + sizes.border },
  pressedLocation: { opacity: opacity.pressed },
  process: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  expandedProcess: { backgroundColor: colors.surfaceMuted },
  pressedProcess: { backgroundColor: colors.pressed },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  // The chip moves under a title that needs the whole line.
  wrappingSummary: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1 },
}));
