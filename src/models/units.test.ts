import { convertFromMetric, convertToMetric } from './units';

const CONVERSIONS = [
  ['vibration', 25.4, 1],
  ['temperature', 100, 212],
  ['power', 10, 13.41],
  ['speed', 1480, 1480],
] as const;

describe('unit conversion', () => {
  it.each(CONVERSIONS)('converts %s from %d metric to %d imperial', (kind, metric, imperial) => {
    expect(convertFromMetric(kind, metric, 'imperial')).toBeCloseTo(imperial, 9);
  });

  it.each(CONVERSIONS)('converts %s to %d metric from %d imperial', (kind, metric, imperial) => {
    expect(convertToMetric(kind, imperial, 'imperial')).toBeCloseTo(metric, 9);
  });

  it('leaves a value unchanged for a metric user', () => {
    expect(convertFromMetric('temperature', 61.4, 'metric')).toBe(61.4);
  });
});
