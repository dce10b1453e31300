import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ConnectivityService } from '../interfaces/connectivity';

export function createNativeConnectivity(apiUrl: string): ConnectivityService {
  // A plant's firewall may allow the server and block the hosts that NetInfo and Android probe.
  // This call discards existing listeners, so it precedes every subscription.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/reachability`, useNativeReachability: false });

  return {
    subscribe(listener) {
      // Null means unknown, and counts as connected.
      const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
      // iOS reports no network change that happened while the app was in the background.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
