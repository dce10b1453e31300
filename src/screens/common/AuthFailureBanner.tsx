import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { isServerUnreachable } from '../../services/http/apiError';
import type { SignInFailure } from '../../stores/session/sessionThunks';
import { useErrorMessage } from './useErrorMessage';

interface AuthFailureBannerProps {
  failure: SignInFailure;
  onRetry: () => void;
}

/** Explains why a sign-in or a password reset request failed. */
export function AuthFailureBanner({ failure, onRetry }: AuthFailureBannerProps) {
  const { t } = useTranslation(['auth', 'common']);
  const getErrorMessage = useErrorMessage();

  if (failure.kind === 'keychain') {
    return <Banner tone="fault" icon="alert-circle" message={t('signIn.keychainFailed')} />;
  }
  if (isServerUnreachable(failure)) {
    return (
      <Banner
        tone="fault"
        icon="cloud-off-outline"
        title={t('unreachable.title')}
        message={t('unreachable.message')}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
      />
    );
  }
  return <Banner tone="fault" icon="alert-circle" message={getErrorMessage(failure)} />;
}
