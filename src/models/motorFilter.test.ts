import { buildMotor, NOW_MS } from '../../test/builders/motors';
import { countConditions, isFilterActive } from './motorFilter';
import { MS_PER_DAY } from './time';

describe('countConditions', () => {
  it('counts motors by status', () => {
    const motors = [buildMotor({ status: 'fault' }), buildMotor(), buildMotor()];

    expect(countConditions(motors, NOW_MS)).toMatchObject({ fault: 1, warning: 0, normal: 2 });
  });

  it('does not count a motor without a mounted sensor as learning', () => {
    const notMounted = buildMotor({ status: 'learning', learningStage: 'none' });

    const counts = countConditions([notMounted, { ...notMounted, sensor: null }], NOW_MS);

    expect(counts).toMatchObject({ learning: 0, noSensor: 2 });
  });

  it('does not count a motor from an old cache as normal', () => {
    const counts = countConditions([buildMotor()], NOW_MS + MS_PER_DAY);

    expect(counts).toMatchObject({ normal: 0, noRecentData: 1 });
  });
});

describe('isFilterActive', () => {
  it('is false for a query of white space', () => {
    expect(isFilterActive({ query: '  ', condition: null })).toBe(false);
  });

  it('is true for a condition without a query', () => {
    expect(isFilterActive({ query: '', condition: 'fault' })).toBe(true);
  });
});
