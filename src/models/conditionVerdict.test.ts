import { buildLatestReading, buildMotor, NOW_MS } from '../../test/builders/motors';
import { getConditionVerdict } from './conditionVerdict';
import { MS_PER_DAY } from './time';

const LIMITS = { baselineMmS: 2, warningMmS: 3, faultMmS: 5 };

describe('getConditionVerdict', () => {
  it.each([
    ['normal', 2, 'normal'],
    ['warning', 4, 'warning'],
    ['fault', 6, 'fault'],
    ['warning', 2, 'recovering'],
    ['fault', 4, 'recovering'],
    ['normal', 6, 'unassessed'],
    ['repair', 6, 'repair'],
    ['learning', 6, null],
  ] as const)('for status %s at %d mm/s returns %s', (status, vibRmsMmS, expectedVerdict) => {
    const motor = buildMotor({ status, latestReading: buildLatestReading({ vibRmsMmS }) });

    expect(getConditionVerdict(motor, LIMITS, NOW_MS)).toBe(expectedVerdict);
  });

  it.each([
    ['normal', 'stopped'],
    ['learning', 'stopped'],
    ['fault', 'stoppedUnresolved'],
  ] as const)('for a stopped motor with status %s returns %s', (status, expectedVerdict) => {
    const motor = buildMotor({ status, latestReading: buildLatestReading({ running: false }) });

    expect(getConditionVerdict(motor, LIMITS, NOW_MS)).toBe(expectedVerdict);
  });

  it('follows the status when the limits are not cached', () => {
    expect(getConditionVerdict(buildMotor({ status: 'warning' }), null, NOW_MS)).toBe('warning');
  });

  it('returns outdated for a normal motor whose sensor is overdue', () => {
    expect(getConditionVerdict(buildMotor(), LIMITS, NOW_MS + MS_PER_DAY)).toBe('outdated');
  });

  it('returns outdated for the last reading of a removed sensor', () => {
    const motor = buildMotor({ status: 'learning', learningStage: 'none', sensor: null });

    expect(getConditionVerdict(motor, LIMITS, NOW_MS)).toBe('outdated');
  });

  it('returns null without a reading', () => {
    expect(getConditionVerdict(buildMotor({ latestReading: null }), LIMITS, NOW_MS)).toBeNull();
  });
});
