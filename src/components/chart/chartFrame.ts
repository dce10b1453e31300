import { greatest, max, ticks } from 'd3-array';
import { decimateSeries, type DecimatedSegment } from '../../models/chart/decimation';
import {
  findIndexRange,
  findNearestIndex,
  getPoint,
  isInRange,
  type NumericRange,
} from '../../models/chart/series';
import { estimateTextWidth, getTickFractionDigits } from '../../models/chart/ticks';
import { createProjection } from '../../models/chart/tracePath';
import type { ChartModel, Plot } from './chartModel';

export interface CanvasSize {
  width: number;
  height: number;
}

export interface Cursor {
  index: number;
  isAutomatic: boolean;
}

/** What one viewport shows, independent of the canvas's height. */
export interface ChartFrame {
  viewport: NumericRange;
  segments: DecimatedSegment[];
  yRange: NumericRange;
  /** Null when no sample is in view. */
  cursor: Cursor | null;
}

/** chart-kit's fixed padding around its plot. `left` is in addition to the labels' width. */
export const CHART_KIT_PADDING = { top: 16, right: 18, bottom: 12, left: 18 };
/** The number of y intervals that chart-kit aims for. */
export const Y_TICK_COUNT = 4;
/** Room for one line of tick labels and one for the axis title. */
const X_AXIS_HEIGHT_EM = 3.25;

function findCursor(
  { series, automaticCursor }: ChartModel,
  viewport: NumericRange,
  visibleIndices: number[],
  cursorX: number | null,
): Cursor | null {
  if (cursorX !== null) {
    const index = findNearestIndex(series, cursorX);
    if (isInRange(getPoint(series, index).x, viewport)) {
      return { index, isAutomatic: false };
    }
  }
  // Decimation keeps every extreme, so the drawn samples include the extreme of the view.
  const extremeIndex = greatest(visibleIndices, (index) => Math.abs(series.ys[index] ?? 0));
  if (extremeIndex === undefined) {
    return null;
  }
  const latestIndex = findIndexRange(series, viewport).endIndex - 1;
  return { index: automaticCursor === 'latest' ? latestIndex : extremeIndex, isAutomatic: true };
}

export function buildChartFrame(
  model: ChartModel,
  viewport: NumericRange,
  cursorX: number | null,
  canvasWidth: number,
): ChartFrame {
  const { series } = model;
  const bucketCount = Math.max(1, canvasWidth - CHART_KIT_PADDING.left - CHART_KIT_PADDING.right);
  const segments = decimateSeries(series, viewport, bucketCount);
  const { startIndex, endIndex } = findIndexRange(series, viewport);
  const visibleIndices = segments
    .flatMap((segment) => segment.indices)
    .filter((index) => index >= startIndex && index < endIndex);

  return {
    viewport,
    segments,
    yRange: model.yAxis.getRange(max(visibleIndices, (index) => series.ys[index]) ?? 0),
    cursor: findCursor(model, viewport, visibleIndices, cursorX),
  };
}

export function layOutPlot(
  { yAxis }: ChartModel,
  { viewport, yRange }: ChartFrame,
  { width, height }: CanvasSize,
  fontSize: number,
): Plot {
  const fractionDigits = getTickFractionDigits(yRange, Y_TICK_COUNT);
  const labelWidth = max(ticks(yRange.min, yRange.max, Y_TICK_COUNT), (value) =>
    estimateTextWidth(yAxis.formatTick(value, fractionDigits), fontSize),
  );
  const left = CHART_KIT_PADDING.left + Math.ceil(labelWidth ?? fontSize);
  const right = width - CHART_KIT_PADDING.right;
  const top = CHART_KIT_PADDING.top;
  const bottom = height - Math.ceil(X_AXIS_HEIGHT_EM * fontSize);

  return {
    left,
    top,
    right,
    bottom,
    viewport,
    fontSize,
    projectX: createProjection(viewport, left, right),
    projectY: createProjection(yRange, bottom, top),
  };
}
