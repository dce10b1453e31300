import { bisectCenter, bisectLeft, bisectRight } from 'd3-array';

export interface NumericRange {
  min: number;
  max: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface IndexRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** Consecutive samples that are joined by a line. */
export interface Segment extends IndexRange {
  isMuted: boolean;
}

export interface Series {
  /** Ascending. */
  xs: number[];
  ys: number[];
  segments: Segment[];
}

export function getSpan(range: NumericRange): number {
  return range.max - range.min;
}

export function isInRange(value: number, range: NumericRange): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: NumericRange): number {
  return Math.min(Math.max(value, range.min), range.max);
}

export function getPoint({ xs, ys }: Series, index: number): Point {
  const x = xs[index];
  const y = ys[index];
  if (x === undefined || y === undefined) {
    throw new RangeError(`index must be between 0 and ${xs.length - 1}, received ${index}`);
  }
  return { x, y };
}

export function createContinuousSeries(xs: number[], ys: number[]): Series {
  return { xs, ys, segments: [{ startIndex: 0, endIndex: xs.length, isMuted: false }] };
}

export function findIndexRange({ xs }: Series, range: NumericRange): IndexRange {
  return { startIndex: bisectLeft(xs, range.min), endIndex: bisectRight(xs, range.max) };
}

export function findNearestIndex({ xs }: Series, x: number): number {
  return bisectCenter(xs, x);
}

/** The sample furthest from zero within `radius` of `x`, or else the nearest sample. */
export function findExtremeIndex(series: Series, x: number, radius: number): number {
  const { startIndex, endIndex } = findIndexRange(series, { min: x - radius, max: x + radius });
  let extremeIndex = findNearestIndex(series, x);
  for (let index = startIndex; index < endIndex; index += 1) {
    if (Math.abs(series.ys[index] ?? 0) > Math.abs(series.ys[extremeIndex] ?? 0)) {
      extremeIndex = index;
    }
  }
  return extremeIndex;
}

/** The parts of `ranges` that lie inside `bounds`. Their other fields are kept. */
export function clipRanges<Range extends NumericRange>(
  ranges: Range[],
  bounds: NumericRange,
): Range[] {
  return ranges
    .filter((range) => range.max > bounds.min && range.min < bounds.max)
    .map((range) => ({
      ...range,
      min: clampToRange(range.min, bounds),
      max: clampToRange(range.max, bounds),
    }));
}
