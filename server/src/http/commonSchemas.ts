import { z } from 'zod';

/** For responses: a `Date` in the handler, an ISO 8601 string on the wire. */
export const timestampSchema = z.date().meta({ override: { type: 'string', format: 'date-time' } });

export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

// PostgreSQL cannot store NUL, and a lone surrogate is not valid UTF-8.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

/** The base of every request string that reaches the database. */
export const textSchema = z
  .string()
  .refine(
    (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
    'Must not contain NUL or an unpaired surrogate',
  );

const MAX_NAME_LENGTH = 60;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Control}\p{Default_Ignorable_Code_Point}]/u;

/** Normalised first, so that a letter with a combining accent counts as one character. */
export const nameSchema = textSchema
  .normalize('NFC')
  .trim()
  .min(1, { abort: true })
  .max(MAX_NAME_LENGTH)
  .refine((name) => VISIBLE_CHARACTER_PATTERN.test(name), 'Must contain a visible character');
