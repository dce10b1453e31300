import { useCallback, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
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
  /** Above the chart, or at the top of the side panel in landscape. */
  controls: ReactNode;
  legend?: ReactNode;
  /** Figures and lists that follow the chart. */
  children: ReactNode;
  ref?: Ref<ChartPageHandle>;
}

/** One scrolling column in portrait. In landscape, the chart beside a scrolling panel. */
export function ChartPage({ model, source, controls, legend, children, ref }: ChartPageProps) {
  const { t } = useTranslation('charts');
  const { haptics } = useServices();
  const { isLandscape, canvasHeight } = useChartLayout();
  const { paddingLeft, paddingRight, paddingTop, paddingBottom } = useContentPadding();
  const scrollRef = useRef<ScrollView>(null);
  const chartRef = useRef<ChartActions>(null);
  const confirmHold = useCallback(() => haptics.playFeedback('selection'), [haptics]);

  useImperativeHandle(ref, () => ({
    show(viewport, cursorX) {
      chartRef.current?.show(viewport, cursorX);
      if (!isLandscape) scrollRef.current?.scrollTo({ y: 0 });
    },
  }));

  const chart = (
    <Chart
      ref={chartRef}
      model={model}
      canvasHeight={canvasHeight}
      legend={isLandscape ? undefined : legend}
      onHoldStart={confirmHold}
    />
  );
  const edgePadding = isLandscape
    ? { paddingTop: spacing.sm, paddingBottom: paddingBottom - spacing.sm }
    : { paddingTop, paddingBottom };

  return (
    <View style={[styles.page, isLandscape && { paddingRight }]}>
      {isLandscape && (
        <View style={[styles.chartColumn, edgePadding, { paddingLeft }]}>{chart}</View>
      )}
      <ScrollView
        ref={scrollRef}
        style={isLandscape && styles.sidePanel}
        contentContainerStyle={[
          styles.content,
          edgePadding,
          !isLandscape && { paddingLeft, paddingRight },
        ]}
        refreshControl={
          <PullToRefresh refreshing={source.isRefreshing} onRefresh={source.refresh} />
        }
      >
        {controls}
        {!isLandscape && chart}
        {children}
        {isLandscape && legend}
        <Text variant="secondary" color="textSecondary" align="center">
          {t('hint')}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', gap: spacing.md },
  chartColumn: { flex: 1 },
  sidePanel: { flex: 1 },
  content: { gap: spacing.md },
});
