import { assessHealth } from '../health/healthRules.js';
import { advanceLearning } from '../learning/learningRules.js';
import { isRunning, type LearningSample } from '../learning/operatingModes.js';
import { type RepairPeriod, isDuringRepair } from '../repair/repairRules.js';
import {
  chainTransition,
  isLearning,
  type MeasuredReading,
  type MonitoringState,
  type Transition,
} from './monitoringState.js';

export interface MotorHistory {
  /** The stored samples of the learning period. Required only if a reading can end a stage. */
  learningSamples: LearningSample[];
  /** The repairs that overlap the readings. */
  repairPeriods: RepairPeriod[];
}

interface Evaluation extends Transition {
  /** The readings that count towards the baselines. */
  sampledReadings: Set<MeasuredReading>;
}

function isExcluded(state: MonitoringState, { takenAt }: MeasuredReading, history: MotorHistory) {
  // A backlog can hold readings from before a relearning began.
  const precedesLearning = state.learningStartedAt === null || takenAt < state.learningStartedAt;
  return (
    precedesLearning ||
    state.repairStartedAt !== null ||
    isDuringRepair(takenAt, history.repairPeriods)
  );
}

/** Applies the learning and health rules to the readings of one report, in `takenAt` order. */
export function evaluateReadings(
  initialState: MonitoringState,
  readings: MeasuredReading[],
  history: MotorHistory,
): Evaluation {
  const samples = [...history.learningSamples];
  const sampledReadings = new Set<MeasuredReading>();

  function evaluateReading(previousState: MonitoringState, reading: MeasuredReading): Transition {
    if (previousState.latestReadingAt && reading.takenAt <= previousState.latestReadingAt) {
      return { state: previousState, events: [] };
    }
    const state = { ...previousState, latestReadingAt: reading.takenAt };
    if (isExcluded(state, reading, history)) {
      return { state, events: [] };
    }
    if (!isLearning(state)) {
      return assessHealth(state, reading);
    }
    if (isRunning(reading)) {
      samples.push(reading);
      sampledReadings.add(reading);
    }
    return advanceLearning(state, reading, samples);
  }

  let transition: Transition = { state: initialState, events: [] };
  for (const reading of readings.toSorted((a, b) => a.takenAt.getTime() - b.takenAt.getTime())) {
    transition = chainTransition(transition, (state) => evaluateReading(state, reading));
  }
  return { ...transition, sampledReadings };
}
