import { createOcrScanReader } from '@alliance/server/scans/reader/ocrScanReader';
import sharp, { type Sharp } from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { drawLeaderboard, type DrawnRow } from './drawLeaderboard.ts';
import { drawBattleReport, drawExerciseMail, drawResultsMail } from './drawMail.ts';
import { createRoster, scanImage } from './readerFixture.ts';

const ROWS = [
  { name: 'Kestrel', value: 91_400_000 },
  { name: 'Nim42', value: 21_700_000 },
  { name: 'Orla Vane', value: 18_800_000 },
  { name: 'Pim', value: 4_500_000 },
] as const;
const roster = createRoster([...ROWS.map(({ name }) => name), 'Osric', 'Wanderer of Nor 7']);
const reader = createOcrScanReader();
afterAll(() => reader.close());

function toConfidentRows(rows: readonly DrawnRow[]): object[] {
  return rows.map(({ name, value }) => ({ memberId: name, value, isFlagged: false }));
}

describe('lists', () => {
  test.each([
    'total',
    'battle',
    'assist',
    'strategy',
    'exercise',
    'members',
    'participants',
    'power',
    'donations',
    'vs',
  ] as const)('reads a list of kind %s', async (kind) => {
    const image = await drawLeaderboard(kind, ROWS);

    expect(await scanImage(reader, image, kind, roster)).toMatchObject(toConfidentRows(ROWS));
  });

  test('separates a value from a long name that ends in a digit on the same line', async () => {
    const rows = [ROWS[0], { name: 'Wanderer of Nor 7', value: 81_450_600 }, ROWS[1]];
    const image = await drawLeaderboard('power', rows, { isSingleLine: true, firstPosition: 9 });

    expect(await scanImage(reader, image, 'power', roster)).toMatchObject(
      rows.map(({ name, value }) => ({ memberId: name, value })),
    );
  });

  test('does not read rank headings as members', async () => {
    const image = await drawLeaderboard('members', ROWS, { headings: ['Footloose', 'Night Owls'] });

    expect(await scanImage(reader, image, 'members', roster)).toMatchObject(toConfidentRows(ROWS));
  });

  test('numbers the rows and marks the pinned row, whose value is outside the order', async () => {
    const pinnedRow = { name: 'Osric', value: 95_000_000, position: 12 };
    const image = await drawLeaderboard('vs', ROWS.slice(0, 3), { firstPosition: 47, pinnedRow });

    expect(await scanImage(reader, image, 'vs', roster)).toMatchObject([
      { position: 47, isPinned: false },
      { position: 48, isPinned: false },
      { position: 49, isPinned: false },
      { position: 12, isPinned: true, memberId: 'Osric', isFlagged: false },
    ]);
  });

  test('flags a value that breaks the descending order', async () => {
    const image = await drawLeaderboard('power', [ROWS[0], { name: 'Osric', value: 2_145_600 }, ROWS[1], ROWS[2]]);

    const rows = await scanImage(reader, image, 'power', roster);

    expect(rows.map(({ isFlagged }) => isFlagged)).toEqual([false, true, false, false]);
  });

  test('flags every row when another Canyon tab is selected', async () => {
    const image = await drawLeaderboard('total', ROWS.slice(0, 2));

    expect(await scanImage(reader, image, 'battle', roster)).toMatchObject([
      { label: 'total', isFlagged: true },
      { label: 'total', isFlagged: true },
    ]);
  });

  test.each([
    ['Total Hero Power', { label: 'heroPower', isFlagged: false }],
    ['Total Power', { label: 'totalPower', isFlagged: false }],
    ['Общая мощь', { label: 'totalPower' }],
    ['Yhteisvoima', { label: null, isFlagged: true }],
  ])('labels a participant whose caption is %s', async (caption, expectedRow) => {
    const image = await drawLeaderboard('participants', [ROWS[0]], { caption });

    expect(await scanImage(reader, image, 'participants', roster)).toMatchObject([
      { value: 91_400_000, ...expectedRow },
    ]);
  });
});

