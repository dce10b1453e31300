import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/metrics';
import { typography } from '../theme/typography';
import { HeaderSurface } from './HeaderSurface';
import { Text } from './Text';

interface LargeHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

/** The header of a tab. */
export function LargeHeader({ title, subtitle, actions, children }: LargeHeaderProps) {
  return (
    <HeaderSurface paddingBottom={children ? spacing.lg : spacing.md}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text variant="title" color="onHeader" role="heading">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="onHeaderSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: spacing.xxs,
  },
  // Centres the title on the action buttons, so that it has one position on every tab.
  titles: { flex: 1, paddingTop: (sizes.touchTarget - typography.title.lineHeight) / 2 },
});
