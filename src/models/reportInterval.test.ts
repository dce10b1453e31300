import { getTimestamp } from '../../test/builders/motors';
import { isIntervalChangePending } from './reportInterval';
import { MS_PER_DAY } from './time';

const DAILY_REPORTS = { lastReportAt: getTimestamp(0), nextReportAt: getTimestamp(MS_PER_DAY) };

describe('isIntervalChangePending', () => {
  it('is true for a sensor that reports daily after a repair has ended', () => {
    expect(isIntervalChangePending({ ...DAILY_REPORTS, sampleIntervalMin: 60 })).toBe(true);
  });

  it('is false for a sensor that reports daily during a repair', () => {
    expect(isIntervalChangePending({ ...DAILY_REPORTS, sampleIntervalMin: 1440 })).toBe(false);
  });

  it('is false before the first report', () => {
    const sensor = { lastReportAt: null, nextReportAt: null, sampleIntervalMin: 60 };

    expect(isIntervalChangePending(sensor)).toBe(false);
  });
});
