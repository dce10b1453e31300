import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { opacity, spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';

const VARIANTS = {
  default: { titleColor: 'text', iconColor: 'primary', titleWeight: undefined },
  action: { titleColor: 'primary', iconColor: 'primary', titleWeight: 'semiBold' },
  destructive: { titleColor: 'fault', iconColor: 'fault', titleWeight: 'medium' },
} as const;

interface ListRowProps extends RowContentProps {
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  /** When defined, the row is one option of a single choice. */
  isSelected?: boolean;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  trailing,
  onPress,
  hasChevron,
  isSelected,
  variant = 'default',
  disabled = false,
  accessibilityLabel,
  testID,
  iconColor,
  ...contentProps
}: ListRowProps) {
  const styles = useStyles();
  const appearance = VARIANTS[variant];
  const isOption = isSelected !== undefined;
  const isChevronVisible =
    hasChevron ?? (onPress !== undefined && !isOption && variant === 'default');

  const content = (
    <RowContent
      {...contentProps}
      iconColor={iconColor ?? appearance.iconColor}
      titleColor={appearance.titleColor}
      titleWeight={isSelected ? 'semiBold' : appearance.titleWeight}
    >
      {trailing}
      {isSelected && <Icon name="check" color="primary" />}
      {isChevronVisible && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" />
        </View>
      )}
    </RowContent>
  );

  if (!onPress) {
    return (
      <View
        accessible={accessibilityLabel !== undefined}
        aria-label={accessibilityLabel}
        testID={testID}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        isSelected && styles.selected,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  selected: { backgroundColor: colors.primaryContainer },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: opacity.disabled },
  chevron: { marginHorizontal: -spacing.xs },
}));
