import { addHours } from 'date-fns';
import { runInTransaction, type Database } from '../../database/database.js';
import { enqueuePasswordResetMail } from '../../mail/passwordResetMail.js';
import { generateSecret, hashSecret } from '../../secrets.js';
import type { Services } from '../../services.js';
import { findActiveUserByEmail } from '../account/users.js';
import { hashPassword } from './passwords.js';
import { consumeAttempt } from './rateLimits.js';
import { revokeUserSessions } from './sessions.js';

export const RESET_PAGE_PATH = '/auth/reset';
const RESET_TOKEN_TTL_HOURS = 1;

/** Has the same result for a known and an unknown `email`. */
export async function requestPasswordReset(
  { db, pool, clock, config }: Services,
  email: string,
  ipAddress: string,
): Promise<void> {
  await consumeAttempt(pool, [
    { limit: 'resetByAccount', key: email },
    { limit: 'resetByAddress', key: ipAddress },
  ]);
  const user = await findActiveUserByEmail(db, email);
  if (!user) {
    return;
  }
  const token = generateSecret();
  const expiresAt = addHours(clock.now(), RESET_TOKEN_TTL_HOURS);
  await runInTransaction(db, async (transaction) => {
    await transaction
      .insertInto('passwordResetTokens')
      .values({ tokenHash: hashSecret(token), userId: user.id, expiresAt })
      .execute();
    await enqueuePasswordResetMail(transaction, {
      to: user.email,
      language: user.language,
      resetUrl: `${config.publicUrl}${RESET_PAGE_PATH}?language=${user.language}&token=${token}`,
    });
  });
}

export function findUserByResetToken(db: Database, token: string, now: Date) {
  return selectUserByResetToken(db, token, now).executeTakeFirst();
}

/** Sets the password and signs the user out everywhere. Returns false if `token` is invalid. */
export function resetPassword(
  db: Database,
  { token, password }: { token: string; password: string },
  now: Date,
): Promise<boolean> {
  return runInTransaction(db, async (transaction) => {
    const user = await selectUserByResetToken(transaction, token, now)
      .forUpdate('passwordResetTokens')
      .executeTakeFirst();
    if (!user) {
      return false;
    }
    // Hashed after the check, because this route has no rate limit and Argon2 is expensive.
    const passwordHash = await hashPassword(password);
    await transaction
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', user.id)
      .execute();
    await deletePasswordResetTokens(transaction, user.id);
    await revokeUserSessions(transaction, user.id);
    return true;
  });
}

export async function deletePasswordResetTokens(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('passwordResetTokens').where('userId', '=', userId).execute();
}

function selectUserByResetToken(db: Database, token: string, now: Date) {
  return db
    .selectFrom('passwordResetTokens')
    .innerJoin('users', 'users.id', 'passwordResetTokens.userId')
    .select(['users.id', 'users.email'])
    .where('tokenHash', '=', hashSecret(token))
    .where('expiresAt', '>', now);
}
