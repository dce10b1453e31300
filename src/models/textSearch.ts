const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Trims `text` and collapses each inner run of white space to one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns `text` without case, accents or extra white space. Apply it to both sides of a search. */
export function normalizeForSearch(text: string): string {
  return collapseWhitespace(text).normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Tells whether `text` contains `query`, ignoring case and accents. An empty query matches. */
export function matchesSearch(text: string, query: string): boolean {
  return normalizeForSearch(text).includes(normalizeForSearch(query));
}
