import { useTranslation } from 'react-i18next';
import { MS_PER_MINUTE } from '../../models/time';
import type { Alert } from '../../stores/api/generatedApi';
import { useFormatters } from './useFormatters';

/** Returns the alert's value against its limit, in the user's units. */
export function useAlertMeasurement({ metric, value, threshold }: Alert): string {
  const { t } = useTranslation('alerts');
  const format = useFormatters();

  switch (metric) {
    case 'vibRmsMmS':
      return t('measurement.withLimit', {
        value: format.formatQuantity('vibration', value),
        limit: format.formatQuantityParts('vibration', threshold).value,
      });
    case 'batteryPct':
      return t('measurement.battery', {
        value: format.formatPercent(value),
        limit: format.formatPercent(threshold),
      });
    case 'sensorOffline':
      return t('measurement.sensorOffline', {
        duration: format.formatDuration(value * MS_PER_MINUTE),
      });
  }
}
