import { countCharacters, truncateText } from './characters.ts';

/** In order of preference: between paragraphs, between lines, between words. */
const SEPARATORS = ['\n\n', '\n', ' '];
const MAX_PREFIX_LENGTH = '(99/99) '.length;

/**
 * Returns `text` as one part when it is within `maxCharacterCount`.
 * Otherwise returns parts that start with `(1/2) `, `(2/2) ` and are each within the limit.
 */
export function splitIntoNumberedParts(text: string, maxCharacterCount: number): string[] {
  if (countCharacters(text) <= maxCharacterCount) return [text];
  const parts: string[] = [];
  let remainder = text;
  while (remainder !== '') {
    const part = takePart(remainder, maxCharacterCount - MAX_PREFIX_LENGTH);
    parts.push(part);
    remainder = remainder.slice(part.length).trimStart();
  }
  return parts.map((part, index) => `(${index + 1}/${parts.length}) ${part}`);
}

function takePart(text: string, maxCharacterCount: number): string {
  const prefix = truncateText(text, maxCharacterCount);
  if (prefix === '') throw new Error(`text starts with a grapheme of more than ${maxCharacterCount} code points`);
  if (prefix === text) return text;
  // A separator in the first half would leave a short part and could cost an extra announcement.
  const separatorIndex = SEPARATORS.map((separator) => prefix.lastIndexOf(separator)).find(
    (index) => index > prefix.length / 2,
  );
  return prefix.slice(0, separatorIndex);
}
