import { getFoldedKey } from '@alliance/core/scans/nameFolding';

import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { usesScript, type ForeignLanguage, type Language } from '../ocr/languages.ts';

/** One OCR result for a name, with what the matcher made of it. */
export interface Spelling {
  readonly name: string;
  readonly tag: string | null;
  readonly language: Language;
  readonly ocrConfidence: number;
  readonly memberId: string | null;
  readonly matchConfidence: number;
}

const MIN_CLEAR_CONFIDENCE = 0.8;

/** Removes the stray marks that OCR adds at both ends, and the spaces that it puts around CJK characters. */
export function cleanName(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/^[\s'‘’"“`~«.,:;_-]+|[\s'‘’"”`.,:;_]+$/g, '')
    .replace(/(?<=[\u3040-\uD7AF]) +| +(?=[\u3040-\uD7AF])/g, '');
}

/**
 * Returns `foreignName` with the characters before and after its own script taken from `englishName`, once by count
 * and once by word. The Korean and Arabic models read Latin letters as digits.
 */
export function spliceLatinEnds(foreignName: string, englishName: string, language: ForeignLanguage): string[] {
  const characters = Array.from(foreignName);
  const start = characters.findIndex((character) => usesScript(character, language));
  const end = characters.findLastIndex((character) => usesScript(character, language)) + 1;
  const suffixLength = characters.length - end;
  if (start === -1 || start + suffixLength === 0) return [];
  const core = characters.slice(start, end).join('');
  const firstWord = start === 0 ? '' : (/^\w*/.exec(englishName)?.[0] ?? '');
  const lastWord = suffixLength === 0 ? '' : (/\w*$/.exec(englishName)?.[0] ?? '');
  return [
    englishName.slice(0, start) + core + englishName.slice(englishName.length - suffixLength),
    firstWord + core + lastWord,
  ];
}

/** English OCR returns different text for each rendering of another script, so a repeat indicates Latin letters. */
export function hasRepeatedSpelling(spellings: readonly Spelling[]): boolean {
  const keys = spellings.map(({ name }) => getFoldedKey(name));
  return uniq(keys).length < keys.length;
}

/** Two confident readings agree. More attempts would only give a stranger's name the chance to become a member's. */
export function isClear(spellings: readonly Spelling[]): boolean {
  return hasRepeatedSpelling(spellings.filter(({ ocrConfidence }) => ocrConfidence >= MIN_CLEAR_CONFIDENCE));
}

/** Latin text reads as Cyrillic look-alikes: `kenmo` as `кепто`, `i` as `ї`. These letters have no Latin look-alike. */
const DISTINCT_CYRILLIC_PATTERN = /^[^іїєґ]*[жийлфцчщъыэюя][^іїєґ]*$/iu;

/** Estimates how probable `spelling` is without a roster. Every model returns confident nonsense for other scripts. */
export function getPlausibility(spelling: Spelling, spellings: readonly Spelling[], isThin: boolean): number {
  const { name, language, ocrConfidence } = spelling;
  const key = getFoldedKey(name);
  const repeatCount = spellings.filter((other) => other !== spelling && getFoldedKey(other.name) === key).length;
  const bonus = (repeatCount > 0 ? 0.2 : 0) + repeatCount * 0.01 - (/[^\p{L}\p{N} _]/u.test(name) ? 0.2 : 0);
  if (language === 'eng') return (isThin ? 0.2 : 0.45) + ocrConfidence * 0.45 + bonus;
  if (language === 'ukr' && !isThin && !DISTINCT_CYRILLIC_PATTERN.test(name)) return 0;
  const characters = Array.from(name);
  const scriptShare = characters.filter((character) => usesScript(character, language)).length / characters.length;
  return ocrConfidence * (0.75 + 0.25 * scriptShare) + bonus;
}

/** `isThin` says that the name is printed in the fallback font, and so probably not in Latin letters. */
export function rankSpellings(spellings: readonly Spelling[], isThin: boolean): Spelling[] {
  return sortBy(spellings, [
    ({ matchConfidence }) => -matchConfidence,
    (spelling) => -getPlausibility(spelling, spellings, isThin),
  ]);
}
