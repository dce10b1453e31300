import type { MotorTimeline } from '../../stores/api/generatedApi';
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
