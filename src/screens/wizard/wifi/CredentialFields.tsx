import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '../../../components/TextField';
import type { NetworkForm } from './useNetworkForm';

/** Credentials must arrive exactly as typed. */
const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  // Keeps iOS from turning quotes into curly ones.
  keyboardType: 'ascii-capable',
} as const;

interface CredentialFieldsProps {
  form: NetworkForm;
  /** Reveals the password, and names its network in the label. */
  isCorrection?: boolean;
}

/** The SSID of a hidden network, and the password unless the network is known to be open. */
export function CredentialFields({ form, isCorrection = false }: CredentialFieldsProps) {
  const { t } = useTranslation('wizard');
  const passwordInput = useRef<TextInput>(null);
  const { values, errors, touched } = form;
  const { ssid, password, isHidden, isSecured } = values;
  const passwordLabel =
    isCorrection && !isHidden ? t('wifi.form.passwordFor', { ssid }) : t('wifi.form.password');

  return (
    <>
      {isHidden && (
        <TextField
          {...VERBATIM_INPUT_PROPS}
          label={t('wifi.form.ssid')}
          error={touched.ssid ? errors.ssid : undefined}
          value={ssid}
          onChangeText={form.handleChange('ssid')}
          autoFocus={ssid === ''}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
      )}
      {(isHidden || isSecured) && (
        <TextField
          {...VERBATIM_INPUT_PROPS}
          ref={passwordInput}
          isPassword
          isInitiallyRevealed={isCorrection}
          label={passwordLabel}
          hint={isHidden ? t('wifi.form.optionalPassword') : undefined}
          error={touched.password ? errors.password : undefined}
          value={password}
          onChangeText={form.handleChange('password')}
          autoFocus={isSecured && password === ''}
          returnKeyType="go"
          onSubmitEditing={() => form.submitForm()}
        />
      )}
    </>
  );
}
