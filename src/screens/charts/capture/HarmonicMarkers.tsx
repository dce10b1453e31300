import { Path } from 'react-native-svg';
import type { Plot } from '../../../components/chart/chartModel';
import { PlotLabel } from '../../../components/chart/PlotLabel';
import { isInRange } from '../../../models/chart/series';
import { HARMONIC_ORDERS } from '../../../models/chart/spectrumAnalysis';
import { useTheme } from '../../../theme/useTheme';

interface HarmonicMarkersProps {
  plot: Plot;
  shaftFrequencyHz: number;
}

const LABEL_GAP = 4;
/** The line that leads from the markers to their shared label, clear of the y axis's labels. */
const LEADER_LENGTH = 20;
const MIN_LABEL_SPACING_EM = 1.6;

/** Lines at 1×, 2× and 3× running speed. They share one label until the zoom separates them. */
export function HarmonicMarkers({ plot, shaftFrequencyHz }: HarmonicMarkersProps) {
  const { colors } = useTheme();
  const markers = HARMONIC_ORDERS.filter((order) =>
    isInRange(order * shaftFrequencyHz, plot.viewport),
  ).map((order) => ({ text: `${order}×`, x: plot.projectX(order * shaftFrequencyHz) }));
  const [firstMarker] = markers;
  if (firstMarker === undefined) {
    return null;
  }
  const spacing = plot.projectX(shaftFrequencyHz) - plot.projectX(0);
  const isCrowded = spacing < MIN_LABEL_SPACING_EM * plot.fontSize;
  const sharedLabel = {
    text: markers.map((marker) => marker.text).join('\u2002'),
    x: firstMarker.x + LEADER_LENGTH + LABEL_GAP,
  };
  const labels = isCrowded ? [sharedLabel] : markers;

  return (
    <>
      <Path
        d={markers.map(({ x }) => `M${x} ${plot.top}V${plot.bottom}`).join('')}
        stroke={colors.inputBorder}
        strokeOpacity={isCrowded ? 0.5 : 1}
        strokeDasharray={[2, 4]}
      />
      {isCrowded && (
        <Path
          d={`M${firstMarker.x} ${plot.top}l${plot.top / 2} ${-plot.top / 2}H${firstMarker.x + LEADER_LENGTH}`}
          fill="none"
          stroke={colors.inputBorder}
        />
      )}
      {labels.map(({ text, x }) => (
        <PlotLabel
          key={text}
          text={text}
          x={x}
          y={plot.top - LABEL_GAP}
          fontSize={plot.fontSize}
          anchor={isCrowded ? 'start' : 'middle'}
          weight="semiBold"
          testID="harmonic-marker"
        />
      ))}
    </>
  );
}
