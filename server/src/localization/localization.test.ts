import { expect, it } from 'vitest';
import { formatMinutes, formatVibration } from './formatting.js';
import { RESOURCES } from './translator.js';

/** Replaces each text by its sorted placeholders, and keeps the keys. */
function extractPlaceholders(resource: object): unknown {
  return JSON.parse(JSON.stringify(resource), (_key, value: unknown) =>
    typeof value === 'string' ? (value.match(/{{.+?}}/g) ?? []).sort() : value,
  );
}

it.each(['es', 'fr'] as const)('has the English keys and placeholders in %s', (language) => {
  expect(extractPlaceholders(RESOURCES[language])).toEqual(extractPlaceholders(RESOURCES.en));
});

it.each([
  { valueMmS: 3.806, language: 'en', units: 'metric', expected: '3.81\u00a0mm/s' },
  { valueMmS: 3.8, language: 'fr', units: 'metric', expected: '3,80\u00a0mm/s' },
  { valueMmS: 25.4, language: 'en', units: 'imperial', expected: '1.00\u00a0in/s' },
  { valueMmS: 25.399, language: 'en', units: 'imperial', expected: '1.00\u00a0in/s' },
  { valueMmS: 2.2, language: 'en', units: 'imperial', expected: '0.0866\u00a0in/s' },
  { valueMmS: 300, language: 'es', units: 'imperial', expected: '11,81\u00a0in/s' },
] as const)('formats $valueMmS mm/s as $expected', ({ valueMmS, expected, ...recipient }) => {
  expect(formatVibration(valueMmS, recipient)).toBe(expected);
});

it.each([
  { minuteCount: 15, expected: '15 minutes' },
  { minuteCount: 126, expected: '2 hours' },
])('formats $minuteCount minutes as $expected', ({ minuteCount, expected }) => {
  expect(formatMinutes(minuteCount, { language: 'en', units: 'metric' })).toBe(expected);
});
