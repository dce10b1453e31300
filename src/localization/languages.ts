import type { User } from '../stores/api/generatedApi';

export type Language = User['language'];

export const LANGUAGES: readonly Language[] = ['en', 'es', 'fr'];
export const DEFAULT_LANGUAGE: Language = 'en';

/** Each name is in its own language, so that a user can find it from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
};

/** Returns the first supported language among the BCP 47 `languageTags`, or the default. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const [primarySubtag] = languageTag.toLowerCase().split('-');
    const language = LANGUAGES.find((candidate) => candidate === primarySubtag);
    if (language) return language;
  }
  return DEFAULT_LANGUAGE;
}
