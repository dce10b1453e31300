import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { QuantityText } from '../../components/QuantityText';
import { Text } from '../../components/Text';
import type { LatestReading } from '../../stores/api/generatedApi';
import { sizes, spacing } from '../../theme/metrics';
import { useFormatters } from '../shared/useFormatters';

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
    <View style={styles.grid}>
      {PARAMETERS.map(({ kind, field, icon }) => (
        <Card key={kind} accessible padded={false} style={styles.tile} testID={`parameter-${kind}`}>
          <View style={styles.labelRow}>
            <Icon name={icon} size={sizes.iconSmall} />
            <Text variant="secondary" color="textSecondary" style={styles.label}>
              {t(`parameters.${kind}`)}
            </Text>
          </View>
          <QuantityText
            color={isOutdated ? 'textSecondary' : 'text'}
            {...formatQuantityParts(kind, reading[field])}
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
});
