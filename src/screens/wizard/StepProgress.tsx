import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { isStepAfter, WIZARD_STEPS, type WizardStep } from '../../models/wizardSteps';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';

export function StepProgress({ currentStep }: { currentStep: WizardStep }) {
  const { t } = useTranslation('wizard');
  const styles = useStyles();
  const stepNumber = WIZARD_STEPS.indexOf(currentStep) + 1;
  const stepCount = WIZARD_STEPS.length;
  const stepName = t(`steps.${currentStep}`);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('header.progress', { stepNumber, stepCount, stepName })}
      style={styles.steps}
    >
      {WIZARD_STEPS.map((step) => (
        <View key={step} style={styles.step}>
          <View
            style={[styles.segment, !isStepAfter(step, currentStep) && styles.reachedSegment]}
          />
          <Text
            variant="caption"
            color={step === currentStep ? 'onHeader' : 'onHeaderSecondary'}
            weight={step === currentStep ? 'semiBold' : 'regular'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t(`steps.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, gap: spacing.xs },
  segment: { height: spacing.xs, borderRadius: radius.full, backgroundColor: colors.headerControl },
  reachedSegment: { backgroundColor: colors.headerAccent },
}));
