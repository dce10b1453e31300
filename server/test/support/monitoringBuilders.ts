import { addHours } from 'date-fns';
import type { OperatingMode } from '../../src/features/learning/operatingModes.js';
import { evaluateReadings } from '../../src/features/monitoring/evaluateReadings.js';
import {
  type MonitoringEvent,
  type MonitoringState,
  type Transition,
  UNMONITORED_STATE,
} from '../../src/features/monitoring/monitoringState.js';
import type { ReportedReading } from '../../src/features/reports/reportSchemas.js';
import { START_TIME } from './fakeClock.js';

export type ReadingFields = Partial<ReportedReading>;

/** Readings for a motor that has learned `buildMode()`: its limits are 3 and 5 mm/s. */
export const NORMAL = { vibRmsMmS: 2 };
export const WARNING = { vibRmsMmS: 4 };
export const FAULT = { vibRmsMmS: 6 };
export const STOPPED = { rpm: 0, loadPct: 0, vibRmsMmS: 0.1 };
export const UNKNOWN_MODE = { rpm: 980 };

/** Hourly readings from a mount to Fully Predictive: 24 hours and 14 days. */
export const LEARNING_READING_COUNT = 360;

export function getTimeAtHour(hourCount: number): Date {
  return addHours(START_TIME, hourCount);
}

export function repeatValue<Value>(count: number, value: Value): Value[] {
  return Array.from({ length: count }, () => value);
}

export function buildReading(fields: ReadingFields = {}): ReportedReading {
  const defaults = { takenAt: START_TIME, tempC: 48, rpm: 1480, loadPct: 80, runHoursH: 120 };
  return { ...defaults, ...NORMAL, ...fields };
}

/** The first reading is taken one hour after `previousTime`. */
export function buildHourlyReadings(previousTime: Date, fieldsList: ReadingFields[]) {
  return fieldsList.map((fields, index) =>
    buildReading({ takenAt: addHours(previousTime, index + 1), ...fields }),
  );
}

export function buildMode(fields: Partial<OperatingMode> = {}): OperatingMode {
  return { rpm: 1480, loadPct: 80, baselineMmS: 2, generation: 1, ...fields };
}

export function buildPredictiveState(fields: Partial<MonitoringState> = {}): MonitoringState {
  return {
    ...UNMONITORED_STATE,
    learningStage: 'full',
    learningStartedAt: START_TIME,
    modes: [buildMode()],
    ...fields,
  };
}

/** Evaluates hourly readings that follow the latest reading of `state`. */
export function evaluateHourlyReadings(state: MonitoringState, fieldsList: ReadingFields[]) {
  const readings = buildHourlyReadings(state.latestReadingAt ?? START_TIME, fieldsList);
  return evaluateReadings(state, readings, { learningSamples: [], repairPeriods: [] });
}

export function selectEvents<Type extends MonitoringEvent['type']>(
  { events }: Transition,
  type: Type,
) {
  return events.filter(
    (event): event is Extract<MonitoringEvent, { type: Type }> => event.type === type,
  );
}
