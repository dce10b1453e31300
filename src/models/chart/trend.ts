import { extent, groups, mean, median } from 'd3-array';
import type { Reading } from '../../stores/api/generatedApi';
import { MS_PER_MINUTE } from '../time';
import type { NumericRange, Segment, Series } from './series';

/** The fields of a reading that the trend needs. */
export interface TrendReading extends Pick<
  Reading,
  'vibRmsMmS' | 'rpm' | 'loadPct' | 'running' | 'baselineMmS' | 'warningMmS' | 'faultMmS'
> {
  takenAtMs: number;
}

export interface Limits {
  baseline: number;
  warning: number;
  fault: number;
}

/** A period in which one operating mode's limits apply. */
export interface LimitSpan extends NumericRange {
  limits: Limits;
}

export interface TrendMode {
  /** Identifies the mode, because each reading carries the baseline of its mode. */
  baselineMmS: number;
  rpm: number;
  loadPct: number;
}

export interface TrendStatistics {
  lowestMmS: number;
  averageMmS: number;
  highestMmS: number;
}

/** Twice the hourly sample interval plus 5 minutes: the silence after which a sensor is offline. */
const MAX_JOINED_INTERVAL_MS = 125 * MS_PER_MINUTE;

/** Vibration in mm/s against time. The line breaks at gaps, and around stopped readings. */
export function buildTrendSeries(readings: TrendReading[]): Series {
  const segments: Segment[] = [];
  readings.forEach((reading, index) => {
    const isMuted = !reading.running;
    const intervalMs = reading.takenAtMs - (readings[index - 1]?.takenAtMs ?? -Infinity);
    const segment = segments[segments.length - 1];
    if (segment?.isMuted === isMuted && intervalMs <= MAX_JOINED_INTERVAL_MS) {
      segment.endIndex = index + 1;
    } else {
      segments.push({ startIndex: index, endIndex: index + 1, isMuted });
    }
  });
  return {
    xs: readings.map((reading) => reading.takenAtMs),
    ys: readings.map((reading) => reading.vibRmsMmS),
    segments,
  };
}

function getLimits({ baselineMmS, warningMmS, faultMmS }: TrendReading): Limits | null {
  if (baselineMmS === null || warningMmS === null || faultMmS === null) {
    return null;
  }
  return { baseline: baselineMmS, warning: warningMmS, fault: faultMmS };
}

/**
 * Divides `period` by the limits, in mm/s, of the mode that the motor ran in. Limits change
 * halfway between two readings, so every reading lies inside the span of its own mode.
 */
export function buildLimitSpans(readings: TrendReading[], period: NumericRange): LimitSpan[] {
  const spans: LimitSpan[] = [];
  let previousTakenAtMs = period.min;
  for (const reading of readings) {
    const limits = getLimits(reading);
    if (limits === null) {
      continue;
    }
    const span = spans[spans.length - 1];
    if (span === undefined) {
      spans.push({ ...period, limits });
    } else if (span.limits.baseline !== limits.baseline) {
      span.max = (previousTakenAtMs + reading.takenAtMs) / 2;
      spans.push({ min: span.max, max: period.max, limits });
    }
    previousTakenAtMs = reading.takenAtMs;
  }
  return spans;
}

/** The operating modes that occur in `readings`, slowest first. */
export function findTrendModes(readings: TrendReading[]): TrendMode[] {
  return groups(readings, (reading) => reading.baselineMmS)
    .flatMap(([baselineMmS, modeReadings]) =>
      baselineMmS === null
        ? []
        : {
            baselineMmS,
            rpm: median(modeReadings, (reading) => reading.rpm) ?? 0,
            loadPct: median(modeReadings, (reading) => reading.loadPct) ?? 0,
          },
    )
    .sort((left, right) => left.rpm - right.rpm);
}

/** Over the running readings. Null when there are none. */
export function calculateTrendStatistics(readings: TrendReading[]): TrendStatistics | null {
  const valuesMmS = readings
    .filter((reading) => reading.running)
    .map((reading) => reading.vibRmsMmS);
  const [lowestMmS, highestMmS] = extent(valuesMmS);
  if (lowestMmS === undefined) {
    return null;
  }
  return { lowestMmS, averageMmS: mean(valuesMmS) ?? lowestMmS, highestMmS };
}
