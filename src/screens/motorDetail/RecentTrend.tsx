import { StyleSheet, View } from 'react-native';
import { Sparkline } from '../../components/chart/Sparkline';
import { Text } from '../../components/Text';
import type { TrendReading } from '../../models/chart/trend';
import { MS_PER_DAY } from '../../models/time';
import { useReadings } from '../../stores/charts/hooks';
import { spacing } from '../../theme/metrics';
import { useFormatters } from '../common/useFormatters';
import { useIsNarrow } from '../common/useIsNarrow';

const DAY_COUNT = 7;
const WIDTH = 120;
const NARROW_WIDTH = 88;
const HEIGHT = 36;
/** Keeps the caption's line, so that the card's height is the same once the trend arrives. */
const BLANK_CAPTION = '\u00A0';

/** The period that the sparkline draws, in whole days once it exceeds one. */
function getDrawnPeriodMs(readings: TrendReading[]): number {
  const timesMs = readings.filter(({ running }) => running).map(({ takenAtMs }) => takenAtMs);
  const periodMs = (timesMs.at(-1) ?? 0) - (timesMs[0] ?? 0);
  return periodMs > MS_PER_DAY ? Math.round(periodMs / MS_PER_DAY) * MS_PER_DAY : periodMs;
}

/** The vibration of the last 7 days, with the period that it really covers. */
export function RecentTrend({ motorId }: { motorId: string }) {
  const { formatDuration } = useFormatters();
  const readings = useReadings(motorId, DAY_COUNT).data;
  const width = useIsNarrow() ? NARROW_WIDTH : WIDTH;
  const periodMs = getDrawnPeriodMs(readings ?? []);

  return (
    <View aria-hidden style={styles.trend}>
      <Sparkline readings={readings} width={width} height={HEIGHT} />
      <Text variant="caption" color="textSecondary" align="right">
        {periodMs > 0 ? formatDuration(periodMs) : BLANK_CAPTION}
      </Text>
    </View>
  );
}

// On a narrow screen, the card's label reaches over the sparkline.
const styles = StyleSheet.create({ trend: { marginTop: spacing.xs } });
