import { max } from 'd3-array';
import type { TFunction } from 'i18next';
import type { ChartModel, Plot, Readout } from '../../../components/chart/chartModel';
import { findExtremeIndex } from '../../../models/chart/series';
import { createTimeTickGenerator } from '../../../models/chart/timeTicks';
import type { TrendReading } from '../../../models/chart/trend';
import type { TrendAnalysis } from '../../../models/chart/trendAnalysis';
import { MIN_VISIBLE_INTERVAL_COUNT } from '../../../models/chart/viewport';
import type { Formatters } from '../../../models/formatters';
import { MS_PER_HOUR } from '../../../models/time';
import { convertFromMetric } from '../../../models/units';
import type { ColorName } from '../../../theme/colors';
import { EventMarkers } from './EventMarkers';
import { LimitBands } from './LimitBands';
import { LimitLabels } from './LimitLabels';

const Y_HEADROOM = 1.18;
const MIN_Y_LIMIT_MM_S = 1;
/** In points. */
const CURSOR_SNAP_RADIUS = 2;

function getReadingColor({ vibRmsMmS, warningMmS, faultMmS }: TrendReading): ColorName {
  if (vibRmsMmS > (faultMmS ?? Infinity)) return 'fault';
  return vibRmsMmS > (warningMmS ?? Infinity) ? 'warning' : 'text';
}

function describeReading(
  reading: TrendReading,
  format: Formatters,
  t: TFunction<'charts'>,
): Readout {
  const { takenAtMs, vibRmsMmS, baselineMmS, running } = reading;
  const details = [format.formatDateTime(takenAtMs)];
  if (!running) {
    details.push(t('trend.stopped'));
  } else if (baselineMmS) {
    const ratio = format.formatNumber(vibRmsMmS / baselineMmS, 2);
    details.push(t('trend.baselineRatio', { ratio }));
  }
  return {
    ...format.formatQuantityParts('vibration', vibRmsMmS),
    details,
    color: getReadingColor(reading),
  };
}

function summariseTrend(
  { readings, statistics, limitSpans, events }: TrendAnalysis,
  format: Formatters,
  t: TFunction<'charts'>,
): string {
  const formatLevel = (valueMmS: number) => format.formatQuantity('vibration', valueMmS);
  const limits = limitSpans[limitSpans.length - 1]?.limits;
  const sentences = [
    t('trend.summary', { count: readings.length }),
    statistics &&
      t('trend.runningSummary', {
        lowest: formatLevel(statistics.lowestMmS),
        average: formatLevel(statistics.averageMmS),
        highest: formatLevel(statistics.highestMmS),
      }),
    limits &&
      t('trend.limitSummary', {
        warning: formatLevel(limits.warning),
        fault: formatLevel(limits.fault),
      }),
    events.alerts.length > 0 && t('trend.alertSummary', { count: events.alerts.length }),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function createTrendModel(
  analysis: TrendAnalysis,
  format: Formatters,
  t: TFunction<'charts'>,
): ChartModel {
  const { readings, series, limitSpans, events } = analysis;
  const convert = (valueMmS: number) => convertFromMetric('vibration', valueMmS, format.units);
  const highestMmS = max([...series.ys, ...limitSpans.map((span) => span.limits.fault)]) ?? 0;
  const yRange = { min: 0, max: convert(Math.max(highestMmS * Y_HEADROOM, MIN_Y_LIMIT_MM_S)) };
  /** The same plot, for values that are still in mm/s. */
  const toMetricPlot = (plot: Plot): Plot => ({
    ...plot,
    projectY: (valueMmS) => plot.projectY(convert(valueMmS)),
  });

  return {
    series: { ...series, ys: series.ys.map(convert) },
    limits: { bounds: events.period, minSpan: MIN_VISIBLE_INTERVAL_COUNT * MS_PER_HOUR },
    xAxis: {
      title: t('trend.xAxis'),
      generateTicks: createTimeTickGenerator(format),
      formatValue: format.formatDateTime,
    },
    yAxis: {
      title: t('trend.yAxis', { unit: format.getUnitLabel('vibration') }),
      getRange: () => yRange,
      formatTick: format.formatCompactNumber,
    },
    automaticCursor: 'latest',
    findCursorIndex: (x, xPerPoint) => findExtremeIndex(series, x, CURSOR_SNAP_RADIUS * xPerPoint),
    getReadout(index) {
      const reading = readings[index];
      if (reading === undefined) {
        throw new RangeError(`index must be below ${readings.length}, received ${index}`);
      }
      return describeReading(reading, format, t);
    },
    summary: summariseTrend(analysis, format, t),
    renderBackground: (plot) => (
      <>
        <LimitBands plot={toMetricPlot(plot)} spans={limitSpans} />
        <EventMarkers plot={plot} events={events} />
      </>
    ),
    renderForeground: (plot) => (
      <LimitLabels
        plot={toMetricPlot(plot)}
        spans={limitSpans}
        formatLabel={(name, valueMmS) =>
          `${t(`trend.${name}`)} ${format.formatQuantityParts('vibration', valueMmS).value}`
        }
      />
    ),
  };
}
