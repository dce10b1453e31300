import { useTranslation } from 'react-i18next';
import { QuantityText } from '../../components/QuantityText';
import type { LatestReading } from '../../stores/api/generatedApi';
import { useFormatters } from '../common/useFormatters';
import { ValueTile, ValueTileGrid } from '../common/ValueTile';

const PARAMETERS = [
  { kind: 'temperature', field: 'tempC', icon: 'thermometer' },
  { kind: 'speed', field: 'rpm', icon: 'speedometer' },
  { kind: 'load', field: 'loadPct', icon: 'gauge' },
  { kind: 'runningHours', field: 'runHoursH', icon: 'timer-outline' },
] as const;

interface ParameterGridProps {
  reading: LatestReading;
  /** Mutes values that no longer describe the motor. */
  isOutdated: boolean;
}

export function ParameterGrid({ reading, isOutdated }: ParameterGridProps) {
  const { t } = useTranslation('motorDetail');
  const { formatQuantityParts } = useFormatters();

  return (
    <ValueTileGrid>
      {PARAMETERS.map(({ kind, field, icon }) => (
        <ValueTile
          key={kind}
          icon={icon}
          label={t(`parameters.${kind}`)}
          testID={`parameter-${kind}`}
        >
          <QuantityText
            color={isOutdated ? 'textSecondary' : 'text'}
            {...formatQuantityParts(kind, reading[field])}
          />
        </ValueTile>
      ))}
    </ValueTileGrid>
  );
}
