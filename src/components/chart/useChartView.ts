import { useMemo, useState } from 'react';
import { getPoint, getSpan, type NumericRange } from '../../models/chart/series';
import {
  canZoomOut,
  clampViewport,
  getValueAtRatio,
  panViewport,
  zoomViewport,
} from '../../models/chart/viewport';
import type { ChartModel } from './chartModel';

interface ChartView {
  /** The named viewports follow the model when it changes. */
  viewport: NumericRange | 'initial' | 'whole';
  /** An x value rather than an index, so that it survives new data. Null is automatic. */
  cursorX: number | null;
}

/** Ratios are fractions of the plot's width, from its left edge. */
export interface ChartActions {
  zoom(factor: number, focusRatio: number): void;
  pan(dragRatio: number): void;
  selectAt(ratio: number, plotWidth: number): void;
  show(viewport: NumericRange, cursorX: number | null): void;
  reset(): void;
}

function resolveViewport({ viewport }: ChartView, model: ChartModel): NumericRange {
  const { limits, initialViewport = limits.bounds } = model;
  if (viewport === 'whole') return limits.bounds;
  return clampViewport(viewport === 'initial' ? initialViewport : viewport, limits);
}

/** Holds the visible range and the cursor. `actions` changes only with `model`. */
export function useChartView(model: ChartModel) {
  const [view, setView] = useState<ChartView>({ viewport: 'initial', cursorX: null });

  const actions = useMemo((): ChartActions => {
    const { limits, series } = model;

    function updateView(getChanges: (viewport: NumericRange) => Partial<ChartView>) {
      setView((current) => {
        const { viewport, cursorX } = {
          ...current,
          ...getChanges(resolveViewport(current, model)),
        };
        const isWholeAxis = typeof viewport === 'object' && !canZoomOut(viewport, limits);
        return { cursorX, viewport: isWholeAxis ? 'whole' : viewport };
      });
    }

    return {
      zoom: (factor, focusRatio) =>
        updateView((viewport) => ({
          viewport: zoomViewport(viewport, factor, focusRatio, limits),
        })),
      pan: (dragRatio) =>
        updateView((viewport) => ({ viewport: panViewport(viewport, dragRatio, limits) })),
      selectAt: (ratio, plotWidth) =>
        updateView((viewport) => {
          const x = getValueAtRatio(viewport, ratio);
          const index = model.findCursorIndex(x, getSpan(viewport) / plotWidth);
          return { cursorX: getPoint(series, index).x };
        }),
      show: (viewport, cursorX) => updateView(() => ({ viewport, cursorX })),
      reset: () => setView({ viewport: 'whole', cursorX: null }),
    };
  }, [model]);

  return { viewport: resolveViewport(view, model), cursorX: view.cursorX, actions };
}
