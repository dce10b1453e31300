import type { TFunction } from 'i18next';
import { object, string } from 'yup';
import type { Formatters } from '../../models/formatters';
import {
  DISPLAYED_FRACTION_DIGITS,
  getDisplayedRange,
  MAX_BEARING_MODEL_LENGTH,
  MAX_MOTOR_NAME_LENGTH,
  NUMBER_FIELDS,
  parseNumberField,
  type NumberFieldName,
} from '../../models/motorForm';

export function createMotorFormSchema(t: TFunction<'motorForm'>, format: Formatters) {
  function createTextSchema(maxLength: number) {
    return string().trim().max(maxLength, t('errors.tooLong', { maxLength }));
  }

  function createNumberSchema(fieldName: NumberFieldName) {
    const { min, max } = getDisplayedRange(fieldName, format.units);
    const range = {
      min: format.formatCompactNumber(min, DISPLAYED_FRACTION_DIGITS),
      max: format.formatCompactNumber(max, DISPLAYED_FRACTION_DIGITS),
      unit: format.getUnitLabel(NUMBER_FIELDS[fieldName].quantity),
    };
    return string().test((text = '', { createError }) => {
      const parsed = parseNumberField(fieldName, text, format);
      const isValid = parsed === null || 'value' in parsed;
      return isValid || createError({ message: t(`errors.${parsed.error}`, range) });
    });
  }

  return object({
    name: createTextSchema(MAX_MOTOR_NAME_LENGTH).required(t('errors.nameRequired')),
    ratedPowerKw: createNumberSchema('ratedPowerKw'),
    ratedRpm: createNumberSchema('ratedRpm'),
    voltage: createNumberSchema('voltage'),
    bearingModel: createTextSchema(MAX_BEARING_MODEL_LENGTH),
  });
}
