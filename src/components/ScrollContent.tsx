import { useContext, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../theme/metrics';
import { ActionBarHeightContext } from './ActionBarHeightContext';
import { useContentPadding } from './useContentPadding';

/** Room under the caret for the rest of the field and its error message. */
const FOCUSED_FIELD_CLEARANCE = 48;

type ScrollContentProps = ComponentProps<typeof KeyboardAwareScrollView>;

/** Scrolls the focused field clear of the keyboard and of the action bar above it. */
export function ScrollContent({ contentContainerStyle, style, ...props }: ScrollContentProps) {
  const contentPadding = useContentPadding();
  const actionBar = useContext(ActionBarHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={actionBar.height + FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
      style={[styles.scrollView, style]}
      contentContainerStyle={[contentPadding, styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ scrollView: { flex: 1 }, content: { gap: spacing.md } });
