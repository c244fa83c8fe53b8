import type { ScanReading } from '@alliance/core/scans/reading';
import { OcrEngine } from './ocr/OcrEngine.ts';
import { readScan, type ScanTask } from './readScan.ts';

export interface ScanWorkerTask extends ScanTask {
  readonly languageDirectory: string;
}

let engine: OcrEngine | undefined;

/** The entry point of a pool thread. */
export default function runScanTask(task: ScanWorkerTask): Promise<ScanReading> {
  engine ??= new OcrEngine(task.languageDirectory);
  return readScan(engine, task);
}
