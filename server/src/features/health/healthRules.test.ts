import { describe, expect, it } from 'vitest';
import {
  buildMode,
  buildPredictiveState,
  evaluateHourlyReadings,
  FAULT,
  getTimeAtHour,
  NORMAL,
  repeatValue,
  selectEvents,
  STOPPED,
  UNKNOWN_MODE,
  WARNING,
} from '../../../test/support/monitoringBuilders.js';
import { getMotorStatus } from '../monitoring/monitoringState.js';
import { closeModeChange } from './modeChangeRules.js';

describe('status', () => {
  it.each([
    {
      name: 'a reading at the warning threshold',
      readings: [{ vibRmsMmS: 3 }],
      expected: 'normal',
    },
    {
      name: 'a reading above the warning threshold',
      readings: [{ vibRmsMmS: 3.01 }],
      expected: 'warning',
    },
    { name: 'a reading at the fault threshold', readings: [{ vibRmsMmS: 5 }], expected: 'warning' },
    {
      name: 'a reading above the fault threshold',
      readings: [{ vibRmsMmS: 5.01 }],
      expected: 'fault',
    },
    {
      name: 'a fault and two normal readings',
      readings: [FAULT, NORMAL, NORMAL],
      expected: 'fault',
    },
    {
      name: 'a fault and three normal readings',
      readings: [FAULT, NORMAL, NORMAL, NORMAL],
      expected: 'normal',
    },
    {
      name: 'a fault and three mixed lower readings',
      readings: [FAULT, NORMAL, WARNING, NORMAL],
      expected: 'warning',
    },
    {
      name: 'an interrupted recovery',
      readings: [FAULT, NORMAL, NORMAL, FAULT, NORMAL],
      expected: 'fault',
    },
    {
      name: 'a fault and a stop',
      readings: [FAULT, ...repeatValue(5, STOPPED)],
      expected: 'fault',
    },
    {
      name: 'a recovery across a stop',
      readings: [FAULT, NORMAL, STOPPED, NORMAL, NORMAL],
      expected: 'normal',
    },
    {
      name: 'high vibration while stopped',
      readings: [{ ...STOPPED, ...FAULT }],
      expected: 'normal',
    },
    {
      name: 'a fault in an unknown mode',
      readings: [{ ...UNKNOWN_MODE, ...FAULT }],
      expected: 'fault',
    },
  ])('is $expected after $name', ({ readings, expected }) => {
    const { state } = evaluateHourlyReadings(buildPredictiveState(), readings);

    expect(getMotorStatus(state)).toBe(expected);
  });

  it.each([
    { baselineMmS: 1.2, vibRmsMmS: 1.8, expected: 'normal' },
    { baselineMmS: 1.14, vibRmsMmS: 2.85, expected: 'warning' },
  ])(
    'is $expected at $vibRmsMmS mm/s, a threshold of the baseline $baselineMmS',
    ({ baselineMmS, vibRmsMmS, expected }) => {
      const initialState = buildPredictiveState({ modes: [buildMode({ baselineMmS })] });

      const { state } = evaluateHourlyReadings(initialState, [{ vibRmsMmS }]);

      expect(getMotorStatus(state)).toBe(expected);
    },
  );
});

describe('alerts', () => {
  it.each([
    {
      name: 'an escalation',
      readings: [WARNING, WARNING, FAULT, FAULT],
      expected: ['warning', 'fault'],
    },
    { name: 'a sudden fault', readings: [FAULT], expected: ['fault'] },
    {
      name: 'hovering around the warning threshold',
      readings: [WARNING, NORMAL, NORMAL, WARNING],
      expected: ['warning'],
    },
    {
      name: 'a return from Warning to Fault',
      readings: [FAULT, ...repeatValue(3, WARNING), FAULT],
      expected: ['fault'],
    },
    {
      name: 'a relapse after Normal',
      readings: [WARNING, ...repeatValue(3, NORMAL), WARNING],
      expected: ['warning', 'warning'],
    },
  ])('are $expected for $name', ({ readings, expected }) => {
    const transition = evaluateHourlyReadings(buildPredictiveState(), readings);

    expect(selectEvents(transition, 'alertRaised').map((alert) => alert.severity)).toEqual(
      expected,
    );
  });

  it("carry the value, the threshold of the reading's mode and the reading's time", () => {
    const modes = [buildMode(), buildMode({ rpm: 740, baselineMmS: 0.5 })];

    const { events } = evaluateHourlyReadings(buildPredictiveState({ modes }), [
      { rpm: 740, vibRmsMmS: 1.3 },
    ]);

    expect(events).toEqual([
      {
        type: 'alertRaised',
        severity: 'fault',
        metric: 'vibRmsMmS',
        value: 1.3,
        threshold: 1.25,
        occurredAt: getTimeAtHour(1),
      },
    ]);
  });
});

describe('mode-change events', () => {
  const threeUnknown = repeatValue(3, UNKNOWN_MODE);
  const openState = evaluateHourlyReadings(buildPredictiveState(), threeUnknown).state;
  const ignoredState = closeModeChange(openState, 'ignored').state;

  it.each([
    {
      name: 'two unmatched readings',
      state: buildPredictiveState(),
      readings: [UNKNOWN_MODE, UNKNOWN_MODE],
      expectedCount: 0,
    },
    {
      name: 'three unmatched readings',
      state: buildPredictiveState(),
      readings: threeUnknown,
      expectedCount: 1,
    },
    {
      name: 'unmatched readings around a matched one',
      state: buildPredictiveState(),
      readings: [UNKNOWN_MODE, UNKNOWN_MODE, NORMAL, UNKNOWN_MODE],
      expectedCount: 0,
    },
    {
      name: 'unmatched readings around a stop',
      state: buildPredictiveState(),
      readings: [UNKNOWN_MODE, UNKNOWN_MODE, STOPPED, UNKNOWN_MODE],
      expectedCount: 1,
    },
    {
      name: 'a second change while one is open',
      state: openState,
      readings: [NORMAL, ...threeUnknown],
      expectedCount: 0,
    },
    {
      name: 'the same change after Ignore',
      state: ignoredState,
      readings: [STOPPED, ...threeUnknown],
      expectedCount: 0,
    },
    {
      name: 'a change after Ignore and a known mode',
      state: ignoredState,
      readings: [NORMAL, ...threeUnknown],
      expectedCount: 1,
    },
  ])('number $expectedCount for $name', ({ state, readings, expectedCount }) => {
    expect(selectEvents(evaluateHourlyReadings(state, readings), 'modeChangeOpened')).toHaveLength(
      expectedCount,
    );
  });

  it('do not mute alerts', () => {
    const transition = evaluateHourlyReadings(openState, [{ ...UNKNOWN_MODE, ...FAULT }]);

    expect(selectEvents(transition, 'alertRaised')).toHaveLength(1);
  });
});
