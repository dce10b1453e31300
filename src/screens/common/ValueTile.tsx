import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme/metrics';

/** Scaled by the text size, so that large text puts each tile on its own row. */
const MIN_TILE_WIDTH = 130;

interface ValueTileProps {
  icon: IconName;
  label: string;
  testID?: string;
  children: ReactNode;
}

export function ValueTile({ icon, label, testID, children }: ValueTileProps) {
  const { width, fontScale } = useWindowDimensions();
  const minWidth = Math.min(MIN_TILE_WIDTH * fontScale, width / 2);
  return (
    <Card accessible padded={false} style={[styles.tile, { minWidth }]} testID={testID}>
      <View style={styles.labelRow}>
        <Icon name={icon} size={sizes.iconSmall} />
        <Text variant="secondary" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      </View>
      {children}
    </Card>
  );
}

/** Lays out `ValueTile`s two to a row. */
export function ValueTileGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
});
