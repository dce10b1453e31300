export function collapseWhitespace(name: string): string {
  return name.trim().replace(/\s+/g, ' ');
}

/** Two names with the same key name the same node. */
export function getNameKey(name: string): string {
  return collapseWhitespace(name).normalize('NFC').toLowerCase();
}
