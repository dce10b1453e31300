import { G, Line, Path, Rect } from 'react-native-svg';
import type { Plot } from '../../../components/chart/chartModel';
import { clipRanges, isInRange } from '../../../models/chart/series';
import type { TrendEvents } from '../../../models/chart/trendEvents';
import { useTheme } from '../../../theme/useTheme';
import { ALERT_KINDS, ALERT_MARKERS, REPAIR_OPACITY } from './trendAppearance';

interface EventMarkersProps {
  plot: Plot;
  events: TrendEvents;
}

const MIN_REPAIR_WIDTH = 2;

/** Repair periods as shaded columns, and alerts as markers above the plot. */
export function EventMarkers({ plot, events }: EventMarkersProps) {
  const { colors } = useTheme();
  const alerts = events.alerts
    .filter((alert) => isInRange(alert.timeMs, plot.viewport))
    .sort((left, right) => ALERT_KINDS.indexOf(left.kind) - ALERT_KINDS.indexOf(right.kind));

  return (
    <>
      {clipRanges(events.repairs, plot.viewport).map(({ min, max }, index) => (
        <Rect
          key={index}
          x={plot.projectX(min)}
          y={plot.top}
          width={Math.max(MIN_REPAIR_WIDTH, plot.projectX(max) - plot.projectX(min))}
          height={plot.bottom - plot.top}
          fill={colors.repair}
          fillOpacity={REPAIR_OPACITY}
          testID="repair-marker"
        />
      ))}
      {alerts.map(({ kind, timeMs }, index) => {
        const { shape, color } = ALERT_MARKERS[kind];
        const x = plot.projectX(timeMs);
        return (
          <G key={index} testID={`${kind}-marker`}>
            <Line
              x1={x}
              x2={x}
              y1={plot.top}
              y2={plot.bottom}
              stroke={colors[color]}
              strokeDasharray={[1.5, 3]}
            />
            <Path
              d={`M${x} ${plot.top / 2}${shape}`}
              fill={colors[color]}
              stroke={colors.surface}
            />
          </G>
        );
      })}
    </>
  );
}
