import { describe, expect, it } from 'vitest';
import { START_TIME } from '../../../test/support/fakeClock.js';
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
} from '../../../test/support/monitoringBuilders.js';
import { getMotorStatus, UNMONITORED_STATE } from '../monitoring/monitoringState.js';
import {
  beginLearning,
  beginRelearning,
  endMonitoring,
  getLearningWaitReason,
} from './learningRules.js';

const mountedState = beginLearning(UNMONITORED_STATE, START_TIME).state;

describe('learning', () => {
  it.each([
    { name: 'the mount', readings: [], stage: 'quick', startHour: 0, etaHour: 24 },
    {
      name: '23 hours',
      readings: repeatValue(23, NORMAL),
      stage: 'quick',
      startHour: 0,
      etaHour: 24,
    },
    {
      name: '24 hours',
      readings: repeatValue(24, NORMAL),
      stage: 'predictive',
      startHour: 24,
      etaHour: 360,
    },
    {
      name: '359 hours',
      readings: repeatValue(359, NORMAL),
      stage: 'predictive',
      startHour: 24,
      etaHour: 360,
    },
    {
      name: 'five running readings in 35 hours',
      readings: [...repeatValue(30, STOPPED), ...repeatValue(5, NORMAL)],
      stage: 'quick',
      startHour: 0,
      etaHour: 24,
    },
    {
      name: 'a late sixth running reading',
      readings: [...repeatValue(30, STOPPED), ...repeatValue(6, NORMAL)],
      stage: 'predictive',
      startHour: 36,
      etaHour: 372,
    },
    {
      name: 'six running readings and a long stop',
      readings: [...repeatValue(6, NORMAL), ...repeatValue(18, STOPPED)],
      stage: 'predictive',
      startHour: 24,
      etaHour: 360,
    },
    {
      name: '47 running readings in the predictive stage',
      readings: [...repeatValue(24 + 47, NORMAL), ...repeatValue(400, STOPPED)],
      stage: 'predictive',
      startHour: 24,
      etaHour: 360,
    },
  ])('is in stage $stage after $name', ({ readings, stage, startHour, etaHour }) => {
    expect(evaluateHourlyReadings(mountedState, readings).state).toMatchObject({
      learningStage: stage,
      stageStartedAt: getTimeAtHour(startHour),
      stageEtaAt: getTimeAtHour(etaHour),
    });
  });

  it('becomes Fully Predictive after 15 days', () => {
    const { state } = evaluateHourlyReadings(mountedState, repeatValue(360, NORMAL));

    expect(state).toMatchObject({
      learningStage: 'full',
      stageStartedAt: getTimeAtHour(360),
      stageEtaAt: null,
    });
  });

  it('keeps stopped readings out of the baseline', () => {
    const readings = [...repeatValue(24 + 48, NORMAL), ...repeatValue(288, STOPPED)];

    expect(evaluateHourlyReadings(mountedState, readings).state.modes).toEqual([buildMode()]);
  });

  it('stays in Predictive Learning while no mode has six readings', () => {
    const scatteredReadings = Array.from({ length: 400 }, (_, index) => ({
      rpm: 100 * 1.2 ** (index % 20),
      loadPct: 40 * Math.floor(index / 100),
    }));

    expect(evaluateHourlyReadings(mountedState, scatteredReadings).state.learningStage).toBe(
      'predictive',
    );
  });

  it('raises no alert before Fully Predictive', () => {
    const transition = evaluateHourlyReadings(mountedState, [...repeatValue(300, NORMAL), FAULT]);

    expect(selectEvents(transition, 'alertRaised')).toEqual([]);
  });
});

describe('relearning', () => {
  const faultState = buildPredictiveState({ recentBands: ['fault'], alertedBand: 'fault' });
  const relearningState = beginRelearning(faultState, START_TIME).state;

  it('returns to Predictive Learning for 14 days, with the learned modes', () => {
    expect(relearningState).toMatchObject({
      learningStage: 'predictive',
      relearning: true,
      stageEtaAt: getTimeAtHour(336),
      modes: [buildMode()],
    });
  });

  it('sets the status to learning', () => {
    expect(getMotorStatus(relearningState)).toBe('learning');
  });

  it('raises no alert meanwhile', () => {
    expect(evaluateHourlyReadings(relearningState, repeatValue(335, FAULT)).events).toEqual([]);
  });

  it('does not learn a fault in a known mode as normal', () => {
    const transition = evaluateHourlyReadings(relearningState, repeatValue(337, FAULT));

    expect(selectEvents(transition, 'alertRaised')).toMatchObject([
      { severity: 'fault', occurredAt: getTimeAtHour(337) },
    ]);
  });

  it('does not learn from a backlog that precedes it', () => {
    const { state } = beginRelearning(faultState, getTimeAtHour(10));

    expect(evaluateHourlyReadings(state, repeatValue(9, NORMAL)).sampledReadings.size).toBe(0);
  });
});

it('endMonitoring discards everything but the time of the latest reading', () => {
  const state = buildPredictiveState({ repairStartedAt: START_TIME, latestReadingAt: START_TIME });

  expect(endMonitoring(state, getTimeAtHour(1)).state).toEqual({
    ...UNMONITORED_STATE,
    latestReadingAt: START_TIME,
  });
});

it.each([
  { hour: 23, fields: {}, isSensorOnline: false, isMotorStopped: true, expected: null },
  {
    hour: 24,
    fields: { repairStartedAt: START_TIME },
    isSensorOnline: true,
    isMotorStopped: true,
    expected: null,
  },
  { hour: 24, fields: {}, isSensorOnline: false, isMotorStopped: true, expected: 'sensor_silent' },
  { hour: 24, fields: {}, isSensorOnline: true, isMotorStopped: true, expected: 'motor_stopped' },
  { hour: 24, fields: {}, isSensorOnline: true, isMotorStopped: false, expected: 'more_readings' },
  {
    hour: 24,
    fields: { stageReadingCount: 6 },
    isSensorOnline: true,
    isMotorStopped: true,
    expected: 'more_readings',
  },
])(
  'getLearningWaitReason is $expected at hour $hour with $fields',
  ({ hour, fields, expected, ...activity }) => {
    expect(
      getLearningWaitReason({ ...mountedState, ...fields }, activity, getTimeAtHour(hour)),
    ).toBe(expected);
  },
);
