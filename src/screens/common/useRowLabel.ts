import { useTranslation } from 'react-i18next';
import type { Sensor } from '../../stores/api/generatedApi';
import { useFormatters } from './useFormatters';

interface RowLabelOptions {
  sensor?: Pick<Sensor, 'batteryPct' | 'batteryLow'> | null;
  isPending: boolean;
}

/** Returns what a screen reader says for a row: its `texts`, battery level and pending mark. */
export function useRowLabel(
  texts: (string | false | null)[],
  { sensor, isPending }: RowLabelOptions,
): string {
  const { t } = useTranslation('common');
  const { formatPercent } = useFormatters();
  const batteryText =
    sensor &&
    sensor.batteryPct !== null &&
    t(sensor.batteryLow ? 'battery.low' : 'battery.level', {
      percent: formatPercent(sensor.batteryPct),
    });

  return [...texts, batteryText, isPending && t('pending')].filter(Boolean).join(', ');
}
