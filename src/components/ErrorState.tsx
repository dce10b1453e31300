import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ title, message, onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="neutral"
      title={title ?? t('loadFailed')}
      message={message}
      action={{
        label: t('actions.retry'),
        icon: 'refresh',
        onPress: onRetry,
        isLoading: isRetrying,
      }}
    />
  );
}
