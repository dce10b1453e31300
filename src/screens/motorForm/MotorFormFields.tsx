import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_MOTOR_NAME_LENGTH } from '../../models/motorForm';
import { spacing } from '../../theme/metrics';
import { CollapsedDetails } from './CollapsedDetails';
import { HierarchyFields } from './HierarchyFields';
import { MotorDetailFields } from './MotorDetailFields';
import { MotorTextField } from './MotorTextField';
import type { MotorForm } from './useMotorForm';

interface MotorFormFieldsProps {
  form: MotorForm;
  /** Puts the nameplate and bearing fields in a closed panel. */
  areDetailsCollapsed?: boolean;
}

/** Every field of a motor. The screen provides the scroll view and the save button. */
export function MotorFormFields({ form, areDetailsCollapsed = false }: MotorFormFieldsProps) {
  const { t } = useTranslation('motorForm');
  return (
    <View style={styles.fields}>
      <MotorTextField
        form={form}
        fieldName="name"
        placeholder={t('placeholders.name')}
        hint={t('nameHint')}
        maxLength={MAX_MOTOR_NAME_LENGTH}
      />
      <HierarchyFields
        selection={form.values.hierarchy}
        onChange={(selection) => form.setFieldValue('hierarchy', selection)}
      />
      {areDetailsCollapsed ? <CollapsedDetails form={form} /> : <MotorDetailFields form={form} />}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
