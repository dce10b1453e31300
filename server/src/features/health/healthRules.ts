import { findReferenceMode, isRunning } from '../learning/operatingModes.js';
import {
  chainTransition,
  type MeasuredReading,
  type MonitoringState,
  type Transition,
} from '../monitoring/monitoringState.js';
import {
  getHealthBand,
  getHighestBand,
  getModeLimits,
  isHigherBand,
  type VibrationLimits,
} from './healthBands.js';
import { detectModeChange } from './modeChangeRules.js';

const RECOVERY_READING_COUNT = 3;

/**
 * The status is the highest band of the last RECOVERY_READING_COUNT readings. It therefore rises
 * on one reading, and falls only when all of them are lower.
 */
function assessVibration(
  previousState: MonitoringState,
  reading: MeasuredReading,
  limits: VibrationLimits,
): Transition {
  const band = getHealthBand(reading.vibRmsMmS, limits);
  const recentBands = [...previousState.recentBands, band].slice(-RECOVERY_READING_COUNT);
  const state = { ...previousState, recentBands };

  if (getHighestBand(recentBands) === 'normal') {
    return { state: { ...state, alertedBand: 'normal' }, events: [] };
  }
  if (band === 'normal' || !isHigherBand(band, state.alertedBand)) {
    return { state, events: [] };
  }
  return {
    state: { ...state, alertedBand: band },
    events: [
      {
        type: 'alertRaised',
        severity: band,
        metric: 'vibRmsMmS',
        value: reading.vibRmsMmS,
        threshold: band === 'fault' ? limits.faultMmS : limits.warningMmS,
        occurredAt: reading.takenAt,
      },
    ],
  };
}

/** Evaluates one reading of a Fully Predictive motor outside repair. */
export function assessHealth(state: MonitoringState, reading: MeasuredReading): Transition {
  const mode = findReferenceMode(state.modes, reading);
  if (!mode || !isRunning(reading)) {
    return { state, events: [] };
  }
  return chainTransition(assessVibration(state, reading, getModeLimits(mode)), (current) =>
    detectModeChange(current, reading, mode),
  );
}
