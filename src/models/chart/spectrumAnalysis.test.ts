import { buildSpectrumSource } from '../../../test/builders/signals';
import { analyseSpectrum, getOrder, type SpectrumQuantity } from './spectrumAnalysis';

const source = buildSpectrumSource({
  tones: [
    { frequencyHz: 50, amplitudeG: 0.2 },
    { frequencyHz: 100, amplitudeG: 0.1 },
    { frequencyHz: 150, amplitudeG: 0.05 },
  ],
});

function findHarmonicFrequencies(rpm: number, quantity: SpectrumQuantity = 'acceleration') {
  const { spectrum, harmonicIndices } = analyseSpectrum({ ...source, rpm }, quantity);
  return harmonicIndices.map((index) => spectrum.xs[index]);
}

describe('analyseSpectrum', () => {
  it('finds the harmonics although the reported speed is 1% off', () => {
    expect(findHarmonicFrequencies(2970)).toEqual([50, 100, 150]);
  });

  it('omits a harmonic above half the sample rate', () => {
    expect(findHarmonicFrequencies(12_000)).toEqual([200, 400]);
  });

  it('omits a harmonic below 10 Hz in velocity', () => {
    expect(findHarmonicFrequencies(360, 'velocity')).toEqual([12, 18]);
  });

  it('has no harmonics for a stopped motor', () => {
    expect(findHarmonicFrequencies(49)).toEqual([]);
  });
});

describe('getOrder', () => {
  it('is whole for the bin that contains a harmonic', () => {
    expect(getOrder(24.9, 24.68, 0.73)).toBe(1);
  });

  it('is fractional for the next bin', () => {
    expect(getOrder(25.63, 24.68, 0.73)).toBeCloseTo(1.04);
  });
});
