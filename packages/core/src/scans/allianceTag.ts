import { getFoldedKey } from './nameFolding.ts';

export interface TaggedName {
  readonly tag: string | null;
  readonly name: string;
}

const OPENING_BRACKET_PATTERN = /^[[({［【]/u;
const BRACKETED_PATTERN = /^.{0,2}?[[({［【]\s*([^\])}］】]{1,6}?)\s*[\])}］】]\s*(.+)$/u;
const UNOPENED_PATTERN = /^[Il1|]?([^\s\]]{2,5})\]\s*(.+)$/u;
/** The characters that OCR returns for a closing bracket. */
const MISREAD_CLOSING_PATTERN = /^[Iil1|!jJ)}]\s*(.+)$/u;
const UNCLOSED_PATTERN = /^.(\S{3,4}?)[Iil1|!jJ]\s*(.+)$/u;

/**
 * Splits `[TAG]Name`, also when OCR misread one bracket. Text without any bracket stays whole, so a name that merely
 * starts like `allianceTag` is not shortened.
 */
export function splitAllianceTag(text: string, allianceTag: string | null): TaggedName {
  const trimmedText = text.trim();
  const [, tag, name] = BRACKETED_PATTERN.exec(trimmedText) ?? UNOPENED_PATTERN.exec(trimmedText) ?? [];
  if (tag !== undefined && name !== undefined) return { tag, name };
  if (!OPENING_BRACKET_PATTERN.test(trimmedText)) return { tag: null, name: trimmedText };
  return splitUnclosedTag(trimmedText, allianceTag);
}

function splitUnclosedTag(text: string, allianceTag: string | null): TaggedName {
  if (allianceTag !== null) {
    const tag = text.slice(1, 1 + allianceTag.length);
    const remainder = text.slice(1 + allianceTag.length);
    const name = MISREAD_CLOSING_PATTERN.exec(remainder)?.[1] ?? remainder.trim();
    if (getFoldedKey(tag) === getFoldedKey(allianceTag) && name !== '') return { tag, name };
  }
  const [, tag, name] = UNCLOSED_PATTERN.exec(text) ?? [];
  return tag !== undefined && name !== undefined ? { tag, name } : { tag: null, name: text };
}
