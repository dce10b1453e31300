import { buildSpectrumSource } from '../../../test/builders/signals';
import { findHighestPeaks, findPeakNear } from './peaks';
import { createContinuousSeries } from './series';
import { buildAccelerationSpectrum, getResolutionHz, type SpectrumSource } from './spectrum';

const tones = [
  { frequencyHz: 25, amplitudeG: 0.2 },
  { frequencyHz: 50, amplitudeG: 0.5 },
  { frequencyHz: 300, amplitudeG: 0.1 },
];

function findPeakFrequencies(source: SpectrumSource, peakCount: number) {
  const spectrum = buildAccelerationSpectrum(source);
  const peakIndices = findHighestPeaks(spectrum, peakCount, getResolutionHz(source));
  return peakIndices.map((index) => spectrum.xs[index]);
}

describe('findHighestPeaks', () => {
  it('lists tones from the highest down', () => {
    expect(findPeakFrequencies(buildSpectrumSource({ tones }), 5)).toEqual([50, 25, 300]);
  });

  it('lists no more than the requested count', () => {
    expect(findPeakFrequencies(buildSpectrumSource({ tones }), 2)).toEqual([50, 25]);
  });

  it('omits the side lobes that zero-padding reveals', () => {
    const source = buildSpectrumSource({ tones, sampleCount: 520 });

    expect(findPeakFrequencies(source, 5)).toEqual([50, 25, 300]);
  });

  it('finds none in a flat signal', () => {
    expect(findPeakFrequencies(buildSpectrumSource({}), 5)).toEqual([]);
  });

  it('excludes the first and the last bin', () => {
    const spectrum = createContinuousSeries([0, 1, 2, 3, 4], [9, 1, 2, 1, 9]);

    expect(findHighestPeaks(spectrum, 5, 1)).toEqual([2]);
  });
});

describe('findPeakNear', () => {
  const spectrum = createContinuousSeries([0, 1, 2, 3, 4, 5, 6, 7], [0, 2, 0, 5, 1, 6, 9, 0]);

  it('snaps to the highest peak within the radius, not to the flank of one outside it', () => {
    expect(findPeakNear(spectrum, 3, 2)).toBe(3);
  });

  it('selects the nearest bin when no peak is within the radius', () => {
    expect(findPeakNear(spectrum, 4.2, 0.5)).toBe(4);
  });
});
