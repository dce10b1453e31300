import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { opacity, radius, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  text: 'primary',
  destructive: 'onFault',
  destructiveText: 'fault',
} as const satisfies Record<string, ColorName>;

const ICON_SIZE = 22;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = CONTENT_COLORS[variant];
  const isFilled = variant === 'primary' || variant === 'destructive';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        styles[variant],
        pressed && (isFilled ? styles.pressedFilled : styles.pressedUnfilled),
        disabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} color={contentColor} size={ICON_SIZE} />}
      <Text
        variant={size === 'compact' ? 'body' : 'button'}
        weight="semiBold"
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  text: { minHeight: sizes.touchTarget },
  destructive: { backgroundColor: colors.fault },
  destructiveText: { minHeight: sizes.touchTarget },
  pressedFilled: { opacity: opacity.pressed },
  pressedUnfilled: { backgroundColor: colors.pressed },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
}));
