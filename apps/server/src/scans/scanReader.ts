import type { ScanRoster } from '@alliance/core/scans/nameMatcher';
import type { ScanKind, ScanReading } from '@alliance/core/scans/reading';

export interface ScanReadOptions {
  /** Tells the reader which names need another attempt, and in which scripts. `matchScanRows` does the matching. */
  readonly roster?: ScanRoster;
  /** Stops the work, queued or running, and makes `read` reject with `signal.reason`. */
  readonly signal?: AbortSignal;
}

export interface ScanReader {
  /**
   * Reads the list of `kind` from a PNG, JPEG or WebP `image`. An image without such a list gives no rows.
   * Rejects when `image` cannot be decoded.
   */
  read(image: Uint8Array, kind: ScanKind, options?: ScanReadOptions): Promise<ScanReading>;
  /** Releases the reader's processes. Unfinished reads reject. */
  close(): Promise<void>;
}
