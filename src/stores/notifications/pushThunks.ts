import { getRetryDelayMs } from '../../models/retryDelay';
import { sleep } from '../../services/sleep';
import { api, refreshServerData } from '../api/api';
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

/**
 * Resolves to whether the server has this phone's token. The request bypasses the write queue,
 * because the token is a credential of the current sign-in and must not be persisted there.
 */
function savePushToken(signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const pushToken = await services.pushGateway.register();
    if (pushToken === null || signal.aborted) return false;

    const result = await dispatch(
      api.endpoints.updateNotificationPrefs.initiate(
        { notificationPrefsUpdate: { pushToken } },
        { track: false },
      ),
    );
    return result.data !== undefined;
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

/** The background fetch task. */
export function fetchMissedPushMessages(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    if (selectSignedInUserId(state) === null || selectIsOnSetupNetwork(state)) return;

    await services.pushGateway.fetchMessages((message) => dispatch(receivePushMessage(message)));
  };
}
