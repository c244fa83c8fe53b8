import type { ScanReading } from '@alliance/core/scans/reading';
import sharp from 'sharp';
import { OcrEngine } from './ocr/OcrEngine.ts';
import { readScan, type ScanTask } from './readScan.ts';

export interface ScanWorkerTask extends ScanTask {
  readonly languageDirectory: string;
}

// No image is processed twice, so a cache would only hold memory.
sharp.cache(false);
// The Tesseract threads would keep this process alive after the server has ended.
process.on('disconnect', () => process.exit());

let engine: OcrEngine | undefined;

/** The entry point of a pool process. */
export default function runScanTask(task: ScanWorkerTask): Promise<ScanReading> {
  engine ??= new OcrEngine(task.languageDirectory);
  return readScan(engine, task);
}
