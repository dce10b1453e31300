import { addMinutes, max, min } from 'date-fns';
import { sql } from 'kysely';
import type { Database } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { insertCapture } from '../captures/captureQueries.js';
import { assessReportingSensor, getSampleIntervalMin } from '../health/sensorHealth.js';
import { isStageDue } from '../learning/learningRules.js';
import { applyTransition } from '../monitoring/applyTransition.js';
import { evaluateReadings, type MotorHistory } from '../monitoring/evaluateReadings.js';
import { lockSensorWithMotor, type MonitoredMotor } from '../monitoring/monitoredMotorQueries.js';
import { chainTransition, type MeasuredReading } from '../monitoring/monitoringState.js';
import { listLearningSamples } from '../readings/readingQueries.js';
import { listRepairPeriods } from '../repair/repairQueries.js';
import { confirmProvisioning } from '../sensors/provisioning.js';
import type { SensorReference } from '../sensors/sensorSchemas.js';
import type { ReportedReading, SensorReport, SensorReportResult } from './reportSchemas.js';

const MAX_CLOCK_SKEW_MIN = 5;

export interface ReportingSensor extends SensorReference {
  presentedKeyHash: string;
}

/** Reads only what `readings` can depend on, which for most reports is nothing. */
async function loadHistory(
  db: Database,
  { id, state }: MonitoredMotor,
  readings: ReportedReading[],
): Promise<MotorHistory> {
  const times = readings.map((reading) => reading.takenAt);
  const { learningStartedAt, lastRepairEndedAt } = state;
  const canEndStage = learningStartedAt !== null && isStageDue(state, max(times));
  const canOverlapRepair = lastRepairEndedAt !== null && min(times) < lastRepairEndedAt;
  return {
    learningSamples: canEndStage ? await listLearningSamples(db, id, learningStartedAt) : [],
    repairPeriods: canOverlapRepair ? await listRepairPeriods(db, id, min(times)) : [],
  };
}

async function insertReadings(
  db: Database,
  motorId: string,
  readings: ReportedReading[],
  sampledReadings: Set<MeasuredReading>,
) {
  const rows = readings.map((reading) => ({
    ...reading,
    isLearningSample: sampledReadings.has(reading),
  }));
  await sql`
    insert into readings
      (motor_id, taken_at, vib_rms_mm_s, temp_c, rpm, load_pct, run_hours_h, is_learning_sample)
    select ${motorId}, * from json_to_recordset(${JSON.stringify(rows)}) as reading(
      "takenAt" timestamptz, "vibRmsMmS" float8, "tempC" float8, rpm float8, "loadPct" float8,
      "runHoursH" float8, "isLearningSample" boolean)
    on conflict do nothing
  `.execute(db);
}

/** Stores and evaluates the acceptable measurements, and returns the number of such readings. */
async function ingestMeasurements(
  db: Database,
  motor: MonitoredMotor,
  mountedAt: Date,
  report: SensorReport,
  now: Date,
): Promise<number> {
  const latestAcceptedAt = addMinutes(now, MAX_CLOCK_SKEW_MIN);
  const isAcceptable = ({ takenAt }: { takenAt: Date }) =>
    takenAt >= mountedAt && takenAt <= latestAcceptedAt;
  const readings = report.readings.filter((reading) => reading !== null).filter(isAcceptable);

  const evaluation = evaluateReadings(
    motor.state,
    readings,
    await loadHistory(db, motor, readings),
  );
  const transition = chainTransition(evaluation, (state) =>
    assessReportingSensor(state, report.batteryPct, now),
  );
  await insertReadings(db, motor.id, readings, evaluation.sampledReadings);
  await applyTransition(db, motor, transition, now);
  if (report.capture && isAcceptable(report.capture)) {
    await insertCapture(db, motor.id, report.capture);
  }
  return readings.length;
}

/** `db` must be a transaction. */
export async function ingestReport(
  db: Database,
  { presentedKeyHash, ...sensorReference }: ReportingSensor,
  report: SensorReport,
  now: Date,
): Promise<SensorReportResult> {
  const sensor = await lockSensorWithMotor(db, sensorReference);
  if (sensor?.pendingKeyHash === presentedKeyHash) {
    await confirmProvisioning(db, sensorReference, now);
  } else if (sensor?.keyHash !== presentedKeyHash) {
    throw new ApiError('unauthorized', 'The sensorKey was revoked during the request');
  }
  const { motor, mountedAt } = sensor;
  const acceptedCount =
    motor && mountedAt ? await ingestMeasurements(db, motor, mountedAt, report, now) : 0;

  const sampleIntervalMin = getSampleIntervalMin(motor?.state.repairStartedAt ?? null);
  const { wifiSsid, rssiDbm, batteryPct } = report;
  await db
    .updateTable('sensors')
    .set({
      wifiSsid,
      rssiDbm,
      batteryPct,
      lastReportAt: now,
      reportedIntervalMin: sampleIntervalMin,
    })
    .where('orgId', '=', sensorReference.orgId)
    .where('id', '=', sensorReference.id)
    .execute();
  return {
    acceptedCount,
    rejectedCount: report.readings.length - acceptedCount,
    sampleIntervalMin,
    serverTime: now,
  };
}
