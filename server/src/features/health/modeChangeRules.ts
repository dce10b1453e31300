import { findMatchingMode, type OperatingMode } from '../learning/operatingModes.js';
import type {
  MeasuredReading,
  MonitoringState,
  Transition,
} from '../monitoring/monitoringState.js';

const MODE_CHANGE_READING_COUNT = 3;

export function detectModeChange(
  previousState: MonitoringState,
  reading: MeasuredReading,
  nearestMode: OperatingMode,
): Transition {
  if (findMatchingMode(previousState.modes, reading)) {
    return {
      state: { ...previousState, unmatchedReadingCount: 0, modeChangeIgnored: false },
      events: [],
    };
  }
  const unmatchedReadingCount = previousState.unmatchedReadingCount + 1;
  const state = { ...previousState, unmatchedReadingCount };
  const isSuppressed = state.hasOpenModeChange || state.modeChangeIgnored;
  if (isSuppressed || unmatchedReadingCount < MODE_CHANGE_READING_COUNT) {
    return { state, events: [] };
  }
  return {
    state: { ...state, hasOpenModeChange: true },
    events: [
      { type: 'modeChangeOpened', point: reading, nearestMode, occurredAt: reading.takenAt },
    ],
  };
}

export function closeModeChange(
  state: MonitoringState,
  resolution: 'relearn' | 'ignored',
): Transition {
  if (!state.hasOpenModeChange) {
    return { state, events: [] };
  }
  return {
    state: { ...state, hasOpenModeChange: false, modeChangeIgnored: resolution === 'ignored' },
    events: [{ type: 'modeChangeClosed', resolution }],
  };
}
