import { isAxiosError } from 'axios';
import type { ApiErrorBody, ErrorCode } from '../../stores/api/generatedApi';

/** `network`: no response arrived. `code` is null when a proxy answered in the server's place. */
export type ApiError =
  | { kind: 'network' }
  | { kind: 'http'; status: number; code: ErrorCode | null; details: ApiErrorBody['details'] };

export const NETWORK_ERROR: ApiError = { kind: 'network' };

/** Request Timeout and Too Many Requests. */
const RETRYABLE_CLIENT_STATUSES = [408, 429];
const MIN_SERVER_ERROR_STATUS = 500;
const GATEWAY_STATUSES = [502, 503, 504];

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ApiErrorBody> | undefined>(error) || !error.response) {
    return NETWORK_ERROR;
  }
  const { status, data } = error.response;
  return { kind: 'http', status, code: data?.code ?? null, details: data?.details };
}

/** Narrows the error of an RTK Query result, which can also be a thrown JavaScript error. */
export function asApiError(error: object): ApiError {
  return 'kind' in error ? (error as ApiError) : NETWORK_ERROR;
}

/** True when the server itself says that the requested record does not exist. */
export function isNotFound(error: object | undefined): boolean {
  return error !== undefined && 'code' in error && error.code === 'not_found';
}

/** True when the request got no answer from the Rotorvia server itself. */
export function isServerUnreachable(error: ApiError): boolean {
  return error.kind === 'network' || error.code === null || GATEWAY_STATUSES.includes(error.status);
}

/** True when repeating the same request later can succeed. */
export function isRetryable(error: ApiError): boolean {
  if (error.kind === 'network' || isServerUnreachable(error)) return true;
  return (
    error.status >= MIN_SERVER_ERROR_STATUS || RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}
