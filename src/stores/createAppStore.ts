import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { persistStore } from 'redux-persist';
import { createHttpClient } from '../services/http/httpClient';
import { createTokenStore } from '../services/http/tokenStore';
import type { AppServices } from '../services/interfaces/appServices';
import { api } from './api/api';
import { createRequestSender } from './api/sendRequest';
import { leaveAbandonedSetupNetwork } from './commissioning/commissioningThunks';
import { subscribeToDeviceState } from './connectivity/subscribeToDeviceState';
import { createRootReducer } from './rootReducer';
import { startSyncListeners } from './syncListeners';
import type { AppDispatch, RootState, ThunkExtra } from './types';

export function createAppStore(services: AppServices) {
  const tokenStore = createTokenStore(services.keychain);
  const httpClient = createHttpClient(services.apiUrl, tokenStore);
  let queueWriteFailureCount = 0;

  const extra: ThunkExtra = {
    services,
    tokenStore,
    httpClient,
    sendRequest: createRequestSender(httpClient),
    writeQueueMutex: new Mutex(),
    async flushState() {
      const failureCountBefore = queueWriteFailureCount;
      await persistor.flush();
      return queueWriteFailureCount === failureCountBefore;
    },
  };
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({
    extra,
  });
  const store = configureStore({
    reducer: createRootReducer(services.storage, () => {
      queueWriteFailureCount += 1;
    }),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks walk the whole state on every action, which is slow with 5,000 motors.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
  });
  const persistor = persistStore(store);

  /** Starts sending queued writes and following the device. Returns the function that stops it. */
  function startSync(): () => void {
    startSyncListeners(listenerMiddleware.startListening);
    void store.dispatch(leaveAbandonedSetupNetwork());
    const unsubscribe = subscribeToDeviceState(services.connectivity, store.dispatch);
    return () => {
      unsubscribe();
      listenerMiddleware.clearListeners();
      store.dispatch(api.util.resetApiState());
    };
  }

  return { store, persistor, startSync };
}
