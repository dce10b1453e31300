import { extent, groups, range } from 'd3-array';
import fc from 'fast-check';
import { decimateSeries } from './decimation';
import {
  createContinuousSeries,
  getSpan,
  isInRange,
  type NumericRange,
  type Series,
} from './series';

const PROPERTY_OPTIONS = { seed: 20_816, numRuns: 300 };

const seriesArbitrary = fc
  .uniqueArray(fc.record({ x: fc.nat(4096), y: fc.double({ min: -50, max: 50, noNaN: true }) }), {
    selector: (point) => point.x,
    minLength: 1,
    maxLength: 600,
    size: 'max',
  })
  .map((points) => points.sort((left, right) => left.x - right.x))
  .map((points) =>
    createContinuousSeries(
      points.map((point) => point.x),
      points.map((point) => point.y),
    ),
  );
const viewportArbitrary = fc
  .record({ min: fc.nat(4000), span: fc.integer({ min: 1, max: 4096 }) })
  .map(({ min, span }) => ({ min, max: min + span }));
// Powers of two keep the bucket edges exact, so the reference grouping has no rounding of its own.
const bucketCountArbitrary = fc.constantFrom(1, 4, 32, 256);

function getDrawnIndices(series: Series, viewport: NumericRange, bucketCount: number): number[] {
  return decimateSeries(series, viewport, bucketCount).flatMap((segment) => segment.indices);
}

function getBucketExtents(
  { xs, ys }: Series,
  indices: number[],
  viewport: NumericRange,
  bucketCount: number,
) {
  const visibleIndices = indices.filter((index) => isInRange(Number(xs[index]), viewport));
  const bucketWidth = getSpan(viewport) / bucketCount;
  return groups(visibleIndices, (index) => Math.floor(Number(xs[index]) / bucketWidth)).map(
    ([bucketIndex, members]) => [bucketIndex, extent(members, (index) => ys[index])],
  );
}

describe('decimateSeries', () => {
  it('keeps the minimum and maximum of every bucket', () => {
    fc.assert(
      fc.property(seriesArbitrary, viewportArbitrary, bucketCountArbitrary, (series, ...view) => {
        const drawnIndices = getDrawnIndices(series, ...view);

        expect(getBucketExtents(series, drawnIndices, ...view)).toEqual(
          getBucketExtents(series, range(series.xs.length), ...view),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns each index once, in ascending order', () => {
    fc.assert(
      fc.property(seriesArbitrary, viewportArbitrary, bucketCountArbitrary, (series, ...view) => {
        const drawnIndices = getDrawnIndices(series, ...view);

        expect(drawnIndices).toEqual([...new Set(drawnIndices)].sort((a, b) => a - b));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([65_536, 8192, 512, 16])('draws a one-sample spike in a view of %i samples', (span) => {
    const spikeIndex = 32_771;
    const xs = range(65_536);
    const series = createContinuousSeries(
      xs,
      xs.map((x) => (x === spikeIndex ? 9 : Math.sin(x))),
    );
    const viewport = { min: 32_768 - span / 2, max: 32_768 + span / 2 };

    expect(getDrawnIndices(series, viewport, 300)).toContain(spikeIndex);
  });

  it('draws at most two samples a bucket', () => {
    const xs = range(30_000);
    const series = createContinuousSeries(xs, xs.map(Math.sin));

    expect(getDrawnIndices(series, { min: 0, max: 30_000 }, 300)).toHaveLength(600);
  });

  it('keeps the sample beyond each edge', () => {
    const series = createContinuousSeries(range(10), range(10));

    expect(getDrawnIndices(series, { min: 3.5, max: 5.5 }, 300)).toEqual([3, 4, 5, 6]);
  });

  it('joins the two samples around a view that contains none', () => {
    const series = createContinuousSeries([0, 10], [1, 2]);

    expect(getDrawnIndices(series, { min: 4, max: 6 }, 300)).toEqual([0, 1]);
  });

  it('draws nothing inside a gap', () => {
    const series = {
      xs: [0, 1, 10, 11],
      ys: [1, 1, 1, 1],
      segments: [
        { startIndex: 0, endIndex: 2, isMuted: false },
        { startIndex: 2, endIndex: 4, isMuted: false },
      ],
    };

    expect(decimateSeries(series, { min: 4, max: 6 }, 300)).toEqual([]);
  });
});
