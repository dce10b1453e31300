import type { Language } from '../localization/languages';

export type NumberInputError =
  'negative' | 'multipleValues' | 'invalidCharacter' | 'misplacedSeparator' | 'notWhole';

export type ParsedNumber = { value: number } | { error: NumberInputError };

type DecimalSeparator = '.' | ',';

const DECIMAL_SEPARATORS: Record<Language, DecimalSeparator> = { en: '.', es: ',', fr: ',' };

/** The whole part is plain digits, or groups of three after a space or the other separator. */
const NOTATIONS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?: \d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+|[1-9]\d{0,2}(?: \d{3})+)(?:,(\d*))?$/,
};

function parseWithSeparator(text: string, separator: DecimalSeparator): number | undefined {
  const match = NOTATIONS[separator].exec(text);
  if (match === null) {
    return undefined;
  }
  const [, wholePart = '', fractionPart = ''] = match;
  const value = Number(`${wholePart.replace(/\D/g, '')}.${fractionPart}`);
  return Number.isNaN(value) ? undefined : value;
}

/** Tries `preferredSeparator` as the decimal separator first, and then the other one. */
function parseNumber(input: string, preferredSeparator: DecimalSeparator): ParsedNumber {
  const text = input.trim().replace(/\s/g, ' ');
  if (/^[-−]\s*\d/.test(text)) {
    return { error: 'negative' };
  }
  // A nameplate often gives two ratings or a range: "230/400", "380-415".
  if (/\d ?[/–-] ?\d/.test(text)) {
    return { error: 'multipleValues' };
  }
  if (/[^\d., ]/.test(text)) {
    return { error: 'invalidCharacter' };
  }
  const otherSeparator = preferredSeparator === '.' ? ',' : '.';
  const value =
    parseWithSeparator(text, preferredSeparator) ?? parseWithSeparator(text, otherSeparator);
  return value === undefined ? { error: 'misplacedSeparator' } : { value };
}

/**
 * Accepts both decimal separators, because the keypad follows the phone's region and not the app's
 * language. `language` decides only the ambiguous case: one separator before three digits.
 */
export function parseDecimal(input: string, language: Language): ParsedNumber {
  return parseNumber(input, DECIMAL_SEPARATORS[language]);
}

/** Reads a separator before three digits as grouping: "1,480" and "1.480" are both 1480. */
export function parseInteger(input: string): ParsedNumber {
  const parsed = parseNumber(input, input.includes(',') ? '.' : ',');
  return 'value' in parsed && !Number.isInteger(parsed.value) ? { error: 'notWhole' } : parsed;
}

/** Returns `value` as editable text: no grouping, and the decimal separator of `language`. */
export function formatNumberInput(value: number, language: Language): string {
  return String(value).replace('.', DECIMAL_SEPARATORS[language]);
}
