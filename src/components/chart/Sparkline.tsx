import { max } from 'd3-array';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { decimateSeries } from '../../models/chart/decimation';
import { getPoint } from '../../models/chart/series';
import { buildTracePath, createProjection } from '../../models/chart/tracePath';
import { buildTrendSeries, type TrendReading } from '../../models/chart/trend';
import { useTheme } from '../../theme/useTheme';

interface SparklineProps {
  /** Undefined while loading: the space is kept, so the layout does not jump. */
  readings: TrendReading[] | undefined;
  width: number;
  height: number;
}

const STROKE_WIDTH = 1.5;
const BUCKET_WIDTH = 3;

function buildSparklinePaths(readings: TrendReading[], width: number, height: number) {
  const series = buildTrendSeries(readings.filter((reading) => reading.running));
  const highest = max(series.ys) ?? 0;
  if (series.xs.length < 2 || highest === 0) {
    return null;
  }
  const period = { min: getPoint(series, 0).x, max: getPoint(series, series.xs.length - 1).x };
  const projection = {
    projectX: createProjection(period, STROKE_WIDTH, width - STROKE_WIDTH),
    projectY: createProjection({ min: 0, max: highest }, height, STROKE_WIDTH),
  };
  const segments = decimateSeries(series, period, width / BUCKET_WIDTH);
  const areas = segments.map((segment) => {
    const { line } = buildTracePath(series, [segment], projection);
    const startX = projection.projectX(getPoint(series, segment.indices[0] ?? 0).x);
    return line === '' ? '' : `${line}V${height}H${startX}Z`;
  });
  const { line, dots } = buildTracePath(series, segments, projection);
  return { trace: line + dots, area: areas.join('') };
}

/** The running vibration on a zero-based scale. Decorative: the value beside it is announced. */
export const Sparkline = memo(function Sparkline({ readings, width, height }: SparklineProps) {
  const { colors } = useTheme();
  const paths = buildSparklinePaths(readings ?? [], width, height);

  return (
    <View aria-hidden style={{ width, height }} testID="sparkline">
      {paths && (
        <Svg width={width} height={height}>
          <Path d={paths.area} fill={colors.primaryContainer} />
          <Path
            d={paths.trace}
            fill="none"
            stroke={colors.primary}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
});
