import WifiManager from 'react-native-wifi-reborn';
import { buildNativeError, emulateAndroid } from '../../../test/support/nativePlatform';
import { createNativeWifi } from './nativeWifi';

jest.mock('react-native-wifi-reborn', () => ({
  ...jest.requireActual('react-native-wifi-reborn'),
  __esModule: true,
  default: {
    connectToProtectedWifiSSID: jest.fn(),
    forceWifiUsageWithOptions: jest.fn(),
    disconnect: jest.fn(),
    disconnectFromSSID: jest.fn(),
    isRemoveWifiNetwork: jest.fn(),
  },
}));

const CREDENTIALS = { ssid: 'RV-0001', password: 'setup-password' };
const ANDROID_9 = 28;
const ANDROID_10 = 29;
const wifiManager = jest.mocked(WifiManager);

function joinWithError(code: string) {
  wifiManager.connectToProtectedWifiSSID.mockRejectedValue(buildNativeError(code));
  return createNativeWifi().joinNetwork(CREDENTIALS);
}

/** Makes every cleanup call fail, and returns the calls in their order. */
function recordFailingCleanupCalls() {
  const calls: unknown[][] = [];
  for (const name of ['forceWifiUsageWithOptions', 'disconnect', 'isRemoveWifiNetwork'] as const) {
    wifiManager[name].mockImplementation((...args: unknown[]) => {
      calls.push([name, ...args]);
      return Promise.reject(buildNativeError('couldNotGetConnectivityManager'));
    });
  }
  return calls;
}

afterEach(() => {
  jest.restoreAllMocks();
  Object.values(wifiManager).forEach((method) => method.mockReset());
  jest.useRealTimers();
});

describe('on iOS', () => {
  it('needs local-network access', () => {
    expect(createNativeWifi().requiredPermission).toBe('localNetwork');
  });

  it('joins with the credentials and a 60-second timeout', async () => {
    await expect(createNativeWifi().joinNetwork(CREDENTIALS)).resolves.toBe('joined');

    expect(wifiManager.connectToProtectedWifiSSID).toHaveBeenCalledWith({
      ...CREDENTIALS,
      timeout: 60,
    });
  });

  it('passes null as the password of an open network', async () => {
    await createNativeWifi().joinNetwork({ ssid: 'Open', password: '' });

    expect(wifiManager.connectToProtectedWifiSSID).toHaveBeenCalledWith(
      expect.objectContaining({ password: null }),
    );
  });

  it.each([
    ['userDenied', 'refused'],
    ['unableToConnect', 'unconfirmed'],
    ['invalid', 'failed'],
    ['invalidSSID', 'failed'],
    ['invalidPassphrase', 'failed'],
  ])('maps %s to %s', async (code, expectedResult) => {
    await expect(joinWithError(code)).resolves.toBe(expectedResult);
  });

  it('reports a failure when the native module is missing', async () => {
    wifiManager.connectToProtectedWifiSSID.mockImplementation(() => {
      throw new TypeError("Cannot read property 'connectToProtectedWifiSSID' of null");
    });

    await expect(createNativeWifi().joinNetwork(CREDENTIALS)).resolves.toBe('failed');
  });

  it('leaves by removing the configuration, and ignores a failure', async () => {
    wifiManager.disconnectFromSSID.mockRejectedValue(buildNativeError('unavailableForOSVersion'));

    await createNativeWifi().leaveNetwork('RV-0001');

    expect(wifiManager.disconnectFromSSID).toHaveBeenCalledWith('RV-0001');
  });
});

describe('on Android 10 and later', () => {
  beforeEach(() => emulateAndroid(ANDROID_10));

  it('needs location access', () => {
    expect(createNativeWifi().requiredPermission).toBe('location');
  });

  it('joins without binding the process a second time', async () => {
    await expect(createNativeWifi().joinNetwork(CREDENTIALS)).resolves.toBe('joined');

    expect(wifiManager.forceWifiUsageWithOptions).not.toHaveBeenCalled();
  });

  it.each([
    ['locationPermissionMissing', 'location_permission_missing'],
    ['locationServicesOff', 'location_services_off'],
    ['couldNotEnableWifi', 'wifi_off'],
    ['didNotFindNetwork', 'not_found'],
    ['timeoutOccurred', 'not_found'],
    ['android10ImmediatelyDroppedConnection', 'unconfirmed'],
    ['EUNSPECIFIED', 'failed'],
  ])('maps %s to %s', async (code, expectedResult) => {
    await expect(joinWithError(code)).resolves.toBe(expectedResult);
  });

  it('leaves by unbinding and then disconnecting, even if each call fails', async () => {
    const calls = recordFailingCleanupCalls();

    await createNativeWifi().leaveNetwork('RV-0001');

    expect(calls).toEqual([
      ['forceWifiUsageWithOptions', false, { noInternet: false }],
      ['disconnect'],
    ]);
  });
});

describe('below Android 10', () => {
  beforeEach(() => emulateAndroid(ANDROID_9));

  it('binds the process to the network after joining', async () => {
    wifiManager.forceWifiUsageWithOptions.mockResolvedValue();

    await expect(createNativeWifi().joinNetwork(CREDENTIALS)).resolves.toBe('joined');

    expect(wifiManager.forceWifiUsageWithOptions).toHaveBeenCalledWith(true, { noInternet: true });
  });

  it('does not bind the process after a failed join', async () => {
    await expect(joinWithError('unableToConnect')).resolves.toBe('failed');

    expect(wifiManager.forceWifiUsageWithOptions).not.toHaveBeenCalled();
  });

  it('stops waiting for a binding that stays pending', async () => {
    jest.useFakeTimers();
    wifiManager.forceWifiUsageWithOptions.mockReturnValue(new Promise(() => undefined));

    const result = createNativeWifi().joinNetwork(CREDENTIALS);
    await jest.advanceTimersByTimeAsync(10_000);

    await expect(result).resolves.toBe('unconfirmed');
  });

  it('reports an unconfirmed join when the binding fails', async () => {
    wifiManager.forceWifiUsageWithOptions.mockRejectedValue(buildNativeError(''));

    await expect(createNativeWifi().joinNetwork(CREDENTIALS)).resolves.toBe('unconfirmed');
  });

  it('removes the saved network last when leaving', async () => {
    const calls = recordFailingCleanupCalls();

    await createNativeWifi().leaveNetwork('RV-0001');

    expect(calls).toEqual([
      ['forceWifiUsageWithOptions', false, { noInternet: false }],
      ['disconnect'],
      ['isRemoveWifiNetwork', 'RV-0001'],
    ]);
  });
});
