import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '../../components/SectionTitle';
import {
  MAX_BEARING_MODEL_LENGTH,
  NUMBER_FIELDS,
  type NumberFieldName,
} from '../../models/motorForm';
import { spacing } from '../../theme/metrics';
import { useFormatters } from '../common/useFormatters';
import { BearingMakerField } from './BearingMakerField';
import { MotorTextField } from './MotorTextField';
import type { MotorForm } from './useMotorForm';

/** The optional fields: the nameplate and the drive-end bearing. */
export function MotorDetailFields({ form }: { form: MotorForm }) {
  const { t } = useTranslation('motorForm');
  return (
    <View style={styles.fields}>
      <SectionTitle title={t('sections.nameplate')} />
      <NumberField form={form} fieldName="ratedPowerKw" />
      <NumberField form={form} fieldName="ratedRpm" />
      <NumberField form={form} fieldName="voltage" />
      <SectionTitle title={t('sections.bearing')} />
      <BearingMakerField
        value={form.values.bearingMaker}
        onChange={(maker) => form.setFieldValue('bearingMaker', maker)}
      />
      <MotorTextField
        form={form}
        fieldName="bearingModel"
        placeholder={t('placeholders.bearingModel')}
        autoCapitalize="characters"
        maxLength={MAX_BEARING_MODEL_LENGTH}
      />
    </View>
  );
}

function NumberField({ form, fieldName }: { form: MotorForm; fieldName: NumberFieldName }) {
  const format = useFormatters();
  const { quantity, isInteger } = NUMBER_FIELDS[fieldName];
  return (
    <MotorTextField
      form={form}
      fieldName={fieldName}
      unit={format.getUnitLabel(quantity)}
      inputMode={isInteger ? 'numeric' : 'decimal'}
    />
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md } });
