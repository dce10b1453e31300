import { createInstance } from 'i18next';
import type { Language, Units } from '../database/generatedSchema.js';
import en from './en.json' with { type: 'json' };
import es from './es.json' with { type: 'json' };
import fr from './fr.json' with { type: 'json' };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type { Language };

export interface Recipient {
  language: Language;
  units: Units;
}

/** The type makes a missing key a compile error. */
export const RESOURCES: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  es: { translation: es },
  fr: { translation: fr },
};

const i18n = createInstance();
void i18n.init({
  initAsync: false,
  resources: RESOURCES,
  fallbackLng: 'en',
  // Translations are plain text. The HTML templates escape them.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language) {
  return i18n.getFixedT(language);
}
