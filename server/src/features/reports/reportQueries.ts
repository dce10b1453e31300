import { type CompiledQuery, sql } from 'kysely';
import type { Database } from '../../database/database.js';
import type { DatabaseAccess } from '../../database/preparedQuery.js';
import { getSampleIntervalMin } from '../health/sensorHealth.js';
import {
  buildStateUpdate,
  findMountedSensor,
  type MonitoredMotor,
} from '../monitoring/monitoredMotorQueries.js';
import type { SensorReference } from '../sensors/sensorSchemas.js';
import type { Mount, ReportEvaluation } from './evaluateReport.js';
import type { SensorReport } from './reportSchemas.js';

export interface ReportingSensor extends SensorReference {
  /** Of the key that the request presented. */
  keyHash: string;
  /** As read at authentication. Absent if the sensor is not mounted or the key is pending. */
  mount?: Mount;
}

export interface ReceivedReport {
  sensor: ReportingSensor;
  report: SensorReport;
  now: Date;
}

export async function findReportingSensor(
  { db, pool }: DatabaseAccess,
  keyHash: string,
): Promise<ReportingSensor | undefined> {
  const sensor =
    (await findMountedSensor({ db, pool }, keyHash)) ??
    (await db
      .selectFrom('sensors')
      .select(['orgId', 'id'])
      .where((eb) => eb.or({ keyHash, pendingKeyHash: keyHash }))
      .executeTakeFirst());
  return sensor && { ...sensor, keyHash };
}

/** Matches no row if the sensor's key has been revoked. */
export function buildSensorUpdate(
  db: Database,
  { sensor, report, now }: ReceivedReport,
  motor?: MonitoredMotor,
) {
  return db
    .updateTable('sensors')
    .set({
      wifiSsid: report.wifiSsid,
      rssiDbm: report.rssiDbm,
      batteryPct: report.batteryPct,
      lastReportAt: now,
      reportedIntervalMin: getSampleIntervalMin(motor?.state.repairStartedAt ?? null),
    })
    .where('keyHash', '=', sensor.keyHash);
}

/**
 * One statement writes the sensor, the motor's state and the readings, in that lock order.
 * It returns no row, with neither state nor readings written, if the key was revoked or the motor's
 * state has changed since it was read.
 */
export function compileEvaluationWrite(
  db: Database,
  received: ReceivedReport,
  { motor, state, readings }: ReportEvaluation,
): CompiledQuery {
  return sql`
    with updated_sensor as (
      ${buildSensorUpdate(db, received, motor).returning('id')}
    ), updated_motor as (
      ${buildStateUpdate(db, motor, state, received.now)
        .where(sql<boolean>`exists (select from updated_sensor)`)
        .returning('id')}
    ), inserted_readings as (
      insert into readings
        (motor_id, taken_at, vib_rms_mm_s, temp_c, rpm, load_pct, run_hours_h, is_learning_sample)
      select updated_motor.id, reading.*
      from updated_motor, json_to_recordset(${JSON.stringify(readings)}) as reading(
        "takenAt" timestamptz, "vibRmsMmS" float8, "tempC" float8, rpm float8, "loadPct" float8,
        "runHoursH" float8, "isLearningSample" boolean)
      on conflict do nothing
    )
    select id from updated_motor
  `.compile(db);
}
