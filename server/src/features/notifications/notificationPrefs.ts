import { sql } from 'kysely';
import type { Database } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import type { SessionUser } from '../auth/userAuthentication.js';
import type {
  NotificationPrefs,
  NotificationPrefsUpdate,
  NotificationToggles,
} from './notificationSchemas.js';

const DEFAULT_TOGGLES: NotificationToggles = {
  quickLearning: true,
  predictiveLearning: true,
  fullyPredictive: true,
  alerts: true,
  repairRelearn: true,
};

export async function getNotificationPrefs(
  db: Database,
  user: SessionUser,
): Promise<NotificationPrefs> {
  const toggles = await db
    .selectFrom('notificationPrefs')
    .selectAll()
    .where('userId', '=', user.id)
    .executeTakeFirst();
  const subscription = await db
    .selectFrom('pushSubscriptions')
    .select('token')
    .where('sessionId', '=', user.sessionId)
    .executeTakeFirst();
  return {
    userId: user.id,
    ...(toggles ?? DEFAULT_TOGGLES),
    pushToken: subscription?.token ?? null,
  };
}

async function savePushToken(db: Database, sessionId: string, token: string) {
  // These locks keep a sign-out, or another session with `token`, from making the insert fail.
  await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized', 'The session was revoked'));
  await sql`select pg_advisory_xact_lock(hashtext(${token}))`.execute(db);

  // A phone that signs in again keeps its token. The old session's messages are dropped.
  await db
    .deleteFrom('pushSubscriptions')
    .where('token', '=', token)
    .where('sessionId', '!=', sessionId)
    .execute();
  await db
    .insertInto('pushSubscriptions')
    .values({ sessionId, token })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet({ token }))
    .execute();
}

export async function updateNotificationPrefs(
  db: Database,
  user: SessionUser,
  { pushToken, ...toggles }: NotificationPrefsUpdate,
): Promise<void> {
  const row = { userId: user.id, ...toggles };
  await db
    .insertInto('notificationPrefs')
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
  if (pushToken === null) {
    await db.deleteFrom('pushSubscriptions').where('sessionId', '=', user.sessionId).execute();
  } else if (pushToken !== undefined) {
    await savePushToken(db, user.sessionId, pushToken);
  }
}
