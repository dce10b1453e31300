import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TREND_PERIODS_IN_DAYS, useTrend } from '../../../stores/charts/hooks';
import { ChartLoadState, ChartPlaceholder } from '../ChartPlaceholder';
import { TrendChart } from './TrendChart';

interface TrendTabProps {
  motorId: string;
  days: number;
  onChangeDays: (days: number) => void;
}

export const DEFAULT_TREND_DAYS = 30;

export function TrendTab({ motorId, days, onChangeDays }: TrendTabProps) {
  const { t } = useTranslation('charts');
  const trend = useTrend(motorId, days);
  const [modeBaselineMmS, setModeBaselineMmS] = useState<number>();

  const periodPicker = (
    <SegmentedControl
      accessibilityLabel={t('trend.period')}
      options={TREND_PERIODS_IN_DAYS.map((value) => ({
        value,
        label: t('trend.days', { count: value }),
      }))}
      value={days}
      onChange={onChangeDays}
    />
  );

  if (trend.data?.readings.length === 0) {
    const longerDays = TREND_PERIODS_IN_DAYS.find((periodDays) => periodDays > days);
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
  if (trend.data === undefined) {
    return (
      <ChartPlaceholder controls={periodPicker}>
        <ChartLoadState error={trend.error} onRetry={trend.refresh} />
      </ChartPlaceholder>
    );
  }
  return (
    // The key resets the zoom when the period changes.
    <TrendChart
      key={days}
      readings={trend.data.readings}
      timeline={trend.data.timeline}
      source={trend}
      periodPicker={periodPicker}
      modeBaselineMmS={modeBaselineMmS}
      onSelectMode={setModeBaselineMmS}
    />
  );
}
