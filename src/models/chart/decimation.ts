import { bisectLeft } from 'd3-array';
import { findIndexRange, getSpan, type IndexRange, type NumericRange, type Series } from './series';

export interface DecimatedSegment {
  /** Ascending indices of the raw samples to draw. */
  indices: number[];
  isMuted: boolean;
}

/** Indices of the lowest and the highest sample, in ascending order. */
function findExtremeIndices(ys: number[], startIndex: number, endIndex: number): number[] {
  let minIndex = startIndex;
  let maxIndex = startIndex;
  let min = Infinity;
  let max = -Infinity;
  for (let index = startIndex; index < endIndex; index += 1) {
    const y = ys[index] ?? 0;
    if (y < min) {
      min = y;
      minIndex = index;
    }
    if (y > max) {
      max = y;
      maxIndex = index;
    }
  }
  if (minIndex === maxIndex) {
    return [minIndex];
  }
  return minIndex < maxIndex ? [minIndex, maxIndex] : [maxIndex, minIndex];
}

/** Buckets start at multiples of `bucketWidth`, so the trace keeps its shape while panning. */
function findBucketExtremes(
  { xs, ys }: Series,
  { startIndex, endIndex }: IndexRange,
  bucketWidth: number,
): number[] {
  const indices: number[] = [];
  let bucketStartIndex = startIndex;
  while (bucketStartIndex < endIndex) {
    const bucketEndX = (Math.floor((xs[bucketStartIndex] ?? 0) / bucketWidth) + 1) * bucketWidth;
    const bucketEndIndex = bisectLeft(xs, bucketEndX, bucketStartIndex + 1, endIndex);
    indices.push(...findExtremeIndices(ys, bucketStartIndex, bucketEndIndex));
    bucketStartIndex = bucketEndIndex;
  }
  return indices;
}

/**
 * Reduces the visible samples to the minimum and maximum of each bucket, so that a one-sample
 * spike is drawn at every zoom. The sample beyond each edge is kept, so the line reaches the edge.
 */
export function decimateSeries(
  series: Series,
  viewport: NumericRange,
  bucketCount: number,
): DecimatedSegment[] {
  const visible = findIndexRange(series, viewport);
  const bucketWidth = getSpan(viewport) / bucketCount;

  return series.segments
    .filter(
      (segment) => segment.startIndex < visible.endIndex && segment.endIndex > visible.startIndex,
    )
    .map((segment) => {
      const startIndex = Math.max(segment.startIndex, visible.startIndex);
      const endIndex = Math.min(segment.endIndex, visible.endIndex);
      const indices = findBucketExtremes(series, { startIndex, endIndex }, bucketWidth);
      if (startIndex > segment.startIndex) {
        indices.unshift(startIndex - 1);
      }
      if (endIndex < segment.endIndex) {
        indices.push(endIndex);
      }
      return { indices, isMuted: segment.isMuted };
    });
}
