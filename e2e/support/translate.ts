import type { TFunction } from 'i18next';
import { i18n } from '../../src/localization/i18n';
import type { Language } from '../../src/localization/languages';
import type { resources } from '../../src/localization/resources';

type AppNamespace = keyof typeof resources.en;

/** Takes keys of the form `namespace:key`. */
export type Translate = TFunction<['common', ...AppNamespace[]]>;

export function createTranslate(language: Language): Translate {
  return i18n.getFixedT<['common', ...AppNamespace[]]>(language, ['common']);
}
