import { i18n } from '../localization/i18n';
import type { Language } from '../localization/languages';
import { createFormatters } from './formatters';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from './time';
import type { Units } from './units';

const NOW_MS = new Date(2027, 0, 11, 9, 41).getTime();

function getFormatters(language: Language = 'en', units: Units = 'metric') {
  return createFormatters(language, units, i18n.getFixedT(language, 'common'));
}

/** Replaces no-break spaces, so that the expected values can be read. */
function normalizeSpaces(text: string): string {
  return text.replace(/\s/g, ' ');
}

describe('formatQuantity', () => {
  it.each([
    ['en', 'metric', 'vibration', 3.8, '3.80 mm/s'],
    ['fr', 'metric', 'vibration', 3.81, '3,81 mm/s'],
    ['en', 'imperial', 'temperature', 61.4, '142.5 °F'],
    ['en', 'metric', 'power', 7.5, '7.5 kW'],
    ['en', 'imperial', 'power', 7.5, '10.06 hp'],
    ['en', 'metric', 'speed', 1478.4, '1,478 rpm'],
    ['fr', 'metric', 'speed', 1478, '1 478 tr/min'],
    ['es', 'metric', 'runningHours', 12406, '12.406 h'],
    ['en', 'metric', 'load', 82, '82%'],
    ['fr', 'metric', 'load', 82, '82 %'],
  ] as const)(
    'in %s and %s, formats %s %d as "%s"',
    (language, units, kind, value, expectedText) => {
      const text = getFormatters(language, units).formatQuantity(kind, value);

      expect(normalizeSpaces(text)).toBe(expectedText);
    },
  );

  it.each([
    [25.4, '1.00'],
    [2.2, '0.0866'],
    [7.42, '0.292'],
    [25.39, '1.00'],
    [300, '11.81'],
    [0, '0.00'],
  ])(
    'gives %d mm/s at least 2 decimals and 3 significant digits in in/s',
    (value, expectedValue) => {
      const parts = getFormatters('en', 'imperial').formatQuantityParts('vibration', value);

      expect(parts).toEqual({ value: expectedValue, unit: 'in/s' });
    },
  );

  it('keeps the value and its unit on one line', () => {
    expect(getFormatters().formatQuantity('voltage', 400)).toBe('400\u00A0V');
  });

  it('drops the sign of a negative value that rounds to zero', () => {
    expect(getFormatters().formatQuantityParts('temperature', -0.04).value).toBe('0.0');
  });
});

describe('formatAge', () => {
  it.each([
    ['en', -5 * MS_PER_MINUTE, 'just now'],
    ['en', MS_PER_MINUTE - 1, 'just now'],
    ['en', 12 * MS_PER_MINUTE, '12 min ago'],
    ['en', MS_PER_DAY - 1, '23 h ago'],
    ['en', MS_PER_DAY, '1 day ago'],
    ['es', 3 * MS_PER_DAY, 'hace 3 días'],
    ['fr', 2 * MS_PER_HOUR, 'il y a 2 h'],
  ] as const)('in %s, formats an age of %d ms as "%s"', (language, ageMs, expectedText) => {
    const text = getFormatters(language).formatAge(NOW_MS - ageMs, NOW_MS);

    expect(normalizeSpaces(text)).toBe(expectedText);
  });
});

describe('formatTimeLeft', () => {
  it.each([
    [-MS_PER_HOUR, 'finishing soon'],
    [0, 'finishing soon'],
    [1, '1 min left'],
    [MS_PER_HOUR - 1, '1 h left'],
    [MS_PER_DAY - MS_PER_MINUTE, '24 h left'],
    [13 * MS_PER_DAY + 4 * MS_PER_HOUR, '13 days 4 h left'],
    [14 * MS_PER_DAY - MS_PER_MINUTE, '14 days left'],
  ])('formats %d ms as "%s"', (remainingMs, expectedText) => {
    const text = getFormatters().formatTimeLeft(NOW_MS + remainingMs, NOW_MS);

    expect(normalizeSpaces(text)).toBe(expectedText);
  });
});

describe('formatDayHeading', () => {
  it.each([
    ['en', new Date(2027, 0, 11, 0, 0), 'Today'],
    ['en', new Date(2027, 0, 10, 23, 59), 'Yesterday'],
    ['en', new Date(2027, 0, 8), '8 January'],
    ['en', new Date(2026, 11, 30), '30 December 2026'],
    ['es', new Date(2027, 0, 8), '8 de enero'],
    ['fr', new Date(2027, 0, 8), '8 janvier'],
  ] as const)('in %s, formats %s as "%s"', (language, date, expectedText) => {
    expect(getFormatters(language).formatDayHeading(date.toISOString(), NOW_MS)).toBe(expectedText);
  });
});

describe('formatDayAndTime', () => {
  it.each([
    [new Date(2027, 0, 11, 0, 5), 'today, 00:05'],
    [new Date(2027, 0, 10, 21, 47), 'yesterday, 21:47'],
    [new Date(2027, 0, 12, 9, 15), 'tomorrow, 09:15'],
    [new Date(2027, 0, 26, 9, 15), '26 Jan, 09:15'],
  ])('formats %s as "%s"', (date, expectedText) => {
    expect(getFormatters().formatDayAndTime(date.getTime(), NOW_MS)).toBe(expectedText);
  });
});
