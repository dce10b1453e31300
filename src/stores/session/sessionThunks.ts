import type { ApiError } from '../../services/http/apiError';
import { requestLogin, requestLogout } from '../../services/http/authRequests';
import { api } from '../api/api';
import type { Credentials } from '../api/generatedApi';
import { cacheCleared } from '../persistence/cacheCleared';
import type { AppThunk } from '../types';
import { authorWritesDiscarded } from '../writeQueue/writeQueueSlice';
import { selectSessionAccount, signedIn, signedOut } from './sessionSlice';

/** Removes what the last user left in the cache, the keychain and the notification tray. */
function clearUserData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, tokenStore, flushState }) => {
    dispatch(cacheCleared());
    dispatch(api.util.resetApiState());
    // One failed removal must not prevent the others.
    await Promise.allSettled([
      tokenStore.removeTokens(),
      services.keychain.removeSecret('facilityNetwork'),
      services.pushGateway.unregister(),
      services.notifications.cancelAll(),
      flushState(),
    ]);
  };
}

export type SignInFailure = ApiError | { kind: 'keychain' };

/** Resolves to null on success. */
export function signIn(credentials: Credentials): AppThunk<Promise<SignInFailure | null>> {
  return async (dispatch, getState, { httpClient, tokenStore, flushState }) => {
    const response = await requestLogin(httpClient, credentials);
    if ('kind' in response) return response;

    const { user, accessToken, refreshToken } = response;
    if (selectSessionAccount(getState())?.id !== user.id) {
      await dispatch(clearUserData());
    }
    try {
      await tokenStore.saveTokens({ userId: user.id, accessToken, refreshToken });
    } catch {
      return { kind: 'keychain' };
    }
    dispatch(signedIn(user));
    await flushState();
    return null;
  };
}

/** Also discards the user's unsent writes. Works offline. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient, tokenStore }) => {
    const account = selectSessionAccount(getState());
    const tokens = await tokenStore.getTokens().catch(() => null);
    dispatch(signedOut());
    if (account) dispatch(authorWritesDiscarded(account.id));
    await dispatch(clearUserData());
    if (tokens) await requestLogout(httpClient, tokens.refreshToken);
  };
}
