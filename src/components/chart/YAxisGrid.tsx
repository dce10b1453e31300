import { memo } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';
import { getTickFractionDigits } from '../../models/chart/ticks';
import { fontFamilies } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { CHART_KIT_PADDING, Y_TICK_COUNT } from './chartFrame';
import type { ChartModel } from './chartModel';

interface YAxisGridProps {
  min: number;
  max: number;
  canvasWidth: number;
  plotLeft: number;
  plotBottom: number;
  fontSize: number;
  formatTick: ChartModel['yAxis']['formatTick'];
}

/** chart-kit lays out every point that it is given, so it gets none with a value. */
const EMPTY_DATA = [
  { x: 0, y: null },
  { x: 1, y: null },
];

/** The y axis and its grid. Zooming and panning redraw it only when the y range changes. */
export const YAxisGrid = memo(function YAxisGrid(props: YAxisGridProps) {
  const { min, max, canvasWidth, plotLeft, plotBottom, fontSize, formatTick } = props;
  const { colors } = useTheme();
  const fractionDigits = getTickFractionDigits({ min, max }, Y_TICK_COUNT);

  return (
    <LineChart
      data={EMPTY_DATA}
      xKey="x"
      yKey="y"
      width={canvasWidth}
      height={plotBottom + CHART_KIT_PADDING.bottom}
      yDomain={[min, max]}
      yAxisLabelWidth={plotLeft - CHART_KIT_PADDING.left}
      formatYLabel={(value) => formatTick(value, fractionDigits)}
      labelStrategy="hide"
      showHorizontalGridLines
      theme={{
        background: 'transparent',
        plotBackground: 'transparent',
        grid: colors.border,
        mutedText: colors.textSecondary,
        typography: { fontFamily: fontFamilies.regular, axisLabelSize: fontSize },
      }}
    />
  );
});
