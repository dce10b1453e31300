import { describe, expect, it } from 'vitest';
import { buildMode, buildReading, repeatValue } from '../../../test/support/monitoringBuilders.js';
import { findMatchingMode, findReferenceMode, isRunning, learnModes } from './operatingModes.js';

it.each([
  { rpm: 0, expected: false },
  { rpm: 49.9, expected: false },
  { rpm: 50, expected: true },
])('isRunning is $expected at $rpm rpm', ({ rpm, expected }) => {
  expect(isRunning({ rpm })).toBe(expected);
});

describe('findMatchingMode', () => {
  const mode = buildMode({ rpm: 1000, loadPct: 60 });

  it.each([
    { rpm: 950, loadPct: 60, expected: mode },
    { rpm: 1050, loadPct: 60, expected: mode },
    { rpm: 949, loadPct: 60, expected: undefined },
    { rpm: 1051, loadPct: 60, expected: undefined },
    { rpm: 1000, loadPct: 45, expected: mode },
    { rpm: 1000, loadPct: 75, expected: mode },
    { rpm: 1000, loadPct: 44, expected: undefined },
    { rpm: 1000, loadPct: 76, expected: undefined },
  ])('applies the tolerances at $rpm rpm and load $loadPct', ({ expected, ...point }) => {
    expect(findMatchingMode([mode], point)).toBe(expected);
  });

  it.each([
    { rpm: 1551.9, loadPct: 60.4 },
    { rpm: 1478, loadPct: 75.4 },
  ])('includes a decimal tolerance limit, at $rpm rpm and load $loadPct', (point) => {
    const decimalMode = buildMode({ rpm: 1478, loadPct: 60.4 });

    expect(findMatchingMode([decimalMode], point)).toBe(decimalMode);
  });

  it('prefers the nearer of two overlapping modes', () => {
    const nearerMode = buildMode({ rpm: 1000, loadPct: 80 });

    expect(findMatchingMode([mode, nearerMode], { rpm: 1000, loadPct: 74 })).toBe(nearerMode);
  });

  it('prefers a known mode to a nearer relearned mode', () => {
    const relearnedMode = buildMode({ rpm: 1000, loadPct: 80, generation: 2 });

    expect(findMatchingMode([mode, relearnedMode], { rpm: 1000, loadPct: 74 })).toBe(mode);
  });
});

it('findReferenceMode returns the nearest mode when none matches', () => {
  const slowMode = buildMode({ rpm: 740 });

  expect(findReferenceMode([buildMode(), slowMode], { rpm: 850, loadPct: 80 })).toBe(slowMode);
});

describe('learnModes', () => {
  it.each([
    { values: [1, 2, 3, 4, 5, 90], expectedMedian: 3.5 },
    { values: [90, 1, 2, 3, 4, 5, 6], expectedMedian: 4 },
  ])('takes the median of $values as the baseline', ({ values, expectedMedian }) => {
    const samples = values.map((vibRmsMmS) => buildReading({ vibRmsMmS }));

    expect(learnModes([], samples)).toEqual([buildMode({ baselineMmS: expectedMedian })]);
  });

  it('learns no mode from five samples', () => {
    expect(learnModes([], repeatValue(5, buildReading()))).toEqual([]);
  });

  it.each([{ rpm: 740 }, { loadPct: 40 }])('learns a separate baseline for %o', (point) => {
    const samples = [
      ...repeatValue(7, buildReading()),
      ...repeatValue(6, buildReading({ ...point, vibRmsMmS: 0.8 })),
    ];

    expect(learnModes([], samples)).toEqual([
      buildMode(),
      buildMode({ ...point, baselineMmS: 0.8 }),
    ]);
  });

  it('centres a mode on its samples, whichever comes first', () => {
    const samples = [94, 66, 80, 80, 80, 80].map((loadPct) => buildReading({ loadPct }));

    expect(learnModes([], samples)).toEqual([buildMode({ loadPct: 80 })]);
  });

  it('never changes the baseline of a known mode', () => {
    const samples = repeatValue(48, buildReading({ vibRmsMmS: 9 }));

    expect(learnModes([buildMode()], samples)).toEqual([buildMode()]);
  });

  it('adds a relearned mode as the next generation', () => {
    const samples = repeatValue(6, buildReading({ rpm: 980 }));

    expect(learnModes([buildMode()], samples)).toEqual([
      buildMode(),
      buildMode({ rpm: 980, generation: 2 }),
    ]);
  });
});
