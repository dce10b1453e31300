import type { Pool } from 'pg';
import type { SensorState } from './sensorState';

interface SensorStore {
  savedStates: SensorState[];
  saveState(state: SensorState): Promise<void>;
}

/** Keeps sensors in a separate schema of the server's database, so that both are reset together. */
export async function openSensorStore(pool: Pool): Promise<SensorStore> {
  await pool.query(`
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.sensors (serial text PRIMARY KEY, state jsonb NOT NULL)`);
  const { rows } = await pool.query<{ state: SensorState }>(
    'SELECT state FROM dev.sensors ORDER BY serial',
  );

  return {
    savedStates: rows.map(({ state }) => state),
    async saveState(state) {
      await pool.query(
        `INSERT INTO dev.sensors (serial, state) VALUES ($1, $2)
         ON CONFLICT (serial) DO UPDATE SET state = excluded.state`,
        [state.serial, JSON.stringify(state)],
      );
    },
  };
}
