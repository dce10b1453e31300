import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';

/** Names the Android notification channels in the current language. */
export function useNotificationChannels(): void {
  const { t } = useTranslation('notifications');
  const { notifications } = useServices();

  useEffect(() => {
    void notifications.configureChannels({
      fault: t('channels.fault'),
      warning: t('channels.warning'),
      learning: t('channels.learning'),
      repair: t('channels.repair'),
      relearning: t('channels.relearning'),
    });
  }, [notifications, t]);
}
