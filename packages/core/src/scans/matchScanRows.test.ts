import { expect, test } from 'vitest';
import { matchScanRows } from './matchScanRows.ts';
import type { ScanRoster } from './nameMatcher.ts';
import type { ScanRow } from './reading.ts';

const roster: ScanRoster = {
  allianceTag: 'WOLF',
  members: [{ id: 'kestrel', name: 'Nightkestrel', aliases: [] }],
  corrections: [],
};

function createRow(overrides: Partial<ScanRow>): ScanRow {
  return {
    name: 'Nightkestrel',
    alternativeNames: [],
    tag: null,
    value: 100,
    label: null,
    confidence: 0.9,
    position: null,
    isPinned: false,
    box: { left: 0, top: 0, width: 10, height: 10 },
    ...overrides,
  };
}

test('keeps the low confidence of a value when the name matches', () => {
  expect(matchScanRows([createRow({ confidence: 0.4 })], roster)).toMatchObject([
    { memberId: 'kestrel', confidence: 0.4 },
  ]);
});

test('keeps the scanned spelling', () => {
  expect(matchScanRows([createRow({ name: 'ŇightkestreI' })], roster)).toMatchObject([
    { name: 'ŇightkestreI', memberId: 'kestrel' },
  ]);
});

test('lowers the confidence of an unmatched row', () => {
  expect(matchScanRows([createRow({ name: 'Pim' })], roster)).toMatchObject([{ memberId: null, confidence: 0.3 }]);
});

test("keeps the reader's confidence of an unmatched row", () => {
  expect(matchScanRows([createRow({ name: 'Pim', confidence: 0.4 })], roster)).toMatchObject([
    { readingConfidence: 0.4 },
  ]);
});

test('gives a member to the exact row when a similar row competes', () => {
  const rows = [createRow({ name: 'Nightkestrol', value: 200 }), createRow({})];

  expect(matchScanRows(rows, roster)).toMatchObject([{ memberId: null }, { memberId: 'kestrel', confidence: 0.9 }]);
});

test('flags both rows when one member has two values', () => {
  const rows = [createRow({}), createRow({ value: 700, isPinned: true })];

  expect(matchScanRows(rows, roster)).toMatchObject([{ confidence: 0.5 }, { confidence: 0.5 }]);
});

test('accepts one member as the MVP of two categories', () => {
  const rows = [createRow({ label: 'total' }), createRow({ label: 'battle', value: 70 })];

  expect(matchScanRows(rows, roster)).toMatchObject([{ confidence: 0.9 }, { confidence: 0.9 }]);
});

test.each([
  ['Nightkestrul', true],
  ['Nightowl', false],
])('gives the unmatched name %s resemblesMember %s', (name, resemblesMember) => {
  const members = [...roster.members, { id: 'kestrol', name: 'Nightkestrol', aliases: [] }];

  expect(matchScanRows([createRow({ name })], { ...roster, members })).toMatchObject([
    { memberId: null, resemblesMember },
  ]);
});
