import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Collapsible from 'react-native-collapsible';
import { useReducedMotion } from 'react-native-reanimated';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RowContent } from '../../components/RowContent';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ANIMATION_DURATION_MS, spacing } from '../../theme/metrics';
import { MotorDetailFields } from './MotorDetailFields';
import type { MotorForm } from './useMotorForm';

export function CollapsedDetails({ form }: { form: MotorForm }) {
  const { t } = useTranslation('motorForm');
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [isOpen, setIsOpen] = useState(false);
  // The panel cannot be closed over an error, which would refuse the save with nothing to see.
  const { name: nameError, ...detailErrors } = form.errors;
  const hasError = Object.keys(detailErrors).length > 0;

  return (
    <Card padded={false}>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen || hasError)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <RowContent
          icon="card-text-outline"
          title={t('sections.details')}
          subtitle={t('sections.detailsHint')}
        >
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
        </RowContent>
      </Pressable>
      <Collapsible
        collapsed={!isOpen}
        duration={isMotionReduced ? 0 : ANIMATION_DURATION_MS}
        renderChildrenCollapsed={false}
      >
        <View style={styles.content}>
          <MotorDetailFields form={form} />
        </View>
      </Collapsible>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pressed: { backgroundColor: colors.pressed },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
