import { subDays } from 'date-fns';
import { sql } from 'kysely';
import type { Database } from '../../database/database.js';
import type { PushMessage } from './notificationSchemas.js';
import { createPushContent, getEventToggle, type NotifiedEvent } from './pushContent.js';
import { PUSH_CHANNEL } from './pushListener.js';
import { selectRecipients } from './recipients.js';

const MAX_BATCH_SIZE = 50;
const MESSAGE_RETENTION_DAYS = 7;

interface Notification {
  motor: { id: string; orgId: string; name: string };
  event: NotifiedEvent;
  alertId?: string;
}

/** Stores one message for each signed-in phone. They are delivered when `db` commits. */
export async function enqueuePushMessages(
  db: Database,
  { motor, event, alertId }: Notification,
  now: Date,
): Promise<void> {
  const phones = await selectRecipients(db, motor.orgId, getEventToggle(event))
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .innerJoin('pushSubscriptions', 'pushSubscriptions.sessionId', 'sessions.id')
    .select('pushSubscriptions.sessionId')
    // Without this lock, a concurrent sign-out would make the insert violate its foreign key.
    .forKeyShare('pushSubscriptions')
    .execute();
  if (phones.length === 0) {
    return;
  }
  const messages = phones.map((phone) => ({
    ...createPushContent(event, motor.name, phone),
    sessionId: phone.sessionId,
    motorId: motor.id,
    alertId,
    createdAt: now,
  }));
  await db.insertInto('pushMessages').values(messages).execute();
  await sql`select pg_notify(${PUSH_CHANNEL}, ${motor.orgId})`.execute(db);
}

export function findPushSubscription(db: Database, token: string) {
  return db
    .selectFrom('pushSubscriptions')
    .innerJoin('sessions', 'sessions.id', 'pushSubscriptions.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['pushSubscriptions.sessionId', 'users.orgId'])
    .where('pushSubscriptions.token', '=', token)
    .executeTakeFirst();
}

export function listPushMessages(db: Database, sessionId: string): Promise<PushMessage[]> {
  return db
    .selectFrom('pushMessages')
    .select(['id', 'kind', 'motorId', 'alertId', 'title', 'body', 'createdAt'])
    .where('sessionId', '=', sessionId)
    .orderBy('sequenceNumber')
    .limit(MAX_BATCH_SIZE)
    .execute();
}

export async function deletePushMessages(db: Database, sessionId: string, ids: string[]) {
  if (ids.length > 0) {
    await db
      .deleteFrom('pushMessages')
      .where('sessionId', '=', sessionId)
      .where('id', 'in', ids)
      .execute();
  }
}

export async function deleteExpiredPushMessages(db: Database, now: Date) {
  await db
    .deleteFrom('pushMessages')
    .where('createdAt', '<', subDays(now, MESSAGE_RETENTION_DAYS))
    .execute();
}
