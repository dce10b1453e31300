import type { z } from 'zod';
import { ApiError } from './apiError.js';

const MAX_DETAIL_COUNT = 20;

/** Throws `validation_failed` with one detail for each invalid field of `input`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const details = result.error.issues.slice(0, MAX_DETAIL_COUNT).map((issue) => ({
    field: issue.path.join('.'),
    code: issue.code,
    message: issue.message,
  }));
  const message = details
    .map((detail) => `${detail.field || 'body'}: ${detail.message}`)
    .join('; ');
  throw new ApiError('validation_failed', message, { details });
}
