import { rm } from 'node:fs/promises';
import type { ScanRoster } from '@alliance/core/scans/nameMatcher';
import type { ScanReading } from '@alliance/core/scans/reading';
import { Piscina } from 'piscina';
// On Linux, sharp must be loaded by the main thread first, or its libraries unload when a worker thread ends.
import 'sharp';
import type { ScanReader } from '../scanReader.ts';
import { createLanguageDirectory } from './ocr/languageDirectory.ts';
import type { ScanWorkerTask } from './scanWorker.ts';

export interface OcrScanReaderOptions {
  /** The number of images that are read at once. Each uses two cores and up to 600 MB. Further reads wait in order. */
  readonly concurrency?: number;
}

const EMPTY_ROSTER: ScanRoster = { allianceTag: null, members: [], corrections: [] };
const IDLE_TIMEOUT_MS = 120_000;

/** Returns the real reader. Its threads start with the first read and end after two idle minutes. */
export function createOcrScanReader({ concurrency = 1 }: OcrScanReaderOptions = {}): ScanReader {
  const pool = new Piscina<ScanWorkerTask, ScanReading>({
    filename: new URL('./scanWorker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: concurrency,
    idleTimeout: IDLE_TIMEOUT_MS,
    // A thread that blocks between tasks could not serve the messages of its Tesseract workers.
    atomics: 'disabled',
  });
  let languageDirectoryPromise: Promise<string> | undefined;
  let isClosed = false;

  return {
    async read(image, kind, { roster = EMPTY_ROSTER, signal } = {}) {
      if (isClosed) throw new Error('The scan reader is closed');
      const languageDirectory = await (languageDirectoryPromise ??= createLanguageDirectory());
      if (isClosed) throw new Error('The scan reader was closed before the read started');
      try {
        return await pool.run({ image, kind, roster, languageDirectory }, { signal: signal ?? null });
      } catch (error) {
        signal?.throwIfAborted();
        throw error;
      }
    },
    async close() {
      isClosed = true;
      await pool.destroy();
      if (languageDirectoryPromise !== undefined)
        await rm(await languageDirectoryPromise, { recursive: true, force: true });
    },
  };
}
