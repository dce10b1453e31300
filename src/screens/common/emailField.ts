import type { TFunction } from 'i18next';
import type { TextInputProps } from 'react-native';
import { string } from 'yup';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  textContentType: 'username',
  autoCorrect: false,
  spellCheck: false,
} satisfies TextInputProps;

export function createEmailSchema(t: TFunction<'auth'>) {
  return string().trim().required(t('email.required')).email(t('email.invalid'));
}
