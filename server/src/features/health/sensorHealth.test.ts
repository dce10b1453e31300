import { addMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { START_TIME } from '../../../test/support/fakeClock.js';
import { buildPredictiveState, getTimeAtHour } from '../../../test/support/monitoringBuilders.js';
import { assessReportingSensor, assessSilence, isSensorOnline } from './sensorHealth.js';

const hourlySensor = { lastReportAt: START_TIME, reportedIntervalMin: 60 };

it.each([
  { reportedIntervalMin: 60, silenceMin: 125, expected: true },
  { reportedIntervalMin: 60, silenceMin: 126, expected: false },
  { reportedIntervalMin: 1440, silenceMin: 2885, expected: true },
  { reportedIntervalMin: 1440, silenceMin: 2886, expected: false },
])(
  'isSensorOnline is $expected after $silenceMin min at an interval of $reportedIntervalMin min',
  ({ reportedIntervalMin, silenceMin, expected }) => {
    const sensor = { lastReportAt: START_TIME, reportedIntervalMin };

    expect(isSensorOnline(sensor, addMinutes(START_TIME, silenceMin))).toBe(expected);
  },
);

it('isSensorOnline is false before the first report', () => {
  expect(isSensorOnline({ ...hourlySensor, lastReportAt: null }, START_TIME)).toBe(false);
});

describe.each([
  { name: 'a learning motor', state: buildPredictiveState({ learningStage: 'predictive' }) },
  { name: 'a motor in repair', state: buildPredictiveState({ repairStartedAt: START_TIME }) },
])('$name', ({ state }) => {
  it('raises no offline alert', () => {
    expect(assessSilence(state, hourlySensor, getTimeAtHour(3)).events).toEqual([]);
  });

  it('raises no battery alert', () => {
    expect(assessReportingSensor(state, 5, START_TIME).events).toEqual([]);
  });
});

it.each([
  { firstPct: 97, secondPct: 15, wasAlerted: false, expectedCount: 0 },
  { firstPct: 97, secondPct: 14, wasAlerted: false, expectedCount: 1 },
  { firstPct: 14, secondPct: 13, wasAlerted: false, expectedCount: 0 },
  { firstPct: 16, secondPct: 14, wasAlerted: true, expectedCount: 0 },
  { firstPct: 100, secondPct: 14, wasAlerted: true, expectedCount: 1 },
])(
  'a battery at $secondPct after $firstPct raises $expectedCount alerts (alerted before: $wasAlerted)',
  ({ firstPct, secondPct, wasAlerted, expectedCount }) => {
    const initialState = buildPredictiveState({ lowBatteryAlerted: wasAlerted });
    const { state } = assessReportingSensor(initialState, firstPct, START_TIME);

    expect(assessReportingSensor(state, secondPct, START_TIME).events).toHaveLength(expectedCount);
  },
);
