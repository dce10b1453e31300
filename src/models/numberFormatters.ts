import type { TFunction } from 'i18next';
import { convertFromMetric, type QuantityKind, type Units } from './units';

const NO_BREAK_SPACE = '\u00A0';
const VIBRATION_FRACTION_DIGITS = 2;
const IMPERIAL_VIBRATION_SIGNIFICANT_DIGITS = 3;
const MAX_VIBRATION_FRACTION_DIGITS = 6;
const TEMPERATURE_FRACTION_DIGITS = 1;
const MAX_POWER_FRACTION_DIGITS = 2;

const UNIT_KEYS = {
  vibration: { metric: 'millimetresPerSecond', imperial: 'inchesPerSecond' },
  temperature: { metric: 'celsius', imperial: 'fahrenheit' },
  power: { metric: 'kilowatts', imperial: 'horsepower' },
  speed: { metric: 'revolutionsPerMinute', imperial: 'revolutionsPerMinute' },
  load: { metric: 'percent', imperial: 'percent' },
  runningHours: { metric: 'hours', imperial: 'hours' },
  voltage: { metric: 'volts', imperial: 'volts' },
} as const satisfies Record<QuantityKind, Record<Units, string>>;

/** Constructing an Intl formatter is slow on Hermes, and lists format one value per row. */
const numberFormatCache = new Map<string, Intl.NumberFormat>();

function getNumberFormat(
  locale: string,
  minimumFractionDigits: number,
  maximumFractionDigits: number,
): Intl.NumberFormat {
  const cacheKey = `${locale}:${minimumFractionDigits}:${maximumFractionDigits}`;
  const numberFormat =
    numberFormatCache.get(cacheKey) ??
    new Intl.NumberFormat(locale, { minimumFractionDigits, maximumFractionDigits });
  numberFormatCache.set(cacheKey, numberFormat);
  return numberFormat;
}

function getImperialVibrationFractionDigits(inchesPerSecond: number): number {
  // The exponent is taken after rounding, so that 0.9996 gives "1.00" instead of "1.000".
  const exponential = inchesPerSecond.toExponential(IMPERIAL_VIBRATION_SIGNIFICANT_DIGITS - 1);
  const exponent = Number(exponential.split('e')[1] ?? 0);
  const fractionDigits = IMPERIAL_VIBRATION_SIGNIFICANT_DIGITS - 1 - exponent;
  return Math.min(
    Math.max(fractionDigits, VIBRATION_FRACTION_DIGITS),
    MAX_VIBRATION_FRACTION_DIGITS,
  );
}

export function createNumberFormatters(locale: string, units: Units, t: TFunction<'common'>) {
  function formatDigits(value: number, minimumDigits: number, maximumDigits: number): string {
    // Intl keeps the sign of a negative value that rounds to zero.
    const roundsToZero = Number(value.toFixed(maximumDigits)) === 0;
    return getNumberFormat(locale, minimumDigits, maximumDigits).format(roundsToZero ? 0 : value);
  }

  function formatNumber(value: number, fractionDigits = 0): string {
    return formatDigits(value, fractionDigits, fractionDigits);
  }

  /** Omits trailing zeros. */
  function formatCompactNumber(value: number, maxFractionDigits: number): string {
    return formatDigits(value, 0, maxFractionDigits);
  }

  function formatPercent(percent: number): string {
    return t('percent', { value: formatNumber(percent) });
  }

  function getUnitLabel(kind: QuantityKind): string {
    return t(`units.${UNIT_KEYS[kind][units]}`);
  }

  function formatConvertedValue(kind: QuantityKind, value: number): string {
    switch (kind) {
      case 'vibration':
        return formatNumber(
          value,
          units === 'imperial'
            ? getImperialVibrationFractionDigits(value)
            : VIBRATION_FRACTION_DIGITS,
        );
      case 'temperature':
        return formatNumber(value, TEMPERATURE_FRACTION_DIGITS);
      case 'power':
        return formatCompactNumber(value, MAX_POWER_FRACTION_DIGITS);
      default:
        return formatNumber(value);
    }
  }

  function formatQuantityParts(kind: QuantityKind, metricValue: number) {
    const value = formatConvertedValue(kind, convertFromMetric(kind, metricValue, units));
    return { value, unit: getUnitLabel(kind) };
  }

  function formatQuantity(kind: QuantityKind, metricValue: number): string {
    if (kind === 'load') return formatPercent(metricValue);
    const { value, unit } = formatQuantityParts(kind, metricValue);
    return `${value}${NO_BREAK_SPACE}${unit}`;
  }

  return {
    formatNumber,
    formatCompactNumber,
    formatPercent,
    getUnitLabel,
    formatQuantityParts,
    formatQuantity,
  };
}
