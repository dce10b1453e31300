import { buildTrendReading } from '../../../test/builders/signals';
import type { Alert, MotorTimeline } from '../../stores/api/generatedApi';
import { MS_PER_HOUR } from '../time';
import { analyseTrend, cropTrendData } from './trendAnalysis';

const slowMode = { baselineMmS: 1, rpm: 980, loadPct: 50 };
const readings = [buildTrendReading(1), buildTrendReading(2, { ...slowMode, vibRmsMmS: 1.1 })];
const timeline: MotorTimeline = {
  from: '1970-01-01T00:00:00Z',
  to: '1970-01-01T10:00:00Z',
  alerts: [],
  repairPeriods: [],
};

function buildAlert(metric: Alert['metric']): Alert {
  return {
    id: 'alert',
    motorId: 'motor',
    motorName: 'Tower fan 1',
    severity: 'warning',
    metric,
    value: 4,
    threshold: 3,
    createdAt: '1970-01-01T02:00:00Z',
    acknowledgedBy: null,
    acknowledgedByEmail: null,
    acknowledgedAt: null,
  };
}

describe('analyseTrend', () => {
  it("keeps only a selected mode's readings", () => {
    expect(analyseTrend(readings, timeline, slowMode).series.ys).toEqual([1.1]);
  });

  it("applies a selected mode's limits to the whole period", () => {
    expect(analyseTrend(readings, timeline, slowMode).limitSpans).toEqual([
      { min: 0, max: 10 * MS_PER_HOUR, limits: { baseline: 1, warning: 1.5, fault: 2.5 } },
    ]);
  });

  it('extends the period to a reading that is newer than the timeline', () => {
    const { events } = analyseTrend([buildTrendReading(11)], timeline);

    expect(events.period.max).toBe(11 * MS_PER_HOUR);
  });

  it('ends a repair in progress at the end of the period', () => {
    const repairPeriods = [{ startedAt: '1970-01-01T04:00:00Z', endedAt: null }];

    const { events } = analyseTrend(readings, { ...timeline, repairPeriods });

    expect(events.repairs).toEqual([{ min: 4 * MS_PER_HOUR, max: 10 * MS_PER_HOUR }]);
  });

  it('tells a battery alert from a vibration warning', () => {
    const alerts = [buildAlert('vibRmsMmS'), buildAlert('batteryPct')];

    const { events } = analyseTrend(readings, { ...timeline, alerts });

    expect(events.alerts.map((alert) => alert.kind)).toEqual(['warningAlert', 'sensorAlert']);
  });
});

describe('cropTrendData', () => {
  const threeDays: MotorTimeline = { ...timeline, to: '1970-01-04T00:00:00Z' };

  it('keeps the readings of the last days', () => {
    const trend = { readings: [buildTrendReading(47), buildTrendReading(48)], timeline: threeDays };

    expect(cropTrendData(trend, 1).readings).toEqual([buildTrendReading(48)]);
  });

  it('shortens the period', () => {
    const cropped = cropTrendData({ readings, timeline: threeDays }, 1);

    expect(cropped.timeline.from).toBe('1970-01-03T00:00:00.000Z');
  });

  it('drops earlier alerts', () => {
    const trend = { readings, timeline: { ...threeDays, alerts: [buildAlert('vibRmsMmS')] } };

    expect(cropTrendData(trend, 1).timeline.alerts).toEqual([]);
  });

  it('keeps only the repairs that reach into the period', () => {
    const endedRepair = { startedAt: '1970-01-01T00:00:00Z', endedAt: '1970-01-02T00:00:00Z' };
    const openRepair = { startedAt: '1970-01-02T12:00:00Z', endedAt: null };
    const repairPeriods = [endedRepair, openRepair];

    const cropped = cropTrendData({ readings, timeline: { ...threeDays, repairPeriods } }, 1);

    expect(cropped.timeline.repairPeriods).toEqual([openRepair]);
  });
});
