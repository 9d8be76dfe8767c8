/** Returns `text` on one line in NFC: the form that is counted and that labels a typed clip. */
export function collapseWhitespace(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ');
}
