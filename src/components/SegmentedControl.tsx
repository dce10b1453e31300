import { Pressable, View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { opacity, radius, sizes, spacing } from '../theme/metrics';
import { Text } from './Text';

const PLACEMENTS = {
  surface: {
    track: 'surfaceTrack',
    thumb: 'surfaceThumb',
    label: 'neutral',
    selectedLabel: 'text',
  },
  header: {
    track: 'headerTrack',
    thumb: 'headerThumb',
    label: 'onHeader',
    selectedLabel: 'header',
  },
} as const;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  placement?: keyof typeof PLACEMENTS;
  accessibilityLabel?: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  placement = 'surface',
  accessibilityLabel,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const appearance = PLACEMENTS[placement];

  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      style={[styles.track, styles[appearance.track]]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              if (!isSelected) onChange(option.value);
            }}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
          >
            <View style={[styles.thumb, isSelected && styles[appearance.thumb]]}>
              <Text
                weight={isSelected ? 'semiBold' : 'medium'}
                color={isSelected ? appearance.selectedLabel : appearance.label}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const THUMB_INSET = 3;

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  track: { flexDirection: 'row', borderRadius: radius.control },
  surfaceTrack: { backgroundColor: isDark ? colors.surfaceMuted : colors.track },
  headerTrack: { backgroundColor: colors.headerControl },
  // Segments are sized by their labels, so that a long translation borrows from a short one.
  segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: THUMB_INSET },
  pressed: { opacity: opacity.pressed },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.chip,
  },
  surfaceThumb: { backgroundColor: isDark ? colors.track : colors.surface },
  headerThumb: { backgroundColor: colors.onHeader },
  label: { fontSize: 15, lineHeight: 20 },
}));
