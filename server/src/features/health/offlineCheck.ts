import { subMinutes } from 'date-fns';
import { type Database, runInTransaction } from '../../database/database.js';
import { applyTransition } from '../monitoring/applyTransition.js';
import { lockSensorWithMotor } from '../monitoring/monitoredMotorQueries.js';
import { assessSilence, MIN_OFFLINE_THRESHOLD_MIN } from './sensorHealth.js';

function listSilentSensors(db: Database, now: Date) {
  return db
    .selectFrom('sensors')
    .innerJoin('motors', 'motors.id', 'sensors.motorId')
    .select(['sensors.orgId', 'sensors.id'])
    .where('sensors.lastReportAt', '<', subMinutes(now, MIN_OFFLINE_THRESHOLD_MIN))
    .where('motors.learningStage', '=', 'full')
    .where('motors.repairStartedAt', 'is', null)
    .where('motors.offlineAlerted', '=', false)
    .execute();
}

/** Each sensor is assessed under its row lock, so concurrent checks raise one alert between them. */
export async function raiseOfflineAlerts(db: Database, now: Date): Promise<void> {
  for (const sensorReference of await listSilentSensors(db, now)) {
    await runInTransaction(db, async (transaction) => {
      const sensor = await lockSensorWithMotor(transaction, sensorReference);
      if (sensor?.motor) {
        const transition = assessSilence(sensor.motor.state, sensor, now);
        await applyTransition(transaction, sensor.motor, transition, now);
      }
    });
  }
}
