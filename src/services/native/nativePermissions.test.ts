import { Linking } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { emulateAndroid } from '../../../test/support/nativePlatform';
import { nativePermissions } from './nativePermissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('on iOS', () => {
  it('checks the camera permission', async () => {
    jest.mocked(check).mockResolvedValueOnce('blocked');

    await expect(nativePermissions.checkPermission('camera')).resolves.toBe('blocked');
    expect(check).toHaveBeenCalledWith('ios.permission.CAMERA');
  });

  it('requests alerts and sounds', async () => {
    jest.mocked(requestNotifications).mockResolvedValueOnce({ status: 'blocked', settings: {} });

    await expect(nativePermissions.requestPermission('notifications')).resolves.toBe('blocked');
    expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
  });

  it('counts a limited authorisation as granted', async () => {
    jest.mocked(checkNotifications).mockResolvedValueOnce({ status: 'limited', settings: {} });

    await expect(nativePermissions.checkPermission('notifications')).resolves.toBe('granted');
  });

  it.each(['checkPermission', 'requestPermission'] as const)(
    'reports location as unavailable from %s',
    async (method) => {
      await expect(nativePermissions[method]('location')).resolves.toBe('unavailable');
    },
  );

  it.each([
    ['app', 'application'],
    ['wifi', 'application'],
    ['notifications', 'notifications'],
  ] as const)('opens the %s page as %s', async (page, expectedType) => {
    await nativePermissions.openSettings(page);

    expect(openSettings).toHaveBeenCalledWith(expectedType);
  });
});

describe('on Android', () => {
  beforeEach(() => emulateAndroid());

  it('requests the camera permission', async () => {
    jest.mocked(request).mockResolvedValueOnce('denied');

    await expect(nativePermissions.requestPermission('camera')).resolves.toBe('denied');
    expect(request).toHaveBeenCalledWith('android.permission.CAMERA');
  });

  it('checks for precise location', async () => {
    await nativePermissions.checkPermission('location');

    expect(check).toHaveBeenCalledWith(ACCESS_FINE_LOCATION);
  });

  it('requests precise and approximate location together', async () => {
    await nativePermissions.requestPermission('location');

    expect(requestMultiple).toHaveBeenCalledWith([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  });

  it('does not accept approximate location alone', async () => {
    jest
      .mocked(requestMultiple<[typeof ACCESS_FINE_LOCATION, typeof ACCESS_COARSE_LOCATION]>)
      .mockResolvedValueOnce({
        [ACCESS_FINE_LOCATION]: 'denied',
        [ACCESS_COARSE_LOCATION]: 'granted',
      });

    await expect(nativePermissions.requestPermission('location')).resolves.toBe('denied');
  });

  it.each([
    ['wifi', 'android.settings.WIFI_SETTINGS'],
    ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ] as const)("opens the system's %s page", async (page, expectedAction) => {
    await nativePermissions.openSettings(page);

    expect(Linking.sendIntent).toHaveBeenCalledWith(expectedAction);
  });
});
