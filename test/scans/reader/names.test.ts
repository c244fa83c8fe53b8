import { createOcrScanReader } from '@alliance/server/scans/reader/ocrScanReader';
import { afterAll, expect, test } from 'vitest';
import { drawLeaderboard, type DrawnRow } from './drawLeaderboard.ts';
import { createRoster, scanImage } from './readerFixture.ts';

const reader = createOcrScanReader();
afterAll(() => reader.close());

function createRows(names: readonly string[]): DrawnRow[] {
  return names.map((name, index) => ({ name, value: 9_000_000 - index * 123_456 }));
}

function drawNames(names: readonly string[]): Promise<Buffer> {
  return drawLeaderboard('total', createRows(names));
}

test('matches names in each script', async () => {
  const names = ['Мирон', '하늘별', 'さくら丸', '铁血战狼', '黑龍騎士', 'صقر الليل', '하늘Fox'];

  const rows = await scanImage(reader, await drawNames(names), 'total', createRoster(names));

  expect(rows.map(({ memberId }) => memberId)).toEqual(names);
});

test('spells the names of new members without a roster', async () => {
  const names = ['Kestrel', 'Шторм', '하늘별', 'さくら丸'];

  const { rows } = await reader.read(await drawNames(names), 'total');

  expect(rows.map(({ name }) => name)).toEqual(names);
});

test('matches decorated names', async () => {
  const names = ['ŘΛVEN', '🐺Tove'];

  const rows = await scanImage(reader, await drawNames(names), 'total', createRoster(names));

  expect(rows.map(({ memberId }) => memberId)).toEqual(names);
});

test('applies a correction to the next scan', async () => {
  const image = await drawNames(['ᚠᚢᚦ Ash', 'Pim']);
  const roster = createRoster(['Ashgrove', 'Pim']);
  const [firstRow] = await scanImage(reader, image, 'total', roster);
  const corrections = [{ scannedName: firstRow?.name ?? '', memberId: 'Ashgrove' }];

  const [secondRow] = await scanImage(reader, image, 'total', { ...roster, corrections });

  expect([firstRow, secondRow]).toMatchObject([{ memberId: null }, { memberId: 'Ashgrove', isFlagged: false }]);
});

test('removes the tag and keeps a name that starts like a bracket', async () => {
  const names = ['Nim42', 'JoJo', 'Ilse'];

  const rows = await scanImage(reader, await drawNames(names), 'total', createRoster([...names, 'Jo', 'lse']));

  expect(rows).toMatchObject(names.map((memberId) => ({ memberId, tag: 'WOLF' })));
});

test('leaves a stranger with a similar name unmatched', async () => {
  const rows = await scanImage(reader, await drawNames(['Crowan', 'Nim43']), 'total', createRoster(['Rowan', 'Nim42']));

  expect(rows).toMatchObject([
    { name: 'Crowan', memberId: null, suggestedMemberIds: ['Rowan'] },
    { name: 'Nim43', memberId: null, suggestedMemberIds: ['Nim42'] },
  ]);
});

test('does not trust a match to a name that is shorter than the printed one', async () => {
  const rows = await scanImage(reader, await drawNames(['Tove ⁂', 'Pim ˚˚˚']), 'total', createRoster(['Tove', 'Pim']));

  expect(rows).toMatchObject([{ isFlagged: true }, { isFlagged: true }]);
});

test.each(['vs', 'power'] as const)("does not match another alliance's player of the same name in %s", async (kind) => {
  const image = await drawLeaderboard(kind, [
    { name: 'Kestrel', value: 900_000, tag: 'BEAR' },
    { name: 'Pim', value: 800_000 },
  ]);

  expect(await scanImage(reader, image, kind, createRoster(['Kestrel', 'Pim']))).toMatchObject([
    { memberId: null, isOtherAlliance: true },
    { memberId: 'Pim', isFlagged: false },
  ]);
});
