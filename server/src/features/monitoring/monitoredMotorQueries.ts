import type { Selectable } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database.js';
import type { Motors } from '../../database/generatedSchema.js';
import { type DatabaseAccess, executePreparedQuery } from '../../database/preparedQuery.js';
import { createNotFoundError } from '../../http/apiError.js';
import { HEALTH_BANDS } from '../health/healthBands.js';
import type { SensorReference } from '../sensors/sensorSchemas.js';
import { getMotorStatus, getStatusOutsideRepair, type MonitoringState } from './monitoringState.js';

export interface MonitoredMotor {
  id: string;
  orgId: string;
  name: string;
  state: MonitoringState;
  /** Incremented by every write of `state`. */
  stateVersion: number;
}

const MOTOR_COLUMNS = [
  'name',
  'stateVersion',
  'learningStage',
  'stageStartedAt',
  'stageEtaAt',
  'stageReadingCount',
  'learningStartedAt',
  'relearning',
  'modes',
  'recentBands',
  'alertedBand',
  'unmatchedReadingCount',
  'hasOpenModeChange',
  'modeChangeIgnored',
  'repairStartedAt',
  'lastRepairEndedAt',
  'offlineAlerted',
  'lowBatteryAlerted',
  'latestReadingAt',
] as const;

type MotorRow = Pick<Selectable<Motors>, 'id' | 'orgId' | (typeof MOTOR_COLUMNS)[number]>;

const storedModesSchema = z.array(
  z.object({ rpm: z.number(), loadPct: z.number(), baselineMmS: z.number(), generation: z.int() }),
);
const storedBandsSchema = z.array(z.enum(HEALTH_BANDS));

function toMonitoredMotor({ id, orgId, name, stateVersion, ...columns }: MotorRow): MonitoredMotor {
  const modes = storedModesSchema.parse(columns.modes);
  const recentBands = storedBandsSchema.parse(columns.recentBands);
  return { id, orgId, name, stateVersion, state: { ...columns, modes, recentBands } };
}

function selectMotors(db: Database) {
  return db.selectFrom('motors').select(['motors.id', 'motors.orgId', ...MOTOR_COLUMNS]);
}

function selectMotor(db: Database, id: string) {
  return selectMotors(db).where('id', '=', id);
}

/** Finds the mounted sensor whose confirmed key is `keyHash`, and its motor. Takes no lock. */
export async function findMountedSensor({ db, pool }: DatabaseAccess, keyHash: string) {
  const query = selectMotors(db)
    .innerJoin('sensors', 'sensors.motorId', 'motors.id')
    .select(['sensors.id as serial', 'sensors.mountedAt'])
    .where('sensors.keyHash', '=', keyHash);
  const [row] = await executePreparedQuery(pool, query.compile());
  if (!row?.mountedAt) {
    return undefined;
  }
  const { serial, mountedAt, ...motorRow } = row;
  return { orgId: row.orgId, id: serial, mount: { mountedAt, motor: toMonitoredMotor(motorRow) } };
}

export async function getMonitoredMotor(db: Database, orgId: string, id: string) {
  const row = await selectMotor(db, id)
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow(() => createNotFoundError('motor', id));
  return toMonitoredMotor(row);
}

/** The row lock serialises a motor's reports and commands, across server processes. */
export async function lockMotor(db: Database, orgId: string, id: string) {
  const row = await selectMotor(db, id)
    .where('orgId', '=', orgId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('motor', id));
  return toMonitoredMotor(row);
}

/** For an `id` that comes from a stored row, and therefore needs no ownership check. */
export async function lockMotorById(db: Database, id: string) {
  return toMonitoredMotor(await selectMotor(db, id).forNoKeyUpdate().executeTakeFirstOrThrow());
}

/** Locks the sensor and then its motor. Every transaction uses this order, to avoid deadlocks. */
export async function lockSensorWithMotor(db: Database, { orgId, id }: SensorReference) {
  const sensor = await db
    .selectFrom('sensors')
    .select(['motorId', 'mountedAt', 'keyHash', 'pendingKeyHash'])
    .select(['lastReportAt', 'reportedIntervalMin'])
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return (
    sensor && { ...sensor, motor: sensor.motorId ? await lockMotorById(db, sensor.motorId) : null }
  );
}

function toStateColumns(state: MonitoringState) {
  return {
    ...state,
    modes: JSON.stringify(state.modes),
    status: getMotorStatus(state),
    statusAfterRepair: state.repairStartedAt && getStatusOutsideRepair(state),
  };
}

/** A report changes few of the columns, and the cost of a statement grows with their number. */
function getChangedColumns(previousState: MonitoringState, state: MonitoringState) {
  const previousColumns: Record<string, unknown> = toStateColumns(previousState);
  return Object.fromEntries(
    Object.entries(toStateColumns(state)).filter(
      ([name, value]) => value !== previousColumns[name],
    ),
  );
}

/** Matches no row if the motor's state has been written since `motor` was read. */
export function buildStateUpdate(
  db: Database,
  motor: MonitoredMotor,
  state: MonitoringState,
  now: Date,
) {
  return db
    .updateTable('motors')
    .set(getChangedColumns(motor.state, state))
    .set({ stateVersion: motor.stateVersion + 1, updatedAt: now })
    .where('id', '=', motor.id)
    .where('stateVersion', '=', motor.stateVersion);
}
