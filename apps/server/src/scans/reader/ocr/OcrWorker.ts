import Tesseract from 'tesseract.js';
import type { Language } from './languages.ts';

export interface OcrText {
  readonly text: string;
  /** Tesseract's own estimate, from 0 to 1. Wrong digits can score 0.9, so it is never a row's confidence. */
  readonly confidence: number;
}

export type OcrParameters = Partial<Tesseract.RecognizeOptions & Tesseract.WorkerParams>;

function createTesseractWorker(language: Language, languageDirectory: string): Promise<Tesseract.Worker> {
  return new Promise((resolve, reject) => {
    Tesseract.createWorker(
      language,
      Tesseract.OEM.LSTM_ONLY,
      // Without `langPath` the data is downloaded. Without `errorHandler` a failed start never settles.
      { langPath: languageDirectory, cacheMethod: 'none', errorHandler: reject },
      // Player names are not dictionary words.
      { load_system_dawg: '0', load_freq_dawg: '0' },
    ).then(resolve, reject);
  });
}

/** One Tesseract thread. It starts on first use, runs its jobs in order and switches language between them. */
export class OcrWorker {
  pendingCount = 0;
  readonly #languageDirectory: string;
  #worker: Tesseract.Worker | undefined;
  #language: Language | undefined;
  #lastJob: Promise<unknown> = Promise.resolve();

  constructor(languageDirectory: string) {
    this.#languageDirectory = languageDirectory;
  }

  async load(language: Language): Promise<void> {
    await this.#enqueueJob(language, () => Promise.resolve());
  }

  async recognize(image: Buffer, language: Language, parameters: OcrParameters): Promise<OcrText> {
    const { data } = await this.#enqueueJob(language, (worker) => worker.recognize(image, parameters));
    return { text: data.text.trim(), confidence: data.confidence / 100 };
  }

  #enqueueJob<TResult>(language: Language, job: (worker: Tesseract.Worker) => Promise<TResult>): Promise<TResult> {
    this.pendingCount++;
    const result = this.#lastJob.then(async () => job(await this.#selectLanguage(language)));
    this.#lastJob = Promise.allSettled([result]).then(() => this.pendingCount--);
    return result;
  }

  async #selectLanguage(language: Language): Promise<Tesseract.Worker> {
    if (this.#worker === undefined) this.#worker = await createTesseractWorker(language, this.#languageDirectory);
    else if (this.#language !== language) await this.#worker.reinitialize(language);
    this.#language = language;
    return this.#worker;
  }
}
