import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useWizardNavigation } from './useWizardNavigation';

export function RemovedSensorState() {
  const { t } = useTranslation('wizard');
  const { openScan } = useWizardNavigation();
  return (
    <EmptyState
      icon="access-point-remove"
      tone="neutral"
      title={t('resume.missingTitle')}
      message={t('resume.missingMessage')}
      action={{ label: t('resume.scanAgain'), icon: 'qrcode-scan', onPress: () => openScan() }}
    />
  );
}
