import { Platform } from 'react-native';
import WifiManager, { CONNECT_ERRORS } from 'react-native-wifi-reborn';
import type { WifiCredentials, WifiJoinResult, WifiService } from '../interfaces/wifi';
import { sleep } from '../sleep';

/** Android only. It includes the time that the user takes to answer the system dialog. */
const JOIN_TIMEOUT_SECONDS = 60;
const BIND_TIMEOUT_MS = 10_000;
const ANDROID_10_API_LEVEL = 29;

type JoinResultsByErrorCode = Record<string, WifiJoinResult>;

const ANDROID_JOIN_RESULTS: JoinResultsByErrorCode = {
  [CONNECT_ERRORS.locationPermissionMissing]: 'location_permission_missing',
  [CONNECT_ERRORS.locationServicesOff]: 'location_services_off',
  [CONNECT_ERRORS.couldNotEnableWifi]: 'wifi_off',
  [CONNECT_ERRORS.didNotFindNetwork]: 'not_found',
  [CONNECT_ERRORS.timeoutOccurred]: 'not_found',
  // The library could not read the SSID within 3 s, but the process is bound to the network.
  [CONNECT_ERRORS.android10ImmediatelyDroppedConnection]: 'unconfirmed',
};

const IOS_JOIN_RESULTS: JoinResultsByErrorCode = {
  [CONNECT_ERRORS.userDenied]: 'refused',
  // Also reported when the phone is on the network already, or is slow to confirm the SSID.
  [CONNECT_ERRORS.unableToConnect]: 'unconfirmed',
};

async function connectToNetwork(
  { ssid, password }: WifiCredentials,
  resultsByErrorCode: JoinResultsByErrorCode,
): Promise<WifiJoinResult> {
  try {
    await WifiManager.connectToProtectedWifiSSID({
      ssid,
      password: password === '' ? null : password,
      timeout: JOIN_TIMEOUT_SECONDS,
    });
    return 'joined';
  } catch (error) {
    const errorCode = error instanceof Error && 'code' in error ? String(error.code) : '';
    return resultsByErrorCode[errorCode] ?? 'failed';
  }
}

/** Without this, Android sends requests over mobile data, because the WiFi has no internet. */
async function bindProcessToWifi(): Promise<WifiJoinResult> {
  const timeoutController = new AbortController();
  try {
    return await Promise.race([
      WifiManager.forceWifiUsageWithOptions(true, { noInternet: true }).then(
        () => 'joined' as const,
      ),
      // The library's promise stays pending for as long as no WiFi network is available.
      sleep(BIND_TIMEOUT_MS, timeoutController.signal).then(() => 'unconfirmed' as const),
    ]);
  } catch {
    return 'unconfirmed';
  } finally {
    timeoutController.abort();
  }
}

async function runCleanupStep(step: () => Promise<unknown>): Promise<void> {
  try {
    await step();
  } catch {
    // A step fails when there is nothing to undo, and the remaining steps must still run.
  }
}

function createAndroidWifi(apiLevel: number): WifiService {
  // From Android 10, a join binds the process by itself and saves no network.
  const isLegacyApi = apiLevel < ANDROID_10_API_LEVEL;
  return {
    requiredPermission: 'location',
    async joinNetwork(credentials) {
      const result = await connectToNetwork(credentials, ANDROID_JOIN_RESULTS);
      return result === 'joined' && isLegacyApi ? bindProcessToWifi() : result;
    },
    async leaveNetwork(ssid) {
      await runCleanupStep(() =>
        WifiManager.forceWifiUsageWithOptions(false, { noInternet: false }),
      );
      await runCleanupStep(() => WifiManager.disconnect());
      if (isLegacyApi) await runCleanupStep(() => WifiManager.isRemoveWifiNetwork(ssid));
    },
  };
}

function createIosWifi(): WifiService {
  return {
    requiredPermission: 'localNetwork',
    joinNetwork: (credentials) => connectToNetwork(credentials, IOS_JOIN_RESULTS),
    leaveNetwork: (ssid) => runCleanupStep(() => WifiManager.disconnectFromSSID(ssid)),
  };
}

export function createNativeWifi(): WifiService {
  return Platform.OS === 'android' ? createAndroidWifi(Platform.Version) : createIosWifi();
}
