import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import type { LearningProgress } from '../../models/learningProgress';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import { useIsNarrow } from '../common/useIsNarrow';
import { useLearningText } from '../common/useLearningText';
import { useNow } from '../common/useNow';

const SEGMENT_HEIGHT = 6;

/** Three segments with their labels: in columns, or in rows where the columns are too narrow. */
export function LearningStepper({ progress }: { progress: LearningProgress }) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { formatStepCaption } = useLearningText(useNow());

  return (
    <View style={styles.stepper} testID="learning-stepper">
      <View style={styles.columns}>
        {progress.steps.map((step) => (
          <View key={step.stage} style={[styles[step.stage], styles.segment]}>
            {step.state !== 'upcoming' && (
              <View style={[styles.fill, { width: `${step.completedFraction * 100}%` }]} />
            )}
          </View>
        ))}
      </View>
      <View style={isNarrow ? styles.rows : styles.columns}>
        {progress.steps.map((step) => (
          <View key={step.stage} accessible style={isNarrow ? styles.row : styles[step.stage]}>
            <Text variant="caption" weight={step.state === 'current' ? 'semiBold' : 'regular'}>
              {t(`stage.${step.stage}`)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatStepCaption(step, progress)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.xs },
  quick: { flex: 1 },
  predictive: { flex: 1.2 },
  full: { flex: 1 },
  segment: { height: SEGMENT_HEIGHT, borderRadius: radius.full, backgroundColor: colors.track },
  fill: {
    minWidth: SEGMENT_HEIGHT,
    height: SEGMENT_HEIGHT,
    borderRadius: radius.full,
    backgroundColor: colors.learning,
  },
  rows: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
