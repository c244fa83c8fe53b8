import { rm } from 'node:fs/promises';
import type { ScanRoster } from '@alliance/core/scans/nameMatcher';
import { ScanReadingSchema } from '@alliance/core/scans/reading';
import PQueue from 'p-queue';
import { Tinypool } from 'tinypool';
import * as v from 'valibot';
import type { ScanReader } from '../scanReader.ts';
import { createLanguageDirectory } from './ocr/languageDirectory.ts';
import type { ScanWorkerTask } from './scanWorker.ts';

export interface OcrScanReaderOptions {
  /** The number of images that are read at once. Each uses two cores and up to 500 MB. Further reads wait in order. */
  readonly concurrency?: number;
}

const EMPTY_ROSTER: ScanRoster = { allianceTag: null, members: [], corrections: [] };
const IDLE_TIMEOUT_MS = 120_000;

/** Processes rather than threads: an ended process returns all its memory, and a decoder crash spares the server. */
function createPool(concurrency: number): Tinypool {
  return new Tinypool({
    filename: new URL('./scanWorker.ts', import.meta.url).href,
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: concurrency,
    idleTimeout: IDLE_TIMEOUT_MS,
    // By default, each of a process's threads gets a large young generation and its own malloc arena: 200 MB in all.
    execArgv: ['--max-semi-space-size=4'],
    env: { MALLOC_ARENA_MAX: '2' },
  });
}

/** Returns the real reader. Its processes start with the first read and end after two idle minutes. */
export function createOcrScanReader({ concurrency = 1 }: OcrScanReaderOptions = {}): ScanReader {
  const pool = createPool(concurrency);
  // The pool's own queue stalls when an abort or a crash ends its last process, so reads wait here.
  const queue = new PQueue({ concurrency });
  const closeController = new AbortController();
  let languageDirectoryPromise: Promise<string> | undefined;

  return {
    async read(image, kind, { roster = EMPTY_ROSTER, signal: readSignal } = {}) {
      const signal = AbortSignal.any([closeController.signal, ...(readSignal ? [readSignal] : [])]);
      signal.throwIfAborted();
      const languageDirectory = await (languageDirectoryPromise ??= createLanguageDirectory());
      const task: ScanWorkerTask = { image, kind, roster, languageDirectory };
      try {
        return v.parse(ScanReadingSchema, await queue.add(() => pool.run(task, { signal }), { signal }));
      } catch (error) {
        signal.throwIfAborted();
        // An error from the pool's process arrives as a plain object.
        const message = v.is(v.object({ message: v.string() }), error) ? error.message : String(error);
        throw new Error(`Reading an image of kind ${kind} failed: ${message}`, { cause: error });
      }
    },
    async close() {
      closeController.abort(new Error('The scan reader is closed'));
      await pool.destroy();
      if (languageDirectoryPromise === undefined) return;
      await rm(await languageDirectoryPromise, { recursive: true, force: true });
    },
  };
}
