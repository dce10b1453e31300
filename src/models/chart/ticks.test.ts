import { pairs } from 'd3-array';
import fc from 'fast-check';
import { createLinearTickGenerator, estimateTextWidth, layOutTicks } from './ticks';

const generateTicks = createLinearTickGenerator((value, maximumFractionDigits) =>
  value.toLocaleString('en', { maximumFractionDigits }),
);
const layout = { plotWidth: 290, fontSize: 12, overhang: 14 };

describe('layOutTicks', () => {
  it('chooses round values', () => {
    const ticks = layOutTicks(generateTicks, { min: 3, max: 1365 }, layout);

    expect(ticks.map((tick) => tick.label)).toEqual(['200', '400', '600', '800', '1,000', '1,200']);
  });

  it('adds the decimals that tell neighbouring ticks apart', () => {
    const ticks = layOutTicks(generateTicks, { min: 68.01, max: 68.85 }, layout);

    expect(ticks.map((tick) => tick.label)).toEqual(['68.2', '68.4', '68.6', '68.8']);
  });

  it('labels the end of the axis in place of a round tick that it would touch', () => {
    const endTick = { value: 12_800, label: '12,800' };

    const ticks = layOutTicks(generateTicks, { min: 0, max: 12_800 }, layout, endTick);

    expect(ticks.map((tick) => tick.value)).toEqual([0, 2000, 4000, 6000, 8000, 10_000, 12_800]);
  });

  it('omits the end of the axis when it is out of view', () => {
    const endTick = { value: 6000, label: '6,000' };

    const ticks = layOutTicks(generateTicks, { min: 0, max: 100 }, layout, endTick);

    expect(ticks.map((tick) => tick.value)).toEqual([0, 20, 40, 60, 80, 100]);
  });

  it('leaves space between labels for any range, width and text size', () => {
    const inputArbitrary = fc.record({
      min: fc.double({ min: 0, max: 50_000, noNaN: true }),
      span: fc.double({ min: 0.01, max: 50_000, noNaN: true }),
      plotWidth: fc.integer({ min: 180, max: 900 }),
      fontSize: fc.integer({ min: 11, max: 16 }),
    });

    fc.assert(
      fc.property(inputArbitrary, ({ min, span, plotWidth, fontSize }) => {
        const ticks = layOutTicks(
          generateTicks,
          { min, max: min + span },
          { ...layout, plotWidth, fontSize },
        );
        const gaps = pairs(ticks).map(
          ([left, right]) =>
            right.labelX - left.labelX - estimateTextWidth(left.label + right.label, fontSize) / 2,
        );

        expect(Math.min(...gaps)).toBeGreaterThan(0);
      }),
      { seed: 20_816, numRuns: 300 },
    );
  });
});
