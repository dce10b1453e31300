import { View } from 'react-native';
import { getSpan, type NumericRange } from '../../models/chart/series';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius } from '../../theme/metrics';

interface PositionBarProps {
  viewport: NumericRange;
  bounds: NumericRange;
  /** The visible range in words. */
  label: string;
}

const BAR_HEIGHT = 6;
const MIN_THUMB_WIDTH = 12;

/** Shows which part of the x axis is in view, and is blank while all of it is. */
export function PositionBar({ viewport, bounds, label }: PositionBarProps) {
  const styles = useStyles();
  const getShare = (span: number) => ({ flexGrow: (100 * span) / getSpan(bounds) });
  const isZoomed = getSpan(viewport) < getSpan(bounds);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.bar, isZoomed && styles.track]}
      testID="chart-position"
    >
      <View style={getShare(viewport.min - bounds.min)} />
      <View style={[isZoomed && styles.thumb, getShare(getSpan(viewport))]} />
      <View style={getShare(bounds.max - viewport.max)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', height: BAR_HEIGHT, borderRadius: radius.full },
  track: { backgroundColor: colors.track },
  thumb: { minWidth: MIN_THUMB_WIDTH, borderRadius: radius.full, backgroundColor: colors.primary },
}));
