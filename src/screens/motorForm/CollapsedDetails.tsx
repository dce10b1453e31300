import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { spacing } from '../../theme/metrics';
import { ExpandableRow } from '../common/ExpandableRow';
import { MotorDetailFields } from './MotorDetailFields';
import type { MotorForm } from './useMotorForm';

export function CollapsedDetails({ form }: { form: MotorForm }) {
  const { t } = useTranslation('motorForm');
  const [isOpened, setIsOpened] = useState(false);
  // A hidden error would refuse the save with nothing to see.
  const hasError = Object.keys(form.errors).some((fieldName) => fieldName !== 'name');

  return (
    <Card padded={false}>
      <ExpandableRow
        icon="card-text-outline"
        title={t('sections.details')}
        subtitle={t('sections.detailsHint')}
        isExpanded={isOpened || hasError}
        onToggle={() => setIsOpened(!isOpened || hasError)}
      >
        <View style={styles.content}>
          <MotorDetailFields form={form} />
        </View>
      </ExpandableRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
