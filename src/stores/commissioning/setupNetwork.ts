import type { PermissionService } from '../../services/interfaces/permissions';
import type { WifiCredentials, WifiJoinResult, WifiService } from '../../services/interfaces/wifi';
import type { SensorClient, SensorStatus } from '../../services/sensor/sensorClient';
import { sleep } from '../../services/sleep';
import { throwIfAborted } from './throwIfAborted';
import { SetupError, type SetupFailure } from './wifiSetupState';

/** Long enough to answer iOS's local-network prompt, which fails the requests sent meanwhile. */
const CONTACT_TIMEOUT_MS = 20_000;
const CONTACT_INTERVAL_MS = 1_000;

const JOIN_FAILURES: Record<Exclude<WifiJoinResult, 'joined' | 'unconfirmed'>, SetupFailure> = {
  location_permission_missing: { kind: 'location_permission_denied' },
  location_services_off: { kind: 'location_services_off' },
  wifi_off: { kind: 'wifi_off' },
  refused: { kind: 'join_refused' },
  not_found: { kind: 'sensor_asleep' },
  failed: { kind: 'join_failed' },
};

export interface SetupNetworkDependencies {
  serial: string;
  permissions: PermissionService;
  sensorClient: SensorClient;
  wifi: WifiService;
  /** Pauses the write queue, polling and token refresh before the phone leaves the internet. */
  pauseServerTraffic(setupSsid: string): void;
  resumeServerTraffic(): void;
}

/** The phone's connection to one sensor's access point. Failures are thrown as `SetupError`. */
export function createSetupNetwork(dependencies: SetupNetworkDependencies) {
  const { serial, permissions, sensorClient, wifi } = dependencies;
  let activeSsid: string | null = null;
  /** The app cannot tell whether a join that the user made in the phone's settings succeeded. */
  let joinResult: 'joined' | 'unconfirmed' | 'manual' = 'manual';

  async function requestPermission(): Promise<void> {
    if (wifi.requiredPermission !== 'location') {
      return;
    }
    const status = await permissions.requestPermission('location');
    if (status !== 'granted') {
      throw new SetupError({
        kind: status === 'denied' ? 'location_permission_denied' : 'location_permission_blocked',
      });
    }
  }

  /** Called before any join, also one that the user makes in the phone's settings. */
  function beginJoin(ssid: string): void {
    activeSsid = ssid;
    joinResult = 'manual';
    dependencies.pauseServerTraffic(ssid);
  }

  async function joinNetwork(credentials: WifiCredentials, signal: AbortSignal): Promise<void> {
    throwIfAborted(signal);
    beginJoin(credentials.ssid);
    const result = await wifi.joinNetwork(credentials);
    if (signal.aborted) {
      // The OS cannot cancel a join, so it may have completed after the cancellation left it.
      await wifi.leaveNetwork(credentials.ssid);
    }
    throwIfAborted(signal);
    if (result !== 'joined' && result !== 'unconfirmed') {
      throw new SetupError(JOIN_FAILURES[result]);
    }
    joinResult = result;
  }

  function getNoAnswerFailure(): SetupFailure {
    if (joinResult === 'manual') {
      return { kind: 'manual_join_unanswered' };
    }
    if (joinResult === 'unconfirmed') {
      return { kind: 'sensor_asleep' };
    }
    const isPromptedForAccess = wifi.requiredPermission === 'localNetwork';
    return { kind: isPromptedForAccess ? 'local_network_blocked' : 'sensor_not_answering' };
  }

  /** Repeats a harmless request until a sensor answers, then checks that it is the scanned one. */
  async function contactSensor(signal: AbortSignal): Promise<SensorStatus> {
    const deadline = Date.now() + CONTACT_TIMEOUT_MS;
    let status = await sensorClient.getStatus(signal);
    while (status === null && Date.now() < deadline) {
      await sleep(CONTACT_INTERVAL_MS, signal);
      throwIfAborted(signal);
      status = await sensorClient.getStatus(signal);
    }
    if (status === null) {
      throw new SetupError(getNoAnswerFailure());
    }
    if (status.serial !== serial) {
      throw new SetupError({ kind: 'wrong_sensor', answeringSerial: status.serial });
    }
    return status;
  }

  async function isSensorAnswering(signal: AbortSignal): Promise<boolean> {
    return activeSsid !== null && (await sensorClient.getStatus(signal))?.serial === serial;
  }

  async function leaveNetwork(): Promise<void> {
    if (activeSsid === null) {
      return;
    }
    const ssid = activeSsid;
    activeSsid = null;
    await wifi.leaveNetwork(ssid);
    dependencies.resumeServerTraffic();
  }

  return {
    requestPermission,
    beginJoin,
    joinNetwork,
    contactSensor,
    isSensorAnswering,
    leaveNetwork,
  };
}
