import { Path } from 'react-native-svg';
import type { Plot } from '../../../components/chart/chartModel';
import { clipRanges } from '../../../models/chart/series';
import type { LimitSpan, Limits } from '../../../models/chart/trend';
import { useTheme } from '../../../theme/useTheme';
import { BAND_OPACITY, LIMIT_COLORS, LIMIT_DASHES, LIMIT_NAMES } from './trendAppearance';

interface LimitBandsProps {
  plot: Plot;

  spans: LimitSpan[];
}

/** The warning and fault bands with their lines, stepping wherever the operating mode changes. */
export function LimitBands({ plot, spans }: LimitBandsProps) {
  const { colors } = useTheme();
  const steps = clipRanges(spans, plot.viewport).map(({ min, max, limits }) => ({
    left: plot.projectX(min),
    right: plot.projectX(max),
    getY: (name: keyof Limits) => plot.projectY(limits[name]),
  }));
  if (steps.length === 0) {
    return null;
  }
  const faultBand = steps.map(
    ({ left, right, getY }) => `M${left} ${getY('fault')}H${right}V${plot.top}H${left}Z`,
  );
  const warningBand = steps.map(
    ({ left, right, getY }) => `M${left} ${getY('warning')}H${right}V${getY('fault')}H${left}Z`,
  );

  return (
    <>
      <Path d={faultBand.join('')} fill={colors.faultContainer} fillOpacity={BAND_OPACITY} />
      <Path d={warningBand.join('')} fill={colors.warningContainer} fillOpacity={BAND_OPACITY} />
      {LIMIT_NAMES.map((name) => (
        <Path
          key={name}
          d={steps.map(({ left, right, getY }) => `M${left} ${getY(name)}H${right}`).join('')}
          stroke={colors[LIMIT_COLORS[name]]}
          strokeDasharray={LIMIT_DASHES}
        />
      ))}
    </>
  );
}
