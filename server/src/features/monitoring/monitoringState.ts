import { getHighestBand, type HealthBand } from '../health/healthBands.js';
import type { LearningSample, OperatingMode, OperatingPoint } from '../learning/operatingModes.js';

export type ActiveLearningStage = 'quick' | 'predictive' | 'full';

/** Everything that the learning and health rules remember about a motor, as stored in its row. */
export interface MonitoringState {
  learningStage: 'none' | ActiveLearningStage;
  stageStartedAt: Date | null;
  stageEtaAt: Date | null;
  /** Running readings of the current stage. */
  stageReadingCount: number;
  /** Start of the mount's or the relearning's period; older samples are not learned from. */
  learningStartedAt: Date | null;
  relearning: boolean;
  modes: OperatingMode[];
  /** Bands of the last running readings, oldest first. The highest of them is the status. */
  recentBands: HealthBand[];
  /** The highest band alerted since the motor was last Normal or left repair. */
  alertedBand: HealthBand;
  /** Consecutive running readings that matched no mode. */
  unmatchedReadingCount: number;
  hasOpenModeChange: boolean;
  /** Set by Ignore, cleared by the next reading in a known mode. */
  modeChangeIgnored: boolean;
  repairStartedAt: Date | null;
  lastRepairEndedAt: Date | null;
  offlineAlerted: boolean;
  lowBatteryAlerted: boolean;
  latestReadingAt: Date | null;
}

export interface MeasuredReading extends LearningSample {
  takenAt: Date;
}

export interface AlertRaised {
  type: 'alertRaised';
  severity: 'warning' | 'fault';
  metric: 'vibRmsMmS' | 'sensorOffline' | 'batteryPct';
  value: number;
  threshold: number;
  occurredAt: Date;
}

export interface ModeChangeOpened {
  type: 'modeChangeOpened';
  point: OperatingPoint;
  nearestMode: OperatingPoint;
  occurredAt: Date;
}

export type MonitoringEvent =
  | AlertRaised
  | ModeChangeOpened
  | { type: 'modeChangeClosed'; resolution: 'relearn' | 'ignored' }
  | { type: 'stageStarted'; stage: ActiveLearningStage }
  | { type: 'relearningStarted' }
  | { type: 'repairStarted'; occurredAt: Date }
  | { type: 'repairEnded'; occurredAt: Date };

/** The result of every rule: the next state, and what must be recorded and notified. */
export interface Transition {
  state: MonitoringState;
  events: MonitoringEvent[];
}

export const UNMONITORED_STATE: MonitoringState = {
  learningStage: 'none',
  stageStartedAt: null,
  stageEtaAt: null,
  stageReadingCount: 0,
  learningStartedAt: null,
  relearning: false,
  modes: [],
  recentBands: [],
  alertedBand: 'normal',
  unmatchedReadingCount: 0,
  hasOpenModeChange: false,
  modeChangeIgnored: false,
  repairStartedAt: null,
  lastRepairEndedAt: null,
  offlineAlerted: false,
  lowBatteryAlerted: false,
  latestReadingAt: null,
};

export function getStatusOutsideRepair(state: MonitoringState): HealthBand | 'learning' {
  return state.learningStage === 'full' ? getHighestBand(state.recentBands) : 'learning';
}

export function getMotorStatus(state: MonitoringState): HealthBand | 'learning' | 'repair' {
  return state.repairStartedAt ? 'repair' : getStatusOutsideRepair(state);
}

export function isLearning(state: MonitoringState): boolean {
  return state.learningStage === 'quick' || state.learningStage === 'predictive';
}

/** Applies `rule` to the state of `transition`, and keeps the events of both. */
export function chainTransition(
  transition: Transition,
  rule: (state: MonitoringState) => Transition,
): Transition {
  const next = rule(transition.state);
  return { state: next.state, events: [...transition.events, ...next.events] };
}
