import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

const PASSWORD_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
};

interface TextFieldProps extends FieldProps, TextInputProps {
  unit?: string;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  isInitiallyRevealed?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  unit,
  isPassword = false,
  isInitiallyRevealed = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation('common');
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(isInitiallyRevealed);

  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint ?? unit}
        secureTextEntry={isPassword && !isRevealed}
        {...(isPassword && PASSWORD_INPUT_PROPS)}
        {...inputProps}
        style={[styles.input, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {unit ? (
        <Text color="textSecondary" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
      {isPassword && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: spacing.md },
  unit: { paddingRight: spacing.md },
});
