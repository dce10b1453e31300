import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';
import type { AppServices } from '../interfaces/appServices';
import { createServerPushGateway } from '../push/serverPushGateway';
import { nativeBackgroundFetch, registerHeadlessTask } from './nativeBackgroundFetch';
import { createNativeConnectivity } from './nativeConnectivity';
import { nativeHaptics } from './nativeHaptics';
import { createNativeKeychain } from './nativeKeychain';
import { createNativeNotifications } from './nativeNotifications';
import { nativePermissions } from './nativePermissions';
import { NativeQrScanner } from './NativeQrScanner';
import { createNativeWifi } from './nativeWifi';

const DATABASE_NAME = 'rotorvia';

type NativeServicesOptions = Pick<AppServices, 'apiUrl' | 'sensorUrl' | 'appVersion'>;

/**
 * Creates a phone's services and registers their background handlers. An entry point calls it at
 * its top level, because Android runs those handlers without rendering the app.
 */
export function createNativeServices(options: NativeServicesOptions): AppServices {
  const storage = createAsyncStorage(DATABASE_NAME);
  const keychain = createNativeKeychain(storage);
  const notifications = createNativeNotifications();
  const pushGateway = createServerPushGateway({ apiUrl: options.apiUrl, keychain });

  registerHeadlessTask(() => pushGateway.fetchMessages(notifications.displayMessage));

  return {
    ...options,
    backgroundFetch: nativeBackgroundFetch,
    connectivity: createNativeConnectivity(options.apiUrl),
    haptics: nativeHaptics,
    keychain,
    notifications,
    permissions: nativePermissions,
    pushGateway,
    QrScanner: NativeQrScanner,
    storage,
    wifi: createNativeWifi(),
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  };
}
