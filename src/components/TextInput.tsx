import type { Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { spacing } from '../theme/metrics';
import { fontFamilies, MAX_FONT_SCALE, typography } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A borderless input in the app's font, which fills the row that contains it. */
export function TextInput({ style, ...props }: TextInputProps) {
  const { colors } = useTheme();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No line height: it shifts the text of a single-line input downwards on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.regular,
    fontSize: typography.rowTitle.fontSize,
    // The containing field draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
