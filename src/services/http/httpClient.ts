import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../config/network';
import type { RefreshTokensApiResponse } from '../../stores/api/generatedApi';
import { toApiError } from './apiError';
import type { SessionTokens, TokenStore } from './tokenStore';

/** The user has no usable tokens and must sign in again. */
export class SessionExpiredError extends Error {}

export interface HttpClient {
  sendAnonymously(request: AxiosRequestConfig): Promise<AxiosResponse>;
  /** Sends `request` with the access token of `userId`, and refreshes it once on a 401. */
  sendAsUser(userId: string, request: AxiosRequestConfig): Promise<AxiosResponse>;
}

export const NOT_MODIFIED_STATUS = 304;
const UNAUTHORIZED_STATUS = 401;

/** True for a 401 from the server itself, not from a proxy. */
function isUnauthorized(error: unknown): boolean {
  const apiError = toApiError(error);
  return (
    apiError.kind === 'http' && apiError.status === UNAUTHORIZED_STATUS && apiError.code !== null
  );
}

export function createServerAxios(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // A captive portal answers 200 with HTML, which must not pass for the server's response.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    validateStatus: (status) => (status >= 200 && status < 300) || status === NOT_MODIFIED_STATUS,
  });
}

export function createHttpClient(apiUrl: string, tokenStore: TokenStore): HttpClient {
  const http = createServerAxios(apiUrl);
  let pendingRefresh: Promise<void> | null = null;

  async function getUserTokens(userId: string): Promise<SessionTokens> {
    const tokens = await tokenStore.getTokens();
    if (tokens?.userId !== userId) {
      throw new SessionExpiredError(`The keychain holds no tokens for userId ${userId}`);
    }
    return tokens;
  }

  async function refreshTokens(staleTokens: SessionTokens): Promise<void> {
    const { userId, refreshToken } = staleTokens;
    try {
      const { data } = await http.post<RefreshTokensApiResponse>('/auth/refresh', { refreshToken });
      // A sign-out during the request must not be undone by its response.
      if ((await tokenStore.getTokens()) === staleTokens) {
        await tokenStore.saveTokens({ userId, ...data });
      }
    } catch (error) {
      throw isUnauthorized(error) ? new SessionExpiredError('refreshToken was rejected') : error;
    }
  }

  function sendWithTokens(tokens: SessionTokens, request: AxiosRequestConfig) {
    const headers = { ...request.headers, Authorization: `Bearer ${tokens.accessToken}` };
    return http.request({ ...request, headers });
  }

  return {
    sendAnonymously: (request) => http.request(request),
    async sendAsUser(userId, request) {
      const tokens = await getUserTokens(userId);
      try {
        return await sendWithTokens(tokens, request);
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
      }

      // Concurrent 401s share one refresh, and a late 401 reuses its result.
      if ((await getUserTokens(userId)) === tokens) {
        pendingRefresh ??= refreshTokens(tokens).finally(() => {
          pendingRefresh = null;
        });
        await pendingRefresh;
      }
      try {
        return await sendWithTokens(await getUserTokens(userId), request);
      } catch (error) {
        throw isUnauthorized(error) ? new SessionExpiredError('accessToken was rejected') : error;
      }
    },
  };
}
