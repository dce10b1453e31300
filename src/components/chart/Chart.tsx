import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { Card } from '../Card';
import { Text } from '../Text';
import { ChartCanvas } from './ChartCanvas';
import { buildChartFrame, CHART_KIT_PADDING, layOutPlot } from './chartFrame';
import { ChartGestureArea } from './ChartGestureArea';
import type { ChartModel } from './chartModel';
import { ChartToolbar } from './ChartToolbar';
import { PositionBar } from './PositionBar';
import { useChartView, type ChartActions } from './useChartView';

interface ChartProps {
  model: ChartModel;
  canvasHeight: number;
  /** Puts the readout and buttons beside the plot, where height is scarce. */
  isWide?: boolean;
  legend?: ReactNode;
  onHoldStart: () => void;
  ref?: Ref<ChartActions>;
}

/** Larger axis labels would leave little room for the plot. The readout scales fully. */
const MAX_AXIS_FONT_SCALE = 1.3;

/** A zoomable line chart with a cursor. The view is its own state, so a gesture renders only it. */
export function Chart({
  model,
  canvasHeight,
  isWide = false,
  legend,
  onHoldStart,
  ref,
}: ChartProps) {
  const { t } = useTranslation('charts');
  const { fontScale } = useWindowDimensions();
  const [canvasWidth, setCanvasWidth] = useState(0);
  const { viewport, cursorX, actions } = useChartView(model);
  useImperativeHandle(ref, () => actions, [actions]);

  const fontSize = typography.caption.fontSize * Math.min(fontScale, MAX_AXIS_FONT_SCALE);
  const size = { width: canvasWidth, height: canvasHeight };
  const frame = buildChartFrame(model, viewport, cursorX, canvasWidth);
  const plot = layOutPlot(model, frame, size, fontSize);
  const positionLabel = t('controls.position', {
    start: model.xAxis.formatValue(viewport.min),
    end: model.xAxis.formatValue(viewport.max),
  });

  return (
    <Card padded={false} style={styles.card}>
      <View style={isWide && styles.wideBody}>
        <ChartToolbar model={model} frame={frame} actions={actions} isColumn={isWide} />
        <View style={isWide ? styles.widePlotColumn : styles.plotColumn}>
          <Text variant="caption" color="textSecondary" style={styles.yAxisTitle}>
            {model.yAxis.title}
          </Text>
          <View
            onLayout={({ nativeEvent }) => setCanvasWidth(nativeEvent.layout.width)}
            style={{ height: canvasHeight }}
            testID="chart-canvas"
          >
            {plot.right > plot.left && (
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
        </View>
      </View>
      {legend}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  wideBody: { flexDirection: 'row' },
  plotColumn: { marginTop: spacing.sm },
  widePlotColumn: { flex: 1 },
  yAxisTitle: { marginHorizontal: spacing.md, marginBottom: spacing.xs },
  positionBar: { marginTop: spacing.xs, marginRight: CHART_KIT_PADDING.right },
});
