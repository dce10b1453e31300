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
  // Counted before the check, so that concurrent attempts cannot exceed a limit.
  const counters: RateLimitCounter[] = [
    { limit: 'loginByAccountAndAddress', key: `${email} ${ipAddress}` },
    { limit: 'loginByAddress', key: ipAddress },
    { limit: 'loginByAccount', key: email },
  ];
  await consumeAttempt(pool, counters);

  const user = await findActiveUserByEmail(db, email);
  const isPasswordCorrect = await verifyPassword(password, user?.passwordHash);
  if (!user || !isPasswordCorrect) {
    throw createInvalidCredentialsError();
  }
  await refundAttempt(pool, counters);

  return runInTransaction(db, async (transaction) => {
    // A password reset may have committed while the old password was being verified.
    const { hasChosenLanguage } = await transaction
      .selectFrom('users')
      .select('hasChosenLanguage')
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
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
