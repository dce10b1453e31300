import type { Database } from '../database/database.js';

const TABLES_WITH_EXPIRY = [
  'idempotencyKeys',
  'passwordResetTokens',
  'refreshTokens',
  'sessions',
] as const;

export async function deleteExpiredRecords(db: Database, now: Date): Promise<void> {
  for (const table of TABLES_WITH_EXPIRY) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  // rate-limiter-flexible uses the system clock, and stores epoch milliseconds.
  await db.deleteFrom('rateLimits').where('expire', '<=', String(Date.now())).execute();
}
