import type { ReactNode } from 'react';
import type { NumericRange, Series } from '../../models/chart/series';
import type { Tick, TickGenerator } from '../../models/chart/ticks';
import type { PlotProjection } from '../../models/chart/tracePath';
import type { ViewportLimits } from '../../models/chart/viewport';
import type { ColorName } from '../../theme/colors';

/** The plot area in points, relative to the canvas, and the values that it shows. */
export interface Plot extends PlotProjection {
  left: number;
  top: number;
  right: number;
  bottom: number;
  viewport: NumericRange;
  fontSize: number;
}

export interface Readout {
  value: string;
  unit: string;
  /** Where the value is on the x axis, and what it means there. */
  details: string[];
  color?: ColorName;
}

/** Everything that distinguishes one chart from another. Keep its identity stable. */
export interface ChartModel {
  series: Series;
  limits: ViewportLimits;
  /** The view until the user zooms or pans. The whole axis by default. */
  initialViewport?: NumericRange;
  xAxis: {
    title: string;
    generateTicks: TickGenerator;
    endTick?: Tick;
    /** An x value with its unit, for screen readers. */
    formatValue(x: number): string;
  };
  yAxis: {
    title: string;
    /** `visibleMax` is the highest value in view, for an axis that fits itself to the zoom. */
    getRange(visibleMax: number): NumericRange;
    formatTick(value: number, maxFractionDigits: number): string;
  };
  /** The sample in view that is read out until the user selects one. */
  automaticCursor: 'latest' | 'extreme';
  /** The sample for a touch at `x`. `xPerPoint` is the x distance of one point on screen. */
  findCursorIndex(x: number, xPerPoint: number): number;
  getReadout(index: number): Readout;
  /** Spoken by screen readers in place of the drawing. */
  summary: string;
  /** SVG elements under the grid, and over the trace. */
  renderBackground?(plot: Plot): ReactNode;
  renderForeground?(plot: Plot): ReactNode;
}
