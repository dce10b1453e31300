import { getRetryDelayMs } from '../../models/retryDelay';
import { requestPushRegistration } from '../../services/http/authRequests';
import { sleep } from '../../services/sleep';
import { refreshServerData } from '../api/api';
import type { PushMessage } from '../api/generatedApi';
import { selectIsOnSetupNetwork } from '../connectivity/connectivitySlice';
import { selectSignedInUserId } from '../session/sessionSlice';
import type { AppThunk } from '../types';

function receivePushMessage(message: PushMessage): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(refreshServerData());
    await services.notifications.displayMessage(message);
  };
}

/** Resolves to whether the server has this phone's token. A credential never enters the queue. */
function savePushToken(signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { services, httpClient }) => {
    const userId = selectSignedInUserId(getState());
    const pushToken = await services.pushGateway.register();
    if (userId === null || pushToken === null || signal.aborted) return false;
    return requestPushRegistration(httpClient, userId, pushToken);
  };
}

/** Saves the push token, retrying with backoff, then receives messages until `signal` aborts. */
export function receivePushMessagesUntilAborted(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    let failureCount = 0;
    while (!signal.aborted && !(await dispatch(savePushToken(signal)))) {
      failureCount += 1;
      await sleep(getRetryDelayMs(failureCount), signal);
    }
    if (signal.aborted) return;

    const unsubscribe = services.pushGateway.onMessage((message) =>
      dispatch(receivePushMessage(message)),
    );
    signal.addEventListener('abort', unsubscribe);
  };
}

/** The background fetch task. It needs only the push token, so it can precede rehydration. */
export function fetchMissedPushMessages(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (selectIsOnSetupNetwork(getState())) return;
    await services.pushGateway.fetchMessages((message) => dispatch(receivePushMessage(message)));
  };
}
