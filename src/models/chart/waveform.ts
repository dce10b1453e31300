import { mean } from 'd3-array';
import { MS_PER_SECOND } from '../time';
import { createContinuousSeries, type Series } from './series';

export interface WaveformAnalysis {
  /** Acceleration in g, with the mean removed, against time in ms. */
  series: Series;
  durationMs: number;
  /** The mean of the raw samples: gravity and sensor bias. */
  offsetG: number;
  rmsG: number;
  peakG: number;
  peakIndex: number;
  /** Null for a flat signal. */
  crestFactor: number | null;
}

/** Below this level a value is floating-point residue, far under any accelerometer's noise. */
export const NOISE_FLOOR_G = 1e-6;

export function analyseWaveform(waveform: number[], sampleRateHz: number): WaveformAnalysis {
  const offsetG = mean(waveform) ?? 0;
  const sampleIntervalMs = MS_PER_SECOND / sampleRateHz;
  const timesMs = waveform.map((_, index) => index * sampleIntervalMs);
  const samplesG = waveform.map((sample) =>
    Math.abs(sample - offsetG) < NOISE_FLOOR_G ? 0 : sample - offsetG,
  );

  let sumOfSquares = 0;
  let peakG = 0;
  let peakIndex = 0;
  samplesG.forEach((sample, index) => {
    sumOfSquares += sample * sample;
    if (Math.abs(sample) > peakG) {
      peakG = Math.abs(sample);
      peakIndex = index;
    }
  });
  const rmsG = Math.sqrt(sumOfSquares / samplesG.length);

  return {
    series: createContinuousSeries(timesMs, samplesG),
    durationMs: waveform.length * sampleIntervalMs,
    offsetG,
    rmsG,
    peakG,
    peakIndex,
    crestFactor: peakG > 0 ? peakG / rmsG : null,
  };
}
