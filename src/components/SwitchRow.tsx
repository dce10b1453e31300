import { Pressable, Switch, View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { opacity } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends Omit<RowContentProps, 'value'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control, because the switch alone is too small for gloves. */
export function SwitchRow({
  value,
  onValueChange,
  disabled = false,
  ...contentProps
}: SwitchRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={({ pressed }) => [pressed && styles.pressed, disabled && styles.disabled]}
    >
      <RowContent {...contentProps}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.inputBorder, true: colors.primary }}
            ios_backgroundColor={colors.inputBorder}
            thumbColor={colors.onHeader}
          />
        </View>
      </RowContent>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: opacity.disabled },
  indicator: { pointerEvents: 'none' },
}));
