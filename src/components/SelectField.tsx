import { Pressable } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../theme/metrics';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

interface SelectFieldProps extends FieldProps {
  value?: string | null;
  placeholder?: string;
  onPress: () => void;
  testID?: string;
}

/** A field that displays a choice and opens its picker. */
export function SelectField({
  label,
  error,
  hint,
  value,
  placeholder,
  onPress,
  testID,
}: SelectFieldProps) {
  const styles = useStyles();
  const displayedText = value ?? placeholder;
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={displayedText}
        onPress={() => onPress()}
        testID={testID}
        style={({ pressed }) => [styles.control, pressed && styles.pressed]}
      >
        <Text
          variant="rowTitle"
          weight="regular"
          color={value ? 'text' : 'textSecondary'}
          style={styles.value}
        >
          {displayedText}
        </Text>
        <Icon name="chevron-down" />
      </Pressable>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: colors.pressed },
  value: { flex: 1 },
}));
