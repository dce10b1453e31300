import type { Pool } from 'pg';
import { MS_PER_DAY } from '../../src/models/time';
import type { SensorDevice } from '../simulator/SensorDevice';

const TIMESTAMP_COLUMNS_BY_TABLE = {
  sensors: ['mounted_at', 'last_report_at'],
  motors: [
    'stage_started_at',
    'stage_eta_at',
    'learning_started_at',
    'repair_started_at',
    'last_repair_ended_at',
    'latest_reading_at',
  ],
  readings: ['taken_at'],
  captures: ['taken_at'],
  alerts: ['created_at', 'acknowledged_at'],
  mode_change_events: ['detected_at'],
  repair_periods: ['started_at', 'ended_at'],
};

/** PostgreSQL checks uniqueness row by row, so rows first move beyond all existing timestamps. */
const COLLISION_FREE_OFFSET_MS = 36_500 * MS_PER_DAY;

function createUpdate(table: string, columns: string[]): string {
  const assignments = columns.map((name) => `${name} = ${name} - $2 * interval '1 millisecond'`);
  const keyColumn = table === 'motors' ? 'id' : 'motor_id';
  return `UPDATE ${table} SET ${assignments.join(', ')} WHERE ${keyColumn} = $1`;
}

/**
 * Makes `durationMs` pass for one motor, by moving its whole history into the past. Only timestamps
 * change: the server draws its own conclusions from the next report or offline check.
 */
export async function shiftHistoryBack(pool: Pool, device: SensorDevice, durationMs: number) {
  const attachment = device.getAttachment();
  const { motorId, profile } = attachment;
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    for (const [table, columns] of Object.entries(TIMESTAMP_COLUMNS_BY_TABLE)) {
      const update = createUpdate(table, columns);
      await client.query(update, [motorId, durationMs + COLLISION_FREE_OFFSET_MS]);
      await client.query(update, [motorId, -COLLISION_FREE_OFFSET_MS]);
    }
    await client.query('COMMIT');
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }

  attachment.lastReadingAtMs -= durationMs;
  for (const point of [...profile.wearPoints, ...profile.modeOverrides]) point.atMs -= durationMs;
}
