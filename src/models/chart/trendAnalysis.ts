import type { MotorTimeline } from '../../stores/api/generatedApi';
import type { Series } from './series';
import {
  buildLimitSpans,
  buildTrendSeries,
  calculateTrendStatistics,
  isActiveReading,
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

/** With a `mode`, the other modes' readings are muted and its limits span the whole period. */
export function analyseTrend(
  readings: TrendReading[],
  timeline: MotorTimeline,
  mode?: TrendMode,
): TrendAnalysis {
  const events = buildTrendEvents(timeline, readings);
  const activeReadings = readings.filter((reading) => isActiveReading(reading, mode));
  return {
    readings,
    series: buildTrendSeries(readings, mode),
    limitSpans: buildLimitSpans(activeReadings, events.period),
    statistics: calculateTrendStatistics(readings, mode),
    events,
  };
}
