import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '../../components/TextField';
import type { TextInputProps } from '../../components/TextInput';
import type { MotorForm } from './useMotorForm';

/** In screen order. */
const TEXT_FIELD_NAMES = ['name', 'ratedPowerKw', 'ratedRpm', 'voltage', 'bearingModel'] as const;

interface MotorTextFieldProps extends TextInputProps {
  form: MotorForm;
  fieldName: (typeof TEXT_FIELD_NAMES)[number];
  unit?: string;
  hint?: string;
}

/** Shows its error once it has been left with text in it, or after a refused save. */
export function MotorTextField({ form, fieldName, ...inputProps }: MotorTextFieldProps) {
  const { t } = useTranslation('motorForm');
  const { values, errors, touched, isSubmitting } = form;
  const inputRef = useRef<TextInput>(null);
  const wasSubmittingRef = useRef(isSubmitting);
  const isFirstInvalidField = TEXT_FIELD_NAMES.find((name) => errors[name]) === fieldName;

  // Focus scrolls the field into view, so that a refused save never looks like a dead button.
  useEffect(() => {
    if (wasSubmittingRef.current && !isSubmitting && isFirstInvalidField) {
      inputRef.current?.focus();
    }
    wasSubmittingRef.current = isSubmitting;
  }, [isSubmitting, isFirstInvalidField]);

  function markTouchedIfFilled() {
    if (values[fieldName] !== '') {
      void form.setFieldTouched(fieldName);
    }
  }

  return (
    <TextField
      ref={inputRef}
      label={t(`fields.${fieldName}`)}
      value={values[fieldName]}
      error={touched[fieldName] ? errors[fieldName] : undefined}
      onChangeText={form.handleChange(fieldName)}
      onBlur={markTouchedIfFilled}
      autoCorrect={false}
      returnKeyType="done"
      {...inputProps}
    />
  );
}
