import * as v from 'valibot';
import { countCharacters } from './characters.ts';

type TextSchema = v.GenericSchema<string, string>;

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const UNSTORABLE_PATTERN = /[\0\p{Cs}]/gu;
/** Zero-width spaces and direction marks come along when text is copied. Joiners stay, since emoji need them. */
const INVISIBLE_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

export function normalizeLine(text: string): string {
  return text
    .replace(UNSTORABLE_PATTERN, '')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Text of any number of lines, which may be empty. */
export function createTextSchema(maxCharacterCount: number): TextSchema {
  return v.pipe(
    v.string(),
    v.transform((text) => text.replace(UNSTORABLE_PATTERN, '')),
    v.check((text) => countCharacters(text) <= maxCharacterCount, `tooLong:${maxCharacterCount}`),
  );
}

/** One trimmed line, which may be empty. */
export function createOptionalLineSchema(maxCharacterCount: number): TextSchema {
  return v.pipe(v.string(), v.transform(normalizeLine), createTextSchema(maxCharacterCount));
}

/** One trimmed line with at least one character. */
export function createLineSchema(maxCharacterCount: number): TextSchema {
  return v.pipe(createOptionalLineSchema(maxCharacterCount), v.nonEmpty('required'));
}
