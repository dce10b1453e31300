import { findHighestPeaks, findPeakNear } from './peaks';
import { isInRange, type Series } from './series';
import {
  buildAccelerationSpectrum,
  buildVelocitySpectrum,
  getBinWidthHz,
  getNyquistHz,
  getResolutionHz,
  type SpectrumSource,
} from './spectrum';

export type SpectrumQuantity = 'acceleration' | 'velocity';

export interface SpectrumAnalysis {
  /** Peak amplitude in g or mm/s against frequency in Hz. */
  spectrum: Series;
  nyquistHz: number;
  binWidthHz: number;
  /** Null when the motor was stopped. */
  shaftFrequencyHz: number | null;
  /** Highest first. */
  peakIndices: number[];
  /** The bins at 1×, 2× and 3× running speed, as far as the spectrum covers them. */
  harmonicIndices: number[];
}

export const HARMONIC_ORDERS = [1, 2, 3];

const LISTED_PEAK_COUNT = 5;
const MIN_RUNNING_RPM = 50;
const SECONDS_PER_MINUTE = 60;
/** Covers the error of the sensor's speed estimate. */
const HARMONIC_TOLERANCE = 0.02;

/** Frequency in multiples of running speed. The bin that contains a harmonic has a whole order. */
export function getOrder(
  frequencyHz: number,
  shaftFrequencyHz: number,
  binWidthHz: number,
): number {
  const order = frequencyHz / shaftFrequencyHz;
  const distanceHz = Math.abs(order - Math.round(order)) * shaftFrequencyHz;
  return distanceHz <= binWidthHz / 2 ? Math.round(order) : order;
}

function findHarmonics(spectrum: Series, shaftFrequencyHz: number, source: SpectrumSource) {
  const coveredBand = { min: spectrum.xs[0] ?? Infinity, max: getNyquistHz(source) };
  const indices = HARMONIC_ORDERS.map((order) => order * shaftFrequencyHz)
    .filter((frequencyHz) => isInRange(frequencyHz, coveredBand))
    .map((frequencyHz) => {
      const radiusHz = Math.max(frequencyHz * HARMONIC_TOLERANCE, getResolutionHz(source));
      return findPeakNear(spectrum, frequencyHz, radiusHz);
    });
  // In a very short capture, several orders share one bin.
  return [...new Set(indices)];
}

export function analyseSpectrum(
  source: SpectrumSource & { rpm: number },
  quantity: SpectrumQuantity,
): SpectrumAnalysis {
  const spectrum =
    quantity === 'velocity' ? buildVelocitySpectrum(source) : buildAccelerationSpectrum(source);
  const shaftFrequencyHz = source.rpm >= MIN_RUNNING_RPM ? source.rpm / SECONDS_PER_MINUTE : null;

  return {
    spectrum,
    nyquistHz: getNyquistHz(source),
    binWidthHz: getBinWidthHz(source),
    shaftFrequencyHz,
    peakIndices: findHighestPeaks(spectrum, LISTED_PEAK_COUNT, getResolutionHz(source)),
    harmonicIndices:
      shaftFrequencyHz === null ? [] : findHarmonics(spectrum, shaftFrequencyHz, source),
  };
}
