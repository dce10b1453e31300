import type { Motor } from '../stores/api/generatedApi';
import { getWifiState } from './wifiState';

/** What the app displays for a motor: the server's status, or the reason why there is none. */
export type MotorCondition = Motor['status'] | 'noRecentData' | 'notMounted' | 'noSensor';

type ConditionInput = Pick<Motor, 'status' | 'learningStage' | 'sensor'>;

const CONDITION_RANKS: Record<MotorCondition, number> = {
  fault: 0,
  warning: 1,
  noRecentData: 2,
  repair: 3,
  normal: 4,
  learning: 5,
  notMounted: 6,
  noSensor: 7,
};

/** Sort comparator that puts the worst condition first. */
export function compareConditions(first: MotorCondition, second: MotorCondition): number {
  return CONDITION_RANKS[first] - CONDITION_RANKS[second];
}

/** Whether the motor has a mounted sensor that is not known to be online at `nowMs`. */
export function isSensorOverdue({ sensor, learningStage }: ConditionInput, nowMs: number): boolean {
  return sensor !== null && learningStage !== 'none' && getWifiState(sensor, nowMs) !== 'online';
}

export function getMotorCondition(motor: ConditionInput, nowMs: number): MotorCondition {
  if (motor.sensor === null) {
    return 'noSensor';
  }
  if (motor.learningStage === 'none') {
    return 'notMounted';
  }
  // An overdue sensor replaces only the statuses that imply health. It must not hide a fault.
  const impliesHealth = motor.status === 'normal' || motor.status === 'learning';
  return impliesHealth && isSensorOverdue(motor, nowMs) ? 'noRecentData' : motor.status;
}
