import { expect, it } from 'vitest';
import { START_TIME } from '../../../test/support/fakeClock.js';
import {
  buildPredictiveState,
  evaluateHourlyReadings,
  FAULT,
  getTimeAtHour,
  NORMAL,
  repeatValue,
  selectEvents,
} from '../../../test/support/monitoringBuilders.js';
import { beginLearning } from '../learning/learningRules.js';
import { getMotorStatus, UNMONITORED_STATE } from '../monitoring/monitoringState.js';
import { beginRepair, endRepair } from './repairRules.js';

const faultState = evaluateHourlyReadings(buildPredictiveState(), [FAULT]).state;
const repairState = beginRepair(faultState, getTimeAtHour(1)).state;
const learningRepairState = beginRepair(
  beginLearning(UNMONITORED_STATE, START_TIME).state,
  START_TIME,
).state;

it('changes nothing when repair is entered twice', () => {
  expect(beginRepair(repairState, getTimeAtHour(2))).toEqual({ state: repairState, events: [] });
});

it('changes nothing when a motor outside repair exits', () => {
  expect(endRepair(faultState, getTimeAtHour(2))).toEqual({ state: faultState, events: [] });
});

it('restores the previous status, whatever was measured during the repair', () => {
  const { state } = evaluateHourlyReadings(repairState, repeatValue(3, NORMAL));

  expect(getMotorStatus(endRepair(state, getTimeAtHour(5)).state)).toBe('fault');
});

it('suppresses alerts', () => {
  const { state } = beginRepair(buildPredictiveState(), START_TIME);

  expect(evaluateHourlyReadings(state, [FAULT]).events).toEqual([]);
});

it('raises the alert again for a motor that is still faulty afterwards', () => {
  const { state } = endRepair(repairState, getTimeAtHour(1));

  expect(selectEvents(evaluateHourlyReadings(state, [FAULT]), 'alertRaised')).toHaveLength(1);
});

it('excludes readings from learning', () => {
  const { state } = evaluateHourlyReadings(learningRepairState, repeatValue(30, NORMAL));

  expect(state).toMatchObject({ learningStage: 'quick', stageReadingCount: 0 });
});

it("moves the stage's estimated end by the repair's duration", () => {
  expect(endRepair(learningRepairState, getTimeAtHour(5)).state.stageEtaAt).toEqual(
    getTimeAtHour(29),
  );
});
