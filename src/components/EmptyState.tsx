import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  action?: ButtonProps;
  testID?: string;
}

/** Centred in the space that it is given, and scrolls if large text overflows that space. */
export function EmptyState({
  title,
  message,
  icon,
  tone = 'primary',
  illustration,
  action,
  testID,
}: EmptyStateProps) {
  return (
    <ScrollView
      testID={testID}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={styles.content}>
        {illustration ?? (icon && <IconBadge icon={icon} tone={tone} size="large" />)}
        <View style={styles.texts}>
          <Text variant="heading" align="center" role="heading">
            {title}
          </Text>
          {message ? (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          ) : null}
        </View>
        {action && <Button {...action} style={styles.action} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  content: { width: '100%', maxWidth: 328, alignItems: 'center', gap: spacing.xl },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  action: { alignSelf: 'stretch' },
});
