import { clampToRange, getSpan, type NumericRange } from './series';

export interface ViewportLimits {
  /** The whole x axis. */
  bounds: NumericRange;
  /** The visible span at the deepest zoom. */
  minSpan: number;
}

/** At the deepest zoom this many sample intervals fill the plot, so each sample can be touched. */
export const MIN_VISIBLE_INTERVAL_COUNT = 10;

const SPAN_TOLERANCE = 1e-6;

function clampSpan(span: number, { bounds, minSpan }: ViewportLimits): number {
  return Math.min(Math.max(span, minSpan), getSpan(bounds));
}

/** Resizes `viewport` to an allowed span around its centre, then shifts it inside the bounds. */
export function clampViewport(viewport: NumericRange, limits: ViewportLimits): NumericRange {
  const { bounds } = limits;
  const span = clampSpan(getSpan(viewport), limits);
  if (span >= getSpan(bounds) * (1 - SPAN_TOLERANCE)) {
    return bounds;
  }
  const min = viewport.min + (getSpan(viewport) - span) / 2;
  if (min + span >= bounds.max) {
    return { min: bounds.max - span, max: bounds.max };
  }
  const clampedMin = Math.max(min, bounds.min);
  return { min: clampedMin, max: clampedMin + span };
}

export function centerViewport(x: number, span: number): NumericRange {
  return { min: x - span / 2, max: x + span / 2 };
}

/** The x value at `ratio` of the plot's width: 0 is the left edge and 1 the right edge. */
export function getValueAtRatio(viewport: NumericRange, ratio: number): number {
  return viewport.min + clampToRange(ratio, { min: 0, max: 1 }) * getSpan(viewport);
}

function getRatioOfValue(viewport: NumericRange, value: number): number {
  return (value - viewport.min) / getSpan(viewport);
}

/** Magnifies by `factor`, keeping the value at `focusRatio` where it is on screen. */
export function zoomViewport(
  viewport: NumericRange,
  factor: number,
  focusRatio: number,
  limits: ViewportLimits,
): NumericRange {
  const span = clampSpan(getSpan(viewport) / factor, limits);
  const focus = getValueAtRatio(viewport, focusRatio);
  const min = focus - getRatioOfValue(viewport, focus) * span;
  return clampViewport({ min, max: min + span }, limits);
}

/** Moves the content to the right by `dragRatio` of the plot's width. */
export function panViewport(
  viewport: NumericRange,
  dragRatio: number,
  limits: ViewportLimits,
): NumericRange {
  const offset = -dragRatio * getSpan(viewport);
  return clampViewport({ min: viewport.min + offset, max: viewport.max + offset }, limits);
}

export function canZoomIn(viewport: NumericRange, { minSpan }: ViewportLimits): boolean {
  return getSpan(viewport) > minSpan * (1 + SPAN_TOLERANCE);
}

export function canZoomOut(viewport: NumericRange, { bounds }: ViewportLimits): boolean {
  return getSpan(viewport) < getSpan(bounds);
}
