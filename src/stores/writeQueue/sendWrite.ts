import { asApiError, isRetryable } from '../../services/http/apiError';
import { api } from '../api/api';
import type { HierarchyNode } from '../api/generatedApi';
import type { AppThunk } from '../types';
import { replaceIds, type QueuedWrite, type WriteArgs, type WriteOperation } from './write';
import { idReplaced, writeConfirmed, writeRefused } from './writeQueueSlice';

type WriteResult = Promise<{ data?: unknown; error?: object }>;

const WRITE_ENDPOINTS: {
  [Operation in WriteOperation]: {
    initiate(args: WriteArgs[Operation], options: { track: false }): AppThunk<WriteResult>;
  };
} = api.endpoints;

function requestWrite<Operation extends WriteOperation>(
  write: QueuedWrite<Operation>,
): AppThunk<WriteResult> {
  const args = { ...write.args, 'Idempotency-Key': write.id };
  return WRITE_ENDPOINTS[write.operation].initiate(args, { track: false });
}

/** Sends one queued write. Resolves to false if it stays in the queue for another attempt. */
export function sendWrite(write: QueuedWrite): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const result = await dispatch(requestWrite(write));
    if (result.error) {
      const error = asApiError(result.error);
      if (isRetryable(error)) return false;
      dispatch(writeRefused({ write, error }));
      return true;
    }

    if (write.operation === 'createHierarchyNode') {
      const clientId = write.args.hierarchyNodeCreate.id;
      const serverId = (result.data as HierarchyNode).id;
      if (serverId !== clientId) dispatch(idReplaced({ clientId, serverId }));
      dispatch(writeConfirmed(replaceIds(write, { [clientId]: serverId })));
    } else {
      dispatch(writeConfirmed(write));
    }
    return true;
  };
}
