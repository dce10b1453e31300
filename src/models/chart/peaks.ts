import { greatest, max, range } from 'd3-array';
import {
  findIndexRange,
  findNearestIndex,
  getPoint,
  type IndexRange,
  type Point,
  type Series,
} from './series';

/** A Hann window's first side lobe is 2.7% of its peak, and they fall below 0.1% within 8 bins. */
const SIDE_LOBE_RATIO = 0.03;
const SIDE_LOBE_REACH_BINS = 8;
const MIN_PEAK_RATIO = 0.001;

function findLocalMaxima({ ys }: Series, { startIndex, endIndex }: IndexRange): number[] {
  // A missing neighbour counts as infinite, which excludes the first and the last bin.
  return range(startIndex, endIndex).filter((index) => {
    const amplitude = ys[index] ?? 0;
    return amplitude > (ys[index - 1] ?? Infinity) && amplitude >= (ys[index + 1] ?? Infinity);
  });
}

function isSideLobe(candidate: Point, peak: Point, resolutionHz: number): boolean {
  return (
    candidate.y < peak.y * SIDE_LOBE_RATIO &&
    Math.abs(candidate.x - peak.x) < SIDE_LOBE_REACH_BINS * resolutionHz
  );
}

/** Indices of the highest local maxima of a linear spectrum, highest first. */
export function findHighestPeaks(
  spectrum: Series,
  peakCount: number,
  resolutionHz: number,
): number[] {
  const getAmplitude = (index: number) => spectrum.ys[index] ?? 0;
  const maxima = findLocalMaxima(spectrum, { startIndex: 0, endIndex: spectrum.ys.length });
  const minAmplitude = (max(maxima, getAmplitude) ?? 0) * MIN_PEAK_RATIO;
  const candidateIndices = maxima
    .filter((index) => getAmplitude(index) >= minAmplitude)
    .sort((left, right) => getAmplitude(right) - getAmplitude(left));

  const peakIndices: number[] = [];
  for (const candidateIndex of candidateIndices) {
    if (peakIndices.length === peakCount) {
      break;
    }
    const candidate = getPoint(spectrum, candidateIndex);
    const isLeakage = peakIndices.some((peakIndex) =>
      isSideLobe(candidate, getPoint(spectrum, peakIndex), resolutionHz),
    );
    if (!isLeakage) {
      peakIndices.push(candidateIndex);
    }
  }
  return peakIndices;
}

/** The highest local maximum within `radiusHz` of `frequencyHz`, or else the nearest bin. */
export function findPeakNear(spectrum: Series, frequencyHz: number, radiusHz: number): number {
  const band = { min: frequencyHz - radiusHz, max: frequencyHz + radiusHz };
  const maxima = findLocalMaxima(spectrum, findIndexRange(spectrum, band));
  return greatest(maxima, (index) => spectrum.ys[index]) ?? findNearestIndex(spectrum, frequencyHz);
}
