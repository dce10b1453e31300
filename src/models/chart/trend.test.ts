import { buildStoppedReading, buildTrendReading } from '../../../test/builders/signals';
import { MS_PER_HOUR } from '../time';
import {
  buildLimitSpans,
  buildTrendSeries,
  calculateTrendStatistics,
  findTrendModes,
} from './trend';

const period = { min: 0, max: 10 * MS_PER_HOUR };
const slowMode = { baselineMmS: 1, rpm: 980, loadPct: 50 };

describe('buildTrendSeries', () => {
  it('breaks the line where the sensor was silent', () => {
    const readings = [0, 1, 4, 5].map((hour) => buildTrendReading(hour));

    expect(buildTrendSeries(readings).segments).toEqual([
      { startIndex: 0, endIndex: 2, isMuted: false },
      { startIndex: 2, endIndex: 4, isMuted: false },
    ]);
  });

  it('joins a late report', () => {
    const readings = [buildTrendReading(0), buildTrendReading(2)];

    expect(buildTrendSeries(readings).segments).toHaveLength(1);
  });

  it('mutes stopped readings and keeps them off the running line', () => {
    const readings = [buildTrendReading(0), buildStoppedReading(1), buildTrendReading(2)];

    const { segments } = buildTrendSeries(readings);

    expect(segments.map((segment) => segment.isMuted)).toEqual([false, true, false]);
  });
});

describe('buildLimitSpans', () => {
  it('covers the whole period for one mode, across a stop', () => {
    const readings = [buildTrendReading(2), buildStoppedReading(3), buildTrendReading(4)];

    expect(buildLimitSpans(readings, period)).toEqual([
      { ...period, limits: { baseline: 2, warning: 3, fault: 5 } },
    ]);
  });

  it('changes limits halfway between the readings of two modes', () => {
    const readings = [buildTrendReading(2), buildTrendReading(4, slowMode)];

    expect(buildLimitSpans(readings, period)).toEqual([
      { min: 0, max: 3 * MS_PER_HOUR, limits: { baseline: 2, warning: 3, fault: 5 } },
      { min: 3 * MS_PER_HOUR, max: period.max, limits: { baseline: 1, warning: 1.5, fault: 2.5 } },
    ]);
  });

  it('has no span before a baseline is learned', () => {
    expect(buildLimitSpans([buildTrendReading(1, { baselineMmS: null })], period)).toEqual([]);
  });
});

describe('findTrendModes', () => {
  it('lists each mode once, slowest first', () => {
    const readings = [
      buildTrendReading(0),
      buildTrendReading(1, slowMode),
      buildStoppedReading(2),
      buildTrendReading(3),
    ];

    expect(findTrendModes(readings)).toEqual([
      slowMode,
      { baselineMmS: 2, rpm: 1480, loadPct: 80 },
    ]);
  });
});

describe('calculateTrendStatistics', () => {
  it('counts running readings only', () => {
    const readings = [
      buildTrendReading(0, { vibRmsMmS: 2 }),
      buildStoppedReading(1),
      buildTrendReading(2, { vibRmsMmS: 4 }),
    ];

    expect(calculateTrendStatistics(readings)).toEqual({
      lowestMmS: 2,
      averageMmS: 3,
      highestMmS: 4,
    });
  });

  it('is null when the motor never ran', () => {
    expect(calculateTrendStatistics([buildStoppedReading(0)])).toBeNull();
  });
});
