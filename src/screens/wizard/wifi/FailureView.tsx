import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { ScrollContent } from '../../../components/ScrollContent';
import type { SettingsPage } from '../../../services/interfaces/permissions';
import { useServices } from '../../../services/ServicesContext';
import type { SetupFailure, SetupFailureKind } from '../../../stores/commissioning/wifiSetupState';
import { InstructionList } from '../InstructionList';
import { RemovedSensorState } from '../RemovedSensorState';
import { useWizardNavigation } from '../useWizardNavigation';
import { FailureHeading } from './FailureHeading';

interface Remedy {
  icon: IconName;
  settingsPage?: SettingsPage;
  /** The way forward besides Retry. */
  alternative?: 'joinManually' | 'chooseNetwork' | 'scanAgain';
}

const REMEDIES: Record<Exclude<SetupFailureKind, 'sensor_removed'>, Remedy> = {
  no_internet: { icon: 'cloud-off-outline' },
  server_error: { icon: 'cloud-alert-outline' },
  location_permission_denied: { icon: 'map-marker-alert-outline', alternative: 'joinManually' },
  location_permission_blocked: {
    icon: 'map-marker-alert-outline',
    settingsPage: 'app',
    alternative: 'joinManually',
  },
  location_services_off: {
    icon: 'map-marker-off-outline',
    settingsPage: 'location',
    alternative: 'joinManually',
  },
  wifi_off: { icon: 'wifi-off', settingsPage: 'wifi' },
  join_refused: { icon: 'wifi-cancel', alternative: 'joinManually' },
  join_failed: { icon: 'wifi-remove', alternative: 'joinManually' },
  sensor_asleep: { icon: 'sleep', alternative: 'joinManually' },
  wrong_sensor: { icon: 'swap-horizontal', alternative: 'scanAgain' },
  local_network_blocked: {
    icon: 'lan-disconnect',
    settingsPage: 'app',
    alternative: 'joinManually',
  },
  sensor_not_answering: { icon: 'access-point-off', alternative: 'joinManually' },
  credentials_rejected: { icon: 'alert-circle-outline', alternative: 'chooseNetwork' },
};

interface FailureViewProps {
  failure: SetupFailure;
  serial: string;
  onRetry: () => void;
  onJoinManually: () => void;
  onChooseNetwork: () => void;
}

export function FailureView(props: FailureViewProps) {
  const { failure, serial, onRetry, onJoinManually, onChooseNetwork } = props;
  const { t } = useTranslation(['wizard', 'common']);
  const { permissions } = useServices();
  const { openScan } = useWizardNavigation();
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  const { kind } = failure;
  if (kind === 'sensor_removed') {
    return <RemovedSensorState />;
  }

  const { icon, settingsPage, alternative } = REMEDIES[kind];
  const serials = {
    serial,
    answeringSerial: kind === 'wrong_sensor' ? failure.answeringSerial : '',
  };
  const alternatives = {
    joinManually: { label: t('wifi.manual.start'), onPress: onJoinManually },
    chooseNetwork: { label: t('wifi.chooseAnother'), onPress: onChooseNetwork },
    scanAgain: { label: t('scan.commissioned.scanAnother'), onPress: () => openScan() },
  };
  const retry = { label: t('common:actions.retry'), onPress: onRetry };
  const openSettings = settingsPage && {
    label: t('common:actions.openSettings'),
    onPress() {
      setHasOpenedSettings(true);
      permissions.openSettings(settingsPage);
    },
  };
  // The main button is always the next thing to do: first Settings, then Retry.
  const primaryAction = openSettings && !hasOpenedSettings ? openSettings : retry;
  const [secondaryAction, ...otherActions] = [
    primaryAction === retry ? openSettings : retry,
    alternative && alternatives[alternative],
  ].filter((action) => action !== undefined);

  return (
    <>
      <ScrollContent>
        <FailureHeading
          icon={icon}
          title={t(`wifi.failures.${kind}.title`)}
          subtitle={t(`wifi.failures.${kind}.message`, serials)}
        />
        <InstructionList
          instructions={[
            { title: t(`wifi.failures.${kind}.firstAction`) },
            { title: t(`wifi.failures.${kind}.secondAction`) },
          ]}
        />
        {otherActions.map((action) => (
          <Button key={action.label} variant="text" {...action} />
        ))}
      </ScrollContent>
      <ActionBar>
        <Button {...primaryAction} />
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </ActionBar>
    </>
  );
}
