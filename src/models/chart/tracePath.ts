import type { DecimatedSegment } from './decimation';
import { getSpan, type NumericRange, type Series } from './series';

/** Maps an axis value to a position in points. */
export type Projection = (value: number) => number;

export interface PlotProjection {
  projectX: Projection;
  projectY: Projection;
}

interface TracePath {
  /** SVG path data that joins the samples of each segment. */
  line: string;
  /** SVG path data of very short strokes, which a round line cap turns into dots. */
  dots: string;
}

/** Tenths of a point: finer than any screen, and short to print and parse. */
const COORDINATE_PRECISION = 10;

/** A plain closure, because it runs for every drawn sample and d3's scales are slower on Hermes. */
export function createProjection(range: NumericRange, start: number, end: number): Projection {
  const pointsPerUnit = (end - start) / getSpan(range);
  return (value) => start + (value - range.min) * pointsPerUnit;
}

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * COORDINATE_PRECISION) / COORDINATE_PRECISION;
}

/** A segment of one sample has no line, so it always gets a dot. */
export function buildTracePath(
  { xs, ys }: Series,
  segments: DecimatedSegment[],
  { projectX, projectY }: PlotProjection,
  hasSampleDots = false,
): TracePath {
  const path = { line: '', dots: '' };
  for (const { indices } of segments) {
    const coordinates = indices.map(
      (index) =>
        `${roundCoordinate(projectX(xs[index] ?? 0))} ${roundCoordinate(projectY(ys[index] ?? 0))}`,
    );
    if (coordinates.length > 1) {
      path.line += `M${coordinates.join('L')}`;
    }
    if (coordinates.length === 1 || hasSampleDots) {
      path.dots += coordinates.map((coordinate) => `M${coordinate}h0.01`).join('');
    }
  }
  return path;
}
