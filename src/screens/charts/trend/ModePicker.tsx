import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';
import { Text } from '../../../components/Text';
import type { TrendMode } from '../../../models/chart/trend';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { opacity, radius, sizes, spacing } from '../../../theme/metrics';
import { useFormatters } from '../../common/useFormatters';

interface ModePickerProps {
  modes: TrendMode[];
  /** Undefined selects all modes. */
  selectedMode: TrendMode | undefined;
  onSelect: (mode: TrendMode | undefined) => void;
}

export function ModePicker({ modes, selectedMode, onSelect }: ModePickerProps) {
  const { t } = useTranslation('charts');
  const styles = useStyles();
  const { formatQuantity } = useFormatters();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('trend.modes.title')}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.options}
    >
      {[undefined, ...modes].map((mode) => {
        const isSelected = mode === selectedMode;
        return (
          <Pressable
            key={mode?.baselineMmS ?? 'all'}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(mode)}
            style={({ pressed }) => [
              styles.option,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Text variant="label" color={isSelected ? 'primary' : 'text'}>
              {mode ? formatQuantity('speed', mode.rpm) : t('trend.modes.all')}
            </Text>
            {mode && (
              <Text variant="caption" color="textSecondary">
                {t('trend.modes.load', { load: formatQuantity('load', mode.loadPct) })}
              </Text>
            )}
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0 },
  options: { flexGrow: 1, gap: spacing.sm },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  pressed: { opacity: opacity.pressed },
}));
