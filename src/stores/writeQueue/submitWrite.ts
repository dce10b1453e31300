import { v4 as createUuid } from 'uuid';
import { selectSessionAccount } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import type { WriteRequest } from './write';
import { writeQueued, writeWithdrawn } from './writeQueueSlice';

/** Queues a write. Resolves to true once it is persisted, or to false if it could not be. */
export function submitWrite(request: WriteRequest): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { writeQueueMutex, flushState }) => {
    const author = selectSessionAccount(getState());
    if (author === null) return false;

    const write = { ...request, id: createUuid(), author, createdAt: new Date().toISOString() };
    return writeQueueMutex.runExclusive(async () => {
      dispatch(writeQueued(write));
      const isPersisted = await flushState();
      if (!isPersisted) dispatch(writeWithdrawn(write.id));
      return isPersisted;
    });
  };
}
