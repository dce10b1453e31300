import type { Motor, MotorDetail } from '../stores/api/generatedApi';
import { getVibrationBand, type VibrationBand, type VibrationLimits } from './gauge';
import { compareConditions, isSensorOverdue } from './motorCondition';

/** What a motor's latest reading means. Each verdict has one headline and one piece of advice. */
export type ConditionVerdict =
  | VibrationBand
  /** The reading is below the status's band; the status falls only after several of these. */
  | 'recovering'
  /** The reading is above the status's band, because it was taken while alerts were paused. */
  | 'unassessed'
  | 'stopped'
  | 'stoppedUnresolved'
  | 'outdated'
  | 'repair';

export function getVibrationLimits(detail: MotorDetail | undefined): VibrationLimits | null {
  if (!detail?.thresholds || !detail.baselineMmS) {
    return null;
  }
  return { baselineMmS: detail.baselineMmS, ...detail.thresholds };
}

/** Returns null while there is nothing to assess: no reading, or a motor that is learning. */
export function getConditionVerdict(
  motor: Motor,
  limits: VibrationLimits | null,
  nowMs: number,
): ConditionVerdict | null {
  const { status, latestReading } = motor;
  if (latestReading === null) {
    return null;
  }
  if (status === 'repair') {
    return 'repair';
  }
  const isUnresolved = status === 'warning' || status === 'fault';
  if (!isUnresolved && (motor.learningStage === 'none' || isSensorOverdue(motor, nowMs))) {
    return 'outdated';
  }
  if (!latestReading.running) {
    return isUnresolved ? 'stoppedUnresolved' : 'stopped';
  }
  if (status === 'learning') {
    return null;
  }
  const band = limits ? getVibrationBand(latestReading.vibRmsMmS, limits) : status;
  if (band === status) {
    return status;
  }
  return compareConditions(status, band) < 0 ? 'recovering' : 'unassessed';
}

const COMPARED_VERDICTS: readonly (ConditionVerdict | null)[] = [
  'normal',
  'warning',
  'fault',
  'recovering',
  'unassessed',
];

/** Whether `verdict` comes from a running reading that a gauge can place against its limits. */
export function isComparedWithBaseline(verdict: ConditionVerdict | null): boolean {
  return COMPARED_VERDICTS.includes(verdict);
}
