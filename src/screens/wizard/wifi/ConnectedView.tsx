import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../components/ActionBar';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ScrollContent } from '../../../components/ScrollContent';
import type { Sensor } from '../../../stores/api/generatedApi';
import { StepHeading } from '../StepHeading';
import { SuccessBadge } from '../SuccessBadge';
import { useWizardNavigation } from '../useWizardNavigation';
import { SensorPicture } from './SensorPicture';

/** The end of "Change WiFi". During commissioning, the Motor step opens instead. */
export function ConnectedView({ sensor }: { sensor: Sensor }) {
  const { t } = useTranslation(['wizard', 'common']);
  const { closeWizard } = useWizardNavigation();
  return (
    <>
      <ScrollContent>
        <StepHeading
          badge={<SuccessBadge />}
          title={t('wifi.connected.title')}
          subtitle={t('wifi.connected.message', { serial: sensor.id, ssid: sensor.wifiSsid })}
        />
        <SensorPicture />
        {sensor.mountedAt !== null && <Banner message={t('wifi.connected.historyKept')} />}
      </ScrollContent>
      <ActionBar>
        <Button label={t('common:actions.done')} onPress={closeWizard} />
      </ActionBar>
    </>
  );
}
