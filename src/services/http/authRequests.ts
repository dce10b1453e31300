// These calls bypass the generated endpoints, whose Redux actions would carry the secrets.
import type {
  Credentials,
  LoginApiResponse,
  NotificationPrefsUpdate,
} from '../../stores/api/generatedApi';
import { toApiError, type ApiError } from './apiError';
import type { HttpClient } from './httpClient';

export async function requestLogin(
  httpClient: HttpClient,
  credentials: Credentials,
): Promise<LoginApiResponse | ApiError> {
  try {
    const response = await httpClient.sendAnonymously({
      method: 'POST',
      url: '/auth/login',
      data: credentials,
    });
    return response.data;
  } catch (error) {
    return toApiError(error);
  }
}

/** Ignores a failure: the phone has discarded `refreshToken`, which then expires unused. */
export async function requestLogout(httpClient: HttpClient, refreshToken: string): Promise<void> {
  await httpClient
    .sendAnonymously({ method: 'POST', url: '/auth/logout', data: { refreshToken } })
    .catch(() => undefined);
}

/** Resolves to whether the server has stored `pushToken` for the user's current sign-in. */
export async function requestPushRegistration(
  httpClient: HttpClient,
  userId: string,
  pushToken: string,
): Promise<boolean> {
  const data: NotificationPrefsUpdate = { pushToken };
  try {
    await httpClient.sendAsUser(userId, { method: 'PATCH', url: '/me/notification-prefs', data });
    return true;
  } catch {
    return false;
  }
}
