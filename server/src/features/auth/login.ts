import { runInTransaction } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import type { Services } from '../../services.js';
import { findActiveUserByEmail, getUser, updateUser } from '../account/users.js';
import type { Credentials, LoginResult } from './authSchemas.js';
import { verifyPassword } from './passwords.js';
import { consumeAttempt, refundAttempt, type RateLimitCounter } from './rateLimits.js';
import { createSession } from './sessions.js';

export async function logIn(
  { db, pool, clock, config }: Services,
  { email, password, language }: Credentials,
  ipAddress: string,
): Promise<LoginResult> {
  const user = await findActiveUserByEmail(db, email);

  // The key changes with the password, so a reset ends the lockout of a user who forgot it.
  const accountKey = `${email} ${user?.passwordHash ?? ''}`;
  const counters: RateLimitCounter[] = [
    { limit: 'loginByAccountAndAddress', key: `${accountKey} ${ipAddress}` },
    { limit: 'loginByAddress', key: ipAddress },
    { limit: 'loginByAccount', key: accountKey },
  ];
  // Counted before the check, so that concurrent attempts cannot exceed a limit.
  await consumeAttempt(pool, counters);

  const isPasswordCorrect = await verifyPassword(password, user?.passwordHash);
  if (!user || !isPasswordCorrect) {
    throw createInvalidCredentialsError();
  }
  await refundAttempt(pool, counters);

  return runInTransaction(db, async (transaction) => {
    // A password reset or a deactivation may have committed while the password was being verified.
    const { hasChosenLanguage } = await transaction
      .selectFrom('users')
      .select('hasChosenLanguage')
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .where('deactivatedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createInvalidCredentialsError);
    if (language && !hasChosenLanguage) {
      await updateUser(transaction, user.id, { language });
    }
    const tokens = await createSession(transaction, user.id, clock.now(), config);
    return { ...tokens, user: await getUser(transaction, user.id, config) };
  });
}

function createInvalidCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'The email or password is incorrect');
}
