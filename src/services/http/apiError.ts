import { isAxiosError } from 'axios';
import type { ApiErrorBody, ErrorCode } from '../../stores/api/generatedApi';

/** `network`: no response arrived. `code` is null when a proxy answered in the server's place. */
export type ApiError =
  | { kind: 'network' }
  | { kind: 'http'; status: number; code: ErrorCode | null; details: ApiErrorBody['details'] };

export const NETWORK_ERROR: ApiError = { kind: 'network' };

const REQUEST_TIMEOUT_STATUS = 408;
const TOO_MANY_REQUESTS_STATUS = 429;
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

export function hasStatus(error: ApiError | undefined, status: number): boolean {
  return error?.kind === 'http' && error.status === status;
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
  return (
    isServerUnreachable(error) ||
    hasStatus(error, REQUEST_TIMEOUT_STATUS) ||
    hasStatus(error, TOO_MANY_REQUESTS_STATUS) ||
    (error.kind === 'http' && error.status >= 500)
  );
}
