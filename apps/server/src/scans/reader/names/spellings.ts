import { getFoldedKey } from '@alliance/core/scans/nameFolding';
import { MATCH_CONFIDENCES, type ScannedName } from '@alliance/core/scans/nameMatcher';
import { CONFIDENCE_THRESHOLD } from '@alliance/core/scans/reading';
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

export function isMatched(spellings: readonly Spelling[]): boolean {
  const confidences = spellings.map(({ matchConfidence }) => matchConfidence);
  // With a similar name on the roster, one reading can be the other member's by chance.
  return (
    confidences.some((confidence) => confidence >= MATCH_CONFIDENCES.exact) ||
    confidences.filter((confidence) => confidence >= CONFIDENCE_THRESHOLD).length >= 2
  );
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

/** Estimates how probable `spelling` is without a roster. Every model returns confident nonsense for other scripts. */
export function getPlausibility(spelling: Spelling, spellings: readonly Spelling[]): number {
  const { name, language, ocrConfidence } = spelling;
  const key = getFoldedKey(name);
  const isRepeated = spellings.some((other) => other !== spelling && getFoldedKey(other.name) === key);
  const repeatBonus = isRepeated ? 0.2 : 0;
  const symbolPenalty = /[^\p{L}\p{N} ]/u.test(name) ? 0.2 : 0;
  if (language === 'eng') return 0.4 + ocrConfidence * 0.45 + repeatBonus - symbolPenalty;
  const characters = Array.from(name);
  const scriptShare = characters.filter((character) => usesScript(character, language)).length / characters.length;
  return ocrConfidence * (0.75 + 0.25 * scriptShare) + repeatBonus - symbolPenalty;
}

export function toScannedName(spellings: readonly Spelling[]): ScannedName {
  const rankedSpellings = sortBy(spellings, [
    ({ matchConfidence }) => -matchConfidence,
    (spelling) => -getPlausibility(spelling, spellings),
  ]);
  const [name = '', ...alternativeNames] = uniq(rankedSpellings.map((spelling) => spelling.name));
  return { name, alternativeNames, tag: rankedSpellings.find(({ tag }) => tag !== null)?.tag ?? null };
}
