import { minutesInHour } from 'date-fns/constants';
import type { Language, Recipient } from './translator.js';

const MM_PER_INCH = 25.4;
const NO_BREAK_SPACE = '\u00a0';
const MIN_FRACTION_DIGITS = 2;
const MAX_FRACTION_DIGITS = 5;
const IMPERIAL_SIGNIFICANT_DIGITS = 3;

const LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES', fr: 'fr-FR' };

function formatDecimal(value: number, fractionDigits: number, language: Language): string {
  return value.toLocaleString(LOCALES[language], {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** In/s values are small, so they get the decimals that three significant digits need. */
function getImperialFractionDigits(valueInS: number): number {
  const exponent = Math.floor(
    Math.log10(Number(valueInS.toPrecision(IMPERIAL_SIGNIFICANT_DIGITS))),
  );
  const fractionDigits = IMPERIAL_SIGNIFICANT_DIGITS - 1 - exponent;
  return Math.min(MAX_FRACTION_DIGITS, Math.max(MIN_FRACTION_DIGITS, fractionDigits));
}

export function formatVibration(valueMmS: number, { language, units }: Recipient): string {
  if (units === 'metric') {
    return `${formatDecimal(valueMmS, MIN_FRACTION_DIGITS, language)}${NO_BREAK_SPACE}mm/s`;
  }
  const valueInS = valueMmS / MM_PER_INCH;
  return `${formatDecimal(valueInS, getImperialFractionDigits(valueInS), language)}${NO_BREAK_SPACE}in/s`;
}

/** Uses whole hours from one hour on. */
export function formatMinutes(minuteCount: number, { language }: Recipient): string {
  const [value, unit] =
    minuteCount < minutesInHour
      ? [minuteCount, 'minute']
      : [Math.floor(minuteCount / minutesInHour), 'hour'];
  return value.toLocaleString(LOCALES[language], { style: 'unit', unit, unitDisplay: 'long' });
}

// The server does not know the recipient's time zone, so dates and times are in UTC.

export function formatDate(date: Date, { language }: Recipient): string {
  return date.toLocaleDateString(LOCALES[language], {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
}

export function formatDateTime(date: Date, { language }: Recipient): string {
  return date.toLocaleString(LOCALES[language], {
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZone: 'UTC',
    timeZoneName: 'short',
  });
}
