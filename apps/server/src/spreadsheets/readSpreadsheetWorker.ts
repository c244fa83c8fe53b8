import { parentPort, workerData } from 'node:worker_threads';
import { SpreadsheetUploadSchema } from '@alliance/core/imports/sheet';
import { Refusal } from '@alliance/core/records/refusal';
import * as v from 'valibot';
import { readSpreadsheet } from './readSpreadsheet.ts';

try {
  const sheets = await readSpreadsheet(v.parse(SpreadsheetUploadSchema, workerData));
  parentPort?.postMessage(JSON.stringify({ sheets }));
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort?.postMessage(error.toData());
}
