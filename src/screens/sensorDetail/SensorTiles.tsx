import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { MS_PER_MINUTE } from '../../models/time';
import { getSignalLevel } from '../../models/wifiSignal';
import type { Sensor } from '../../stores/api/generatedApi';
import type { ColorName } from '../../theme/colors';
import { useFormatters } from '../shared/useFormatters';
import { useIsNarrow } from '../shared/useIsNarrow';
import { ValueTile, ValueTileGrid } from '../shared/ValueTile';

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
    return null;
  }
  const signalLevel = getSignalLevel(rssiDbm);
  const msUntilNextReport = Date.parse(nextReportAt) - nowMs;

  return (
    <ValueTileGrid>
      <ValueTile icon={SIGNAL_ICONS[signalLevel]} label={t('detail.signal')}>
        <TileValue
          value={t(`detail.signalLevel.${signalLevel}`)}
          note={t('detail.signalValue', { value: format.formatNumber(rssiDbm) })}
        />
      </ValueTile>
      <ValueTile icon="battery-70" label={t('detail.battery')}>
        <TileValue
          value={format.formatPercent(batteryPct)}
          note={t(batteryLow ? 'detail.batteryLow' : 'detail.batteryGood')}
          color={batteryLow ? 'fault' : 'text'}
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
              : t('detail.overdue')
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
