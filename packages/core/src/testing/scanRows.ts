import type { ScanResult } from '../scans/batch.ts';
import type { MatchedScanRow } from '../scans/matchScanRows.ts';
import type { ScanRow } from '../scans/reading.ts';

/** Returns a clearly read row without a tag. */
export function createScanRow(fields: Partial<ScanRow>): ScanRow {
  return {
    name: 'Kestrel',
    alternativeNames: [],
    tag: null,
    value: 1_000_000,
    label: null,
    confidence: 0.99,
    position: null,
    isPinned: false,
    box: { left: 260, top: 218, width: 300, height: 66 },
    ...fields,
  };
}

/** Returns the result of one image. A row is matched when it has a `memberId`. */
export function createScanResult(batchId: string, rows: readonly Partial<MatchedScanRow>[]): ScanResult {
  const unmatchedFields = {
    readingConfidence: 0.99,
    memberId: null,
    suggestedMemberIds: [],
    resemblesMember: false,
    isOtherAlliance: false,
  };
  return { batchId, rows: rows.map((row) => ({ ...unmatchedFields, ...createScanRow(row) })), outcome: null };
}
