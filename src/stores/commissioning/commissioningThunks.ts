import { asApiError, isNotFound } from '../../services/http/apiError';
import { createSensorClient } from '../../services/sensor/sensorClient';
import { api } from '../api/api';
import {
  setupNetworkJoined,
  setupNetworkLeft,
  syncRequested,
} from '../connectivity/connectivitySlice';
import type { AppThunk } from '../types';
import type { ReportStatus } from './reportCountdown';
import { createWifiSetup, type WifiSetup, type WifiSetupDependencies } from './wifiSetup';
import { SetupError } from './wifiSetupState';

/** Holds the setup network's SSID, which is no secret, for as long as the phone is on it. */
const SETUP_SSID_STORAGE_KEY = 'setupNetworkSsid';

function requestProvisioning(
  serial: string,
): AppThunk<ReturnType<WifiSetupDependencies['requestProvisioning']>> {
  return async (dispatch) => {
    const { data, error } = await dispatch(
      api.endpoints.provisionSensor.initiate({ id: serial }, { track: false }),
    );
    if (data) {
      const { sensorKey, setupSsid, setupPassword } = data;
      return { sensorKey, setupNetwork: { ssid: setupSsid, password: setupPassword } };
    }
    if (isNotFound(error)) {
      throw new SetupError({ kind: 'sensor_removed' });
    }
    const isOffline = asApiError(error).kind === 'network';
    throw new SetupError({ kind: isOffline ? 'no_internet' : 'server_error' });
  };
}

function getReportStatus(serial: string): AppThunk<Promise<ReportStatus>> {
  return async (dispatch) => {
    const { data, error } = await dispatch(
      api.endpoints.getSensor.initiate({ id: serial }, { forceRefetch: true, subscribe: false }),
    );
    if (isNotFound(error)) {
      throw new SetupError({ kind: 'sensor_removed' });
    }
    // After an error, `data` is an earlier response, which may predate the new key.
    if (error || !data) {
      return 'server_unreachable';
    }
    return data.provisioningPending ? 'pending' : 'reported';
  };
}

/** Connects the WiFi sequence to the server, the device services and the store. */
export function buildWifiSetup(
  serial: string,
  listeners: Pick<WifiSetupDependencies, 'onStateChange' | 'onConnected'>,
): AppThunk<WifiSetup> {
  return (dispatch, _getState, { services }) =>
    createWifiSetup({
      ...listeners,
      serial,
      serverUrl: services.apiUrl,
      permissions: services.permissions,
      wifi: services.wifi,
      sensorClient: createSensorClient(services.sensorUrl),
      requestProvisioning: () => dispatch(requestProvisioning(serial)),
      getReportStatus: () => dispatch(getReportStatus(serial)),
      // The stored SSID only serves recovery after a kill, so a storage failure stops nothing.
      pauseServerTraffic(setupSsid) {
        dispatch(setupNetworkJoined());
        services.storage.setItem(SETUP_SSID_STORAGE_KEY, setupSsid).catch(() => undefined);
      },
      resumeServerTraffic() {
        dispatch(setupNetworkLeft());
        services.storage.removeItem(SETUP_SSID_STORAGE_KEY).catch(() => undefined);
      },
    });
}

/** Runs at launch: iOS stays on the setup network when the app is killed during the WiFi step. */
export function leaveAbandonedSetupNetwork(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { storage, wifi } }) => {
    const setupSsid = await storage.getItem(SETUP_SSID_STORAGE_KEY).catch(() => null);
    if (setupSsid !== null) {
      await wifi.leaveNetwork(setupSsid);
      await storage.removeItem(SETUP_SSID_STORAGE_KEY).catch(() => undefined);
      dispatch(syncRequested());
    }
  };
}
