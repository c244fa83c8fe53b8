import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { SpreadsheetUpload } from '@alliance/core/imports/sheet';
import { Refusal, RefusalDataSchema } from '@alliance/core/records/refusal';
import { Semaphore } from 'async-mutex';
import * as v from 'valibot';

const TIMEOUT_MILLISECONDS = 20_000;
const MAX_HEAP_MEGABYTES = 256;
const MAX_WORKER_COUNT = 2;
const RESOURCE_ERROR_CODES: readonly unknown[] = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

const workerSemaphore = new Semaphore(MAX_WORKER_COUNT);

/**
 * Returns the sheets of `upload` as JSON. A worker keeps a large file from delaying other requests, and bounds the
 * memory of a small one: a value in a worksheet's last cell makes a grid of 17 billion cells.
 */
export function readSpreadsheetInWorker(upload: SpreadsheetUpload): Promise<string> {
  return workerSemaphore.runExclusive(() => runWorker(upload));
}

async function runWorker(upload: SpreadsheetUpload): Promise<string> {
  const worker = new Worker(new URL('readSpreadsheetWorker.ts', import.meta.url), {
    workerData: upload,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });
  try {
    const [message]: unknown[] = await once(worker, 'message', { signal: AbortSignal.timeout(TIMEOUT_MILLISECONDS) });
    if (typeof message === 'string') return message;
    const { code, values } = v.parse(RefusalDataSchema, message);
    throw new Refusal(code, values);
  } catch (error) {
    const isResourceError = error instanceof Error && 'code' in error && RESOURCE_ERROR_CODES.includes(error.code);
    throw isResourceError ? new Refusal('sheetTooComplex') : error;
  } finally {
    await worker.terminate();
  }
}
