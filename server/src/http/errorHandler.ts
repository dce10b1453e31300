import type { ErrorRequestHandler, Response } from 'express';
import { isDatabaseUnavailable } from '../database/databaseErrors.js';
import { ApiError } from './apiError.js';

const UNAVAILABLE_RETRY_AFTER_SECONDS = 5;

export const handleApiError: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, options } = recordError(response, error);
  if (options.retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(options.retryAfterSeconds));
  }
  if (code === 'unauthorized') {
    response.set('WWW-Authenticate', 'Bearer');
  }
  response.status(status).json({ code, message, details: options.details });
};

/** Adds a server fault to the request's log entry, and returns what the client may see of it. */
export function recordError(response: Response, error: unknown): ApiError {
  const apiError = toApiError(error);
  if (apiError.status >= 500 && error instanceof Error) {
    response.err = error;
  }
  return apiError;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its body parsers mark the client's faults with a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new ApiError('payload_too_large', 'The body is too large');
  }
  if (status < 500) {
    return new ApiError('malformed_request', 'The URL or body cannot be decoded');
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable', {
      retryAfterSeconds: UNAVAILABLE_RETRY_AFTER_SECONDS,
    });
  }
  return new ApiError('internal_error', 'An unexpected error occurred');
}
