import { expect, it } from 'vitest';
import { computeSpectrum } from './spectrum.js';

const SAMPLE_RATE_HZ = 1024;

function generateSine(sampleCount: number, frequencyHz: number, amplitude: number, offset = 0) {
  return Array.from(
    { length: sampleCount },
    (_, index) =>
      offset + amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ),
  );
}

function findPeak(waveform: number[]) {
  const { fftHz, fftAmp } = computeSpectrum(waveform, SAMPLE_RATE_HZ);
  const amplitude = Math.max(...fftAmp);
  return { frequencyHz: fftHz[fftAmp.indexOf(amplitude)], amplitude };
}

it.each([64, 65, 1000, 1024, 12_001, 65_536])(
  "gives a sine's frequency and peak amplitude from %i samples",
  (sampleCount) => {
    const peak = findPeak(generateSine(sampleCount, 128, 0.7));

    expect(peak.frequencyHz).toBe(128);
    expect(peak.amplitude).toBeCloseTo(0.7, 3);
  },
);

it.each([
  { sampleCount: 64, expectedBinCount: 33 },
  { sampleCount: 65, expectedBinCount: 65 },
  { sampleCount: 1000, expectedBinCount: 513 },
])(
  'spans 0 to half the sample rate in $expectedBinCount bins for $sampleCount samples',
  ({ sampleCount, expectedBinCount }) => {
    const { fftHz } = computeSpectrum(generateSine(sampleCount, 128, 1), 12_001);

    expect([fftHz[0], fftHz.at(-1), fftHz.length]).toEqual([0, 6000.5, expectedBinCount]);
  },
);

it('removes a constant offset', () => {
  expect(findPeak(generateSine(1000, 128, 0.01, 1)).frequencyHz).toBe(128);
});

it('spreads a line over its two neighbours at half amplitude, as a Hann window does', () => {
  const { fftAmp } = computeSpectrum(generateSine(1024, 128, 1), SAMPLE_RATE_HZ);

  expect(fftAmp.slice(126, 131).map((amplitude) => amplitude.toFixed(6))).toEqual([
    '0.000000',
    '0.500000',
    '1.000000',
    '0.500000',
    '0.000000',
  ]);
});

it('gives zeros for a flat signal', () => {
  expect(findPeak(generateSine(100, 128, 0, 1)).amplitude).toBe(0);
});
