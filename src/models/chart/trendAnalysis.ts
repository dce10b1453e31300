import type { MotorTimeline } from '../../stores/api/generatedApi';
import { MS_PER_DAY } from '../time';
import type { Series } from './series';
import {
  buildLimitSpans,
  buildTrendSeries,
  calculateTrendStatistics,
  type LimitSpan,
  type TrendMode,
  type TrendReading,
  type TrendStatistics,
} from './trend';
import { buildTrendEvents, type TrendEvents } from './trendEvents';

/** Everything that the trend shows, in mm/s. */
export interface TrendAnalysis {
  readings: TrendReading[];
  series: Series;
  limitSpans: LimitSpan[];
  statistics: TrendStatistics | null;
  events: TrendEvents;
}

export interface TrendData {
  readings: TrendReading[];
  timeline: MotorTimeline;
}

/** The last `days` of a longer period. */
export function cropTrendData({ readings, timeline }: TrendData, days: number): TrendData {
  const fromMs = Date.parse(timeline.to) - days * MS_PER_DAY;
  return {
    readings: readings.filter(({ takenAtMs }) => takenAtMs >= fromMs),
    timeline: {
      from: new Date(fromMs).toISOString(),
      to: timeline.to,
      alerts: timeline.alerts.filter(({ createdAt }) => Date.parse(createdAt) >= fromMs),
      repairPeriods: timeline.repairPeriods.filter(
        ({ endedAt }) => Date.parse(endedAt ?? timeline.to) >= fromMs,
      ),
    },
  };
}

/** With a `mode`, only its readings are kept, so that one set of limits applies to them all. */
export function analyseTrend(
  allReadings: TrendReading[],
  timeline: MotorTimeline,
  mode?: TrendMode,
): TrendAnalysis {
  const events = buildTrendEvents(timeline, allReadings);
  const readings = mode
    ? allReadings.filter((reading) => reading.baselineMmS === mode.baselineMmS)
    : allReadings;
  return {
    readings,
    series: buildTrendSeries(readings),
    limitSpans: buildLimitSpans(readings, events.period),
    statistics: calculateTrendStatistics(readings),
    events,
  };
}
