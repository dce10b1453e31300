import type { ComponentType } from 'react';
import type { BackgroundFetchService } from './backgroundFetch';
import type { ConnectivityService } from './connectivity';
import type { HapticsService } from './haptics';
import type { KeychainService } from './keychain';
import type { KeyValueStorage } from './keyValueStorage';
import type { NotificationService } from './notifications';
import type { PermissionService } from './permissions';
import type { PushGateway } from './pushGateway';
import type { QrScannerProps } from './qrScanner';
import type { WifiService } from './wifi';

/** Everything that the app needs from its host. An entry point passes it to `<App>`. */
export interface AppServices {
  /** Base URL of the Rotorvia server, without a trailing slash. */
  apiUrl: string;
  /** Base URL of a sensor on its own setup network. */
  sensorUrl: string;
  appVersion: string;
  backgroundFetch: BackgroundFetchService;
  connectivity: ConnectivityService;
  haptics: HapticsService;
  keychain: KeychainService;
  notifications: NotificationService;
  permissions: PermissionService;
  pushGateway: PushGateway;
  QrScanner: ComponentType<QrScannerProps>;
  storage: KeyValueStorage;
  wifi: WifiService;
  /** Returns the phone's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  hideSplashScreen(): Promise<void>;
}
