import { maxIndex } from 'd3-array';
import { buildSpectrumSource } from '../../../test/builders/signals';
import { getPoint } from './series';
import {
  ACCELERATION_REFERENCE_G,
  buildAccelerationSpectrum,
  buildVelocitySpectrum,
  calculateOverallVelocity,
  convertToDecibels,
  getOverallVelocityBand,
} from './spectrum';

const tones = [{ frequencyHz: 50, amplitudeG: 0.1 }];
const source = buildSpectrumSource({ tones });
/** 0.1 g × 9,806.65 / (2π × 50 Hz). */
const EXPECTED_VELOCITY_MM_S = 3.12155;
const band = { min: 10, max: 500 };

describe('buildAccelerationSpectrum', () => {
  it('shows a tone at its frequency and amplitude', () => {
    const spectrum = buildAccelerationSpectrum(source);

    expect(getPoint(spectrum, maxIndex(spectrum.ys))).toEqual({ x: 50, y: expect.closeTo(0.1, 6) });
  });

  it('ends at exactly half the sample rate when the capture was zero-padded', () => {
    const paddedSource = buildSpectrumSource({ tones, sampleRateHz: 1001, sampleCount: 100 });

    expect(buildAccelerationSpectrum(paddedSource).xs.at(-1)).toBe(500.5);
  });
});

describe('buildVelocitySpectrum', () => {
  it('integrates a tone to mm/s', () => {
    const spectrum = buildVelocitySpectrum(source);

    expect(getPoint(spectrum, maxIndex(spectrum.ys))).toEqual({
      x: 50,
      y: expect.closeTo(EXPECTED_VELOCITY_MM_S, 4),
    });
  });

  it('starts at 10 Hz', () => {
    expect(buildVelocitySpectrum(source).xs[0]).toBe(10);
  });
});

describe('calculateOverallVelocity', () => {
  it('gives the RMS of a tone', () => {
    expect(calculateOverallVelocity(source, band)).toBeCloseTo(
      EXPECTED_VELOCITY_MM_S / Math.SQRT2,
      2,
    );
  });

  it('gives the same RMS when the capture was zero-padded', () => {
    const paddedSource = buildSpectrumSource({ tones, sampleCount: 700 });

    expect(calculateOverallVelocity(paddedSource, band)).toBeCloseTo(
      EXPECTED_VELOCITY_MM_S / Math.SQRT2,
      2,
    );
  });

  it('ignores a tone outside the band', () => {
    expect(calculateOverallVelocity(source, { min: 100, max: 500 })).toBe(0);
  });
});

describe('getOverallVelocityBand', () => {
  it.each([
    [12_000, { min: 10, max: 1000 }],
    [1024, { min: 10, max: 512 }],
    [16, null],
  ])('at a sample rate of %i Hz is %j', (sampleRateHz, expectedBand) => {
    expect(getOverallVelocityBand({ ...source, sampleRateHz })).toEqual(expectedBand);
  });
});

describe('convertToDecibels', () => {
  it.each([
    [1, 120],
    [0.1, 100],
    [0, 0],
  ])('shows %d g as %d dB', (amplitudeG, expectedDecibels) => {
    expect(convertToDecibels(amplitudeG, ACCELERATION_REFERENCE_G)).toBeCloseTo(expectedDecibels);
  });
});
