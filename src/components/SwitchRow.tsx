import { Pressable } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { opacity } from '../theme/metrics';
import { RowContent, type RowContentProps } from './RowContent';
import { SwitchIndicator } from './SwitchIndicator';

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
        <SwitchIndicator isOn={value} />
      </RowContent>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: opacity.disabled },
}));
