import { canZoomIn, canZoomOut, clampViewport, panViewport, zoomViewport } from './viewport';

const bounds = { min: 0, max: 1000 };
const limits = { bounds, minSpan: 10 };

describe('zoomViewport', () => {
  it('keeps the value under the fingers in place', () => {
    expect(zoomViewport(bounds, 4, 0.2, limits)).toEqual({ min: 150, max: 400 });
  });

  it('stops at the minimum span without drifting', () => {
    expect(zoomViewport({ min: 100, max: 110 }, 4, 0.9, limits)).toEqual({ min: 100, max: 110 });
  });

  it('stops at the bounds when zooming out', () => {
    expect(zoomViewport({ min: 100, max: 900 }, 0.1, 0.5, limits)).toEqual(bounds);
  });

  it('shifts inside the bounds when zooming out beside an edge', () => {
    expect(zoomViewport({ min: 900, max: 1000 }, 0.5, 0, limits)).toEqual({ min: 800, max: 1000 });
  });

  it('treats a focus outside the plot as its edge', () => {
    expect(zoomViewport(bounds, 2, -3, limits)).toEqual({ min: 0, max: 500 });
  });
});

describe('panViewport', () => {
  it('shows earlier values after a drag to the right', () => {
    expect(panViewport({ min: 400, max: 600 }, 0.25, limits)).toEqual({ min: 350, max: 550 });
  });

  it('keeps its span at the end of the axis', () => {
    expect(panViewport({ min: 700, max: 900 }, -2, limits)).toEqual({ min: 800, max: 1000 });
  });
});

describe('clampViewport', () => {
  it('widens a narrow range around its centre', () => {
    expect(clampViewport({ min: 499, max: 501 }, limits)).toEqual({ min: 495, max: 505 });
  });

  it('returns the bounds when they are narrower than the minimum span', () => {
    expect(clampViewport({ min: 1, max: 2 }, { bounds, minSpan: 5000 })).toEqual(bounds);
  });
});

describe('zoom availability', () => {
  it('cannot zoom out from the whole axis', () => {
    expect(canZoomOut(bounds, limits)).toBe(false);
  });

  it('cannot zoom in at the minimum span, despite rounding', () => {
    expect(canZoomIn({ min: 0.3, max: 10.300000000000002 }, limits)).toBe(false);
  });
});
