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
  /** The ways forward besides Retry, most likely first. */
  alternatives?: ('joinManually' | 'chooseNetwork' | 'scanAgain')[];
}

const REMEDIES: Record<Exclude<SetupFailureKind, 'sensor_removed'>, Remedy> = {
  no_internet: { icon: 'cloud-off-outline' },
  server_error: { icon: 'cloud-alert-outline' },
  location_permission_denied: { icon: 'map-marker-alert-outline', alternatives: ['joinManually'] },
  location_permission_blocked: {
    icon: 'map-marker-alert-outline',
    settingsPage: 'app',
    alternatives: ['joinManually'],
  },
  location_services_off: {
    icon: 'map-marker-off-outline',
    settingsPage: 'location',
    alternatives: ['joinManually'],
  },
  wifi_off: { icon: 'wifi-off', settingsPage: 'wifi' },
  join_refused: { icon: 'wifi-cancel', alternatives: ['joinManually'] },
  join_failed: { icon: 'wifi-remove', alternatives: ['joinManually'] },
  // A mistyped serial fails in the same way, because the setup SSID follows from the serial.
  sensor_asleep: { icon: 'sleep', alternatives: ['joinManually', 'scanAgain'] },
  wrong_sensor: { icon: 'swap-horizontal', alternatives: ['scanAgain'] },
  local_network_blocked: {
    icon: 'lan-disconnect',
    settingsPage: 'app',
    alternatives: ['joinManually'],
  },
  sensor_not_answering: { icon: 'access-point-off', alternatives: ['joinManually'] },
  manual_join_unanswered: { icon: 'access-point-off' },
  credentials_rejected: { icon: 'alert-circle-outline', alternatives: ['chooseNetwork'] },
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
  const { permissions, wifi } = useServices();
  const { openScan } = useWizardNavigation();
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  const { kind } = failure;
  if (kind === 'sensor_removed') {
    return <RemovedSensorState />;
  }

  const { icon, settingsPage, alternatives = [] } = REMEDIES[kind];
  const serials = {
    serial,
    answeringSerial: kind === 'wrong_sensor' ? failure.answeringSerial : '',
  };
  const instructions = [
    t(`wifi.failures.${kind}.firstAction`),
    t(`wifi.failures.${kind}.secondAction`),
  ];
  if (kind === 'manual_join_unanswered' && wifi.requiredPermission === 'localNetwork') {
    instructions.unshift(t('wifi.failures.local_network_blocked.firstAction'));
  }
  const alternativeActions = {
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
    ...alternatives.map((alternative) => alternativeActions[alternative]),
  ].filter((action) => action !== undefined);

  return (
    <>
      <ScrollContent>
        <FailureHeading
          icon={icon}
          title={t(`wifi.failures.${kind}.title`)}
          subtitle={t(`wifi.failures.${kind}.message`, serials)}
        />
        <InstructionList instructions={instructions.map((title) => ({ title }))} />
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
