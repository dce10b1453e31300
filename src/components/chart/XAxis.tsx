import { Path } from 'react-native-svg';
import { layOutTicks } from '../../models/chart/ticks';
import { useTheme } from '../../theme/useTheme';
import type { ChartModel, Plot } from './chartModel';
import { PlotLabel } from './PlotLabel';

interface XAxisProps {
  axis: ChartModel['xAxis'];
  plot: Plot;
}

const TICK_LENGTH = 4;
const LABEL_OVERHANG = 12;
const LABEL_BASELINE_EM = 1.5;
const TITLE_BASELINE_EM = 2.85;

export function XAxis({ axis, plot }: XAxisProps) {
  const { colors } = useTheme();
  const { left, right, bottom, fontSize } = plot;
  const layout = { plotWidth: right - left, fontSize, overhang: LABEL_OVERHANG };
  const ticks = layOutTicks(axis.generateTicks, plot.viewport, layout, axis.endTick);
  const tickMarks = ticks.map((tick) => `M${plot.projectX(tick.value)} ${bottom}v${TICK_LENGTH}`);

  return (
    <>
      <Path
        d={`M${left} ${bottom}H${right}${tickMarks.join('')}`}
        stroke={colors.inputBorder}
        strokeOpacity={0.6}
      />
      {ticks.map((tick) => (
        <PlotLabel
          key={tick.value}
          text={tick.label}
          x={left + tick.labelX}
          y={bottom + LABEL_BASELINE_EM * fontSize}
          fontSize={fontSize}
          testID="chart-x-tick"
        />
      ))}
      <PlotLabel
        text={axis.title}
        x={(left + right) / 2}
        y={bottom + TITLE_BASELINE_EM * fontSize}
        fontSize={fontSize}
      />
    </>
  );
}
