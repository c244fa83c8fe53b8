/** Ignores case, accents and spaces, and keeps Hangul syllables composed. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F\s]/g, '')
    .normalize('NFC')
    .toLowerCase();
}
