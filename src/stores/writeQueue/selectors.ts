import { createSelector } from '@reduxjs/toolkit';
import { selectIsOnSetupNetwork } from '../connectivity/connectivitySlice';
import { selectSignedInUserId } from '../session/sessionSlice';
import type { RootState } from '../types';
import type { QueuedWrite } from './write';

/** The signed-in user's unsent writes, oldest first. */
export const selectPendingWrites = createSelector(
  [(state: RootState) => state.writeQueue.pendingWrites, selectSignedInUserId],
  (writes, userId) => writes.filter((write) => write.author.id === userId),
);

export const selectFailedWrites = createSelector(
  [(state: RootState) => state.writeQueue.failedWrites, selectSignedInUserId],
  (failedWrites, userId) => failedWrites.filter(({ write }) => write.author.id === userId),
);

export function selectNextWrite(state: RootState): QueuedWrite | undefined {
  return selectIsOnSetupNetwork(state) ? undefined : selectPendingWrites(state)[0];
}

/** Creates a selector of cached data as it will be once the pending writes have been sent. */
export function createPendingSelector<Data>(
  selectCachedData: (state: RootState) => Data | null,
  applyWrite: (data: Data, write: QueuedWrite) => Data,
) {
  return createSelector([selectCachedData, selectPendingWrites], (data, writes) =>
    data === null
      ? undefined
      : writes.reduce<Data>((result, write) => applyWrite(result, write), data),
  );
}
