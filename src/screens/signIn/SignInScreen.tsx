import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { object, string } from 'yup';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { resolveLanguage } from '../../localization/languages';
import type { AuthScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../stores/hooks';
import { selectSessionAccount, selectSessionStatus } from '../../stores/session/sessionSlice';
import { signIn, type SignInFailure } from '../../stores/session/sessionThunks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing } from '../../theme/metrics';
import { AuthFailureBanner } from '../common/AuthFailureBanner';
import { createEmailSchema, EMAIL_INPUT_PROPS } from '../common/emailField';
import { SignInHero } from './SignInHero';

/** Keeps the Sign in button above the keyboard while the password is typed. */
const KEYBOARD_CLEARANCE = sizes.control * 2;

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const services = useServices();
  const isExpired = useAppSelector(selectSessionStatus) === 'expired';
  const lastAccount = useAppSelector(selectSessionAccount);
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const passwordInput = useRef<TextInput>(null);

  const form = useFormik({
    initialValues: { email: lastAccount?.email ?? '', password: '' },
    validationSchema: object({
      email: createEmailSchema(t),
      password: string().required(t('password.required')),
    }),
    async onSubmit({ email, password }) {
      // A repeated failure is then displayed and announced again.
      setFailure(null);
      // The server keeps the phone's language for a user who has not chosen one.
      const language = resolveLanguage(services.getLanguageTags());
      setFailure(await dispatch(signIn({ email: email.trim(), password, language })));
    },
  });
  const errors = form.submitCount > 0 ? form.errors : {};

  function submitForm() {
    if (!form.isSubmitting) void form.submitForm();
  }

  return (
    <Screen background="surface">
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <SignInHero isCompact={isExpired} />
        <View style={styles.form}>
          <Text variant="heading" role="heading">
            {t('signIn.title')}
          </Text>
          {isExpired && (
            <Banner
              tone="primary"
              icon="lock-clock"
              title={t('expired.title')}
              message={t('expired.message')}
            />
          )}
          <TextField
            {...EMAIL_INPUT_PROPS}
            label={t('email.label')}
            placeholder={t('email.placeholder')}
            value={form.values.email}
            error={errors.email}
            onChangeText={form.handleChange('email')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
          <TextField
            ref={passwordInput}
            isPassword
            label={t('password.label')}
            value={form.values.password}
            error={errors.password}
            onChangeText={form.handleChange('password')}
            autoCapitalize="none"
            autoComplete="current-password"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
          {failure && <AuthFailureBanner failure={failure} onRetry={submitForm} />}
          <View style={styles.actions}>
            <Button label={t('signIn.submit')} isLoading={form.isSubmitting} onPress={submitForm} />
            <Button
              variant="text"
              label={t('signIn.forgotPassword')}
              onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
            />
          </View>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  statusBarBackground: { backgroundColor: colors.header },
  form: { padding: spacing.xl, gap: spacing.lg },
  actions: { marginTop: spacing.sm, gap: spacing.sm },
}));
