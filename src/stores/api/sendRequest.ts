import type { Dispatch } from '@reduxjs/toolkit';
import type { AxiosRequestConfig } from 'axios';
import {
  isServerUnreachable,
  NETWORK_ERROR,
  toApiError,
  type ApiError,
} from '../../services/http/apiError';
import {
  NOT_MODIFIED_STATUS,
  SessionExpiredError,
  type HttpClient,
} from '../../services/http/httpClient';
import {
  readSucceeded,
  selectIsOnSetupNetwork,
  selectIsServerReachable,
  serverReachabilityChanged,
} from '../connectivity/connectivitySlice';
import { selectSignedInUserId, sessionExpired } from '../session/sessionSlice';

/** The argument that the generated endpoints pass to the base query. */
export interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
}

export type ApiResult = { data: unknown } | { error: ApiError };

type RequestState = Parameters<typeof selectSignedInUserId>[0] &
  Parameters<typeof selectIsOnSetupNetwork>[0];

export interface RequestContext {
  dispatch: Dispatch;
  getState: () => RequestState;
  signal: AbortSignal;
}

export type SendRequest = (request: ApiRequest, context: RequestContext) => Promise<ApiResult>;

type RequestConfig = AxiosRequestConfig & { url: string };

/** The whole-organisation lists, which are worth revalidating with an ETag. */
const CONDITIONAL_URLS = ['/motors', '/sensors', '/hierarchy'];

export function createRequestSender(httpClient: HttpClient): SendRequest {
  let completedWriteCount = 0;
  const listResponses = new Map<string, { userId: string; etag: string; data: unknown }>();

  async function fetchResource(userId: string, config: RequestConfig): Promise<unknown> {
    const entry = listResponses.get(config.url);
    const cachedList = entry?.userId === userId ? entry : undefined;
    const headers = { 'If-None-Match': cachedList?.etag };
    const response = await httpClient.sendAsUser(userId, { ...config, headers });

    if (cachedList && response.status === NOT_MODIFIED_STATUS) return cachedList.data;
    const { etag } = response.headers;
    if (typeof etag === 'string' && CONDITIONAL_URLS.includes(config.url)) {
      listResponses.set(config.url, { userId, etag, data: response.data });
    }
    return response.data;
  }

  /** Repeats a read that overlaps one of our writes: its data, or its 404, may predate the write. */
  async function readResource(userId: string, config: RequestConfig): Promise<unknown> {
    const writeCountAtStart = completedWriteCount;
    const request = fetchResource(userId, config);
    await Promise.allSettled([request]);
    return writeCountAtStart === completedWriteCount ? request : readResource(userId, config);
  }

  async function writeResource(userId: string | null, config: RequestConfig) {
    const response = await (userId === null
      ? httpClient.sendAnonymously(config)
      : httpClient.sendAsUser(userId, config));
    completedWriteCount += 1;
    return response.data;
  }

  return async ({ body, method = 'GET', ...request }, { dispatch, getState, signal }) => {
    const userId = selectSignedInUserId(getState());
    const config = { ...request, method, data: body, signal };
    const isRead = method === 'GET';
    // The response to a request that outlived its user must not reach the next user's cache.
    const isObsolete = () => signal.aborted || selectSignedInUserId(getState()) !== userId;

    function reportReachability(isReachable: boolean) {
      const state = getState();
      if (!selectIsOnSetupNetwork(state) && selectIsServerReachable(state) !== isReachable) {
        dispatch(serverReachabilityChanged(isReachable));
      }
    }

    if (selectIsOnSetupNetwork(getState()) || (isRead && userId === null)) {
      return { error: NETWORK_ERROR };
    }
    try {
      const data = await (isRead && userId !== null
        ? readResource(userId, config)
        : writeResource(userId, config));
      if (isObsolete()) return { error: NETWORK_ERROR };
      reportReachability(true);
      if (isRead) dispatch(readSucceeded(Date.now()));
      return { data };
    } catch (thrownError) {
      if (isObsolete()) return { error: NETWORK_ERROR };
      if (thrownError instanceof SessionExpiredError) {
        dispatch(sessionExpired());
        return { error: NETWORK_ERROR };
      }
      const error = toApiError(thrownError);
      reportReachability(!isServerUnreachable(error));
      return { error };
    }
  };
}
