import type { Database } from '../../database/database.js';
import { ApiError, createNotFoundError } from '../../http/apiError.js';
import { enqueueFirstCommissionMail } from '../../mail/firstCommissionMail.js';
import { lockOrganisation } from '../account/organisations.js';
import { resetMonitoring, startLearning } from '../learning/learningLifecycle.js';
import type { SensorLink, SensorReference } from './sensorSchemas.js';

/** A sensor that is linked to another motor leaves that motor. */
export async function linkSensor(
  db: Database,
  reference: SensorReference,
  { motorId, replace }: SensorLink,
  now: Date,
): Promise<void> {
  const sensor = await lockSensor(db, reference);
  const { linkedSerial } = await db
    .selectFrom('motors')
    .leftJoin('sensors', 'sensors.motorId', 'motors.id')
    .select('sensors.id as linkedSerial')
    .where('motors.orgId', '=', reference.orgId)
    .where('motors.id', '=', motorId)
    .executeTakeFirstOrThrow(() => createNotFoundError('motor', motorId));
  if (linkedSerial === reference.id) {
    return;
  }
  if (linkedSerial !== null && !replace) {
    throw new ApiError('motor_already_linked', `motor ${motorId} has sensor ${linkedSerial}`);
  }
  await unlinkMotor(db, motorId, now);
  if (sensor.motorId !== null) {
    await unlinkMotor(db, sensor.motorId, now);
  }
  await updateSensor(db, reference).set({ motorId }).execute();
}

export async function unlinkSensor(db: Database, reference: SensorReference, now: Date) {
  const { motorId } = await lockSensor(db, reference);
  if (motorId !== null) {
    await unlinkMotor(db, motorId, now);
  }
}

/** Starts learning. A repeated mount changes nothing. */
export async function mountSensor(
  db: Database,
  reference: SensorReference,
  userId: string,
  now: Date,
): Promise<void> {
  const { motorId, mountedAt } = await lockSensor(db, reference);
  if (motorId === null) {
    throw new ApiError('sensor_not_linked', `sensor ${reference.id} is not linked to a motor`);
  }
  if (mountedAt !== null) {
    return;
  }
  await updateSensor(db, reference).set({ mountedAt: now }).execute();
  await startLearning(db, motorId, now);
  await enqueueFirstCommissionMail(db, { userId, motorId });
}

/** Releases the serial for any organisation. The motor keeps its history. */
export async function removeSensor(db: Database, reference: SensorReference, now: Date) {
  await unlinkSensor(db, reference, now);
  await db
    .deleteFrom('sensors')
    .where('orgId', '=', reference.orgId)
    .where('id', '=', reference.id)
    .execute();
}

/** Does nothing for a motor without a sensor. The caller holds the organisation's lock. */
export async function unlinkMotor(db: Database, motorId: string, now: Date): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('sensors')
    .set({ motorId: null, mountedAt: null })
    .where('motorId', '=', motorId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) {
    await resetMonitoring(db, motorId, now);
  }
}

async function lockSensor(db: Database, { orgId, id }: SensorReference) {
  await lockOrganisation(db, orgId);
  return db
    .selectFrom('sensors')
    .select(['motorId', 'mountedAt'])
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('sensor', id));
}

function updateSensor(db: Database, { orgId, id }: SensorReference) {
  return db.updateTable('sensors').where('orgId', '=', orgId).where('id', '=', id);
}
