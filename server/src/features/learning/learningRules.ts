import { addMilliseconds, milliseconds } from 'date-fns';
import { closeModeChange } from '../health/modeChangeRules.js';
import {
  type ActiveLearningStage,
  chainTransition,
  type MeasuredReading,
  type MonitoringState,
  type Transition,
  UNMONITORED_STATE,
} from '../monitoring/monitoringState.js';
import { endRepair } from '../repair/repairRules.js';
import { isRunning, type LearningSample, learnModes } from './operatingModes.js';

export const STAGE_REQUIREMENTS = {
  quick: { durationMs: milliseconds({ hours: 24 }), readingCount: 6 },
  predictive: { durationMs: milliseconds({ days: 14 }), readingCount: 48 },
};

function enterStage(
  state: MonitoringState,
  stage: ActiveLearningStage,
  startedAt: Date,
): MonitoringState {
  return {
    ...state,
    learningStage: stage,
    stageStartedAt: startedAt,
    stageEtaAt:
      stage === 'full' ? null : addMilliseconds(startedAt, STAGE_REQUIREMENTS[stage].durationMs),
    stageReadingCount: 0,
  };
}

function startStage(
  state: MonitoringState,
  stage: ActiveLearningStage,
  startedAt: Date,
): Transition {
  return { state: enterStage(state, stage, startedAt), events: [{ type: 'stageStarted', stage }] };
}

export function beginLearning(state: MonitoringState, mountedAt: Date): Transition {
  return startStage({ ...state, learningStartedAt: mountedAt }, 'quick', mountedAt);
}

/** Keeps the learned modes. The condition is assessed afresh when the stage ends. */
export function beginRelearning(state: MonitoringState, now: Date): Transition {
  const relearningState: MonitoringState = {
    ...enterStage(state, 'predictive', now),
    relearning: true,
    learningStartedAt: now,
    recentBands: [],
    alertedBand: 'normal',
    unmatchedReadingCount: 0,
    modeChangeIgnored: false,
  };
  return chainTransition(
    { state: relearningState, events: [{ type: 'relearningStarted' }] },
    (current) => closeModeChange(current, 'relearn'),
  );
}

/** Discards the model, because baselines depend on the sensor and on its mounting point. */
export function endMonitoring(state: MonitoringState, now: Date): Transition {
  const { events } = chainTransition(endRepair(state, now), (current) =>
    closeModeChange(current, 'ignored'),
  );
  return { state: { ...UNMONITORED_STATE, latestReadingAt: state.latestReadingAt }, events };
}

export function isStageDue({ stageEtaAt }: MonitoringState, time: Date): boolean {
  return stageEtaAt !== null && time >= stageEtaAt;
}

function hasEnoughReadings({ learningStage, stageReadingCount }: MonitoringState): boolean {
  const stage = learningStage === 'quick' ? 'quick' : 'predictive';
  return stageReadingCount >= STAGE_REQUIREMENTS[stage].readingCount;
}

/** Explains a stage that continues past its estimated end. Returns null for any other. */
export function getLearningWaitReason(
  state: MonitoringState,
  activity: { isSensorOnline: boolean; isMotorStopped: boolean },
  now: Date,
): 'sensor_silent' | 'motor_stopped' | 'more_readings' | null {
  if (state.repairStartedAt || !isStageDue(state, now)) {
    return null;
  }
  if (!activity.isSensorOnline) {
    return 'sensor_silent';
  }
  return activity.isMotorStopped && !hasEnoughReadings(state) ? 'motor_stopped' : 'more_readings';
}

/**
 * Counts `reading` towards the current stage, and ends the stage if it is complete.
 * `samples` holds the running readings of the learning period, `reading` included.
 */
export function advanceLearning(
  previousState: MonitoringState,
  reading: MeasuredReading,
  samples: LearningSample[],
): Transition {
  const stageReadingCount = previousState.stageReadingCount + (isRunning(reading) ? 1 : 0);
  const state = { ...previousState, stageReadingCount };

  if (!hasEnoughReadings(state) || !isStageDue(state, reading.takenAt)) {
    return { state, events: [] };
  }
  if (state.learningStage === 'quick') {
    return startStage(state, 'predictive', reading.takenAt);
  }
  const modes = learnModes(state.modes, samples);
  return modes.length > 0
    ? startStage({ ...state, modes, relearning: false }, 'full', reading.takenAt)
    : { state, events: [] };
}
