import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNativeConnectivity } from './nativeConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

const API_URL = 'http://127.0.0.1:4000';

afterEach(() => jest.clearAllMocks());

it("probes the server instead of relying on the system's check", () => {
  createNativeConnectivity(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: `${API_URL}/reachability`,
    useNativeReachability: false,
  });
});

it.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: null, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: false, expected: false },
])(
  'reports $expected for isConnected $isConnected and isInternetReachable $isInternetReachable',
  ({ expected, ...state }) => {
    const listener = jest.fn();
    createNativeConnectivity(API_URL).subscribe(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);

it('refreshes when the app returns to the foreground', () => {
  createNativeConnectivity(API_URL).subscribe(jest.fn());

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('removes both subscriptions on unsubscribing', () => {
  const removeListener = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockReturnValueOnce(removeListener);
  jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove: removeListener });
  const unsubscribe = createNativeConnectivity(API_URL).subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(2);
});
