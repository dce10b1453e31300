import { createHash } from 'node:crypto';
import { addDays } from 'date-fns';
import type { Request } from 'express';
import { z } from 'zod';
import type { Database } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { parseInput } from '../../http/parseInput.js';

const HEADER_NAME = 'Idempotency-Key';
const MAX_KEY_LENGTH = 200;
export const IDEMPOTENCY_KEY_TTL_DAYS = 30;

export const idempotencyHeadersSchema = z.object({
  [HEADER_NAME]: z.string().min(1).max(MAX_KEY_LENGTH).optional().meta({
    description: 'A repeated request with this key returns the first result and changes nothing.',
  }),
});

interface IdempotentRequest {
  userId: string;
  key: string;
  requestHash: string;
}

/** Returns null if `request` has no idempotency key. `body` is its validated body. */
export function readIdempotentRequest(
  request: Request,
  body: unknown,
  userId: string,
): IdempotentRequest | null {
  const headers = { [HEADER_NAME]: request.get(HEADER_NAME) };
  const key = parseInput(idempotencyHeadersSchema, headers)[HEADER_NAME];
  if (key === undefined) {
    return null;
  }
  const requestHash = createHash('sha256')
    .update(JSON.stringify([request.method, request.path, body]))
    .digest('hex');
  return { userId, key, requestHash };
}

/**
 * Runs `write`, or returns its stored result if the key was used before. `db` must be the write's
 * transaction: the key is then committed if and only if the write is.
 */
export async function runOnce(
  db: Database,
  request: IdempotentRequest,
  now: Date,
  write: () => Promise<unknown>,
): Promise<unknown> {
  if (!(await claimKey(db, request, now))) {
    return getStoredResult(db, request);
  }
  const result = await write();
  await db
    .updateTable('idempotencyKeys')
    .set({ responseJson: result === undefined ? null : JSON.stringify(result) })
    .where('userId', '=', request.userId)
    .where('key', '=', request.key)
    .execute();
  return result;
}

/** Waits for a concurrent transaction that holds the key. An expired key can be claimed again. */
async function claimKey(db: Database, request: IdempotentRequest, now: Date): Promise<boolean> {
  const row = { ...request, expiresAt: addDays(now, IDEMPOTENCY_KEY_TTL_DAYS) };
  const claimedRow = await db
    .insertInto('idempotencyKeys')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'key'])
        .doUpdateSet(row)
        .where('idempotencyKeys.expiresAt', '<=', now),
    )
    .returning('key')
    .executeTakeFirst();
  return claimedRow !== undefined;
}

async function getStoredResult(db: Database, request: IdempotentRequest): Promise<unknown> {
  const { requestHash, responseJson } = await db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'responseJson'])
    .where('userId', '=', request.userId)
    .where('key', '=', request.key)
    .executeTakeFirstOrThrow();
  if (requestHash !== request.requestHash) {
    throw new ApiError(
      'idempotency_conflict',
      `${HEADER_NAME} ${request.key} was used for a different request`,
    );
  }
  return responseJson === null ? undefined : JSON.parse(responseJson);
}
