import type { Language } from '../localization/languages';
import type { BearingMaker, Motor, MotorUpdate } from '../stores/api/generatedApi';
import { getSelectedIds, type HierarchySelection } from './hierarchySelection';
import { formatNumberInput, parseDecimal, parseInteger, type ParsedNumber } from './numberInput';
import { convertFromMetric, convertToMetric, type Units } from './units';

export const MAX_MOTOR_NAME_LENGTH = 60;
export const MAX_BEARING_MODEL_LENGTH = 60;

export const BEARING_MAKERS: readonly BearingMaker[] = [
  'SKF',
  'FAG',
  'INA',
  'NSK',
  'NTN',
  'Timken',
  'Koyo',
  'Nachi',
  'Other',
];

/** The limits are in metric units. */
export const NUMBER_FIELDS = {
  ratedPowerKw: { quantity: 'power', isInteger: false, min: 0.1, max: 5000 },
  ratedRpm: { quantity: 'speed', isInteger: true, min: 100, max: 10_000 },
  voltage: { quantity: 'voltage', isInteger: true, min: 1, max: 50_000 },
} as const;

export type NumberFieldName = keyof typeof NUMBER_FIELDS;

export const DISPLAYED_FRACTION_DIGITS = 2;
/** Enough that a power entered in hp converts back to the same displayed digits. */
const STORED_FRACTION_DIGITS = 4;

/** A number field holds the text as typed, in the user's unit. */
export interface MotorFormValues extends Record<NumberFieldName, string> {
  name: string;
  hierarchy: HierarchySelection;
  bearingMaker: BearingMaker | null;
  bearingModel: string;
}

export interface InputPreferences {
  language: Language;
  units: Units;
}

type MotorFields = Required<MotorUpdate>;

function roundTo(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

export function createFormValues(
  motor: Motor | undefined,
  hierarchy: HierarchySelection,
  { language, units }: InputPreferences,
): MotorFormValues {
  function formatField(fieldName: NumberFieldName): string {
    const metricValue = motor?.[fieldName] ?? null;
    if (metricValue === null) {
      return '';
    }
    const value = convertFromMetric(NUMBER_FIELDS[fieldName].quantity, metricValue, units);
    // Rounding must not turn the lowest valid value (0.1341 hp) into an invalid one.
    const { min } = getDisplayedRange(fieldName, units);
    return formatNumberInput(Math.max(min, roundTo(value, DISPLAYED_FRACTION_DIGITS)), language);
  }

  return {
    name: motor?.name ?? '',
    hierarchy,
    ratedPowerKw: formatField('ratedPowerKw'),
    ratedRpm: formatField('ratedRpm'),
    voltage: formatField('voltage'),
    bearingMaker: motor?.bearingMaker ?? null,
    bearingModel: motor?.bearingModel ?? '',
  };
}

/** Returns the metric value of `text`, the reason why it has none, or null if it is blank. */
export function parseNumberField(
  fieldName: NumberFieldName,
  text: string,
  { language, units }: InputPreferences,
): ParsedNumber | { error: 'outOfRange' } | null {
  if (text.trim() === '') {
    return null;
  }
  const { quantity, isInteger, min, max } = NUMBER_FIELDS[fieldName];
  const parsed = isInteger ? parseInteger(text) : parseDecimal(text, language);
  if ('error' in parsed) {
    return parsed;
  }
  const value = roundTo(convertToMetric(quantity, parsed.value, units), STORED_FRACTION_DIGITS);
  return value >= min && value <= max ? { value } : { error: 'outOfRange' };
}

/** Returns the field's limits in the user's unit. The minimum is rounded up, so it is valid. */
export function getDisplayedRange(fieldName: NumberFieldName, units: Units) {
  const { quantity, min, max } = NUMBER_FIELDS[fieldName];
  const scale = 10 ** DISPLAYED_FRACTION_DIGITS;
  return {
    min: Math.ceil(convertFromMetric(quantity, min, units) * scale) / scale,
    max: convertFromMetric(quantity, max, units),
  };
}

/** Converts validated `values` to the fields of the API. */
export function getMotorFields(
  values: MotorFormValues,
  preferences: InputPreferences,
): MotorFields {
  function getNumber(fieldName: NumberFieldName): number | null {
    const parsed = parseNumberField(fieldName, values[fieldName], preferences);
    return parsed !== null && 'value' in parsed ? parsed.value : null;
  }

  return {
    name: values.name.trim(),
    ...getSelectedIds(values.hierarchy),
    ratedPowerKw: getNumber('ratedPowerKw'),
    ratedRpm: getNumber('ratedRpm'),
    voltage: getNumber('voltage'),
    bearingMaker: values.bearingMaker,
    bearingModel: values.bearingModel.trim() || null,
  };
}

/** Compares with the form's initial text, not with the motor, so that rounding is no change. */
export function getChangedFields(
  initialValues: MotorFormValues,
  values: MotorFormValues,
  preferences: InputPreferences,
): MotorUpdate {
  const initialFields = new Map(Object.entries(getMotorFields(initialValues, preferences)));
  const changedEntries = Object.entries(getMotorFields(values, preferences)).filter(
    ([fieldName, value]) => value !== initialFields.get(fieldName),
  );
  return Object.fromEntries(changedEntries);
}
