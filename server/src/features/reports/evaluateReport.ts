import { addMinutes, max, min } from 'date-fns';
import type { Database } from '../../database/database.js';
import { assessReportingSensor } from '../health/sensorHealth.js';
import { isStageDue } from '../learning/learningRules.js';
import { evaluateReadings, type MotorHistory } from '../monitoring/evaluateReadings.js';
import type { MonitoredMotor } from '../monitoring/monitoredMotorQueries.js';
import { chainTransition, type Transition } from '../monitoring/monitoringState.js';
import { listLearningSamples } from '../readings/readingQueries.js';
import { listRepairPeriods } from '../repair/repairQueries.js';
import type { ReportedCapture, ReportedReading, SensorReport } from './reportSchemas.js';

const MAX_CLOCK_SKEW_MIN = 5;

export interface Mount {
  mountedAt: Date;
  motor: MonitoredMotor;
}

/** The accepted measurements of a report, and their effect on `motor`. */
export interface ReportEvaluation extends Transition {
  motor: MonitoredMotor;
  readings: (ReportedReading & { isLearningSample: boolean })[];
  capture: ReportedCapture | null;
}

/** Reads only what `readings` can depend on, which for most reports is nothing. */
async function loadHistory(
  db: Database,
  { id, state }: MonitoredMotor,
  readings: ReportedReading[],
): Promise<MotorHistory> {
  const history: MotorHistory = { learningSamples: [], repairPeriods: [] };
  if (readings.length === 0) {
    return history;
  }
  const times = readings.map((reading) => reading.takenAt);
  if (state.learningStartedAt && isStageDue(state, max(times))) {
    history.learningSamples = await listLearningSamples(db, id, state.learningStartedAt);
  }
  if (state.lastRepairEndedAt && min(times) < state.lastRepairEndedAt) {
    history.repairPeriods = await listRepairPeriods(db, id, min(times));
  }
  return history;
}

/** Writes nothing. */
export async function evaluateReport(
  db: Database,
  { mountedAt, motor }: Mount,
  report: SensorReport,
  now: Date,
): Promise<ReportEvaluation> {
  const latestAcceptedAt = addMinutes(now, MAX_CLOCK_SKEW_MIN);
  const isAcceptable = ({ takenAt }: { takenAt: Date }) =>
    takenAt >= mountedAt && takenAt <= latestAcceptedAt;
  const readings = report.readings.filter((reading) => reading !== null).filter(isAcceptable);

  const evaluation = evaluateReadings(
    motor.state,
    readings,
    await loadHistory(db, motor, readings),
  );
  return {
    ...chainTransition(evaluation, (state) => assessReportingSensor(state, report.batteryPct, now)),
    motor,
    readings: readings.map((reading) => ({
      ...reading,
      isLearningSample: evaluation.sampledReadings.has(reading),
    })),
    capture: report.capture && isAcceptable(report.capture) ? report.capture : null,
  };
}
