import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/metrics';

/** The screen margins plus the side insets of a notch in landscape. */
export function useHorizontalPadding() {
  const { left, right } = useSafeAreaInsets();
  return useMemo(
    () => ({ paddingLeft: spacing.lg + left, paddingRight: spacing.lg + right }),
    [left, right],
  );
}

/** The `contentContainerStyle` of a screen's list. It keeps the last row above the home bar. */
export function useContentPadding() {
  const horizontalPadding = useHorizontalPadding();
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      ...horizontalPadding,
      flexGrow: 1,
      paddingTop: spacing.lg,
      paddingBottom: spacing.lg + bottom,
    }),
    [horizontalPadding, bottom],
  );
}
