import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { getLearningProgress, type LearningProgress } from '../../models/learningProgress';
import type { Motor, MotorDetail } from '../../stores/api/generatedApi';
import { spacing } from '../../theme/metrics';
import { LearningStageList } from '../common/LearningStageList';
import { useFormatters } from '../common/useFormatters';
import { useLearningText } from '../common/useLearningText';
import { useNow } from '../common/useNow';
import { LearningStepper } from './LearningStepper';

interface LearningCardProps {
  motor: Motor;
  waitReason: MotorDetail['learningWaitReason'];
}

function AboutLearningLink({ motor }: { motor: Motor }) {
  const { t } = useTranslation('motorDetail');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <TextLink label={t('learning.about')} onPress={() => setIsSheetVisible(true)} />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('learning.aboutTitle')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text>{t('learning.aboutIntro')}</Text>
        <LearningStageList motor={motor} hasDescriptions />
        <Text variant="secondary" color="textSecondary">
          {t('learning.aboutFootnote')}
        </Text>
      </BottomSheet>
    </>
  );
}

export function LearningCard({ motor, waitReason }: LearningCardProps) {
  const { t } = useTranslation(['motorDetail', 'motors', 'common']);
  const { formatDate } = useFormatters();
  const nowMs = useNow();
  const { formatTimeLeft } = useLearningText(nowMs);
  const progress = getLearningProgress(motor, nowMs);
  if (!progress) return null;

  function getNote({ isPaused, timeLeftMs, alertsStartMs }: LearningProgress): string {
    if (isPaused) return t('learning.note.paused');
    if (timeLeftMs === 0 && waitReason) return t(`learning.note.${waitReason}`);
    return motor.relearning
      ? t('learning.note.relearning', { date: formatDate(alertsStartMs) })
      : t('learning.note.default');
  }

  const stageName = t(`common:stage.${progress.stage}`);
  if (progress.stage === 'full') {
    return (
      <Card style={styles.card} testID="learning-card">
        <View style={styles.line}>
          <Text variant="button" role="heading">
            {stageName}
          </Text>
          <AboutLearningLink motor={motor} />
        </View>
        <LearningStepper progress={progress} />
      </Card>
    );
  }

  return (
    <Card style={styles.card} testID="learning-card">
      <View style={styles.titles}>
        <View style={styles.line}>
          <Text variant="secondary" color="textSecondary">
            {t('learning.stageNumber', {
              number: progress.stageNumber,
              total: progress.steps.length,
            })}
          </Text>
          <AboutLearningLink motor={motor} />
        </View>
        <View style={styles.line}>
          <Text variant="heading" role="heading">
            {motor.relearning ? t('motors:relearning') : stageName}
          </Text>
          <Text variant="button" color="learning" testID="learning-time-left">
            {formatTimeLeft(progress)}
          </Text>
        </View>
      </View>
      <LearningStepper progress={progress} />
      <Text variant="secondary" color="textSecondary">
        {getNote(progress)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titles: { gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
