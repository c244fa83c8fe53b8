import { splitAllianceTag } from '@alliance/core/scans/allianceTag';
import type { NameMatcher } from '@alliance/core/scans/nameMatcher';
import { usesScript, type ForeignLanguage, type Language } from '../ocr/languages.ts';
import type { OcrEngine } from '../ocr/OcrEngine.ts';
import type { Rendering } from '../ocr/renderLine.ts';
import type { Plane } from '../pixels/components.ts';
import { cropColumns, findTagEnd } from '../pixels/inkSegments.ts';
import { cleanName, spliceLatinEnds, type Spelling } from './spellings.ts';

export interface NameContext {
  readonly engine: OcrEngine;
  readonly allianceTag: string | null;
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

/** The ink of one name and the spellings read from it so far. */
export class NameCell {
  readonly spellings: Spelling[] = [];
  readonly #context: NameContext;
  readonly #ink: Plane;

  constructor(context: NameContext, ink: Plane) {
    this.#context = context;
    this.#ink = ink;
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

  #cropTag(): Plane {
    const hasTag = this.spellings.some(({ tag }) => tag !== null);
    return hasTag ? cropColumns(this.#ink, findTagEnd(this.#ink) ?? 0) : this.#ink;
  }

  #addSpelling(text: string, language: Language, ocrConfidence: number): void {
    const { name: rawName, tag } = splitAllianceTag(text, this.#context.allianceTag);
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
