import type { Motor } from '../stores/api/generatedApi';
import { getMotorCondition, type MotorCondition } from './motorCondition';

/** "Not mounted" shares the "No sensor" filter: neither motor is monitored. */
export type ConditionFilter = Exclude<MotorCondition, 'notMounted'>;

export type ConditionCounts = Record<ConditionFilter, number>;

export interface MotorFilter {
  query: string;
  condition: ConditionFilter | null;
}

export const EMPTY_MOTOR_FILTER: MotorFilter = { query: '', condition: null };

export function isFilterActive({ query, condition }: MotorFilter): boolean {
  return condition !== null || query.trim() !== '';
}

export function getConditionFilter(condition: MotorCondition): ConditionFilter {
  return condition === 'notMounted' ? 'noSensor' : condition;
}

/** Counts each motor once, under the condition that its row shows. */
export function countConditions(motors: readonly Motor[], nowMs: number): ConditionCounts {
  const counts: ConditionCounts = {
    fault: 0,
    warning: 0,
    noRecentData: 0,
    normal: 0,
    learning: 0,
    repair: 0,
    noSensor: 0,
  };
  for (const motor of motors) {
    counts[getConditionFilter(getMotorCondition(motor, nowMs))] += 1;
  }
  return counts;
}
