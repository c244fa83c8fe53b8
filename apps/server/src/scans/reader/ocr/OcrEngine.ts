import path from 'node:path';
import { fileURLToPath } from 'node:url';
import minBy from 'lodash/minBy.js';
import Tesseract from 'tesseract.js';
import type { Plane } from '../pixels/components.ts';
import type { Language } from './languages.ts';
import { renderLine, type Rendering } from './renderLine.ts';

export interface OcrText {
  readonly text: string;
  /** Tesseract's own estimate, from 0 to 1. It ranks spellings but does not reveal wrong digits. */
  readonly confidence: number;
}

export interface RecognizeOptions {
  readonly language?: Language;
  readonly allowedCharacters?: string;
}

interface WorkerSlot {
  readonly language: Language;
  readonly worker: Promise<Tesseract.Worker>;
  pendingCount: number;
}

const ENGLISH_WORKER_COUNT = 2;
/** A worker holds one language and about 60 MB. */
const MAX_FOREIGN_WORKER_COUNT = 4;

function createWorker(language: Language): Promise<Tesseract.Worker> {
  const packageDirectory = path.dirname(fileURLToPath(import.meta.resolve(`@tesseract.js-data/${language}`)));
  return new Promise((resolve, reject) => {
    void Tesseract.createWorker(
      language,
      Tesseract.OEM.LSTM_ONLY,
      // Without `langPath` the data is downloaded. Without `errorHandler` a failed start never settles.
      { langPath: path.join(packageDirectory, '4.0.0_best_int'), cacheMethod: 'none', errorHandler: reject },
      // Player names are not dictionary words.
      { load_system_dawg: '0', load_freq_dawg: '0' },
    ).then(resolve, reject);
  });
}

/** Recognises single lines on Tesseract workers that start on first use and end with the calling thread. */
export class OcrEngine {
  /** Least recently used first. */
  #slots: WorkerSlot[] = [];

  async recognizeLine(ink: Plane, rendering: Rendering, options: RecognizeOptions = {}): Promise<OcrText> {
    const image = await renderLine(ink, rendering);
    const parameters: Partial<Tesseract.RecognizeOptions & Tesseract.WorkerParams> = {
      tessedit_pageseg_mode: rendering.isRaw ? Tesseract.PSM.RAW_LINE : Tesseract.PSM.SINGLE_LINE,
      tessedit_char_whitelist: options.allowedCharacters ?? '',
      tessedit_do_invert: '0',
      // Tesseract would print layout diagnostics to the process's output.
      debug_file: '/dev/null',
    };
    const slot = this.#acquireSlot(options.language ?? 'eng');
    try {
      const { data } = await (await slot.worker).recognize(image, parameters);
      return { text: data.text.trim(), confidence: data.confidence / 100 };
    } finally {
      slot.pendingCount--;
    }
  }

  /** Starts the English workers, so that they load while the caller analyses pixels. */
  async start(): Promise<void> {
    await Promise.all(this.#ensureSlots('eng').map(({ worker }) => worker));
  }

  #ensureSlots(language: Language): WorkerSlot[] {
    const existingSlots = this.#slots.filter((slot) => slot.language === language);
    if (existingSlots.length > 0) return existingSlots;
    const workerCount = language === 'eng' ? ENGLISH_WORKER_COUNT : 1;
    if (language !== 'eng') this.#evictForeignSlot();
    const slots = Array.from({ length: workerCount }, () => ({
      language,
      worker: createWorker(language),
      pendingCount: 0,
    }));
    this.#slots.push(...slots);
    return slots;
  }

  #acquireSlot(language: Language): WorkerSlot {
    const slot = minBy(this.#ensureSlots(language), 'pendingCount');
    if (slot === undefined) throw new Error(`No OCR worker exists for language ${language}`);
    slot.pendingCount++;
    this.#slots = [...this.#slots.filter((other) => other !== slot), slot];
    return slot;
  }

  #evictForeignSlot(): void {
    const foreignSlots = this.#slots.filter(({ language }) => language !== 'eng');
    const idleSlot = foreignSlots.find(({ pendingCount }) => pendingCount === 0);
    if (foreignSlots.length < MAX_FOREIGN_WORKER_COUNT || idleSlot === undefined) return;
    this.#slots = this.#slots.filter((slot) => slot !== idleSlot);
    // A failed start was already reported to the caller of `recognizeLine`.
    idleSlot.worker.then((worker) => worker.terminate()).catch(() => undefined);
  }
}
