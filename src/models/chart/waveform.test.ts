import { buildWaveform } from '../../../test/builders/signals';
import { analyseWaveform } from './waveform';

const SAMPLE_RATE_HZ = 1024;
const tones = [{ frequencyHz: 32, amplitudeG: 0.5 }];

describe('analyseWaveform', () => {
  it('gives a sine wave an RMS of its amplitude over √2', () => {
    const { rmsG } = analyseWaveform(buildWaveform({ tones }), SAMPLE_RATE_HZ);

    expect(rmsG).toBeCloseTo(0.5 / Math.SQRT2, 9);
  });

  it('gives a sine wave a crest factor of √2', () => {
    const { crestFactor } = analyseWaveform(buildWaveform({ tones }), SAMPLE_RATE_HZ);

    expect(crestFactor).toBeCloseTo(Math.SQRT2, 9);
  });

  it('removes gravity before it measures', () => {
    const analysis = analyseWaveform(buildWaveform({ tones, offsetG: 1 }), SAMPLE_RATE_HZ);

    expect(analysis).toMatchObject({
      offsetG: expect.closeTo(1, 9),
      rmsG: expect.closeTo(0.5 / Math.SQRT2, 9),
      peakG: expect.closeTo(0.5, 9),
    });
  });

  it('finds a negative peak', () => {
    expect(analyseWaveform([1, 1, -3, 1], SAMPLE_RATE_HZ)).toMatchObject({
      peakG: 3,
      peakIndex: 2,
    });
  });

  it('places samples at their time in milliseconds', () => {
    expect(analyseWaveform([0, 1, 0, -1], 2000).series.xs).toEqual([0, 0.5, 1, 1.5]);
  });

  it('gives a flat signal no crest factor', () => {
    const analysis = analyseWaveform(buildWaveform({ offsetG: 0.981 }), SAMPLE_RATE_HZ);

    expect(analysis).toMatchObject({ rmsG: 0, peakG: 0, crestFactor: null });
  });
});
