import type { ConnectivityService } from '../../src/services/interfaces/connectivity';
import type { ControlClient } from '../control/controlClient';
import { createListenerSet } from './listenerSet';

export interface FakeConnectivity extends ConnectivityService {
  /** Drops or restores the phone's requests to the server, and tells the app. */
  setOnline(isOnline: boolean): Promise<void>;
  /** The same without telling the app, like WiFi that is up while the server is unreachable. */
  setServerReachable(isReachable: boolean): Promise<void>;
  /** Tells the app of a change in the host's own connection. */
  emitChange(isConnected: boolean): void;
}

export function createFakeConnectivity(control: ControlClient, phoneId: string): FakeConnectivity {
  const listeners = createListenerSet<boolean>();
  return {
    subscribe: listeners.subscribe,
    emitChange: listeners.emit,
    async setOnline(isOnline) {
      await control.setPhoneOnline(phoneId, isOnline);
      listeners.emit(isOnline);
    },
    setServerReachable: (isReachable) => control.setPhoneOnline(phoneId, isReachable),
  };
}
