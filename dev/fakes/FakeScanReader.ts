import type { ScanKind, ScanOutcome, ScanReading, ScanRow } from '@alliance/core/scans/reading';
import { createScanRow } from '@alliance/core/testing/scanRows';
import type { ScanReader, ScanReadOptions } from '@alliance/server/scans/scanReader';

type Answer = () => Promise<Partial<ScanReading>>;

const FIXED_ROWS = [
  createScanRow({ name: 'Kestrel', value: 17_775_204, position: 1 }),
  createScanRow({ name: 'Orla', value: 16_902_118, position: 2 }),
];

/** Gives the queued answers in order, and fixed rows when none is queued. */
export class FakeScanReader implements ScanReader {
  /** The `kind` of every read that has started. */
  readonly readKinds: ScanKind[] = [];
  private readonly answers: Answer[] = [];

  queueRows(rows: readonly Partial<ScanRow>[]): void {
    this.answers.push(async () => ({ rows: rows.map(createScanRow) }));
  }

  queueOutcome(outcome: ScanOutcome): void {
    this.answers.push(async () => ({ rows: [], outcome }));
  }

  queueFailure(): void {
    this.answers.push(() => Promise.reject(new Error('The fake reader was told to fail')));
  }

  /** Queues a read that gives the fixed rows once the returned function is called. */
  queueBlockedRead(): () => void {
    const { promise, resolve } = Promise.withResolvers<Partial<ScanReading>>();
    this.answers.push(() => promise);
    return () => resolve({});
  }

  async read(_image: Uint8Array, kind: ScanKind, { signal }: ScanReadOptions = {}): Promise<ScanReading> {
    this.readKinds.push(kind);
    const abortion = new Promise<never>((_resolve, reject) => {
      signal?.addEventListener('abort', () => reject(signal.reason));
    });
    const answer = await Promise.race([this.answers.shift()?.(), abortion]);
    return { imageWidth: 720, imageHeight: 1280, rows: FIXED_ROWS, outcome: null, ...answer };
  }

  async close(): Promise<void> {}
}
