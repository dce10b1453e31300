import { isAnyOf, type TypedStartListening, type UnknownAction } from '@reduxjs/toolkit';
import { getRetryDelayMs } from '../models/retryDelay';
import { refreshServerData } from './api/api';
import {
  foregroundChanged,
  serverReachabilityChanged,
  setupNetworkLeft,
  syncRequested,
} from './connectivity/connectivitySlice';
import { signedIn } from './session/sessionSlice';
import type { AppDispatch, RootState, ThunkExtra } from './types';
import { selectNextWrite } from './writeQueue/selectors';
import { sendWrite } from './writeQueue/sendWrite';
import { writeQueued } from './writeQueue/writeQueueSlice';

function isReconnection(action: UnknownAction): boolean {
  return syncRequested.match(action) || (serverReachabilityChanged.match(action) && action.payload);
}

function isSendTrigger(action: UnknownAction): boolean {
  return (
    isReconnection(action) ||
    isAnyOf(writeQueued, signedIn, setupNetworkLeft, foregroundChanged)(action)
  );
}

export function startSyncListeners(
  startListening: TypedStartListening<RootState, AppDispatch, ThunkExtra>,
): void {
  startListening({
    predicate: isReconnection,
    effect: (_action, { dispatch }) => {
      dispatch(refreshServerData());
    },
  });

  // One loop at a time sends the queue in order, and refreshes the screens once it is empty.
  let isSending = false;
  startListening({
    predicate: (action, state) =>
      !isSending && isSendTrigger(action) && selectNextWrite(state) !== undefined,
    effect: async (_action, { dispatch, getState, take, pause, extra }) => {
      isSending = true;
      let failureCount = 0;
      try {
        for (;;) {
          const write = await pause(
            extra.writeQueueMutex.runExclusive(() => selectNextWrite(getState())),
          );
          if (write === undefined) break;
          const isSettled = await pause(dispatch(sendWrite(write)));
          failureCount = isSettled ? 0 : failureCount + 1;
          if (!isSettled) await take(isSendTrigger, getRetryDelayMs(failureCount));
        }
      } finally {
        isSending = false;
      }
      dispatch(syncRequested());
    },
  });
}
