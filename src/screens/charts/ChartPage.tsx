import { useCallback, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chart } from '../../components/chart/Chart';
import type { ChartModel } from '../../components/chart/chartModel';
import type { ChartActions } from '../../components/chart/useChartView';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Text } from '../../components/Text';
import { useContentPadding } from '../../components/useContentPadding';
import { useServices } from '../../services/ServicesContext';
import type { RemoteData } from '../../stores/api/useRemoteData';
import { spacing } from '../../theme/metrics';
import { useChartLayout } from './useChartLayout';

export type Refreshable = Pick<RemoteData<unknown>, 'isRefreshing' | 'refresh'>;
export type ChartPageHandle = Pick<ChartActions, 'show'>;

interface ChartPageProps {
  model: ChartModel;
  source: Refreshable;
  /** Above the chart. In landscape they follow it, so that the chart fills the screen. */
  controls: ReactNode;
  legend?: ReactNode;
  /** Figures and lists that follow the chart. */
  children: ReactNode;
  ref?: Ref<ChartPageHandle>;
}

export function ChartPage({ model, source, controls, legend, children, ref }: ChartPageProps) {
  const { t } = useTranslation('charts');
  const { haptics } = useServices();
  const { isLandscape, canvasHeight } = useChartLayout();
  const contentPadding = useContentPadding();
  const scrollRef = useRef<ScrollView>(null);
  const chartRef = useRef<ChartActions>(null);
  const confirmHold = useCallback(() => haptics.playFeedback('selection'), [haptics]);

  useImperativeHandle(ref, () => ({
    show(viewport, cursorX) {
      chartRef.current?.show(viewport, cursorX);
      scrollRef.current?.scrollTo({ y: 0 });
    },
  }));

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={[contentPadding, styles.content, isLandscape && styles.landscape]}
      refreshControl={<PullToRefresh refreshing={source.isRefreshing} onRefresh={source.refresh} />}
    >
      {!isLandscape && controls}
      <Chart
        ref={chartRef}
        model={model}
        canvasHeight={canvasHeight}
        isWide={isLandscape}
        legend={!isLandscape && legend}
        onHoldStart={confirmHold}
      />
      {isLandscape && controls}
      {isLandscape && legend}
      {children}
      <Text variant="secondary" color="textSecondary" align="center">
        {t('hint')}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  landscape: { paddingTop: spacing.sm },
});
