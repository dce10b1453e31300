import { clampToRange } from '../../../models/chart/series';
import type { Formatters } from '../../../models/formatters';

/** Unit symbols that are the same in every language. */
export const SYMBOLS = {
  acceleration: 'g',
  frequency: 'Hz',
  milliseconds: 'ms',
  seconds: 's',
  decibels: 'dB',
};

/** Three digits keep a displayed value within 0.5% of the computed one. */
const SIGNIFICANT_DIGITS = 3;
const MAX_FRACTION_DIGITS = 7;

export function joinUnit(value: string, unit: string): string {
  return `${value}\u00A0${unit}`;
}

export function formatSignificant(
  format: Formatters,
  value: number,
  minFractionDigits = 0,
): string {
  const exponent = value === 0 ? 0 : Math.floor(Math.log10(Math.abs(value)));
  const digitRange = { min: minFractionDigits, max: MAX_FRACTION_DIGITS };
  return format.formatNumber(value, clampToRange(SIGNIFICANT_DIGITS - 1 - exponent, digitRange));
}

export function formatFrequency(format: Formatters, frequencyHz: number): string {
  return joinUnit(formatSignificant(format, frequencyHz, 1), SYMBOLS.frequency);
}

/** For sample rates and axis limits, which are mostly whole numbers. */
export function formatRoundFrequency(format: Formatters, frequencyHz: number): string {
  return joinUnit(format.formatCompactNumber(frequencyHz, 1), SYMBOLS.frequency);
}

export function formatAcceleration(format: Formatters, accelerationG: number): string {
  return joinUnit(formatSignificant(format, accelerationG), SYMBOLS.acceleration);
}
