import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/metrics';
import { useHorizontalPadding } from './useContentPadding';

interface HeaderSurfaceProps {
  paddingBottom: number;
  children: ReactNode;
}

/** The petrol area of a header, which extends behind the status bar. */
export function HeaderSurface({ paddingBottom, children }: HeaderSurfaceProps) {
  const styles = useStyles();
  const horizontalPadding = useHorizontalPadding();
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  return (
    <View style={[styles.surface, horizontalPadding, { paddingTop, paddingBottom }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { gap: spacing.sm, backgroundColor: colors.header },
}));