describe('mails', () => {
  const mvps = [
    { category: 'Total Individual Points', name: 'Kestrel', value: 9_123_456 },
    { category: 'Battle Points', name: 'Kestrel', value: 8_123_000 },
  ];

  test.each([
    { storm: 'canyon', ownScore: 186_560, opponentScore: 239_001, result: 'loss' },
    { storm: 'desert', ownScore: 486_560, opponentScore: 0, result: 'win' },
  ] as const)('reads a $storm $result', async ({ storm, ...outcome }) => {
    const image = await drawResultsMail({ storm, ...outcome });

    expect(await reader.read(image, 'resultsMail')).toMatchObject({ outcome, rows: [] });
  });

  test('reads the MVP entries with their categories', async () => {
    const image = await drawResultsMail({ storm: 'canyon', ownScore: 286_560, opponentScore: 39_001, mvps });

    expect(await scanImage(reader, image, 'resultsMail', roster)).toMatchObject([
      { memberId: 'Kestrel', value: 9_123_456, label: 'total', isFlagged: false },
      { memberId: 'Kestrel', value: 8_123_000, label: 'battle', isFlagged: false },
    ]);
  });

  test('does not read MVP entries as a board', async () => {
    const image = await drawResultsMail({ storm: 'canyon', ownScore: 286_560, opponentScore: 39_001, mvps });

    expect(await scanImage(reader, image, 'total', roster)).toEqual([]);
  });

  test("reads the damage on the Exercise MVP's card, not the power", async () => {
    const rows = [
      { name: 'Kestrel', value: 23_360_000_000 },
      { name: 'Nim42', value: 7_060_000_000 },
    ] as const;

    expect(await scanImage(reader, await drawExerciseMail(rows), 'exercise', roster)).toMatchObject(
      toConfidentRows(rows),
    );
  });

  test.each(['resultsMail', 'total', 'vs', 'members'] as const)('finds no %s in a battle report', async (kind) => {
    expect(await reader.read(await drawBattleReport(), kind)).toMatchObject({ rows: [], outcome: null });
  });
});

describe('captures', () => {
  test.each<[string, (image: Sharp) => Sharp]>([
    ['a 75% JPEG of quality 60', (image) => image.resize(540).jpeg({ quality: 60 })],
    ['a tablet-sized WebP', (image) => image.resize(1640).webp()],
    ['a PC window', (image) => image.resize(520).extend({ left: 700, right: 700, background: '#3d5a3a' })],
    [
      'a crop without positions and avatars',
      (image) => image.extract({ left: 231, top: 190, width: 470, height: 500 }),
    ],
    ['a greyscale PNG', (image) => image.toColourspace('b-w')],
    ['a photo with an EXIF orientation', (image) => image.rotate(270).withMetadata({ orientation: 6 }).jpeg()],
  ])('reads %s', async (_, transformImage) => {
    const image = await transformImage(sharp(await drawLeaderboard('vs', ROWS))).toBuffer();

    expect(await scanImage(reader, image, 'vs', roster)).toMatchObject(toConfidentRows(ROWS));
  });

  test('flags the values that a crop cuts off', async () => {
    const board = await drawLeaderboard('vs', ROWS);
    const image = await sharp(board).extract({ left: 0, top: 0, width: 655, height: 700 }).toBuffer();

    const rows = await scanImage(reader, image, 'vs', roster);

    expect(rows.map(({ isFlagged }) => isFlagged)).toEqual([true, true, true, true]);
  });

  test("gives a row's box in pixels of the upload", async () => {
    const image = await sharp(await drawLeaderboard('vs', [ROWS[0]]))
      .resize(1440)
      .toBuffer();

    const { imageWidth, rows } = await reader.read(image, 'vs');

    expect(imageWidth).toBe(1440);
    // The name starts at (238, 224) and the value ends at x = 676, at half this size.
    expect(rows).toMatchObject([
      { box: { left: expect.closeTo(456, -1.5), top: expect.closeTo(428, -1.5), width: expect.closeTo(916, -1.5) } },
    ]);
  });
});
