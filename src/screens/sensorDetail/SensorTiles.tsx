import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { SensorDrawing } from '../../components/drawings/SensorDrawing';
import { Text } from '../../components/Text';
import { MS_PER_MINUTE } from '../../models/time';
import { getSignalLevel } from '../../models/wifiSignal';
import { getWifiState } from '../../models/wifiState';
import type { Sensor } from '../../stores/api/generatedApi';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { useFormatters } from '../common/useFormatters';
import { useIsNarrow } from '../common/useIsNarrow';
import { ValueTile, ValueTileGrid } from '../common/ValueTile';

const DRAWING_WIDTH = 240;

const SIGNAL_ICONS = {
  strong: 'wifi-strength-4',
  fair: 'wifi-strength-2',
  weak: 'wifi-strength-1',
} as const;

/** What the sensor last reported, and when it reports next. */
export function SensorTiles({ sensor, nowMs }: { sensor: Sensor; nowMs: number }) {
  const { t } = useTranslation('sensors');
  const format = useFormatters();
  const { rssiDbm, batteryPct, batteryLow, lastReportAt, nextReportAt } = sensor;
  if (rssiDbm === null || batteryPct === null || lastReportAt === null || nextReportAt === null) {
    return (
      <Card style={styles.drawingCard}>
        <SensorDrawing width={DRAWING_WIDTH} />
        <Text color="textSecondary" align="center">
          {t('detail.noReport')}
        </Text>
      </Card>
    );
  }
  const signalLevel = getSignalLevel(rssiDbm);
  const wifiState = getWifiState(sensor, nowMs);
  // Mutes values that may no longer describe the sensor.
  const reportedColor = wifiState === 'online' ? 'text' : 'textSecondary';
  const msUntilNextReport = Date.parse(nextReportAt) - nowMs;

  return (
    <ValueTileGrid>
      <ValueTile icon={SIGNAL_ICONS[signalLevel]} label={t('detail.signal')}>
        <TileValue
          value={t(`detail.signalLevel.${signalLevel}`)}
          note={t('detail.signalValue', { value: format.formatNumber(rssiDbm) })}
          color={reportedColor}
        />
      </ValueTile>
      <ValueTile icon="battery" label={t('detail.battery')}>
        <TileValue
          value={format.formatPercent(batteryPct)}
          note={t(batteryLow ? 'detail.batteryLow' : 'detail.batteryGood')}
          color={batteryLow ? 'fault' : reportedColor}
        />
      </ValueTile>
      <ValueTile icon="clock-outline" label={t('detail.lastReport')}>
        <TileValue
          value={format.formatAge(lastReportAt, nowMs)}
          note={format.formatDateTime(lastReportAt)}
        />
      </ValueTile>
      <ValueTile icon="timer-sync-outline" label={t('detail.interval')}>
        <TileValue
          value={format.formatDuration(sensor.sampleIntervalMin * MS_PER_MINUTE)}
          note={
            msUntilNextReport > 0
              ? t('detail.nextReport', { duration: format.formatDuration(msUntilNextReport) })
              : t(wifiState === 'unknown' ? 'detail.nextReportUnknown' : 'detail.overdue')
          }
        />
      </ValueTile>
    </ValueTileGrid>
  );
}

function TileValue({ value, note, color }: { value: string; note: string; color?: ColorName }) {
  return (
    <>
      <Text variant={useIsNarrow() ? 'button' : 'heading'} color={color}>
        {value}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {note}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ drawingCard: { alignItems: 'center', gap: spacing.md } });
