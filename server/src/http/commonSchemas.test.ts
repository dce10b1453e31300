import { describe, expect, it } from 'vitest';
import { nameSchema } from './commonSchemas.js';

describe('nameSchema', () => {
  it('counts a letter with a combining accent as one character', () => {
    const name = 'é'.repeat(60);

    expect(nameSchema.parse(name.normalize('NFD'))).toBe(name);
  });

  it.each([
    { description: 'a zero-width space', name: '\u200b' },
    { description: 'a direction mark and a soft hyphen', name: '\u200e \u00ad' },
    { description: 'a control character', name: '\u0007' },
  ])('refuses a name that is only $description', ({ name }) => {
    expect(nameSchema.safeParse(name).success).toBe(false);
  });
});
