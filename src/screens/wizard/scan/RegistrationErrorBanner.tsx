import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import type { ApiError } from '../../../services/http/apiError';
import { useErrorMessage } from '../../common/useErrorMessage';

export function RegistrationErrorBanner({ error, serial }: { error: ApiError; serial: string }) {
  const { t } = useTranslation('wizard');
  const getErrorMessage = useErrorMessage();

  function getContent() {
    if (error.kind === 'network') {
      const [title, message] = [t('scan.offline.title'), t('scan.offline.message')];
      return { icon: 'cloud-off-outline', title, message } as const;
    }
    if (error.code === 'sensor_owned_elsewhere') {
      const [title, message] = [
        t('scan.ownedElsewhere.title', { serial }),
        t('scan.ownedElsewhere.message'),
      ];
      return { icon: 'lock-outline', title, message } as const;
    }
    const [title, message] = [t('scan.failedTitle'), getErrorMessage(error)];
    return { icon: 'alert-circle-outline', title, message } as const;
  }

  return <Banner tone="fault" {...getContent()} />;
}
