import { addMilliseconds } from 'date-fns';
import type { MonitoringState, Transition } from '../monitoring/monitoringState.js';

export interface RepairPeriod {
  startedAt: Date;
  endedAt: Date | null;
}

export function beginRepair(state: MonitoringState, now: Date): Transition {
  if (state.repairStartedAt) {
    return { state, events: [] };
  }
  return {
    state: { ...state, repairStartedAt: now },
    events: [{ type: 'repairStarted', occurredAt: now }],
  };
}

/** Restores the previous status, and lets a motor that is still faulty raise its alert again. */
export function endRepair(state: MonitoringState, now: Date): Transition {
  if (!state.repairStartedAt) {
    return { state, events: [] };
  }
  // The clocks of two server processes can differ, and a duration must not be negative.
  const durationMs = Math.max(0, now.getTime() - state.repairStartedAt.getTime());
  const endedAt = addMilliseconds(state.repairStartedAt, durationMs);
  return {
    state: {
      ...state,
      repairStartedAt: null,
      lastRepairEndedAt: endedAt,
      stageEtaAt: state.stageEtaAt && addMilliseconds(state.stageEtaAt, durationMs),
      alertedBand: 'normal',
    },
    events: [{ type: 'repairEnded', occurredAt: endedAt }],
  };
}

export function isDuringRepair(time: Date, periods: RepairPeriod[]): boolean {
  return periods.some(
    ({ startedAt, endedAt }) => time >= startedAt && (!endedAt || time < endedAt),
  );
}
