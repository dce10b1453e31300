import { i18n } from './i18n';
import { LANGUAGES, type Language } from './languages';
import { resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_OR_TAG = /\{\{\s*(\w+)[^}]*\}\}|<(\w+)>/g;

function flattenEntries(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

function getTexts(language: Language): Map<string, string> {
  return new Map(flattenEntries(resources[language]));
}

/** Returns every English key, with each plural key in all the forms that `language` has. */
function getExpectedKeys(language: Language): Set<string> {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return new Set(
    [...getTexts('en').keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    ),
  );
}

function getPlaceholders(key: string, text: string): string {
  const names = [...text.matchAll(PLACEHOLDER_OR_TAG)].map((match) => match[1] ?? match[2]);
  // A singular may spell out or omit its count.
  const requiredNames = names.filter((name) => name !== 'count' || !key.endsWith('_one'));
  return [...new Set(requiredNames)].sort().join();
}

describe.each(LANGUAGES)('the %s text', (language) => {
  const texts = getTexts(language);

  it('has every key, in every plural form of the language', () => {
    const missingKeys = [...getExpectedKeys(language)].filter((key) => !texts.get(key));

    expect(missingKeys).toEqual([]);
  });

  it('has no key that English lacks', () => {
    const expectedKeys = getExpectedKeys(language);

    expect([...texts.keys()].filter((key) => !expectedKeys.has(key))).toEqual([]);
  });

  it('has the same placeholders as English', () => {
    const englishTexts = getTexts('en');

    const mismatchedKeys = [...texts]
      .filter(([key, text]) => {
        const englishText = englishTexts.get(key.replace(/_many$/, '_other')) ?? '';
        return getPlaceholders(key, text) !== getPlaceholders(key, englishText);
      })
      .map(([key]) => key);

    expect(mismatchedKeys).toEqual([]);
  });
});

describe('plurals on a runtime without Intl.PluralRules', () => {
  it.each([
    ['en', 0, '0\u00A0days'],
    ['fr', 0, '0\u00A0jour'],
    ['fr', 2, '2\u00A0jours'],
    ['es', 1, '1\u00A0día'],
  ])('%s gives a count of %d as "%s"', (language, count, expectedText) => {
    expect(i18n.t('time.days', { lng: language, count })).toBe(expectedText);
  });
});
