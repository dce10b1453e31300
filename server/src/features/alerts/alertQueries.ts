import { addMinutes } from 'date-fns';
import type { Database } from '../../database/database.js';
import { createNotFoundError } from '../../http/apiError.js';
import type { AlertRaised } from '../monitoring/monitoringState.js';
import {
  type Alert,
  type AlertPage,
  type AlertPageQuery,
  encodeAlertCursor,
} from './alertSchemas.js';

export const ESCALATION_DELAY_MIN = 15;

/** Selects `Alert` rows, newest first. */
export function selectAlerts(db: Database) {
  return db
    .selectFrom('alerts')
    .innerJoin('motors', 'motors.id', 'alerts.motorId')
    .leftJoin('users', 'users.id', 'alerts.acknowledgedBy')
    .select([
      'alerts.id',
      'alerts.motorId',
      'motors.name as motorName',
      'alerts.severity',
      'alerts.metric',
      'alerts.value',
      'alerts.threshold',
      'alerts.createdAt',
      'alerts.acknowledgedBy',
      'users.email as acknowledgedByEmail',
      'alerts.acknowledgedAt',
    ])
    .orderBy('alerts.createdAt', 'desc')
    .orderBy('alerts.id', 'desc');
}

/** Returns the id of the new alert. */
export async function insertAlert(
  db: Database,
  motor: { id: string; orgId: string },
  { severity, metric, value, threshold, occurredAt }: AlertRaised,
  now: Date,
): Promise<string> {
  const { id } = await db
    .insertInto('alerts')
    .values({
      orgId: motor.orgId,
      motorId: motor.id,
      severity,
      metric,
      value,
      threshold,
      createdAt: occurredAt,
      // Counted from now, because nobody could see the alert of a backlog any earlier.
      escalationDueAt: severity === 'fault' ? addMinutes(now, ESCALATION_DELAY_MIN) : null,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function countUnacknowledgedAlerts(db: Database, orgId: string): Promise<number> {
  const { alertCount } = await db
    .selectFrom('alerts')
    .select((eb) => eb.fn.countAll().as('alertCount'))
    .where('orgId', '=', orgId)
    .where('acknowledgedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return Number(alertCount);
}

export async function getAlertPage(
  db: Database,
  orgId: string,
  { cursor, limit }: AlertPageQuery,
): Promise<AlertPage> {
  let query = selectAlerts(db).where('alerts.orgId', '=', orgId);
  if (cursor) {
    query = query.where((eb) =>
      eb(eb.refTuple('alerts.createdAt', 'alerts.id'), '<', eb.tuple(cursor.createdAt, cursor.id)),
    );
  }
  // The additional row shows whether another page exists.
  const alerts = await query.limit(limit + 1).execute();
  const items = alerts.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem && alerts.length > limit ? encodeAlertCursor(lastItem) : null,
    unacknowledgedCount: await countUnacknowledgedAlerts(db, orgId),
  };
}

/** The first acknowledgement wins: a later one changes nothing. */
export async function acknowledgeAlert(
  db: Database,
  user: { id: string; orgId: string },
  alertId: string,
  now: Date,
): Promise<Alert> {
  await db
    .updateTable('alerts')
    .set({ acknowledgedBy: user.id, acknowledgedAt: now, escalationDueAt: null })
    .where('id', '=', alertId)
    .where('orgId', '=', user.orgId)
    .where('acknowledgedAt', 'is', null)
    .execute();
  return selectAlerts(db)
    .where('alerts.id', '=', alertId)
    .where('alerts.orgId', '=', user.orgId)
    .executeTakeFirstOrThrow(() => createNotFoundError('alert', alertId));
}
