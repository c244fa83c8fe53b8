import type { ScanBatchStatus, ScanResult } from '@alliance/core/scans/batch';
import type { ScanKind } from '@alliance/core/scans/reading';
import type { Timestamp } from '@alliance/core/time/timestamp';
import type { ColumnType } from 'kysely';

/** `image` and `result` become null when the batch is saved or expires. */
export interface ScanBatchRow {
  allianceId: string;
  id: string;
  kind: ScanKind;
  status: ScanBatchStatus;
  /** A user id. */
  createdBy: string | null;
  /** The start of the latest attempt. */
  startedAt: Timestamp;
  image: Buffer | null;
  result: ColumnType<ScanResult | null, string | null, string | null>;
  /** The SHA-256 of the request that saved the batch. */
  saveDigest: string | null;
}
