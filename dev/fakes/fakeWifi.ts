import type { PermissionService } from '../../src/services/interfaces/permissions';
import type {
  WifiCredentials,
  WifiJoinResult,
  WifiService,
} from '../../src/services/interfaces/wifi';
import type { ControlClient } from '../control/controlClient';

export type PhonePlatform = 'android' | 'ios';

export interface FakeWifi extends WifiService {
  /** Forces the result of every join until cleared with null. `unconfirmed` still joins. */
  setJoinResult(result: Exclude<WifiJoinResult, 'joined'> | null): void;
  /** Joins as the user would in the OS settings, whatever `setJoinResult` forces. */
  joinManually(credentials: WifiCredentials): Promise<WifiJoinResult>;
  /** Returns the setup network that the phone is on, or null if it is on its usual network. */
  getJoinedSsid(): string | null;
}

interface FakeWifiOptions {
  control: ControlClient;
  phoneId: string;
  platform: PhonePlatform;
  permissions: PermissionService;
}

export function createFakeWifi(options: FakeWifiOptions): FakeWifi {
  const { control, phoneId, platform, permissions } = options;
  let forcedResult: WifiJoinResult | null = null;
  let joinedSsid: string | null = null;

  async function joinManually(credentials: WifiCredentials): Promise<WifiJoinResult> {
    const result = await control.joinSetupNetwork(phoneId, credentials);
    joinedSsid = result === 'joined' ? credentials.ssid : null;
    return result;
  }

  return {
    requiredPermission: platform === 'android' ? 'location' : 'localNetwork',
    async joinNetwork(credentials) {
      if (platform === 'android' && (await permissions.checkPermission('location')) !== 'granted') {
        return 'location_permission_missing';
      }
      if (forcedResult !== null && forcedResult !== 'unconfirmed') {
        return forcedResult;
      }
      const result = await joinManually(credentials);
      return forcedResult ?? result;
    },
    async leaveNetwork() {
      await control.leaveSetupNetwork(phoneId);
      joinedSsid = null;
    },
    setJoinResult(result) {
      forcedResult = result;
    },
    joinManually,
    getJoinedSsid: () => joinedSsid,
  };
}
