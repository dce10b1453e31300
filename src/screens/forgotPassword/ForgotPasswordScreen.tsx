import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { AuthScreenProps } from '../../navigation/types';
import { asApiError } from '../../services/http/apiError';
import { api } from '../../stores/api/api';
import { AuthFailureBanner } from '../common/AuthFailureBanner';
import { createEmailSchema, EMAIL_INPUT_PROPS } from '../common/emailField';

export function ForgotPasswordScreen({ navigation, route }: AuthScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation('auth');
  const [requestReset, request] = api.endpoints.requestPasswordReset.useMutation();

  const form = useFormik({
    initialValues: { email: route.params.email },
    validationSchema: object({ email: createEmailSchema(t) }),
    onSubmit: ({ email }) => requestReset({ passwordResetRequest: { email: email.trim() } }),
  });

  function submitForm() {
    if (!form.isSubmitting) void form.submitForm();
  }

  const header = <Header title={t('forgot.title')} onBack={navigation.goBack} />;

  if (request.isSuccess) {
    return (
      <Screen>
        {header}
        <EmptyState
          icon="email-check-outline"
          title={t('forgot.sentTitle')}
          message={t('forgot.sentMessage', { email: form.values.email.trim() })}
        />
        <ActionBar>
          <Button label={t('forgot.backToSignIn')} onPress={navigation.goBack} />
          <Button variant="text" label={t('forgot.changeAddress')} onPress={request.reset} />
        </ActionBar>
      </Screen>
    );
  }

  return (
    <Screen>
      {header}
      <ScrollContent>
        <Text variant="heading" role="heading">
          {t('forgot.heading')}
        </Text>
        <Text color="textSecondary">{t('forgot.intro')}</Text>
        <TextField
          {...EMAIL_INPUT_PROPS}
          label={t('email.label')}
          placeholder={t('email.placeholder')}
          value={form.values.email}
          error={form.submitCount > 0 ? form.errors.email : undefined}
          onChangeText={form.handleChange('email')}
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
        {request.error && (
          <AuthFailureBanner failure={asApiError(request.error)} onRetry={submitForm} />
        )}
      </ScrollContent>
      <ActionBar>
        <Button label={t('forgot.submit')} isLoading={form.isSubmitting} onPress={submitForm} />
      </ActionBar>
    </Screen>
  );
}
