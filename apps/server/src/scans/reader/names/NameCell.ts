import { splitAllianceTag } from '@alliance/core/scans/allianceTag';
import { getFoldedKey } from '@alliance/core/scans/nameFolding';
import { MATCH_CONFIDENCES, type NameMatcher, type ScanRoster } from '@alliance/core/scans/nameMatcher';
import { CONFIDENCE_THRESHOLD } from '@alliance/core/scans/reading';
import { usesScript, type ForeignLanguage, type Language } from '../ocr/languages.ts';
import type { OcrEngine } from '../ocr/OcrEngine.ts';
import type { Rendering } from '../ocr/renderLine.ts';
import type { Plane } from '../pixels/components.ts';
import { INK_TEXT_HEIGHT } from '../pixels/ink.ts';
import { cropColumns, findTagEnd, getInkAspect, getStrokeWeight } from '../pixels/inkSegments.ts';
import { getExpectedAspect } from './nameWidth.ts';
import { cleanName, rankSpellings, spliceLatinEnds, type Spelling } from './spellings.ts';

export interface NameContext {
  readonly engine: OcrEngine;
  readonly roster: ScanRoster;
  /** Ignores tags, which `readTag` checks. */
  readonly matchName: NameMatcher;
}

export interface NameAttempt extends Rendering {
  /** OCR sees only the name, so a misread bracket cannot become one of its letters. */
  readonly isTagCropped?: boolean;
  /** OCR cannot return the symbols that it often prefers to the game's digits, such as `?` for 7. */
  readonly isRestricted?: boolean;
}

const PLAIN_CHARACTERS = '[] 0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz_.-';

/** Whole names measure 0.8 to 1.15 of their expected width. */
const MAX_WIDTH_RATIO = 1.18;
/** The game's Latin font measures 0.14 or more, and its fallback font for other scripts 0.12 or less. */
const MAX_THIN_STROKE_WEIGHT = 0.135;

/** The ink of one name and the spellings read from it so far. */
export class NameCell {
  readonly spellings: Spelling[] = [];
  readonly #context: NameContext;
  readonly #ink: Plane;

  constructor(context: NameContext, ink: Plane) {
    this.#context = context;
    this.#ink = ink;
  }

  get isMatched(): boolean {
    const confidences = this.#listTrustedSpellings().map(({ matchConfidence }) => matchConfidence);
    // With a similar name on the roster, one reading can be the other member's by chance.
    return confidences.length >= 2 || confidences.some((confidence) => confidence >= MATCH_CONFIDENCES.exact);
  }

  /** A spelling equals a member's name, but too little supports it. */
  get isDoubtful(): boolean {
    return !this.isMatched && this.spellings.some(({ matchConfidence }) => matchConfidence >= CONFIDENCE_THRESHOLD);
  }

  get isThin(): boolean {
    return getStrokeWeight(this.#cropTag()) <= MAX_THIN_STROKE_WEIGHT;
  }

  /** Most probable first. */
  listRankedSpellings(): Spelling[] {
    return rankSpellings(this.spellings, this.isThin);
  }

  async readEnglish(attempt: NameAttempt): Promise<void> {
    const ink = attempt.isTagCropped ? this.#cropTag() : this.#ink;
    const options = attempt.isRestricted ? { allowedCharacters: PLAIN_CHARACTERS } : {};
    const { text, confidence } = await this.#context.engine.recognizeLine(ink, attempt, options);
    this.#addSpelling(text, 'eng', confidence);
  }

  async readForeign(rendering: Rendering, language: ForeignLanguage): Promise<void> {
    const { text, confidence } = await this.#context.engine.recognizeLine(this.#cropTag(), rendering, { language });
    // Tesseract's baseline search can reject a short line of dense glyphs.
    if (text === '' && !rendering.isRaw) return this.readForeign({ ...rendering, isRaw: true }, language);
    const englishSpellings = this.spellings.filter((spelling) => spelling.language === 'eng').slice(0, 2);
    this.#addSpelling(text, language, confidence);
    if (language !== 'kor' && language !== 'ara') return;
    const name = cleanName(text);
    const splicedNames = new Set(englishSpellings.flatMap((english) => spliceLatinEnds(name, english.name, language)));
    for (const splicedName of splicedNames) {
      if (splicedName !== name) this.#addSpelling(splicedName, language, confidence);
    }
  }

  #listTrustedSpellings(): Spelling[] {
    return this.spellings.filter(
      (spelling) => spelling.matchConfidence >= CONFIDENCE_THRESHOLD && !this.#isTruncated(spelling),
    );
  }

  /** Returns the ink of the name alone, or undefined when the end of its tag was not found. */
  #findNameInk(): Plane | undefined {
    const tag = this.spellings.find((spelling) => spelling.tag !== null)?.tag ?? null;
    if (tag === null) return this.#ink;
    const tagEnd = findTagEnd(this.#ink, getExpectedAspect(`[${tag}]`) * INK_TEXT_HEIGHT);
    return tagEnd === undefined ? undefined : cropColumns(this.#ink, tagEnd);
  }

  #cropTag(): Plane {
    return this.#findNameInk() ?? this.#ink;
  }

  /** OCR can skip the end of a name, which turns a stranger into the member with the shorter name. */
  #isTruncated({ name, memberId }: Spelling): boolean {
    const key = getFoldedKey(name);
    const { members, corrections } = this.#context.roster;
    if (corrections.some(({ scannedName }) => getFoldedKey(scannedName) === key)) return false;

    const keys = this.spellings.map((spelling) => getFoldedKey(spelling.name));
    const longerCount = keys.filter((other) => other !== key && other.includes(key)).length;
    if (longerCount >= keys.filter((other) => other === key).length) return true;

    const nameInk = this.#findNameInk();
    const member = members.find(({ id }) => id === memberId);
    // The match ignores symbols, so they must not explain the width. The roster has the spaces that OCR drops.
    const letters = name.replace(/[^\p{L}\p{N} ]/gu, '').trim();
    const expectedAspect = Math.max(...[letters, member?.name ?? letters].map(getExpectedAspect));
    return nameInk !== undefined && getInkAspect(nameInk) > expectedAspect * MAX_WIDTH_RATIO;
  }

  #addSpelling(text: string, language: Language, ocrConfidence: number): void {
    const { name: rawName, tag } = splitAllianceTag(text, this.#context.roster.allianceTag);
    const name = cleanName(rawName);
    const { memberId, confidence: matchConfidence } = this.#context.matchName({
      name,
      alternativeNames: [],
      tag: null,
    });
    // The Japanese and Chinese models also read Latin letters, with other errors than the English one.
    const isUseful = language === 'eng' || memberId !== null || usesScript(name, language);
    if (name === '' || !isUseful) return;
    this.spellings.push({
      name,
      tag: language === 'eng' ? tag : null,
      language,
      ocrConfidence,
      memberId,
      matchConfidence,
    });
  }
}
