import type { TFunction } from 'i18next';
import type { ChartModel } from '../../../components/chart/chartModel';
import { findPeakNear } from '../../../models/chart/peaks';
import { getPoint } from '../../../models/chart/series';
import { getOrder, type SpectrumAnalysis } from '../../../models/chart/spectrumAnalysis';
import { createLinearTickGenerator } from '../../../models/chart/ticks';
import { MIN_VISIBLE_INTERVAL_COUNT } from '../../../models/chart/viewport';
import type { Formatters } from '../../../models/formatters';
import { createAmplitudeScale } from './amplitudeScale';
import { HarmonicMarkers } from './HarmonicMarkers';
import { formatFrequency, formatRoundFrequency, joinUnit } from './signalFormatters';
import type { SpectrumOptions } from './spectrumOptions';

/** One bin in the user's words. */
export interface SpectrumLine {
  frequencyHz: number;
  frequency: string;
  /** The multiple of running speed. Null when the motor was stopped. */
  order: string | null;
  value: string;
  unit: string;
}

interface SpectrumModel extends ChartModel {
  getLine(index: number): SpectrumLine;
}

/** In points. */
const CURSOR_SNAP_RADIUS = 10;
/** Below this order a second decimal tells a bearing tone (3.05×) from a harmonic (3.00×). */
const MAX_PRECISE_ORDER = 20;
/** Velocity peaks lie in the first orders, which the whole axis would draw as one line. */
const INITIAL_VELOCITY_ORDER_COUNT = 10;

export function createSpectrumModel(
  { spectrum, nyquistHz, binWidthHz, shaftFrequencyHz, peakIndices }: SpectrumAnalysis,
  options: SpectrumOptions,
  format: Formatters,
  t: TFunction<'charts'>,
): SpectrumModel {
  const scale = createAmplitudeScale(spectrum, options, format, t);

  function formatOrder(order: number): string {
    return t('spectrum.order', {
      order: format.formatNumber(order, order < MAX_PRECISE_ORDER ? 2 : 1),
    });
  }

  function getLine(index: number): SpectrumLine {
    const { x: frequencyHz, y } = getPoint(scale.series, index);
    return {
      frequencyHz,
      frequency: formatFrequency(format, frequencyHz),
      order:
        shaftFrequencyHz === null
          ? null
          : formatOrder(getOrder(frequencyHz, shaftFrequencyHz, binWidthHz)),
      value: scale.formatValue(y),
      unit: scale.unit,
    };
  }

  const peakSummaries = peakIndices
    .slice(0, 1)
    .map(getLine)
    .map(({ value, unit, frequency }) =>
      t('spectrum.peakSummary', { amplitude: joinUnit(value, unit), frequency }),
    );

  return {
    series: scale.series,
    limits: {
      bounds: { min: 0, max: nyquistHz },
      minSpan: MIN_VISIBLE_INTERVAL_COUNT * binWidthHz,
    },
    initialViewport:
      options.quantity === 'velocity' && shaftFrequencyHz !== null
        ? { min: 0, max: INITIAL_VELOCITY_ORDER_COUNT * shaftFrequencyHz }
        : undefined,
    xAxis: {
      title: t('spectrum.xAxis'),
      generateTicks: createLinearTickGenerator(format.formatCompactNumber),
      endTick: { value: nyquistHz, label: format.formatCompactNumber(nyquistHz, 1) },
      formatValue: (frequencyHz) => formatRoundFrequency(format, frequencyHz),
    },
    yAxis: {
      title: scale.axisTitle,
      getRange: scale.getRange,
      formatTick: format.formatCompactNumber,
    },
    automaticCursor: 'extreme',
    findCursorIndex: (x, xPerPoint) => findPeakNear(spectrum, x, CURSOR_SNAP_RADIUS * xPerPoint),
    getLine,
    getReadout(index) {
      const { value, unit, frequency, order } = getLine(index);
      return { value, unit, details: order === null ? [frequency] : [frequency, order] };
    },
    summary: [
      t('spectrum.summary', { end: formatRoundFrequency(format, nyquistHz) }),
      ...peakSummaries,
    ].join(' '),
    renderBackground: (plot) =>
      shaftFrequencyHz !== null && (
        <HarmonicMarkers plot={plot} shaftFrequencyHz={shaftFrequencyHz} />
      ),
  };
}
