import { addDays, addSeconds } from 'date-fns';
import type { Config } from '../../config.js';
import type { Database } from '../../database/database.js';
import { generateSecret, hashSecret } from '../../secrets.js';
import { signAccessToken } from './accessTokens.js';
import type { TokenPair } from './authSchemas.js';

export const REFRESH_TOKEN_TTL_DAYS = 90;
export const REFRESH_GRACE_PERIOD_SECONDS = 60;

export async function createSession(
  db: Database,
  userId: string,
  now: Date,
  config: Config,
): Promise<TokenPair> {
  const session = await db
    .insertInto('sessions')
    .values({ userId, expiresAt: addDays(now, REFRESH_TOKEN_TTL_DAYS) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueTokens(db, { sessionId: session.id, parentTokenHash: null }, now, config);
}

/**
 * Exchanges `refreshToken` for a new pair, or returns undefined if it is invalid.
 *
 * The response can be lost, so a token stays valid until a successor is used, plus a grace period.
 * A later use means that two clients hold the session's tokens, and revokes the session.
 */
export async function refreshSession(
  db: Database,
  refreshToken: string,
  now: Date,
  config: Config,
): Promise<TokenPair | undefined> {
  const tokenHash = hashSecret(refreshToken);
  const token = await db
    .selectFrom('sessions')
    .innerJoin('refreshTokens', 'refreshTokens.sessionId', 'sessions.id')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessionId', 'supersededAt'])
    .where('tokenHash', '=', tokenHash)
    .where('refreshTokens.expiresAt', '>', now)
    .where('users.deactivatedAt', 'is', null)
    .forNoKeyUpdate('sessions')
    .executeTakeFirst();
  if (!token) {
    return undefined;
  }
  const { sessionId, supersededAt } = token;
  if (supersededAt === null) {
    await supersedeOtherTokens(db, sessionId, tokenHash, now);
  } else if (now > addSeconds(supersededAt, REFRESH_GRACE_PERIOD_SECONDS)) {
    await revokeSession(db, refreshToken);
    return undefined;
  }
  await db
    .updateTable('sessions')
    .set({ expiresAt: addDays(now, REFRESH_TOKEN_TTL_DAYS) })
    .where('id', '=', sessionId)
    .execute();
  return issueTokens(db, { sessionId, parentTokenHash: tokenHash }, now, config);
}

export async function revokeSession(db: Database, refreshToken: string): Promise<void> {
  const sessionId = db
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('tokenHash', '=', hashSecret(refreshToken));
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function revokeUserSessions(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}

/** Successors of `usedTokenHash` stay valid: the client may hold any one of them. */
async function supersedeOtherTokens(
  db: Database,
  sessionId: string,
  usedTokenHash: string,
  now: Date,
): Promise<void> {
  await db
    .updateTable('refreshTokens')
    .set({ supersededAt: now })
    .where('sessionId', '=', sessionId)
    .where('supersededAt', 'is', null)
    .where('tokenHash', '!=', usedTokenHash)
    .where('parentTokenHash', 'is distinct from', usedTokenHash)
    .execute();
}

async function issueTokens(
  db: Database,
  lineage: { sessionId: string; parentTokenHash: string | null },
  now: Date,
  config: Config,
): Promise<TokenPair> {
  const refreshToken = generateSecret();
  await db
    .insertInto('refreshTokens')
    .values({
      ...lineage,
      tokenHash: hashSecret(refreshToken),
      expiresAt: addDays(now, REFRESH_TOKEN_TTL_DAYS),
    })
    .execute();
  return { accessToken: await signAccessToken(lineage.sessionId, now, config), refreshToken };
}
