import { max } from 'd3-array';
import type { Reading } from './protocol';
import { computeVelocityRmsMmS } from './velocityRms';
import { createCapture } from './waveform';

function buildReading(overrides: Partial<Reading> = {}): Reading {
  const takenAt = '2027-01-11T09:00:00.000Z';
  return { takenAt, vibRmsMmS: 2.2, tempC: 48, rpm: 1478, loadPct: 80, runHoursH: 1, ...overrides };
}

describe('computeVelocityRmsMmS', () => {
  it('gives 22.07 mm/s for a 50 Hz sine with an amplitude of 1 g', () => {
    const sine = Array.from({ length: 4000 }, (_, index) => Math.sin((2 * Math.PI * index) / 80));

    expect(computeVelocityRmsMmS(sine, 4000)).toBeCloseTo(22.07, 1);
  });
});

describe('createCapture', () => {
  it.each([
    { vibRmsMmS: 1.1, rpm: 965, wearFactor: 1 },
    { vibRmsMmS: 3.8, rpm: 1478, wearFactor: 1.73 },
    { vibRmsMmS: 7.4, rpm: 2955, wearFactor: 2.85 },
  ])(
    'agrees within 1 percent with $vibRmsMmS mm/s at $rpm rpm',
    ({ wearFactor, ...measurement }) => {
      const { waveform, sampleRateHz } = createCapture(
        buildReading(measurement),
        wearFactor,
        'seed',
      );

      const ratio = computeVelocityRmsMmS(waveform, sampleRateHz) / measurement.vibRmsMmS;

      expect(Math.abs(ratio - 1)).toBeLessThan(0.01);
    },
  );

  it('has stronger bearing impacts for a worn motor', () => {
    const healthyPeakG = max(createCapture(buildReading(), 1, 'seed').waveform) ?? NaN;
    const wornPeakG = max(createCapture(buildReading(), 1.7, 'seed').waveform) ?? NaN;

    expect(wornPeakG).toBeGreaterThan(3 * healthyPeakG);
  });

  it('gives the same waveform for the same seed', () => {
    expect(createCapture(buildReading(), 1, 'seed')).toEqual(
      createCapture(buildReading(), 1, 'seed'),
    );
  });
});
