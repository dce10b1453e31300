import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import {
  getLearningProgress,
  type LearningInput,
  type LearningStage,
} from '../../models/learningProgress';
import { spacing } from '../../theme/metrics';
import { useLearningText } from './useLearningText';
import { useNow } from './useNow';

const STAGE_ICONS: Record<LearningStage, IconName> = {
  quick: 'flash',
  predictive: 'chart-timeline-variant',
  full: 'shield-check-outline',
};

interface LearningStageListProps {
  motor: LearningInput;
  /** Adds a sentence on what each stage does. */
  hasDescriptions?: boolean;
}

/** The three learning stages with their dates. Renders nothing until the sensor is mounted. */
export function LearningStageList({ motor, hasDescriptions = false }: LearningStageListProps) {
  const { t } = useTranslation(['motorDetail', 'common']);
  const nowMs = useNow();
  const { formatStepSchedule } = useLearningText(nowMs);
  const progress = getLearningProgress(motor, nowMs);
  if (!progress) return null;

  return (
    <RowGroup testID="learning-stage-list">
      {progress.steps.map((step) => {
        const isCurrent = step.state === 'current';
        return (
          <View key={step.stage} accessible style={styles.row}>
            <IconBadge
              icon={step.state === 'done' ? 'check' : STAGE_ICONS[step.stage]}
              tone={isCurrent ? 'learning' : 'neutral'}
            />
            <View style={styles.texts}>
              <Text variant="rowTitle" weight={isCurrent ? 'semiBold' : 'medium'}>
                {t(`common:stage.${step.stage}`)}
              </Text>
              <Text variant="secondary" color="textSecondary">
                {formatStepSchedule(step, progress)}
              </Text>
              {hasDescriptions && (
                <Text variant="secondary" style={styles.description}>
                  {t(`learning.description.${step.stage}`)}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1 },
  description: { marginTop: spacing.xs },
});
