import { Pressable, StyleSheet } from 'react-native';
import { opacity, sizes, spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function Checkbox({ label, value, onValueChange }: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      onPress={() => onValueChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={value ? 'primary' : 'inputBorder'}
      />
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  pressed: { opacity: opacity.pressed },
  label: { flex: 1 },
});
