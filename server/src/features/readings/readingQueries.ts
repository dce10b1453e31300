import type { Database } from '../../database/database.js';
import { findVibrationLimits } from '../health/healthBands.js';
import { isRunning, type LearningSample } from '../learning/operatingModes.js';
import type { MonitoredMotor } from '../monitoring/monitoredMotorQueries.js';
import type { Reading } from './readingSchemas.js';

export async function listReadings(
  db: Database,
  motor: MonitoredMotor,
  from: Date,
): Promise<Reading[]> {
  const rows = await db
    .selectFrom('readings')
    .select(['takenAt', 'vibRmsMmS', 'tempC', 'rpm', 'loadPct', 'runHoursH'])
    .where('motorId', '=', motor.id)
    .where('takenAt', '>=', from)
    .orderBy('takenAt')
    .execute();
  return rows.map((row) => {
    const limits = findVibrationLimits(motor.state.modes, row);
    return {
      id: `${motor.id}_${row.takenAt.getTime()}`,
      motorId: motor.id,
      ...row,
      running: isRunning(row),
      baselineMmS: limits?.baselineMmS ?? null,
      warningMmS: limits?.warningMmS ?? null,
      faultMmS: limits?.faultMmS ?? null,
    };
  });
}

export function listLearningSamples(
  db: Database,
  motorId: string,
  from: Date,
): Promise<LearningSample[]> {
  return db
    .selectFrom('readings')
    .select(['vibRmsMmS', 'rpm', 'loadPct'])
    .where('motorId', '=', motorId)
    .where('takenAt', '>=', from)
    .where('isLearningSample', '=', true)
    .orderBy('takenAt')
    .execute();
}
