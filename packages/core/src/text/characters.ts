import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counts code points, the unit of every text limit. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the longest prefix of `text` within `maxCharacterCount` that splits no emoji or combining sequence. */
export function truncateText(text: string, maxCharacterCount: number): string {
  let prefix = '';
  let characterCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    characterCount += countCharacters(grapheme);
    if (characterCount > maxCharacterCount) break;
    prefix += grapheme;
  }
  return prefix;
}

/**
 * Returns `editedText` within `maxCharacterCount`. Only the part that was inserted into `previousText` is shortened,
 * so a paste in the middle does not remove the ending.
 */
export function limitInsertion(previousText: string, editedText: string, maxCharacterCount: number): string {
  if (countCharacters(editedText) <= maxCharacterCount) return editedText;
  const previousGraphemes = [...splitGraphemes(previousText)];
  const editedGraphemes = [...splitGraphemes(editedText)];
  const prefixLength = countCommonPrefix(previousGraphemes, editedGraphemes);
  const suffixLength = countCommonPrefix(
    previousGraphemes.slice(prefixLength).reverse(),
    editedGraphemes.slice(prefixLength).reverse(),
  );
  const suffix = editedGraphemes.slice(editedGraphemes.length - suffixLength).join('');
  const textBeforeSuffix = editedText.slice(0, editedText.length - suffix.length);
  return truncateText(textBeforeSuffix, maxCharacterCount - countCharacters(suffix)) + suffix;
}

function countCommonPrefix(first: readonly string[], second: readonly string[]): number {
  const mismatchIndex = first.findIndex((grapheme, index) => grapheme !== second[index]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}
