import fc from 'fast-check';
import { LANGUAGES } from '../localization/languages';
import { formatNumberInput, parseDecimal, parseInteger } from './numberInput';

const PROPERTY_OPTIONS = { seed: 1480, numRuns: 500 };

const languageArbitrary = fc.constantFrom(...LANGUAGES);
const decimalArbitrary = fc.nat(9_999_999).map((thousandths) => thousandths / 1000);

describe('parseDecimal', () => {
  it.each(LANGUAGES)('accepts both decimal separators in %s', (language) => {
    expect(parseDecimal('7.5', language)).toEqual({ value: 7.5 });
    expect(parseDecimal('7,5', language)).toEqual({ value: 7.5 });
  });

  it.each([
    ['1,480', 'en', 1480],
    ['1.480', 'en', 1.48],
    ['1,480', 'es', 1.48],
    ['1.480', 'es', 1480],
    ['1,480', 'fr', 1.48],
    ['1.480', 'fr', 1480],
  ] as const)('reads the ambiguous %s in %s as %d', (input, language, expectedValue) => {
    expect(parseDecimal(input, language)).toEqual({ value: expectedValue });
  });

  it.each([
    ['0,750', 0.75],
    [',5', 0.5],
    ['7.', 7],
    ['1.250,5', 1250.5],
    ['1\u202f250,5', 1250.5],
    [' 11 ', 11],
  ])('reads the unambiguous "%s" as %d', (input, expectedValue) => {
    expect(parseDecimal(input, 'en')).toEqual({ value: expectedValue });
  });

  it.each([
    ['-5', 'negative'],
    ['230/400', 'multipleValues'],
    ['380 - 415', 'multipleValues'],
    ['7.5 kW', 'invalidCharacter'],
    ['1e3', 'invalidCharacter'],
    ['7.5.1', 'misplacedSeparator'],
    ['7 5', 'misplacedSeparator'],
    [',', 'misplacedSeparator'],
  ])('refuses "%s" as %s', (input, expectedError) => {
    expect(parseDecimal(input, 'en')).toEqual({ error: expectedError });
  });

  it('reads back any value that formatNumberInput wrote', () => {
    fc.assert(
      fc.property(decimalArbitrary, languageArbitrary, (value, language) => {
        expect(parseDecimal(formatNumberInput(value, language), language)).toEqual({ value });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reads any value as Intl writes it in the language', () => {
    fc.assert(
      fc.property(decimalArbitrary, languageArbitrary, (value, language) => {
        expect(parseDecimal(value.toLocaleString(language), language)).toEqual({ value });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never returns NaN for a mix of digits and separators', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[0-9., ]{0,10}$/), languageArbitrary, (input, language) => {
        expect(parseDecimal(input, language)).not.toEqual({ value: NaN });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseInteger', () => {
  it.each(['1480', '1 480', '1,480', '1.480', '1480.0'])('reads "%s" as 1480', (input) => {
    expect(parseInteger(input)).toEqual({ value: 1480 });
  });

  it.each(['7.5', '14,80', '1,480.5'])('refuses the fraction in "%s"', (input) => {
    expect(parseInteger(input)).toEqual({ error: 'notWhole' });
  });

  it('reads any integer with any grouping separator', () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom(',', '.', ' ', '\u00a0'), (value, separator) => {
        const input = value.toLocaleString('en').replaceAll(',', separator);
        expect(parseInteger(input)).toEqual({ value });
      }),
      PROPERTY_OPTIONS,
    );
  });
});
