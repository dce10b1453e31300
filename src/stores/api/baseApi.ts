import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiError } from '../../services/http/apiError';
import type { ApiRequest, RequestContext, SendRequest } from './sendRequest';

/** Every live query has `ServerData`. The others mark the queries that a small write affects. */
const DATA_TAGS = ['ServerData', 'Account', 'Alerts'] as const;

export type DataTag = (typeof DATA_TAGS)[number];

// RTK Query types `extra` and the state as unknown, because the store depends on this module.
const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (request, queryApi) => {
  const { sendRequest } = queryApi.extra as { sendRequest: SendRequest };
  return sendRequest(request, queryApi as RequestContext);
};

/** RTK Query tracks requests only. The domain slices keep the responses, and are persisted. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: DATA_TAGS,
  endpoints: () => ({}),
});
