import type { Database } from '../../database/database.js';
import { applyTransition } from '../monitoring/applyTransition.js';
import { lockMotorById } from '../monitoring/monitoredMotorQueries.js';
import { beginLearning, endMonitoring } from './learningRules.js';

/** Starts Quick Learning when a sensor is mounted. `db` must be a transaction. */
export async function startLearning(db: Database, motorId: string, now: Date): Promise<void> {
  const motor = await lockMotorById(db, motorId);
  await applyTransition(db, motor, beginLearning(motor.state, now), now);
}

/** Returns a motor that loses its sensor to stage `none`. `db` must be a transaction. */
export async function resetMonitoring(db: Database, motorId: string, now: Date): Promise<void> {
  const motor = await lockMotorById(db, motorId);
  await applyTransition(db, motor, endMonitoring(motor.state, now), now);
}
