export type PermissionName = 'camera' | 'location' | 'notifications';

/**
 * `denied`: not granted, and a request may show the system prompt.
 * `blocked`: only the OS settings can grant it. Android reports this from a request, never a check.
 * `unavailable`: the phone lacks the feature.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export type SettingsPage = 'app' | 'location' | 'notifications' | 'wifi';

export interface PermissionService {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(page: SettingsPage): Promise<void>;
}
