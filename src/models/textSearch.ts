const NON_ASCII_CHARACTER = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** People type "P-101" as "p101" or "p 101", and iOS replaces "'" with "’" as they type. */
const SEPARATORS = /[\s\-–—_.,/#'‘’"“”()›]+/g;

/** Trims `text` and collapses each inner run of white space to one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns `text` in lower case and without accents. */
export function foldText(text: string): string {
  // Most names are ASCII, and need none of the copies that normalisation makes.
  const unaccentedText = NON_ASCII_CHARACTER.test(text)
    ? text.normalize('NFD').replace(COMBINING_MARKS, '')
    : text;
  return unaccentedText.toLowerCase();
}

/** Returns `text` without case, accents, spaces or punctuation. Apply it to both sides of a search. */
export function normalizeForSearch(text: string): string {
  return foldText(text).replace(SEPARATORS, '');
}

/** Tells whether `text` contains `query`, once both are normalised. An empty query matches. */
export function matchesSearch(text: string, query: string): boolean {
  return normalizeForSearch(text).includes(normalizeForSearch(query));
}
