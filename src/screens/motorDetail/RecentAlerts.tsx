import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import type { Alert } from '../../stores/api/generatedApi';
import { AlertRow } from '../common/AlertRow';
import { useOpenAlert } from '../common/useOpenAlert';

/** A tap on an alert acknowledges it. Renders nothing for a motor without alerts. */
export function RecentAlerts({ alerts }: { alerts: Alert[] }) {
  const { t } = useTranslation('motorDetail');
  const openAlert = useOpenAlert();
  if (alerts.length === 0) return null;

  function acknowledgeAlert({ id, motorId }: Alert): void {
    openAlert({ motorId, alertId: id });
  }

  return (
    <>
      <SectionTitle title={t('alerts.title')} />
      <RowGroup testID="recent-alerts">
        {alerts.map((alert) => (
          <AlertRow
            key={alert.id}
            alert={alert}
            variant="motor"
            onPress={alert.acknowledgedBy === null ? acknowledgeAlert : undefined}
          />
        ))}
      </RowGroup>
    </>
  );
}
