import { v4 as createUuid } from 'uuid';
import { version as appVersion } from '../../package.json';
import type { AppServices } from '../../src/services/interfaces/appServices';
import type { KeyValueStorage } from '../../src/services/interfaces/keyValueStorage';
import { createServerPushGateway } from '../../src/services/push/serverPushGateway';
import { createControlClient } from '../control/controlClient';
import { createFakeBackgroundFetch, type FakeBackgroundFetch } from './fakeBackgroundFetch';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { createFakeConnectivity, type FakeConnectivity } from './fakeConnectivity';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeKeychain, type FakeKeychain } from './fakeKeychain';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import {
  createFakePermissions,
  type FakePermissions,
  type PermissionStatuses,
} from './fakePermissions';
import { createFakePushGateway, type FakePushGateway } from './fakePushGateway';
import { createFakeWifi, type FakeWifi, type PhonePlatform } from './fakeWifi';
import { createMemoryStorage } from './memoryStorage';

export interface FakeServices extends AppServices {
  backgroundFetch: FakeBackgroundFetch;
  camera: FakeCamera;
  connectivity: FakeConnectivity;
  haptics: FakeHaptics;
  keychain: FakeKeychain;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  pushGateway: FakePushGateway;
  wifi: FakeWifi;
}

export interface FakeServicesOptions {
  controlUrl: string;
  /** Identifies the phone to the development backend, which keeps its connection state. */
  phoneId?: string;
  platform?: PhonePlatform;
  permissions?: Partial<PermissionStatuses>;
  languageTags?: readonly string[];
  storage?: KeyValueStorage;
  /** Holds the keychain's items. */
  secretStorage?: KeyValueStorage;
}

/** Creates one fake phone. To restart the app on it, render `<App>` again with the same object. */
export function createFakeServices({
  controlUrl,
  phoneId = createUuid(),
  platform = 'ios',
  permissions: initialPermissions,
  languageTags = ['en-GB'],
  storage = createMemoryStorage(),
  secretStorage = createMemoryStorage(),
}: FakeServicesOptions): FakeServices {
  const control = createControlClient(controlUrl);
  const apiUrl = control.getApiUrl(phoneId);
  const camera = createFakeCamera();
  const keychain = createFakeKeychain(secretStorage);
  const permissions = createFakePermissions(initialPermissions);

  return {
    apiUrl,
    sensorUrl: control.getSensorUrl(phoneId),
    appVersion,
    backgroundFetch: createFakeBackgroundFetch(),
    camera,
    connectivity: createFakeConnectivity(control, phoneId),
    haptics: createFakeHaptics(),
    keychain,
    notifications: createFakeNotifications(permissions),
    permissions,
    pushGateway: createFakePushGateway(createServerPushGateway({ apiUrl, keychain })),
    QrScanner: camera.QrScanner,
    storage,
    wifi: createFakeWifi({ control, phoneId, platform, permissions }),
    getLanguageTags: () => [...languageTags],
    hideSplashScreen: async () => undefined,
  };
}
