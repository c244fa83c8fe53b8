import range from 'lodash/range.js';
import { expect, test } from 'vitest';
import { createScanResult } from '../testing/scanRows.ts';
import type { MatchedScanRow } from './matchScanRows.ts';
import { mergeRows } from './mergeRows.ts';
import type { ScanKind } from './reading.ts';
import {
  createReview,
  EMPTY_CHOICES,
  listAddableRows,
  listSuggestedMemberIds,
  type Review,
  type ReviewChoices,
} from './review.ts';

const MEMBER_IDS = range(40).map((index) => `member${index}`);

function reviewRows(rows: Partial<MatchedScanRow>[], choices?: Partial<ReviewChoices>, kind?: ScanKind): Review {
  const mergedRows = mergeRows([createScanResult('batch', rows)]);
  return createReview({ kind: kind ?? 'battle' }, mergedRows, { ...EMPTY_CHOICES, ...choices }, new Set(MEMBER_IDS));
}

test.each([
  [{ memberId: 'member0', confidence: 0.6 }, null],
  [{ memberId: 'member0', confidence: 0.59 }, 'uncertain'],
  [{ memberId: 'member0', value: null }, 'unreadableValue'],
  [{ memberId: null }, 'unmatched'],
  [{ memberId: 'removedMember' }, 'unmatched'],
])('gives the row %o the problem %s', (row, expectedProblem) => {
  expect(reviewRows([row]).rows[0]?.problem).toBe(expectedProblem);
});

test('skips a player of another alliance without a question', () => {
  const review = reviewRows([{ memberId: 'member0' }, { name: 'Vex', isOtherAlliance: true, confidence: 0.3 }]);

  expect(review).toMatchObject({ blocker: null, rows: [{ entry: { memberId: 'member0' } }, { entry: null }] });
});

test('flags both rows when the officer gives one member two values', () => {
  const decisions = { 'batch:1': { action: 'match', memberId: 'member0', value: 5 } } as const;

  const { rows } = reviewRows([{ memberId: 'member0' }, { name: 'Crowan' }], { decisions });

  expect(rows.map(({ problem }) => problem)).toEqual(['duplicate', 'duplicate']);
});

test('does not suggest a member that another row saves', () => {
  const review = reviewRows([{ memberId: 'member0' }, { name: 'Crowan', suggestedMemberIds: ['member0', 'member1'] }]);

  expect(review.rows.slice(1).flatMap((row) => listSuggestedMemberIds(review, row))).toEqual(['member1']);
});

test('blocks a review in which every row is skipped', () => {
  expect(reviewRows([{}], { decisions: { 'batch:0': { action: 'skip' } } }).blocker).toBe('empty');
});

test.each([
  [[], 'otherBoard'],
  [['earlierBatch'], 'otherBoard'],
  [['batch'], null],
])('with the batches %j confirmed, an Assist image in a Battle scan gives the blocker %s', (batchIds, blocker) => {
  const review = reviewRows([{ memberId: 'member0', label: 'assist' }], { boardConfirmedBatchIds: batchIds });

  expect(review.blocker).toBe(blocker);
});

test('blocks a participant row without a label until the basis is chosen', () => {
  expect(reviewRows([{ memberId: 'member0' }], {}, 'participants').blocker).toBe('basis');
});

test('never takes a row labelled total power as hero power', () => {
  const { rows } = reviewRows([{ memberId: 'member0', label: 'totalPower' }], { basis: 'hero' }, 'participants');

  expect(rows[0]?.basis).toBe('total');
});

test('fills the roster in list order around the roles that the officer set', () => {
  const rows = MEMBER_IDS.slice(0, 31).map((memberId) => ({ memberId }));

  const review = reviewRows(rows, { savesRoster: true, roles: { 'batch:30': 'starter' } }, 'participants');

  expect(review.rows.map(({ role }) => role)).toEqual([
    ...range(19).map(() => 'starter'),
    ...range(10).map(() => 'sub'),
    null,
    'starter',
  ]);
});

test.each([
  [{ readingConfidence: 0.6 }, 1],
  [{ readingConfidence: 0.59 }, 0],
  [{ resemblesMember: true }, 0],
])('lists the unmatched row %o as addable %i times', (row, expectedCount) => {
  expect(listAddableRows(reviewRows([{ ...row, confidence: 0.3 }], {}, 'members'))).toHaveLength(expectedCount);
});
