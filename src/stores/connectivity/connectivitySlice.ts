import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { cacheCleared } from '../persistence/cacheCleared';

interface ConnectivityState {
  /** The outcome of the latest request, which also covers WiFi that is up without a server. */
  isServerReachable: boolean;
  isOnSetupNetwork: boolean;
  isForeground: boolean;
  /** Epoch milliseconds of the latest successful read. */
  lastSyncedAtMs: number | null;
}

const initialState: ConnectivityState = {
  isServerReachable: true,
  isOnSetupNetwork: false,
  isForeground: true,
  lastSyncedAtMs: null,
};

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    serverReachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
    readSucceeded(state, action: PayloadAction<number>) {
      state.lastSyncedAtMs = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    setupNetworkJoined(state) {
      state.isOnSetupNetwork = true;
    },
    setupNetworkLeft(state) {
      state.isOnSetupNetwork = false;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(cacheCleared, (state) => {
      state.lastSyncedAtMs = null;
      state.isServerReachable = true;
    }),
  selectors: {
    selectIsServerReachable: (state) => state.isServerReachable,
    selectIsOnSetupNetwork: (state) => state.isOnSetupNetwork,
    selectIsForeground: (state) => state.isForeground,
    selectLastSyncedAtMs: (state) => state.lastSyncedAtMs,
  },
});

/** Sends queued writes without waiting for their backoff, and refreshes the open screens. */
export const syncRequested = createAction('connectivity/syncRequested');

export const {
  serverReachabilityChanged,
  readSucceeded,
  foregroundChanged,
  setupNetworkJoined,
  setupNetworkLeft,
} = connectivitySlice.actions;

export const {
  selectIsServerReachable,
  selectIsOnSetupNetwork,
  selectIsForeground,
  selectLastSyncedAtMs,
} = connectivitySlice.selectors;
