import { isSummaryLabel } from './vocabulary.ts';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';

const REINTERPRETED_PATTERNS = [
  // A formula, also with full-width signs, or an error value
  /^[=+\-@＝＋－＠#]/,
  // A number, date or time: 007, 1E5, 3/4, (12), May5
  /^[$€£(.]?\d[\d .,:/%)e+-]*(?:am|pm)?$/i,
  new RegExp(String.raw`^(?:${MONTH}[ -]?\d+|\d+[ -]?${MONTH})$`, 'i'),
  /^(?:true|false)$/i,
  // What the import skips: a list marker, a rank heading, a placeholder and a code fence
  /^(?:\d{1,3}[.)]|[*•]) /,
  /^(?:r[1-5]|:?[-–—]+:?|```.*)$/i,
];

function isReinterpreted(name: string): boolean {
  const bareName = name.replace(/^'+/, '');
  return REINTERPRETED_PATTERNS.some((pattern) => pattern.test(bareName)) || isSummaryLabel(bareName);
}

/** Puts an apostrophe before a name that a spreadsheet, or the import, would not take as text. */
export function escapeName(name: string): string {
  return isReinterpreted(name) ? `'${name}` : name;
}

/** The inverse of `escapeName`. Other leading apostrophes are part of the name. */
export function unescapeName(text: string): string {
  return text.startsWith("'") && isReinterpreted(text) ? text.slice(1) : text;
}
