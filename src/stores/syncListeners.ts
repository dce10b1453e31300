import { isAnyOf, type TypedStartListening } from '@reduxjs/toolkit';
import { FAST_POLL_INTERVAL_MS } from '../config/network';
import { getRetryDelayMs } from '../models/retryDelay';
import { api, refreshServerData } from './api/api';
import type { DataTag } from './api/baseApi';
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
import { getAffectedTag } from './writeQueue/write';
import { writeQueued } from './writeQueue/writeQueueSlice';

const isSendTrigger = isAnyOf(
  syncRequested,
  writeQueued,
  signedIn,
  setupNetworkLeft,
  foregroundChanged,
);

export function startSyncListeners(
  startListening: TypedStartListening<RootState, AppDispatch, ThunkExtra>,
): void {
  // One route that keeps failing flips the reachability on every sync, so the rate is limited.
  startListening({
    predicate: (action) => serverReachabilityChanged.match(action) && action.payload,
    effect: async (_action, { dispatch, delay, subscribe, unsubscribe }) => {
      unsubscribe();
      dispatch(syncRequested());
      await delay(FAST_POLL_INTERVAL_MS);
      subscribe();
    },
  });

  startListening({
    actionCreator: syncRequested,
    effect: (_action, { dispatch }) => {
      dispatch(refreshServerData());
    },
  });

  // One loop at a time sends the queue in order, and refetches the affected data once it is empty.
  let isSending = false;
  startListening({
    predicate: (action, state) =>
      !isSending && isSendTrigger(action) && selectNextWrite(state) !== undefined,
    effect: async (_action, { dispatch, getState, take, pause, extra: { writeQueueMutex } }) => {
      isSending = true;
      const affectedTags = new Set<DataTag>();
      let failureCount = 0;
      try {
        for (let write = selectNextWrite(getState()); write; write = selectNextWrite(getState())) {
          // A write that is being persisted can still be withdrawn.
          if (writeQueueMutex.isLocked()) {
            await pause(writeQueueMutex.waitForUnlock());
            continue;
          }
          affectedTags.add(getAffectedTag(write));
          const isSettled = await pause(dispatch(sendWrite(write)));
          failureCount = isSettled ? 0 : failureCount + 1;
          if (!isSettled) await take(isSendTrigger, getRetryDelayMs(failureCount));
        }
      } finally {
        isSending = false;
      }
      dispatch(api.util.invalidateTags([...affectedTags]));
    },
  });
}
