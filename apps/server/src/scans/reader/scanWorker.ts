import type { ScanReading } from '@alliance/core/scans/reading';
import { OcrEngine } from './ocr/OcrEngine.ts';
import { readScan, type ScanTask } from './readScan.ts';

const engine = new OcrEngine();

/** The entry point of a pool thread. */
export default function runScanTask(task: ScanTask): Promise<ScanReading> {
  return readScan(engine, task);
}
