import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../components/ActionBar';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ScrollContent } from '../../../components/ScrollContent';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useServices } from '../../../services/ServicesContext';
import type { ConnectStep } from '../../../stores/commissioning/wifiSetupState';
import { StepHeading } from '../StepHeading';
import { Checklist } from './Checklist';
import { CountdownRing } from './CountdownRing';

/** Index 0 of the checklist, joining, is done by the time this view opens. */
const ACTIVE_INDEXES: Record<ConnectStep, number> = { sending: 1, reconnecting: 2, waiting: 3 };

interface ConnectingViewProps {
  ssid: string;
  step: ConnectStep;
  secondsLeft: number;
  isInternetLate: boolean;
  onCancel: () => void;
}

export function ConnectingView(props: ConnectingViewProps) {
  const { ssid, step, secondsLeft, isInternetLate, onCancel } = props;
  const { t } = useTranslation(['wizard', 'common']);
  const { permissions } = useServices();
  useAnnouncement(isInternetLate ? t('wifi.connecting.internetLate.title') : undefined);

  return (
    <>
      <ScrollContent>
        <StepHeading title={t('wifi.connecting.title', { ssid })} subtitle={t('wifi.stayNear')} />
        {isInternetLate ? (
          <Banner
            icon="cloud-off-outline"
            title={t('wifi.connecting.internetLate.title')}
            message={t('wifi.connecting.internetLate.message')}
          >
            <Button
              label={t('common:actions.openSettings')}
              size="compact"
              onPress={() => permissions.openSettings('wifi')}
            />
          </Banner>
        ) : (
          <CountdownRing secondsLeft={secondsLeft} isRunning={step === 'waiting'} />
        )}
        <Checklist
          labels={[
            t('wifi.connecting.joined'),
            t(step === 'sending' ? 'wifi.connecting.sending' : 'wifi.connecting.sent'),
            t(step === 'waiting' ? 'wifi.connecting.reconnected' : 'wifi.connecting.reconnecting'),
            t('wifi.connecting.waiting'),
          ]}
          activeIndex={ACTIVE_INDEXES[step]}
        />
      </ScrollContent>
      <ActionBar>
        <Button label={t('common:actions.cancel')} variant="secondary" onPress={onCancel} />
      </ActionBar>
    </>
  );
}
