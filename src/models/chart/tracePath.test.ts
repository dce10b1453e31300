import { createContinuousSeries } from './series';
import { buildTracePath, createProjection } from './tracePath';

const series = createContinuousSeries([0, 1, 2, 3], [0, 10, 5, 0]);
const projection = {
  projectX: createProjection({ min: 0, max: 4 }, 0, 40),
  projectY: createProjection({ min: 0, max: 10 }, 100, 0),
};

function buildSegment(...indices: number[]) {
  return { indices, isMuted: false };
}

describe('buildTracePath', () => {
  it('draws no line between segments', () => {
    const path = buildTracePath(series, [buildSegment(0, 1), buildSegment(2, 3)], projection);

    expect(path.line).toBe('M0 100L10 0M20 50L30 100');
  });

  it('draws an isolated sample as a dot', () => {
    const path = buildTracePath(series, [buildSegment(2)], projection);

    expect(path).toEqual({ line: '', dots: 'M20 50h0.01' });
  });

  it('adds a dot for every sample on request', () => {
    const path = buildTracePath(series, [buildSegment(0, 1)], projection, true);

    expect(path.dots).toBe('M0 100h0.01M10 0h0.01');
  });
});
