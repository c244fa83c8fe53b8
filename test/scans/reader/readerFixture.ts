import { matchScanRows, type MatchedScanRow } from '@alliance/core/scans/matchScanRows';
import type { ScanRoster } from '@alliance/core/scans/nameMatcher';
import { CONFIDENCE_THRESHOLD, type ScanKind } from '@alliance/core/scans/reading';
import type { ScanReader } from '@alliance/server/scans/scanReader';

export type ReviewedRow = MatchedScanRow & { readonly isFlagged: boolean };

/** Each member's id is their name. */
export function createRoster(names: readonly string[]): ScanRoster {
  return { allianceTag: 'WOLF', members: names.map((name) => ({ id: name, name, aliases: [] })), corrections: [] };
}

/** Returns the rows as a review receives them. */
export async function scanImage(
  reader: ScanReader,
  image: Buffer,
  kind: ScanKind,
  roster: ScanRoster,
): Promise<ReviewedRow[]> {
  const { rows } = await reader.read(image, kind, { roster });
  return matchScanRows(rows, roster).map((row) => ({ ...row, isFlagged: row.confidence < CONFIDENCE_THRESHOLD }));
}
