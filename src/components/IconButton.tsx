import { Pressable } from 'react-native';
import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { opacity, radius, sizes } from '../theme/metrics';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  plain: { iconColor: 'textSecondary', pressedStyle: 'pressedOnSurface' },
  outlined: { iconColor: 'primary', pressedStyle: 'pressedOnSurface' },
  header: { iconColor: 'onHeader', pressedStyle: 'pressedOnHeader' },
  headerFilled: { iconColor: 'onHeader', pressedStyle: 'pressedOnHeader' },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  disabled = false,
  testID,
}: IconButtonProps) {
  const styles = useStyles();
  const { iconColor, pressedStyle } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        variant === 'outlined' && styles.outlined,
        variant === 'headerFilled' && styles.headerFilled,
        pressed && styles[pressedStyle],
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color ?? iconColor} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  outlined: { borderWidth: sizes.border, borderColor: colors.border },
  headerFilled: { backgroundColor: colors.headerControl },
  pressedOnSurface: { backgroundColor: colors.pressed },
  pressedOnHeader: { backgroundColor: colors.headerControl, opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
