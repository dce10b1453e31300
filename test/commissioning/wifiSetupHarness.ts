import { createFakePermissions } from '../../dev/fakes/fakePermissions';
import type { FacilityNetwork, ReceivedNetwork } from '../../src/models/facilityNetwork';
import type { WifiJoinResult, WifiService } from '../../src/services/interfaces/wifi';
import type {
  ProvisionRequest,
  ProvisionResult,
  SensorStatus,
} from '../../src/services/sensor/sensorClient';
import type { ReportStatus } from '../../src/stores/commissioning/reportCountdown';
import { createWifiSetup } from '../../src/stores/commissioning/wifiSetup';
import { SetupError, type WifiSetupState } from '../../src/stores/commissioning/wifiSetupState';

const SERIAL = 'RV-24A-00417';
export const SERVER_URL = 'http://127.0.0.1:3000';
export const SETUP_NETWORK = { ssid: 'Rotorvia-00417', password: 'setup-passphrase' };
export const NETWORK: FacilityNetwork = { ssid: 'Plant', password: 'pump-room', isHidden: false };

/** What the fakes answer. A test may change it at any time. */
export interface Conditions {
  requiredPermission: WifiService['requiredPermission'];
  joinResult: WifiJoinResult;
  joinDurationMs: number;
  /** Null when nothing answers at the sensor's address. */
  status: SensorStatus | null;
  networks: ReceivedNetwork[] | null;
  provisionResult: ProvisionResult;
  reportStatus: ReportStatus;
}

export function buildStatus(overrides: Partial<SensorStatus> = {}): SensorStatus {
  return { serial: SERIAL, batteryPct: 97, lastError: null, ...overrides };
}

export function advanceSeconds(seconds: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(seconds * 1_000);
}

/** Creates a WiFi setup on in-memory fakes that record their calls. It needs fake timers. */
export function createHarness(overrides: Partial<Conditions> = {}) {
  const conditions: Conditions = {
    requiredPermission: 'location',
    joinResult: 'joined',
    joinDurationMs: 0,
    status: buildStatus(),
    networks: [{ ssid: NETWORK.ssid, rssiDbm: -50, secured: true }],
    provisionResult: 'accepted',
    reportStatus: 'pending',
    ...overrides,
  };
  const permissions = createFakePermissions();
  const phone = { isOnSetupNetwork: false, isTrafficPaused: false };
  const calls: string[] = [];
  const states: WifiSetupState[] = [];
  const sentRequests: ProvisionRequest[] = [];
  const connectedNetworks: FacilityNetwork[] = [];
  let keyCount = 0;

  function recordCall<Result>(name: string, result: Result): Promise<Result> {
    calls.push(name);
    return Promise.resolve(result);
  }

  const setup = createWifiSetup({
    serial: SERIAL,
    serverUrl: SERVER_URL,
    permissions,
    wifi: {
      requiredPermission: conditions.requiredPermission,
      async joinNetwork() {
        calls.push('joinNetwork');
        await new Promise<void>((resolve) => setTimeout(resolve, conditions.joinDurationMs));
        // Android can stay bound to the network after a failed join too.
        phone.isOnSetupNetwork = true;
        return conditions.joinResult;
      },
      async leaveNetwork() {
        calls.push('leaveNetwork');
        phone.isOnSetupNetwork = false;
      },
    },
    sensorClient: {
      getStatus: () => recordCall('getStatus', conditions.status),
      getNetworks: () => recordCall('getNetworks', conditions.networks),
      sendProvisioning(request) {
        sentRequests.push(request);
        return recordCall('sendProvisioning', conditions.provisionResult);
      },
    },
    async requestProvisioning() {
      calls.push('requestProvisioning');
      if (conditions.reportStatus === 'server_unreachable') {
        throw new SetupError({ kind: 'no_internet' });
      }
      keyCount += 1;
      return { sensorKey: `key-${keyCount}`, setupNetwork: SETUP_NETWORK };
    },
    getReportStatus: () => recordCall('getReportStatus', conditions.reportStatus),
    pauseServerTraffic() {
      calls.push('pauseServerTraffic');
      phone.isTrafficPaused = true;
    },
    resumeServerTraffic() {
      calls.push('resumeServerTraffic');
      phone.isTrafficPaused = false;
    },
    onStateChange: (state) => states.push(state),
    onConnected: (network) => connectedNetworks.push(network),
  });

  return {
    setup,
    conditions,
    permissions,
    phone,
    calls,
    states,
    sentRequests,
    connectedNetworks,
    getState: () => states[states.length - 1],
    /** Starts the setup and lets `seconds` elapse. */
    async runSetup(network: FacilityNetwork | null, seconds = 0) {
      setup.startSetup(network);
      await advanceSeconds(seconds);
    },
  };
}
