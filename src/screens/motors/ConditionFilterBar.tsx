import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { CONDITION_APPEARANCE } from '../../components/conditionAppearance';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { ConditionCounts, ConditionFilter } from '../../models/motorFilter';
import { getHeaderToneColor } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { opacity, radius, sizes, spacing } from '../../theme/metrics';
import { useFormatters } from '../common/useFormatters';

/** What needs attention comes first, so that it is visible without scrolling. */
const TILE_ORDER: readonly ConditionFilter[] = [
  'fault',
  'warning',
  'noRecentData',
  'normal',
  'learning',
  'repair',
  'noSensor',
];
const TILE_GAP = 6;

interface ConditionFilterBarProps {
  /** Undefined while the motors load. */
  counts: ConditionCounts | undefined;
  selectedCondition: ConditionFilter | null;
  onSelect: (condition: ConditionFilter | null) => void;
}

/** One count per condition. A tap on a count filters the list, and a second tap clears that. */
export function ConditionFilterBar({
  counts,
  selectedCondition,
  onSelect,
}: ConditionFilterBarProps) {
  const { t } = useTranslation('motors');
  const styles = useStyles();
  const hasNoSensorTile = Boolean(counts?.noSensor) || selectedCondition === 'noSensor';
  const conditions = TILE_ORDER.filter((condition) => condition !== 'noSensor' || hasNoSensorTile);

  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={t('filter.label')}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.tiles}
    >
      {conditions.map((condition) => (
        <ConditionTile
          key={condition}
          condition={condition}
          count={counts?.[condition]}
          isSelected={condition === selectedCondition}
          onPress={() => onSelect(condition === selectedCondition ? null : condition)}
        />
      ))}
    </ScrollView>
  );
}

interface ConditionTileProps {
  condition: ConditionFilter;
  count: number | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function ConditionTile({ condition, count, isSelected, onPress }: ConditionTileProps) {
  const { t } = useTranslation(['motors', 'common']);
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const { icon, tone } = CONDITION_APPEARANCE[condition];
  const status = t(`common:status.${condition}`);
  // A count of zero has no colour, so that red and amber always mean that something is wrong.
  const iconTint = isSelected ? undefined : getHeaderToneColor(count ? tone : 'neutral');
  const countColor = count ? 'onHeader' : 'onHeaderSecondary';

  return (
    <Pressable
      role="button"
      aria-label={count === undefined ? status : t('filter.option', { status, count })}
      aria-selected={isSelected}
      disabled={count === undefined}
      onPress={onPress}
      testID={`condition-filter-${condition}`}
      style={({ pressed }) => [
        styles.tile,
        isSelected && styles.selectedTile,
        pressed && styles.pressedTile,
      ]}
    >
      <View style={styles.count}>
        <Icon name={icon} size={sizes.iconSmall} color={tone} tint={iconTint} />
        <Text variant="button" color={isSelected ? 'text' : countColor}>
          {count === undefined ? '–' : formatNumber(count)}
        </Text>
      </View>
      <Text variant="caption" color={isSelected ? 'text' : 'onHeaderSecondary'}>
        {condition === 'noRecentData' ? t('filter.noRecentData') : status}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The tiles scroll to the screen's edge, where a partly visible one shows that more follow.
  bar: { marginHorizontal: -spacing.lg },
  tiles: { flexGrow: 1, gap: TILE_GAP, paddingHorizontal: spacing.lg },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.control,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    borderWidth: sizes.border,
    borderColor: 'transparent',
    backgroundColor: colors.headerControl,
  },
  selectedTile: { backgroundColor: colors.primaryContainer, borderColor: colors.headerAccent },
  pressedTile: { opacity: opacity.pressed },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
