import { Path } from 'react-native-svg';
import type { DecimatedSegment } from '../../models/chart/decimation';
import { getSpan, type Series } from '../../models/chart/series';
import { buildTracePath } from '../../models/chart/tracePath';
import { MIN_VISIBLE_INTERVAL_COUNT } from '../../models/chart/viewport';
import type { Plot } from './chartModel';

interface TraceProps {
  series: Series;
  segments: DecimatedSegment[];
  plot: Plot;
  /** The visible span at the deepest zoom. */
  minSpan: number;
  color: string;
}

const LINE_WIDTH = 1.4;
const DOT_DIAMETER = 4.5;
/** Once samples are this far apart, each gets a dot, so the lines are not mistaken for data. */
const MIN_DOT_SPACING = 8;

export function Trace({ series, segments, plot, minSpan, color }: TraceProps) {
  const visibleIntervalCount = (getSpan(plot.viewport) / minSpan) * MIN_VISIBLE_INTERVAL_COUNT;
  const hasSampleDots = (plot.right - plot.left) / visibleIntervalCount >= MIN_DOT_SPACING;
  const { line, dots } = buildTracePath(series, segments, plot, hasSampleDots);
  const stroke = { fill: 'none', stroke: color, strokeLinecap: 'round' } as const;

  return (
    <>
      {line !== '' && (
        <Path
          {...stroke}
          d={line}
          strokeWidth={LINE_WIDTH}
          strokeLinejoin="round"
          testID="chart-trace"
        />
      )}
      {dots !== '' && <Path {...stroke} d={dots} strokeWidth={DOT_DIAMETER} />}
    </>
  );
}
