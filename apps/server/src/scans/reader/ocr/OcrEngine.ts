import Tesseract from 'tesseract.js';
import type { Plane } from '../pixels/components.ts';
import { LANGUAGE_GROUPS, type Language } from './languages.ts';
import { OcrWorker, type OcrText } from './OcrWorker.ts';
import { renderLine, type Rendering } from './renderLine.ts';

export interface RecognizeOptions {
  readonly language?: Language;
  readonly allowedCharacters?: string;
}

/** Recognises single lines on two English workers and one worker for each language group. They end with the process. */
export class OcrEngine {
  readonly #englishWorkers: readonly [OcrWorker, OcrWorker];
  readonly #foreignWorkers = new Map<Language, OcrWorker>();

  constructor(languageDirectory: string) {
    this.#englishWorkers = [new OcrWorker(languageDirectory), new OcrWorker(languageDirectory)];
    for (const languages of LANGUAGE_GROUPS) {
      const worker = new OcrWorker(languageDirectory);
      for (const language of languages) this.#foreignWorkers.set(language, worker);
    }
  }

  async start(): Promise<void> {
    await Promise.all(this.#englishWorkers.map((worker) => worker.load('eng')));
  }

  async recognizeLine(ink: Plane, rendering: Rendering, options: RecognizeOptions = {}): Promise<OcrText> {
    const { language = 'eng', allowedCharacters = '' } = options;
    const image = await renderLine(ink, rendering);
    return this.#selectWorker(language).recognize(image, language, {
      tessedit_pageseg_mode: rendering.isRaw ? Tesseract.PSM.RAW_LINE : Tesseract.PSM.SINGLE_LINE,
      tessedit_char_whitelist: allowedCharacters,
      tessedit_do_invert: '0',
      // Tesseract would print layout diagnostics to the process's output.
      debug_file: '/dev/null',
    });
  }

  #selectWorker(language: Language): OcrWorker {
    const [first, second] = this.#englishWorkers;
    return this.#foreignWorkers.get(language) ?? (first.pendingCount <= second.pendingCount ? first : second);
  }
}
