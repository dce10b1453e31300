import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDropDownMessage } from '../../../components/DropDownMessage';
import type { FacilityNetwork } from '../../../models/facilityNetwork';
import { useServices } from '../../../services/ServicesContext';
import { buildWifiSetup } from '../../../stores/commissioning/commissioningThunks';
import { saveRememberedNetwork } from '../../../stores/commissioning/rememberedNetwork';
import type { WifiSetupState } from '../../../stores/commissioning/wifiSetupState';
import { useAppDispatch } from '../../../stores/hooks';
import { getFormValues, useNetworkForm } from './useNetworkForm';

/** Binds the WiFi sequence and the credentials form to the screen's lifetime. */
export function useWifiSetup(serial: string, rememberedNetwork: FacilityNetwork | null) {
  const { t } = useTranslation('wizard');
  const { haptics, keychain } = useServices();
  const dispatch = useAppDispatch();
  const showMessage = useDropDownMessage();
  const [state, setState] = useState<WifiSetupState>({ phase: 'idle' });
  // What Retry sends again. Null until the user has chosen a network.
  const [attemptedNetwork, setAttemptedNetwork] = useState<FacilityNetwork | null>(null);
  const [connectedNetwork, setConnectedNetwork] = useState<FacilityNetwork | null>(null);
  const [setup] = useState(() =>
    dispatch(buildWifiSetup(serial, { onStateChange: setState, onConnected: setConnectedNetwork })),
  );

  const form = useNetworkForm(rememberedNetwork, (network) => {
    Keyboard.dismiss();
    setAttemptedNetwork(network);
    if (state.phase === 'choosing') {
      setup.submitNetwork(network);
    } else {
      setup.startSetup(network);
    }
  });

  function startSetup(network: FacilityNetwork | null) {
    // After a timeout, the form offers the attempted credentials for correction.
    if (network) form.setValues(getFormValues(network, form.values.shouldRemember));
    setAttemptedNetwork(network);
    setup.startSetup(network);
  }

  // However the screen is left or covered, the phone returns to its own network.
  useFocusEffect(useCallback(() => setup.cancelSetup, [setup]));

  // Only a network that has worked is remembered.
  const rememberNetwork = useEffectEvent((network: FacilityNetwork) =>
    saveRememberedNetwork(keychain, form.values.shouldRemember ? network : null).catch(() =>
      showMessage({ kind: 'info', title: t('wifi.connected.notRemembered') }),
    ),
  );

  useEffect(() => {
    if (connectedNetwork) {
      haptics.playFeedback('success');
      rememberNetwork(connectedNetwork);
    }
  }, [connectedNetwork, haptics]);

  useEffect(() => {
    if (state.phase === 'failed' || state.phase === 'timed_out') {
      haptics.playFeedback('error');
    }
  }, [state.phase, haptics]);

  return {
    state,
    form,
    attemptedSsid: attemptedNetwork?.ssid ?? '',
    startSetup,
    retrySetup: () => setup.startSetup(attemptedNetwork),
    startManualJoin: setup.startManualJoin,
    confirmManualJoin: () => setup.confirmManualJoin(attemptedNetwork),
    refreshNetworks: setup.refreshNetworks,
    cancelSetup: setup.cancelSetup,
  };
}

export type WifiSetupController = ReturnType<typeof useWifiSetup>;
