import type { Database } from '../../database/database.js';

export async function openRepairPeriod(db: Database, motorId: string, startedAt: Date) {
  await db.insertInto('repairPeriods').values({ motorId, startedAt }).execute();
}

export async function closeRepairPeriod(db: Database, motorId: string, endedAt: Date) {
  await db
    .updateTable('repairPeriods')
    .set({ endedAt })
    .where('motorId', '=', motorId)
    .where('endedAt', 'is', null)
    .execute();
}

/** Lists the periods that are open or that ended after `from`, oldest first. */
export function listRepairPeriods(db: Database, motorId: string, from: Date) {
  return db
    .selectFrom('repairPeriods')
    .select(['startedAt', 'endedAt'])
    .where('motorId', '=', motorId)
    .where((eb) => eb('endedAt', 'is', null).or('endedAt', '>', from))
    .orderBy('startedAt')
    .execute();
}
