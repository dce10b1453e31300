import { type Database, runInTransaction } from '../../database/database.js';
import { type DatabaseAccess, executePreparedQuery } from '../../database/preparedQuery.js';
import { ApiError } from '../../http/apiError.js';
import { insertCapture } from '../captures/captureQueries.js';
import { getSampleIntervalMin } from '../health/sensorHealth.js';
import { recordEvents } from '../monitoring/applyTransition.js';
import { lockSensorWithMotor } from '../monitoring/monitoredMotorQueries.js';
import { confirmProvisioning } from '../sensors/provisioning.js';
import { evaluateReport, type ReportEvaluation } from './evaluateReport.js';
import { buildSensorUpdate, compileEvaluationWrite, type ReceivedReport } from './reportQueries.js';
import type { SensorReportResult } from './reportSchemas.js';

function createResult(
  { report, now }: ReceivedReport,
  evaluation?: ReportEvaluation,
): SensorReportResult {
  const acceptedCount = evaluation?.readings.length ?? 0;
  return {
    acceptedCount,
    rejectedCount: report.readings.length - acceptedCount,
    sampleIntervalMin: getSampleIntervalMin(evaluation?.state.repairStartedAt ?? null),
    serverTime: now,
  };
}

/**
 * Most reports have no capture and cause no event. One statement stores such a report, unless the
 * motor has changed since authentication. Returns undefined if the report needs a transaction.
 */
async function ingestOptimistically({ db, pool }: DatabaseAccess, received: ReceivedReport) {
  const { sensor, report, now } = received;
  if (!sensor.mount || report.capture) {
    return undefined;
  }
  const evaluation = await evaluateReport(db, sensor.mount, report, now);
  if (evaluation.events.length > 0) {
    return undefined;
  }
  const rows = await executePreparedQuery(pool, compileEvaluationWrite(db, received, evaluation));
  return rows.length > 0 ? createResult(received, evaluation) : undefined;
}

async function ingestWithLocks(transaction: Database, received: ReceivedReport) {
  const { sensor, report, now } = received;
  const lockedSensor = await lockSensorWithMotor(transaction, sensor);
  if (lockedSensor?.pendingKeyHash === sensor.keyHash) {
    await confirmProvisioning(transaction, sensor, now);
  } else if (lockedSensor?.keyHash !== sensor.keyHash) {
    throw new ApiError('unauthorized', 'The sensorKey was revoked during the request');
  }

  const { motor, mountedAt } = lockedSensor;
  if (!motor || !mountedAt) {
    await buildSensorUpdate(transaction, received).execute();
    return createResult(received);
  }
  const evaluation = await evaluateReport(transaction, { motor, mountedAt }, report, now);
  await transaction.executeQuery(compileEvaluationWrite(transaction, received, evaluation));
  await recordEvents(transaction, motor, evaluation.events, now);
  if (evaluation.capture) {
    await insertCapture(transaction, motor.id, evaluation.capture);
  }
  return createResult(received, evaluation);
}

/** Resolves after the commit. */
export async function ingestReport(
  { db, pool }: DatabaseAccess,
  received: ReceivedReport,
): Promise<SensorReportResult> {
  return (
    (await ingestOptimistically({ db, pool }, received)) ??
    runInTransaction(db, (transaction) => ingestWithLocks(transaction, received))
  );
}
