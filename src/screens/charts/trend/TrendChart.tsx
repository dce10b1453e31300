import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { findTrendModes, type TrendReading } from '../../../models/chart/trend';
import { analyseTrend, type TrendAnalysis } from '../../../models/chart/trendAnalysis';
import type { MotorTimeline } from '../../../stores/api/generatedApi';
import { useFormatters } from '../../common/useFormatters';
import { ChartPage, type Refreshable } from '../ChartPage';
import { StatisticsCard } from '../StatisticsCard';
import { ModePicker } from './ModePicker';
import { TrendLegend } from './TrendLegend';
import { createTrendModel } from './trendModel';

interface TrendChartProps {
  /** At least one. */
  readings: TrendReading[];
  timeline: MotorTimeline;
  source: Refreshable;
  periodPicker: ReactNode;
  /** Identifies the selected operating mode. Undefined selects all modes. */
  modeBaselineMmS: number | undefined;
  onSelectMode: (baselineMmS: number | undefined) => void;
}

const STATISTIC_NAMES = ['lowest', 'average', 'highest'] as const;

/** The reason why the trend shows less than usual, if there is one. */
function getNoteName({ readings, statistics, limitSpans }: TrendAnalysis) {
  if (readings.length === 1) return 'oneReading';
  if (statistics === null) return 'neverRan';
  return limitSpans.length === 0 ? 'noLimits' : null;
}

export function TrendChart({
  readings,
  timeline,
  source,
  periodPicker,
  modeBaselineMmS,
  onSelectMode,
}: TrendChartProps) {
  const { t } = useTranslation('charts');
  const format = useFormatters();
  const modes = useMemo(() => findTrendModes(readings), [readings]);
  const hasSeveralModes = modes.length > 1;
  const mode = hasSeveralModes
    ? modes.find(({ baselineMmS }) => baselineMmS === modeBaselineMmS)
    : undefined;
  const analysis = useMemo(
    () => analyseTrend(readings, timeline, mode),
    [readings, timeline, mode],
  );
  const model = useMemo(() => createTrendModel(analysis, format, t), [analysis, format, t]);
  const { series, statistics, limitSpans, events } = analysis;
  const noteName = getNoteName(analysis);

  return (
    <ChartPage
      model={model}
      source={source}
      controls={
        <>
          {periodPicker}
          {hasSeveralModes && (
            <ModePicker
              modes={modes}
              selectedMode={mode}
              onSelect={(selectedMode) => onSelectMode(selectedMode?.baselineMmS)}
            />
          )}
        </>
      }
      legend={
        <TrendLegend
          events={events}
          hasSteppedLimits={limitSpans.length > 1}
          hasStoppedReadings={series.segments.some((segment) => segment.isMuted)}
        />
      }
    >
      {statistics && readings.length > 1 && (
        <StatisticsCard
          statistics={STATISTIC_NAMES.map((name) => ({
            label: t(`trend.${name}`),
            value: format.formatQuantityParts('vibration', statistics[`${name}MmS`]).value,
          }))}
        />
      )}
      {noteName && <Banner message={t(`trend.${noteName}`)} />}
    </ChartPage>
  );
}
