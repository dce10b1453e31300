import type { Database } from '../../database/database.js';
import { createNotFoundError } from '../../http/apiError.js';
import type { ModeChangeOpened } from '../monitoring/monitoringState.js';
import type { ModeChangeEvent } from './conditionSchemas.js';

export function getModeChange(db: Database, orgId: string, id: string): Promise<ModeChangeEvent> {
  return db
    .selectFrom('modeChangeEvents')
    .innerJoin('motors', 'motors.id', 'modeChangeEvents.motorId')
    .selectAll('modeChangeEvents')
    .where('modeChangeEvents.id', '=', id)
    .where('motors.orgId', '=', orgId)
    .executeTakeFirstOrThrow(() => createNotFoundError('mode-change event', id));
}

export async function findOpenModeChange(
  db: Database,
  motorId: string,
): Promise<ModeChangeEvent | null> {
  const event = await db
    .selectFrom('modeChangeEvents')
    .selectAll()
    .where('motorId', '=', motorId)
    .where('state', '=', 'open')
    .executeTakeFirst();
  return event ?? null;
}

export async function insertModeChange(
  db: Database,
  motorId: string,
  { point, nearestMode, occurredAt }: ModeChangeOpened,
): Promise<void> {
  await db
    .insertInto('modeChangeEvents')
    .values({
      motorId,
      detectedAt: occurredAt,
      rpm: point.rpm,
      loadPct: point.loadPct,
      nearestModeRpm: nearestMode.rpm,
      nearestModeLoadPct: nearestMode.loadPct,
    })
    .execute();
}

export async function resolveOpenModeChange(
  db: Database,
  motorId: string,
  resolution: 'relearn' | 'ignored',
): Promise<void> {
  await db
    .updateTable('modeChangeEvents')
    .set({ state: resolution })
    .where('motorId', '=', motorId)
    .where('state', '=', 'open')
    .execute();
}
