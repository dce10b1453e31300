import type { Motor } from '../stores/api/generatedApi';
import { MS_PER_DAY } from './time';

export const QUICK_STAGE_DURATION_MS = MS_PER_DAY;
export const PREDICTIVE_STAGE_DURATION_MS = 14 * MS_PER_DAY;

export type LearningStage = Exclude<Motor['learningStage'], 'none'>;

const LEARNING_STAGES: readonly LearningStage[] = ['quick', 'predictive', 'full'];

export type LearningInput = Pick<
  Motor,
  'learningStage' | 'stageStartedAt' | 'stageEtaAt' | 'repairStartedAt'
>;

export type LearningStep = { stage: LearningStage; completedFraction: number } & (
  | { state: 'done' }
  | { state: 'current'; startMs: number }
  /** `startMs` is an estimate. */
  | { state: 'upcoming'; startMs: number }
);

export interface LearningProgress {
  stage: LearningStage;
  /** 1-based index of `stage`. */
  stageNumber: number;
  /** Time left in `stage`; 0 once its estimated end has passed. */
  timeLeftMs: number;
  /** Repair mode stops the countdown. */
  isPaused: boolean;
  /** Start of the Fully Predictive stage: an estimate until the motor reaches it. */
  alertsStartMs: number;
  steps: LearningStep[];
}

function getTimeLeftMs({ stageEtaAt, repairStartedAt }: LearningInput, nowMs: number): number {
  if (stageEtaAt === null) {
    return 0;
  }
  // The server moves stageEtaAt by the repair's duration only when the repair ends.
  const countdownMs = repairStartedAt === null ? nowMs : Date.parse(repairStartedAt);
  return Math.max(0, Date.parse(stageEtaAt) - countdownMs);
}

function getCompletedFraction(stage: LearningStage, timeLeftMs: number): number {
  const durationMs = stage === 'quick' ? QUICK_STAGE_DURATION_MS : PREDICTIVE_STAGE_DURATION_MS;
  return Math.max(0, 1 - timeLeftMs / durationMs);
}

/** Returns null for a motor without a mounted sensor. */
export function getLearningProgress(motor: LearningInput, nowMs: number): LearningProgress | null {
  const stage = motor.learningStage;
  if (stage === 'none') {
    return null;
  }
  const stageIndex = LEARNING_STAGES.indexOf(stage);
  const stageStartMs = motor.stageStartedAt === null ? nowMs : Date.parse(motor.stageStartedAt);
  const timeLeftMs = getTimeLeftMs(motor, nowMs);
  const stageEndMs = nowMs + timeLeftMs;
  const alertsStartMs = {
    quick: stageEndMs + PREDICTIVE_STAGE_DURATION_MS,
    predictive: stageEndMs,
    full: stageStartMs,
  }[stage];

  const steps = LEARNING_STAGES.map((stepStage, stepIndex): LearningStep => {
    if (stepIndex < stageIndex) {
      return { stage: stepStage, state: 'done', completedFraction: 1 };
    }
    if (stepIndex === stageIndex) {
      const completedFraction = getCompletedFraction(stage, timeLeftMs);
      return { stage, state: 'current', startMs: stageStartMs, completedFraction };
    }
    const startMs = stepStage === 'full' ? alertsStartMs : stageEndMs;
    return { stage: stepStage, state: 'upcoming', startMs, completedFraction: 0 };
  });

  return {
    stage,
    stageNumber: stageIndex + 1,
    timeLeftMs,
    isPaused: stage !== 'full' && motor.repairStartedAt !== null,
    alertsStartMs,
    steps,
  };
}
