import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../theme/metrics';

interface StepHeadingProps {
  title: string;
  subtitle?: string;
  /** Marks an outcome: it goes above the text, and both are centred. */
  badge?: ReactNode;
  children?: ReactNode;
}

export function StepHeading({ title, subtitle, badge, children }: StepHeadingProps) {
  const align = badge ? 'center' : 'left';
  useAnnouncement(title);

  return (
    <View style={[styles.heading, Boolean(badge) && styles.outcome]}>
      {badge ? <View style={styles.badge}>{badge}</View> : null}
      <Text variant="heading" role="heading" align={align}>
        {title}
      </Text>
      {subtitle ? (
        <Text color="textSecondary" align={align}>
          {subtitle}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  outcome: { paddingBottom: spacing.xs },
  badge: { alignItems: 'center', paddingVertical: spacing.sm },
});
