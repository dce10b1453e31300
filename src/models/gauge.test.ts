import { getGaugeGeometry, getVibrationBand } from './gauge';

const LIMITS = { baselineMmS: 2, warningMmS: 3, faultMmS: 5 };

describe('getVibrationBand', () => {
  it.each([
    [3, 'normal'],
    [3.01, 'warning'],
    [5, 'warning'],
    [5.01, 'fault'],
  ])('puts %d mm/s in the %s band', (valueMmS, expectedBand) => {
    expect(getVibrationBand(valueMmS, LIMITS)).toBe(expectedBand);
  });
});

describe('getGaugeGeometry', () => {
  it('fills the width with the three bands', () => {
    const { bandWidths } = getGaugeGeometry(2, LIMITS);

    expect(bandWidths.normal + bandWidths.warning + bandWidths.fault).toBeCloseTo(1);
  });

  it('puts a value at the baseline on the baseline mark', () => {
    const geometry = getGaugeGeometry(2, LIMITS);

    expect(geometry.valuePosition).toBe(geometry.baselinePosition);
  });

  it('puts a value at the fault threshold on the start of the fault band', () => {
    const { valuePosition, bandWidths } = getGaugeGeometry(5, LIMITS);

    expect(valuePosition).toBeCloseTo(1 - bandWidths.fault);
  });

  it('clamps a value beyond the scale to its end', () => {
    expect(getGaugeGeometry(40, LIMITS).valuePosition).toBe(1);
  });
});
