import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { QuantityText } from '../../../components/QuantityText';
import { Text } from '../../../components/Text';
import type { NumericRange } from '../../../models/chart/series';
import { calculateOverallVelocity, type SpectrumSource } from '../../../models/chart/spectrum';
import { convertFromMetric } from '../../../models/units';
import { spacing } from '../../../theme/metrics';
import { useFormatters } from '../../common/useFormatters';
import { formatRoundFrequency, formatSignificant } from './signalFormatters';

interface OverallVelocityCardProps {
  capture: SpectrumSource;
  band: NumericRange;
}

/** The broadband figure that vibration standards set their limits on. */
export function OverallVelocityCard({ capture, band: { min, max } }: OverallVelocityCardProps) {
  const { t } = useTranslation('charts');
  const format = useFormatters();
  const rmsMmS = useMemo(
    () => calculateOverallVelocity(capture, { min, max }),
    [capture, min, max],
  );

  return (
    <Card accessible style={styles.card} testID="overall-velocity">
      <View style={styles.labels}>
        <Text weight="medium">{t('spectrum.overallVelocity')}</Text>
        <Text variant="secondary" color="textSecondary">
          {t('spectrum.overallBand', {
            start: format.formatNumber(min),
            end: formatRoundFrequency(format, max),
          })}
        </Text>
      </View>
      <QuantityText
        value={formatSignificant(format, convertFromMetric('vibration', rmsMmS, format.units))}
        unit={format.getUnitLabel('vibration')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    padding: spacing.md,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
});
