import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import type { ScanResult } from './batch.ts';
import type { MatchedScanRow } from './matchScanRows.ts';
import { getFoldedKey } from './nameFolding.ts';

export interface SourceRow extends MatchedScanRow {
  readonly batchId: string;
  readonly rowIndex: number;
  /** Identifies the row among all images of a review. */
  readonly key: string;
  readonly foldedName: string;
}

/** One line of the game's list. Its fields are those of its most confident reading. */
export interface MergedRow extends SourceRow {
  /** The `key` of every reading of the line. */
  readonly sourceKeys: readonly string[];
}

export interface RankingGap {
  readonly firstPosition: number;
  readonly lastPosition: number;
}

/** Readings with different values never merge, because one of them is wrong or they are two players. */
function isSameLine(first: SourceRow, second: SourceRow): boolean {
  if (first.isOtherAlliance !== second.isOtherAlliance) return false;
  if (first.value !== null && second.value !== null && first.value !== second.value) return false;
  if (first.label !== null && second.label !== null && first.label !== second.label) return false;
  // Within one image only the pinned row repeats.
  if (first.batchId === second.batchId && first.isPinned === second.isPinned) return false;
  if (first.memberId !== null && second.memberId !== null) return first.memberId === second.memberId;
  if (first.foldedName !== '' && first.foldedName === second.foldedName) return true;
  return first.position !== null && first.position === second.position && first.value === second.value;
}

function mergeReadings(readings: readonly [SourceRow, ...SourceRow[]]): MergedRow {
  const legibleReadings = readings.filter(({ value }) => value !== null);
  const best = maxBy(legibleReadings, 'confidence') ?? readings[0];
  return {
    ...best,
    label: best.label ?? readings.find(({ label }) => label !== null)?.label ?? null,
    position: best.position ?? readings.find(({ position }) => position !== null)?.position ?? null,
    isPinned: readings.every(({ isPinned }) => isPinned),
    sourceKeys: readings.map(({ key }) => key),
  };
}

/** Merges the rows that overlapping images and the pinned own row repeat. The highest value comes first. */
export function mergeRows(results: readonly ScanResult[]): MergedRow[] {
  const lines: [SourceRow, ...SourceRow[]][] = [];
  for (const { batchId, rows } of results) {
    for (const [rowIndex, row] of rows.entries()) {
      const reading = { ...row, batchId, rowIndex, key: `${batchId}:${rowIndex}`, foldedName: getFoldedKey(row.name) };
      const line = lines.find((readings) => readings.every((other) => isSameLine(other, reading)));
      if (line) line.push(reading);
      else lines.push([reading]);
    }
  }
  return sortBy(lines.map(mergeReadings), [({ value }) => -(value ?? -1), 'position']);
}

/** Returns the positions that no image shows, above the last row. `rows` are in the order of `mergeRows`. */
export function findRankingGaps(rows: readonly MergedRow[]): RankingGap[] {
  const shownPositions = new Set<number>();
  let previousPosition = 0;
  let lastListedPosition = 0;
  for (const { position, isPinned } of rows) {
    // A row with an unreadable position follows the row with the next higher value.
    previousPosition = position ?? previousPosition + 1;
    shownPositions.add(previousPosition);
    // A pinned row below the scanned part of the list does not extend it.
    if (!isPinned) lastListedPosition = Math.max(lastListedPosition, previousPosition);
  }
  const positions = sortBy([...shownPositions]).filter((position) => position <= lastListedPosition);
  return positions
    .map((position, index) => ({ firstPosition: (positions[index - 1] ?? 0) + 1, lastPosition: position - 1 }))
    .filter(({ firstPosition, lastPosition }) => firstPosition <= lastPosition);
}
