import { removeRoundingError } from '../learning/decimalRounding.js';
import {
  findReferenceMode,
  isRunning,
  type OperatingMode,
  type OperatingPoint,
} from '../learning/operatingModes.js';

const WARNING_BASELINE_RATIO = 1.5;
const FAULT_BASELINE_RATIO = 2.5;

/** In ascending order of severity. */
export const HEALTH_BANDS = ['normal', 'warning', 'fault'] as const;
export type HealthBand = (typeof HEALTH_BANDS)[number];

export interface VibrationLimits {
  baselineMmS: number;
  warningMmS: number;
  faultMmS: number;
}

export function getModeLimits({ baselineMmS }: OperatingMode): VibrationLimits {
  return {
    baselineMmS,
    warningMmS: removeRoundingError(baselineMmS * WARNING_BASELINE_RATIO),
    faultMmS: removeRoundingError(baselineMmS * FAULT_BASELINE_RATIO),
  };
}

/** Returns undefined for a stopped motor, or if `modes` is empty. */
export function findVibrationLimits(
  modes: OperatingMode[],
  point: OperatingPoint,
): VibrationLimits | undefined {
  const mode = isRunning(point) ? findReferenceMode(modes, point) : undefined;
  return mode && getModeLimits(mode);
}

export function getHealthBand(vibRmsMmS: number, limits: VibrationLimits): HealthBand {
  if (vibRmsMmS > limits.faultMmS) {
    return 'fault';
  }
  return vibRmsMmS > limits.warningMmS ? 'warning' : 'normal';
}

export function isHigherBand(band: HealthBand, otherBand: HealthBand): boolean {
  return HEALTH_BANDS.indexOf(band) > HEALTH_BANDS.indexOf(otherBand);
}

export function getHighestBand(bands: HealthBand[]): HealthBand {
  return HEALTH_BANDS.findLast((band) => bands.includes(band)) ?? 'normal';
}
