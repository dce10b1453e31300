import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  malformed_request: 400,
  invalid_credentials: 400,
  parent_mismatch: 400,
  unauthorized: 401,
  not_found: 404,
  no_capture: 404,
  name_taken: 409,
  node_in_use: 409,
  sensor_owned_elsewhere: 409,
  motor_already_linked: 409,
  sensor_not_linked: 409,
  sensor_not_mounted: 409,
  motor_in_repair: 409,
  not_fully_predictive: 409,
  id_conflict: 409,
  idempotency_conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const errorDetailSchema = z
  .object({ field: z.string(), code: z.string(), message: z.string() })
  .meta({ id: 'ErrorDetail' });

export const apiErrorBodySchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    details: z.array(errorDetailSchema).optional(),
  })
  .meta({ id: 'ApiErrorBody' });

interface ApiErrorOptions {
  details?: z.infer<typeof errorDetailSchema>[];
  retryAfterSeconds?: number;
}

/** An error that is reported to the client. The app translates it by `code`. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly options: ApiErrorOptions = {},
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

/** Also the answer for another organisation's record, so that ids cannot be probed. */
export function createNotFoundError(entityName: string, id: string): ApiError {
  return new ApiError('not_found', `${entityName} ${id} does not exist`);
}
