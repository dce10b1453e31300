import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../../services/http/apiError';
import { replaceIds, type QueuedWrite } from './write';

export interface FailedWrite {
  write: QueuedWrite;
  error: ApiError;
}

interface WriteQueueState {
  /** Oldest first. Can hold the writes of an earlier user whose sign-in expired. */
  pendingWrites: QueuedWrite[];
  failedWrites: FailedWrite[];
  /** Server ids by the client ids that the server de-duplicated. An open form can still hold one. */
  replacedIds: Record<string, string>;
}

const initialState: WriteQueueState = { pendingWrites: [], failedWrites: [], replacedIds: {} };

function removePendingWrite(state: WriteQueueState, writeId: string): void {
  state.pendingWrites = state.pendingWrites.filter((write) => write.id !== writeId);
}

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState,
  reducers: {
    writeQueued(state, { payload: write }: PayloadAction<QueuedWrite>) {
      state.pendingWrites.push(replaceIds(write, state.replacedIds));
    },
    /** The write could not be persisted. */
    writeWithdrawn(state, action: PayloadAction<string>) {
      removePendingWrite(state, action.payload);
    },
    /** The domain slices apply the write to their cached data on this action. */
    writeConfirmed(state, { payload: write }: PayloadAction<QueuedWrite>) {
      removePendingWrite(state, write.id);
    },
    writeRefused(state, { payload: failedWrite }: PayloadAction<FailedWrite>) {
      removePendingWrite(state, failedWrite.write.id);
      state.failedWrites.push(failedWrite);
    },
    idReplaced(state, { payload }: PayloadAction<{ clientId: string; serverId: string }>) {
      state.replacedIds[payload.clientId] = payload.serverId;
      state.pendingWrites = state.pendingWrites.map((write) =>
        // The creation keeps its arguments, so that a retry matches its Idempotency-Key.
        write.operation === 'createHierarchyNode' &&
        write.args.hierarchyNodeCreate.id === payload.clientId
          ? write
          : replaceIds(write, state.replacedIds),
      );
    },
    failedWriteDismissed(state, action: PayloadAction<string>) {
      state.failedWrites = state.failedWrites.filter(({ write }) => write.id !== action.payload);
    },
    authorWritesDiscarded(state, { payload: authorId }: PayloadAction<string>) {
      state.pendingWrites = state.pendingWrites.filter(({ author }) => author.id !== authorId);
      state.failedWrites = state.failedWrites.filter(({ write }) => write.author.id !== authorId);
      state.replacedIds = {};
    },
  },
});

export const {
  writeQueued,
  writeWithdrawn,
  writeConfirmed,
  writeRefused,
  idReplaced,
  failedWriteDismissed,
  authorWritesDiscarded,
} = writeQueueSlice.actions;
