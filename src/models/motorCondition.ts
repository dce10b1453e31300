import type { Motor } from '../stores/api/generatedApi';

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

/**
 * Whether the motor's mounted sensor is overdue at `nowMs`. `sensor.online` is only as fresh as
 * the cache, so `sensor.onlineUntil` is checked too.
 */
export function isSensorOverdue(motor: ConditionInput, nowMs: number): boolean {
  const { sensor, learningStage } = motor;
  if (sensor === null || learningStage === 'none') {
    return false;
  }
  return !sensor.online || (sensor.onlineUntil !== null && Date.parse(sensor.onlineUntil) < nowMs);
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
