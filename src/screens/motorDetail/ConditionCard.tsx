import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Sparkline } from '../../components/chart/Sparkline';
import { QuantityText } from '../../components/QuantityText';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import {
  getConditionVerdict,
  getVibrationLimits,
  isComparedWithBaseline,
} from '../../models/conditionVerdict';
import type { LatestReading, Motor, MotorDetail } from '../../stores/api/generatedApi';
import { useReadings } from '../../stores/charts/hooks';
import { spacing } from '../../theme/metrics';
import { useFormatters } from '../shared/useFormatters';
import { useIsNarrow } from '../shared/useIsNarrow';
import { useNow } from '../shared/useNow';
import { VerdictSentence } from './VerdictSentence';
import { GAUGE_HEIGHT, VibrationGauge } from './VibrationGauge';

const TREND_DAY_COUNT = 7;
const TREND_WIDTH = 120;
const NARROW_TREND_WIDTH = 88;
const TREND_HEIGHT = 36;

interface ConditionCardProps {
  motor: Motor;
  reading: LatestReading;
  detail: MotorDetail | undefined;
  isDetailLoading: boolean;
}

function Trend({ motorId }: { motorId: string }) {
  const { t } = useTranslation('motorDetail');
  const readings = useReadings(motorId, TREND_DAY_COUNT).data;
  const width = useIsNarrow() ? NARROW_TREND_WIDTH : TREND_WIDTH;
  const hasTrend = readings !== undefined && readings.filter(({ running }) => running).length > 1;

  return (
    <View aria-hidden>
      <Sparkline readings={readings} width={width} height={TREND_HEIGHT} />
      <Text
        variant="caption"
        color="textSecondary"
        align="right"
        style={!hasTrend && styles.hidden}
      >
        {t('vibration.trend')}
      </Text>
    </View>
  );
}

export function ConditionCard({ motor, reading, detail, isDetailLoading }: ConditionCardProps) {
  const { t } = useTranslation(['motorDetail', 'motors']);
  const format = useFormatters();
  const nowMs = useNow();
  const limits = getVibrationLimits(detail);
  const verdict = getConditionVerdict(motor, limits, nowMs);
  const hasGauge = isComparedWithBaseline(verdict);
  const quantity = reading.running
    ? format.formatQuantityParts('vibration', reading.vibRmsMmS)
    : { value: t('motors:stopped') };

  return (
    <Card style={styles.card} testID="condition-card">
      <View>
        <Text variant="secondary" color="textSecondary">
          {t('vibration.label')} · {format.formatAge(reading.takenAt, nowMs)}
        </Text>
        <View style={styles.valueRow}>
          <QuantityText
            variant="display"
            color={verdict === 'outdated' ? 'textSecondary' : 'text'}
            testID="vibration-value"
            {...quantity}
          />
          <Trend motorId={motor.id} />
        </View>
      </View>
      {hasGauge && limits && <VibrationGauge valueMmS={reading.vibRmsMmS} limits={limits} />}
      {hasGauge && isDetailLoading && <Skeleton height={GAUGE_HEIGHT} />}
      {verdict && (
        <VerdictSentence
          verdict={verdict}
          status={motor.status}
          baselineRatio={limits && reading.vibRmsMmS / limits.baselineMmS}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // The caption keeps its space, so that the card's height is the same once the trend arrives.
  hidden: { opacity: 0 },
});
