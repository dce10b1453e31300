import type { Dispatch } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import type { ConnectivityService } from '../../services/interfaces/connectivity';
import { foregroundChanged, syncRequested } from './connectivitySlice';

/** Mirrors the app's foreground state and connection changes into the store. */
export function subscribeToDeviceState(
  connectivity: ConnectivityService,
  dispatch: Dispatch,
): () => void {
  // iOS reports `inactive` under a system prompt, while the app is still on screen.
  dispatch(foregroundChanged(AppState.currentState !== 'background'));
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    dispatch(foregroundChanged(appState !== 'background')),
  );
  // A lost connection also triggers a request, whose failure shows the offline bar.
  const unsubscribeFromConnectivity = connectivity.subscribe(() => dispatch(syncRequested()));

  return () => {
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
  };
}
