import type { TFunction } from 'i18next';
import type { Language } from '../localization/languages';
import { createNumberFormatters } from './numberFormatters';
import { createTimeFormatters } from './timeFormatters';
import type { Units } from './units';

/** All three locales use a 24-hour clock and put the day before the month. */
const LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES', fr: 'fr-FR' };

export function createFormatters(language: Language, units: Units, t: TFunction<'common'>) {
  const locale = LOCALES[language];
  return {
    language,
    locale,
    units,
    ...createNumberFormatters(locale, units, t),
    ...createTimeFormatters(locale, t),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
