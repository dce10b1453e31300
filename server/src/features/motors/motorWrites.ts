import type { Database } from '../../database/database.js';
import { createNotFoundError } from '../../http/apiError.js';
import { lockOrganisation } from '../account/organisations.js';
import { resolveHierarchyPath } from '../hierarchy/hierarchyPath.js';
import { unlinkMotor } from '../sensors/sensorLinks.js';
import type { MotorCreate, MotorUpdate } from './motorSchemas.js';

/** Returns the motor's id. Repeating a creation with the same client `id` changes nothing. */
export async function createMotor(
  db: Database,
  orgId: string,
  fields: MotorCreate,
  now: Date,
): Promise<string> {
  await lockOrganisation(db, orgId);
  const { id, locationId = null, plantId = null, processId = null } = fields;
  const path = await resolveHierarchyPath(db, orgId, { locationId, plantId, processId });
  const insertMotor = db
    .insertInto('motors')
    .values({ ...fields, ...path, orgId, updatedAt: now })
    .onConflict((conflict) => conflict.doNothing());
  if (id === undefined) {
    return (await insertMotor.returning('id').executeTakeFirstOrThrow()).id;
  }
  await insertMotor.execute();
  return (await getMotorPath(db, orgId, id)).id;
}

export async function updateMotor(
  db: Database,
  orgId: string,
  id: string,
  update: MotorUpdate,
  now: Date,
): Promise<void> {
  await lockOrganisation(db, orgId);
  const currentPath = await getMotorPath(db, orgId, id);
  const path = await resolveHierarchyPath(db, orgId, { ...currentPath, ...update });
  await db
    .updateTable('motors')
    .set({ ...update, ...path, updatedAt: now })
    .where('id', '=', id)
    .execute();
}

/** Unpairs the motor's sensor. Foreign keys delete the motor's history. */
export async function deleteMotor(db: Database, orgId: string, id: string, now: Date) {
  await lockOrganisation(db, orgId);
  await getMotorPath(db, orgId, id);
  await unlinkMotor(db, id, now);
  await db.deleteFrom('motors').where('id', '=', id).execute();
}

function getMotorPath(db: Database, orgId: string, id: string) {
  return db
    .selectFrom('motors')
    .select(['id', 'locationId', 'plantId', 'processId'])
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('motor', id));
}
