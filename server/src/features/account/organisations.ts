import type { Database } from '../../database/database.js';

/**
 * Serialises an organisation's changes to its hierarchy, motors and sensor links until the
 * transaction ends. Sensor reports do not take this lock. The lock order is organisation, sensor,
 * motor.
 */
export async function lockOrganisation(db: Database, orgId: string): Promise<void> {
  await db
    .selectFrom('organisations')
    .select('id')
    .where('id', '=', orgId)
    .forNoKeyUpdate()
    .execute();
}
