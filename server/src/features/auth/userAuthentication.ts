import { defineBearerAuthentication } from '../../http/operation.js';
import { verifyAccessToken } from './accessTokens.js';

export interface SessionUser {
  id: string;
  orgId: string;
  sessionId: string;
}

/** Reads the session on every request, so that revocation and deactivation apply at once. */
export const userAuthentication = defineBearerAuthentication<SessionUser>(
  'accessToken',
  async (token, { db, clock, config }) => {
    const sessionId = await verifyAccessToken(token, clock.now(), config);
    if (sessionId === undefined) {
      return undefined;
    }
    return db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['users.id', 'users.orgId', 'sessions.id as sessionId'])
      .where('sessions.id', '=', sessionId)
      .where('users.deactivatedAt', 'is', null)
      .executeTakeFirst();
  },
);
