import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { sizes, spacing } from '../theme/metrics';
import { ActionBarHeightContext } from './ActionBarHeightContext';
import { useHorizontalPadding } from './useContentPadding';

/** Pins a screen's main action to the bottom edge, or to the top of an open keyboard. */
export function ActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const horizontalPadding = useHorizontalPadding();
  const { setHeight } = useContext(ActionBarHeightContext);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  // The keyboard covers the home bar, so the padding for it slides behind the keyboard.
  const coveredPadding = paddingBottom - spacing.md;

  return (
    <KeyboardStickyView offset={{ opened: coveredPadding }}>
      <View
        style={[styles.bar, horizontalPadding, { paddingBottom }]}
        onLayout={(event) => setHeight?.(event.nativeEvent.layout.height - coveredPadding)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
}));
