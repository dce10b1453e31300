import type { TFunction } from 'i18next';
import type { ChartModel } from '../../../components/chart/chartModel';
import { NO_VALUE } from '../../../components/chart/ChartReadout';
import { findExtremeIndex, getPoint } from '../../../models/chart/series';
import { createLinearTickGenerator } from '../../../models/chart/ticks';
import { centerViewport, MIN_VISIBLE_INTERVAL_COUNT } from '../../../models/chart/viewport';
import type { WaveformAnalysis } from '../../../models/chart/waveform';
import type { Formatters } from '../../../models/formatters';
import { MS_PER_SECOND } from '../../../models/time';
import { formatAcceleration, formatSignificant, joinUnit, SYMBOLS } from './signalFormatters';

/** Three or more revolutions at 1,500 rpm and above, in which single impacts stand apart. */
const INITIAL_SPAN_MS = 120;
const Y_HEADROOM = 1.1;
const FLAT_SIGNAL_LIMIT_G = 0.1;
/** In points. A fingertip covers many samples, and the extreme among them is the one aimed at. */
const CURSOR_SNAP_RADIUS = 3;

export function formatCaptureDuration(format: Formatters, durationMs: number): string {
  return joinUnit(formatSignificant(format, durationMs / MS_PER_SECOND), SYMBOLS.seconds);
}

export function formatCrestFactor(format: Formatters, crestFactor: number | null): string {
  return crestFactor === null ? NO_VALUE : format.formatNumber(crestFactor, 1);
}

export function createWaveformModel(
  { series, durationMs, rmsG, peakG, peakIndex, crestFactor }: WaveformAnalysis,
  format: Formatters,
  t: TFunction<'charts'>,
): ChartModel {
  const sampleIntervalMs = durationMs / series.xs.length;
  const timeFractionDigits = Math.max(0, Math.ceil(-Math.log10(sampleIntervalMs)));
  const formatTime = (timeMs: number) =>
    joinUnit(format.formatNumber(timeMs, timeFractionDigits), SYMBOLS.milliseconds);
  // The scale is fixed, so that impacts can be compared while panning.
  const limitG = peakG > 0 ? peakG * Y_HEADROOM : FLAT_SIGNAL_LIMIT_G;

  return {
    series,
    limits: {
      bounds: { min: 0, max: durationMs },
      minSpan: MIN_VISIBLE_INTERVAL_COUNT * sampleIntervalMs,
    },
    initialViewport: centerViewport(getPoint(series, peakIndex).x, INITIAL_SPAN_MS),
    xAxis: {
      title: t('waveform.xAxis'),
      generateTicks: createLinearTickGenerator(format.formatCompactNumber),
      formatValue: formatTime,
    },
    yAxis: {
      title: t('waveform.yAxis'),
      getRange: () => ({ min: -limitG, max: limitG }),
      formatTick: format.formatCompactNumber,
    },
    automaticCursor: 'extreme',
    findCursorIndex: (x, xPerPoint) => findExtremeIndex(series, x, CURSOR_SNAP_RADIUS * xPerPoint),
    getReadout(index) {
      const { x, y } = getPoint(series, index);
      return {
        value: formatSignificant(format, y),
        unit: SYMBOLS.acceleration,
        details: [t('waveform.at', { time: formatTime(x) })],
      };
    },
    summary: t('waveform.summary', {
      duration: formatCaptureDuration(format, durationMs),
      rms: formatAcceleration(format, rmsG),
      peak: formatAcceleration(format, peakG),
      crestFactor: formatCrestFactor(format, crestFactor),
    }),
  };
}
