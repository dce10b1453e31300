import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { Card } from '../Card';
import { Text } from '../Text';
import { ChartCanvas } from './ChartCanvas';
import { buildChartFrame, CHART_KIT_PADDING, layOutPlot, type CanvasSize } from './chartFrame';
import { ChartGestureArea } from './ChartGestureArea';
import type { ChartModel } from './chartModel';
import { ChartToolbar } from './ChartToolbar';
import { PositionBar } from './PositionBar';
import { useChartView, type ChartActions } from './useChartView';

interface ChartProps {
  model: ChartModel;
  /** The drawing's height. Without it the card fills its parent, in a flatter layout. */
  canvasHeight?: number;
  legend?: ReactNode;
  onHoldStart: () => void;
  ref?: Ref<ChartActions>;
}

/** Larger axis labels would leave little room for the plot. The readout scales fully. */
const MAX_AXIS_FONT_SCALE = 1.3;

/** A zoomable line chart with a cursor. The view is its own state, so a gesture renders only it. */
export function Chart({ model, canvasHeight, legend, onHoldStart, ref }: ChartProps) {
  const { t } = useTranslation('charts');
  const { fontScale } = useWindowDimensions();
  const [size, setSize] = useState<CanvasSize>({ width: 0, height: 0 });
  const { viewport, cursorX, actions } = useChartView(model);
  useImperativeHandle(ref, () => actions, [actions]);

  const isFilling = canvasHeight === undefined;
  const fontSize = typography.caption.fontSize * Math.min(fontScale, MAX_AXIS_FONT_SCALE);
  const frame = buildChartFrame(model, viewport, cursorX, size.width);
  const plot = layOutPlot(model, frame, size, fontSize);
  const positionLabel = t('controls.position', {
    start: model.xAxis.formatValue(viewport.min),
    end: model.xAxis.formatValue(viewport.max),
  });

  return (
    <Card padded={false} style={[styles.card, isFilling && styles.fill]}>
      <View style={styles.header}>
        <ChartToolbar model={model} frame={frame} actions={actions} isSingleRow={isFilling} />
        <Text variant="caption" color="textSecondary" style={!isFilling && styles.yAxisTitle}>
          {model.yAxis.title}
        </Text>
      </View>
      <View
        onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
        style={isFilling ? styles.fill : { height: canvasHeight }}
        testID="chart-canvas"
      >
        {plot.right > plot.left && plot.bottom > plot.top && (
          <>
            <ChartCanvas model={model} frame={frame} plot={plot} size={size} />
            <ChartGestureArea
              left={plot.left}
              top={plot.top}
              width={plot.right - plot.left}
              height={plot.bottom - plot.top}
              actions={actions}
              summary={model.summary}
              onHoldStart={onHoldStart}
            />
          </>
        )}
      </View>
      <View style={[styles.positionBar, { marginLeft: plot.left }]}>
        <PositionBar viewport={viewport} bounds={model.limits.bounds} label={positionLabel} />
      </View>
      {legend}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.md },
  yAxisTitle: { marginTop: spacing.sm },
  positionBar: { marginTop: spacing.xs, marginRight: CHART_KIT_PADDING.right },
});
