import { createContinuousSeries, findExtremeIndex, getPoint } from './series';

const series = createContinuousSeries([0, 1, 2, 3, 4, 5], [0.1, 0.2, -0.9, 0.3, 0.1, 5]);

describe('findExtremeIndex', () => {
  it('selects the sample furthest from zero within the radius', () => {
    expect(findExtremeIndex(series, 3, 1)).toBe(2);
  });

  it('selects the nearest sample when none is within the radius', () => {
    expect(findExtremeIndex(series, 3.4, 0.1)).toBe(3);
  });

  it('selects the last sample for a position beyond the end', () => {
    expect(findExtremeIndex(series, 100, 1)).toBe(5);
  });
});

describe('getPoint', () => {
  it('rejects an index outside the series', () => {
    expect(() => getPoint(series, 6)).toThrow('index must be between 0 and 5, received 6');
  });
});
