import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useReadings, useTimeline } from '../../../stores/charts/hooks';
import { ChartLoadState, ChartPlaceholder } from '../ChartPlaceholder';
import { TrendChart } from './TrendChart';

interface TrendTabProps {
  motorId: string;
  days: number;
  onChangeDays: (days: number) => void;
}

const PERIODS_IN_DAYS = [7, 30, 90];
export const DEFAULT_TREND_DAYS = 30;

export function TrendTab({ motorId, days, onChangeDays }: TrendTabProps) {
  const { t } = useTranslation('charts');
  const readings = useReadings(motorId, days);
  const timeline = useTimeline(motorId, days);
  const [modeBaselineMmS, setModeBaselineMmS] = useState<number>();

  function refresh() {
    readings.refresh();
    timeline.refresh();
  }

  const periodPicker = (
    <SegmentedControl
      accessibilityLabel={t('trend.period')}
      options={PERIODS_IN_DAYS.map((value) => ({
        value,
        label: t('trend.days', { count: value }),
      }))}
      value={days}
      onChange={onChangeDays}
    />
  );

  if (readings.data?.length === 0) {
    const longerDays = PERIODS_IN_DAYS.find((periodDays) => periodDays > days);
    return (
      <ChartPlaceholder controls={periodPicker}>
        <EmptyState
          icon="chart-line"
          title={t('trend.empty.title', { days })}
          message={t(longerDays ? 'trend.empty.message' : 'trend.empty.longestMessage')}
          action={
            longerDays === undefined
              ? undefined
              : {
                  label: t('trend.empty.action', { days: longerDays }),
                  variant: 'secondary',
                  onPress: () => onChangeDays(longerDays),
                }
          }
        />
      </ChartPlaceholder>
    );
  }
  if (readings.data === undefined || timeline.data === undefined) {
    return (
      <ChartPlaceholder controls={periodPicker}>
        <ChartLoadState error={readings.error ?? timeline.error} onRetry={refresh} />
      </ChartPlaceholder>
    );
  }
  return (
    // The key resets the zoom when the period changes.
    <TrendChart
      key={days}
      readings={readings.data}
      timeline={timeline.data}
      source={{ refresh, isRefreshing: readings.isRefreshing || timeline.isRefreshing }}
      periodPicker={periodPicker}
      modeBaselineMmS={modeBaselineMmS}
      onSelectMode={setModeBaselineMmS}
    />
  );
}
