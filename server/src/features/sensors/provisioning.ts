import type { Config } from '../../config.js';
import type { Database } from '../../database/database.js';
import { isUniqueViolation } from '../../database/databaseErrors.js';
import { ApiError, createNotFoundError } from '../../http/apiError.js';
import { generateSecret, hashSecret } from '../../secrets.js';
import type { SensorProvisioning, SensorReference } from './sensorSchemas.js';
import { deriveSetupNetwork } from './setupNetwork.js';

/** The registration is provisional: it blocks no other organisation until it is confirmed. */
export async function registerSensor(db: Database, sensor: SensorReference): Promise<void> {
  await assertNotOwnedElsewhere(db, sensor);
  await db
    .insertInto('sensors')
    .values(sensor)
    .onConflict((conflict) => conflict.columns(['orgId', 'id']).doNothing())
    .execute();
}

/** Issues a pending key. The current key stays valid until the sensor reports with the new one. */
export async function provisionSensor(
  db: Database,
  sensor: SensorReference,
  config: Config,
): Promise<SensorProvisioning> {
  const sensorKey = generateSecret();
  await db
    .updateTable('sensors')
    .set({ pendingKeyHash: hashSecret(sensorKey) })
    .where('orgId', '=', sensor.orgId)
    .where('id', '=', sensor.id)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('sensor', sensor.id));
  await assertNotOwnedElsewhere(db, sensor);
  return { sensorKey, ...deriveSetupNetwork(sensor.id, config.setupNetworkSecret) };
}

/** Call when a report carries the pending key: that key becomes the only valid one. */
export async function confirmProvisioning(
  db: Database,
  { orgId, id }: SensorReference,
  now: Date,
): Promise<void> {
  try {
    await db
      .updateTable('sensors')
      .set((row) => ({
        keyHash: row.ref('pendingKeyHash'),
        pendingKeyHash: null,
        confirmedAt: now,
      }))
      .where('orgId', '=', orgId)
      .where('id', '=', id)
      .where('pendingKeyHash', 'is not', null)
      .execute();
  } catch (error) {
    throw isUniqueViolation(error) ? createOwnedElsewhereError(id) : error;
  }
}

async function assertNotOwnedElsewhere(db: Database, { orgId, id }: SensorReference) {
  const foreignSensor = await db
    .selectFrom('sensors')
    .select('id')
    .where('id', '=', id)
    .where('orgId', '!=', orgId)
    .where('confirmedAt', 'is not', null)
    .executeTakeFirst();
  if (foreignSensor) {
    throw createOwnedElsewhereError(id);
  }
}

function createOwnedElsewhereError(serial: string): ApiError {
  return new ApiError('sensor_owned_elsewhere', `sensor ${serial} belongs to another organisation`);
}
