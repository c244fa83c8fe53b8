import * as fc from 'fast-check';
import range from 'lodash/range.js';
import { describe, expect, test } from 'vitest';
import { createScanResult } from '../testing/scanRows.ts';
import type { MatchedScanRow } from './matchScanRows.ts';
import { findRankingGaps, mergeRows } from './mergeRows.ts';

function createRankedRow(position: number, fields: Partial<MatchedScanRow> = {}): Partial<MatchedScanRow> {
  return { name: `Player${position}`, memberId: `member${position}`, position, value: 1000 - position, ...fields };
}

function mergeImages(...images: Partial<MatchedScanRow>[][]): ReturnType<typeof mergeRows> {
  return mergeRows(images.map((rows, index) => createScanResult(`batch${index}`, rows)));
}

describe('mergeRows', () => {
  test('keeps the pinned own row of 14 screenshots once', () => {
    const images = range(1, 15).map((position) => [createRankedRow(position), createRankedRow(9, { isPinned: true })]);

    expect(mergeImages(...images).map(({ position }) => position)).toEqual(range(1, 15));
  });

  test('takes the most confident reading of a repeated row', () => {
    const blurredRow = createRankedRow(4, { name: 'P1aver', memberId: null, confidence: 0.3 });

    expect(mergeImages([blurredRow], [createRankedRow(4)])).toMatchObject([{ memberId: 'member4', confidence: 0.99 }]);
  });

  test('keeps both readings when their values differ', () => {
    expect(mergeImages([createRankedRow(4)], [createRankedRow(4, { value: 7 })])).toHaveLength(2);
  });

  test('keeps two members with equal values apart', () => {
    const rows = mergeImages([createRankedRow(4, { value: 0 })], [createRankedRow(5, { value: 0, position: 4 })]);

    expect(rows).toHaveLength(2);
  });

  test('keeps a namesake from another alliance apart', () => {
    const namesake = createRankedRow(4, { memberId: null, isOtherAlliance: true });

    expect(mergeImages([createRankedRow(4)], [namesake])).toHaveLength(2);
  });

  test('gives each position once for any overlapping screenshots in any order', async () => {
    await fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1, maxLength: 12 }), (firstPositions) => {
        const images = firstPositions.map((first) => range(first, first + 7));
        const expectedPositions = [...new Set(images.flat())].sort((first, second) => first - second);

        const rows = mergeImages(...images.map((positions) => positions.map((position) => createRankedRow(position))));

        expect(rows.map(({ position }) => position)).toEqual(expectedPositions);
      }),
      { seed: 6 },
    );
  });
});

describe('findRankingGaps', () => {
  test('reports missing positions at the top and between screenshots', () => {
    const rows = mergeImages([createRankedRow(2)], [createRankedRow(6)]);

    expect(findRankingGaps(rows)).toEqual([
      { firstPosition: 1, lastPosition: 1 },
      { firstPosition: 3, lastPosition: 5 },
    ]);
  });

  test('reports no gap for a row whose misread value puts it out of order', () => {
    const rows = mergeImages([createRankedRow(1), createRankedRow(2, { value: 9 }), createRankedRow(3)]);

    expect(findRankingGaps(rows)).toEqual([]);
  });

  test('ignores a pinned row below the scanned positions', () => {
    expect(findRankingGaps(mergeImages([createRankedRow(1), createRankedRow(57, { isPinned: true })]))).toEqual([]);
  });

  test('lets a row with an unreadable position fill a gap', () => {
    const rows = mergeImages([createRankedRow(1), createRankedRow(2, { position: null }), createRankedRow(3)]);

    expect(findRankingGaps(rows)).toEqual([]);
  });
});
