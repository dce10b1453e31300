import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { QuantityText } from '../../components/QuantityText';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import {
  getConditionVerdict,
  getVibrationLimits,
  isComparedWithBaseline,
} from '../../models/conditionVerdict';
import type { LatestReading, Motor, MotorDetail } from '../../stores/api/generatedApi';
import { spacing } from '../../theme/metrics';
import { useFormatters } from '../common/useFormatters';
import { useNow } from '../common/useNow';
import { RecentTrend } from './RecentTrend';
import { VerdictSentence } from './VerdictSentence';
import { GAUGE_HEIGHT, VibrationGauge } from './VibrationGauge';

interface ConditionCardProps {
  motor: Motor;
  reading: LatestReading;
  detail: MotorDetail | undefined;
  isDetailLoading: boolean;
}

export function ConditionCard({ motor, reading, detail, isDetailLoading }: ConditionCardProps) {
  const { t } = useTranslation(['motorDetail', 'motors']);
  const format = useFormatters();
  const nowMs = useNow();
  const limits = getVibrationLimits(detail);
  const verdict = getConditionVerdict(motor, limits, nowMs);
  const hasGauge = isComparedWithBaseline(verdict);
  const valueColor = verdict === 'outdated' ? 'textSecondary' : 'text';

  return (
    <Card style={styles.card} testID="condition-card">
      <View>
        <Text variant="secondary" color="textSecondary">
          {t('vibration.label')} · {format.formatAge(reading.takenAt, nowMs)}
        </Text>
        <View style={styles.valueRow}>
          {reading.running ? (
            <QuantityText
              variant="display"
              color={valueColor}
              testID="vibration-value"
              {...format.formatQuantityParts('vibration', reading.vibRmsMmS)}
            />
          ) : (
            <Text variant="title" color={valueColor}>
              {t('motors:stopped')}
            </Text>
          )}
          <RecentTrend motorId={motor.id} />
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
});
