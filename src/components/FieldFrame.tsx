import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const ERROR_ICON_SIZE = 18;

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown under the field while there is no `error`. */
  hint?: string;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, border and message that `TextField` and `SelectField` share. */
export function FieldFrame({ label, error, hint, isFocused = false, children }: FieldFrameProps) {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        {children}
      </View>
      {error ? (
        <View style={styles.error}>
          <Icon name="alert-circle-outline" color="fault" size={ERROR_ICON_SIZE} />
          <Text variant="label" color="fault" role="alert" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    outlineColor: colors.primary,
  },
  // An outline thickens the border without moving the content.
  focusedBox: { borderColor: colors.primary, outlineStyle: 'solid', outlineWidth: sizes.border },
  invalidBox: { borderColor: colors.fault, outlineColor: colors.fault },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
}));
