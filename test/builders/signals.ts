import type { SpectrumSource } from '../../src/models/chart/spectrum';
import type { TrendReading } from '../../src/models/chart/trend';
import { MS_PER_HOUR } from '../../src/models/time';

interface Tone {
  frequencyHz: number;
  amplitudeG: number;
}

interface SignalOptions {
  tones?: Tone[];
  offsetG?: number;
  sampleRateHz?: number;
  sampleCount?: number;
}

const DEFAULT_SAMPLE_RATE_HZ = 1024;

/** A sum of sine waves. The defaults give one second, so whole frequencies fall on bin centres. */
export function buildWaveform({
  tones = [],
  offsetG = 0,
  sampleRateHz = DEFAULT_SAMPLE_RATE_HZ,
  sampleCount = sampleRateHz,
}: SignalOptions): number[] {
  return Array.from({ length: sampleCount }, (_, index) =>
    tones.reduce(
      (total, { frequencyHz, amplitudeG }) =>
        total + amplitudeG * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRateHz),
      offsetG,
    ),
  );
}

/** The spectrum that the API defines (Hann window, zero-padded), by a direct Fourier sum. */
export function buildSpectrumSource(options: SignalOptions): SpectrumSource {
  const waveform = buildWaveform(options);
  const fftSize = 2 ** Math.ceil(Math.log2(waveform.length));
  const windowed = waveform.map(
    (sample, index) => sample * (0.5 - 0.5 * Math.cos((2 * Math.PI * index) / waveform.length)),
  );
  const windowSum = waveform.length / 2;
  const fftAmp = Array.from({ length: fftSize / 2 + 1 }, (_, binIndex) => {
    const step = (2 * Math.PI * binIndex) / fftSize;
    const { cos, sin } = Math;
    const real = windowed.reduce((total, sample, index) => total + sample * cos(step * index), 0);
    const imaginary = windowed.reduce(
      (total, sample, index) => total + sample * sin(step * index),
      0,
    );
    return (2 * Math.hypot(real, imaginary)) / windowSum;
  });
  return { sampleRateHz: options.sampleRateHz ?? DEFAULT_SAMPLE_RATE_HZ, waveform, fftAmp };
}

/** A running reading taken `hour` hours after the epoch, with the limits of `baselineMmS`. */
export function buildTrendReading(
  hour: number,
  { baselineMmS = 2, ...overrides }: Partial<TrendReading> = {},
): TrendReading {
  return {
    takenAtMs: hour * MS_PER_HOUR,
    vibRmsMmS: 2,
    rpm: 1480,
    loadPct: 80,
    running: true,
    baselineMmS,
    warningMmS: baselineMmS && baselineMmS * 1.5,
    faultMmS: baselineMmS && baselineMmS * 2.5,
    ...overrides,
  };
}

export function buildStoppedReading(hour: number): TrendReading {
  return buildTrendReading(hour, { running: false, rpm: 0, vibRmsMmS: 0.05, baselineMmS: null });
}
