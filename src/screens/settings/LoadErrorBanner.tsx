import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { ApiError } from '../../services/http/apiError';
import { useErrorMessage } from '../common/useErrorMessage';

interface LoadErrorBannerProps {
  title: string;
  error: ApiError;
  onRetry: () => void;
}

/** Replaces one section, so that the rest of Settings, including Sign out, stays usable. */
export function LoadErrorBanner({ title, error, onRetry }: LoadErrorBannerProps) {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  return (
    <Banner
      tone="neutral"
      icon="cloud-alert-outline"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
