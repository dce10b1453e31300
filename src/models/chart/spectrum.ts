import { sum } from 'd3-array';
import { createContinuousSeries, findIndexRange, type NumericRange, type Series } from './series';
import { NOISE_FLOOR_G } from './waveform';

export interface SpectrumSource {
  sampleRateHz: number;
  waveform: number[];
  /** Peak amplitudes in g of evenly spaced bins, from 0 Hz to half the sample rate. */
  fftAmp: number[];
}

const STANDARD_GRAVITY_MM_S2 = 9806.65;
/** Integration divides by frequency, which turns sensor noise below this into a false peak. */
const MIN_VELOCITY_FREQUENCY_HZ = 10;
const MAX_OVERALL_VELOCITY_FREQUENCY_HZ = 1000;
/** Equivalent noise bandwidth of the server's Hann window, in bins before zero-padding. */
const HANN_NOISE_BANDWIDTH_BINS = 1.5;

/** 1 µg. */
export const ACCELERATION_REFERENCE_G = 1e-6;
/** 1 nm/s. */
export const VELOCITY_REFERENCE_MM_S = 1e-6;

export function getNyquistHz({ sampleRateHz }: SpectrumSource): number {
  return sampleRateHz / 2;
}

export function getBinWidthHz(source: SpectrumSource): number {
  return getNyquistHz(source) / (source.fftAmp.length - 1);
}

/** The bin width before zero-padding, which is what the capture can resolve. */
export function getResolutionHz({ sampleRateHz, waveform }: SpectrumSource): number {
  return sampleRateHz / waveform.length;
}

/** Peak acceleration in g against frequency in Hz. */
export function buildAccelerationSpectrum(source: SpectrumSource): Series {
  const binWidthHz = getBinWidthHz(source);
  return createContinuousSeries(
    source.fftAmp.map((_, index) => index * binWidthHz),
    source.fftAmp.map((amplitudeG) => (amplitudeG < NOISE_FLOOR_G ? 0 : amplitudeG)),
  );
}

/** Peak velocity in mm/s, from 10 Hz: v = a / (2πf). */
export function buildVelocitySpectrum(source: SpectrumSource): Series {
  const acceleration = buildAccelerationSpectrum(source);
  const band = { min: MIN_VELOCITY_FREQUENCY_HZ, max: Infinity };
  const { startIndex } = findIndexRange(acceleration, band);
  const frequenciesHz = acceleration.xs.slice(startIndex);
  const velocitiesMmS = frequenciesHz.map(
    (frequencyHz, index) =>
      ((acceleration.ys[startIndex + index] ?? 0) * STANDARD_GRAVITY_MM_S2) /
      (2 * Math.PI * frequencyHz),
  );
  return createContinuousSeries(frequenciesHz, velocitiesMmS);
}

/** 10 to 1,000 Hz, or up to half the sample rate if that is lower. Null if it is under 10 Hz. */
export function getOverallVelocityBand(source: SpectrumSource): NumericRange | null {
  const max = Math.min(MAX_OVERALL_VELOCITY_FREQUENCY_HZ, getNyquistHz(source));
  return max > MIN_VELOCITY_FREQUENCY_HZ ? { min: MIN_VELOCITY_FREQUENCY_HZ, max } : null;
}

/** RMS velocity in mm/s over `band`, corrected for the window and for zero-padding. */
export function calculateOverallVelocity(source: SpectrumSource, band: NumericRange): number {
  const velocity = buildVelocitySpectrum(source);
  const { startIndex, endIndex } = findIndexRange(velocity, band);
  const power = sum(velocity.ys.slice(startIndex, endIndex), (amplitude) => amplitude ** 2 / 2);
  const noiseBandwidthHz = HANN_NOISE_BANDWIDTH_BINS * getResolutionHz(source);
  return Math.sqrt((power * getBinWidthHz(source)) / noiseBandwidthHz);
}

/** Amplitudes at or below `reference` are 0 dB, so that an empty bin stays on the chart. */
export function convertToDecibels(amplitude: number, reference: number): number {
  return 20 * Math.log10(Math.max(amplitude, reference) / reference);
}
