import { Linking, Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
  SettingsPage,
} from '../interfaces/permissions';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;

/** iOS has no public link to these pages, so the app's own page opens there. */
const ANDROID_SETTINGS_ACTIONS: Partial<Record<SettingsPage, string>> = {
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  wifi: 'android.settings.WIFI_SETTINGS',
};

function getCameraPermission(): Permission {
  return Platform.OS === 'android' ? PERMISSIONS.ANDROID.CAMERA : PERMISSIONS.IOS.CAMERA;
}

async function checkLibraryStatus(name: PermissionName): Promise<LibraryStatus> {
  switch (name) {
    case 'camera':
      return check(getCameraPermission());
    case 'notifications':
      return (await checkNotifications()).status;
    case 'location':
      // iOS joins a network without location, so the Podfile includes no handler for it.
      return Platform.OS === 'android' ? check(ACCESS_FINE_LOCATION) : 'unavailable';
  }
}

/** Android 12 and later ignore a request for precise location without the approximate one. */
async function requestPreciseLocation(): Promise<LibraryStatus> {
  const statuses = await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  return statuses[ACCESS_FINE_LOCATION];
}

async function requestLibraryStatus(name: PermissionName): Promise<LibraryStatus> {
  switch (name) {
    case 'camera':
      return request(getCameraPermission());
    case 'notifications':
      return (await requestNotifications(['alert', 'sound'])).status;
    case 'location':
      return Platform.OS === 'android' ? requestPreciseLocation() : 'unavailable';
  }
}

/** `limited` is a temporary authorisation on iOS, under which notifications are delivered. */
function convertStatus(status: LibraryStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}

export const nativePermissions: PermissionService = {
  checkPermission: async (name) => convertStatus(await checkLibraryStatus(name)),
  requestPermission: async (name) => convertStatus(await requestLibraryStatus(name)),
  openSettings(page) {
    const androidAction = ANDROID_SETTINGS_ACTIONS[page];
    if (Platform.OS === 'android' && androidAction !== undefined) {
      return Linking.sendIntent(androidAction);
    }
    return openSettings(page === 'notifications' ? 'notifications' : 'application');
  },
};
