import { setDonations, setVsPoints } from '@alliance/core/contributions/contributionCommands';
import { vsRecords } from '@alliance/core/contributions/tables';
import { getVsTotalsByMemberId } from '@alliance/core/contributions/contributionQueries';
import { EXPORT_TABLE_NAMES, type ExportRequest, type ExportTableName } from '@alliance/core/exports/exportTables';
import type { Row } from '@alliance/core/imports/sheet';
import { getNameKey, MemberNameSchema } from '@alliance/core/members/names';
import { setPower } from '@alliance/core/members/powerCommands';
import { RANKS } from '@alliance/core/members/ranks';
import { MAX_AMOUNT } from '@alliance/core/numbers/parseAmount';
import { setMatchScores } from '@alliance/core/storms/resultCommands';
import { importRows, previewRows } from '@alliance/core/testing/importSheet';
import { TestAlliance } from '@alliance/core/testing/TestAlliance';
import { addWeeks } from '@alliance/core/time/calendar';
import { createExportFiles } from '@alliance/server/spreadsheets/createExportFiles';
import { readSpreadsheet } from '@alliance/server/spreadsheets/readSpreadsheet';
import * as fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createUpload } from './workbooks.ts';

const WEEKS = ['2027-01-04', '2027-01-11'];
const AWKWARD_NAMES = [
  '=Ace=',
  "'=Ace=",
  '+1',
  '-',
  '@me',
  '007',
  'May5',
  'Total',
  'R4',
  'Name',
  'a;b',
  '"Q", x',
  'a 5M',
  '1. a',
];

const amountArbitrary = fc.option(fc.oneof(fc.nat(999), fc.integer({ min: 0, max: MAX_AMOUNT })));
const playerArbitrary = fc.record({
  name: fc
    .oneof(
      fc.constantFrom(...AWKWARD_NAMES),
      fc.string({ maxLength: 8 }),
      fc.string({ unit: 'grapheme', maxLength: 6 }),
    )
    .filter((name) => v.is(MemberNameSchema, name))
    .map((name) => v.parse(MemberNameSchema, name)),
  rank: fc.constantFrom(...RANKS),
  status: fc.constantFrom('active', 'left'),
  weeks: fc.array(fc.array(amountArbitrary, { minLength: 6, maxLength: 6 }), { maxLength: WEEKS.length }),
});
type Player = typeof playerArbitrary extends fc.Arbitrary<infer TPlayer> ? TPlayer : never;
const playersArbitrary = fc.uniqueArray(playerArbitrary, { selector: ({ name }) => getNameKey(name), maxLength: 8 });
const delimiterArbitrary = fc.constantFrom('comma', 'semicolon');

async function createAlliance(players: readonly Player[]): Promise<TestAlliance> {
  const alliance = new TestAlliance();
  const match = await alliance.addMatch({ type: 'canyon' });
  alliance.currentTime = '2027-01-17T10:00:00.000Z';
  for (const { weeks, ...fields } of players) {
    const { id: memberId } = alliance.addMember(fields);
    for (const [weekIndex, values] of weeks.entries()) {
      const week = WEEKS[weekIndex] ?? '';
      const [total = null, hero = null, donation = null, friday = null, weekly = null, battle = null] = values;
      await alliance.execute(setPower, {
        date: week,
        entries: [
          { memberId, basis: 'total', value: total },
          { memberId, basis: 'hero', value: hero },
        ],
      });
      await alliance.execute(setDonations, { week, entries: [{ memberId, value: donation }] });
      await alliance.execute(setVsPoints, {
        week,
        entries: [
          { memberId, dayIndex: 4, value: friday },
          { memberId, dayIndex: null, value: weekly },
        ],
      });
      await alliance.execute(setMatchScores, {
        matchId: match.id,
        entries: [{ memberId, category: 'battle', value: battle }],
      });
    }
  }
  return alliance;
}

function exportText(alliance: TestAlliance, table: ExportTableName, delimiter: ExportRequest['delimiter']): string {
  return createExportFiles(alliance.view, { table, delimiter }, alliance.currentTime)[0]?.text ?? '';
}

async function readRows(text: string): Promise<readonly Row[]> {
  if (text === '') return [];
  return (await readSpreadsheet(createUpload(Buffer.from(text))))[0]?.rows ?? [];
}

test('writes a byte order mark, CRLF, a name as text, and a blank apart from zero', () => {
  const alliance = new TestAlliance();
  alliance.addMember({ name: '=Ace=', totalPower: 0 });

  expect(exportText(alliance, 'members', 'comma')).toBe(
    "\uFEFFName,Status,Rank,Total power,Hero power\r\n'=Ace=,Active,R1,0,\r\nLeader,Active,R5,,\r\n",
  );
});

test('no exported cell starts a formula', async () => {
  await fc.assert(
    fc.property(playersArbitrary, delimiterArbitrary, async (players, delimiter) => {
      const rows = await readRows(exportText(await createAlliance(players), 'members', delimiter));

      expect(rows.flat().filter((cell) => /^[=+\-@]/.test(String(cell)))).toEqual([]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test.each(EXPORT_TABLE_NAMES)('importing the %s export into its own alliance changes nothing', async (table) => {
  await fc.assert(
    fc.property(playersArbitrary, delimiterArbitrary, async (players, delimiter) => {
      const alliance = await createAlliance(players);

      const { entries, problems } = previewRows(alliance, await readRows(exportText(alliance, table, delimiter)));

      expect([...problems, ...entries.filter(({ status }) => status !== 'unchanged')]).toEqual([]);
    }),
    { seed: 2, numRuns: 40 },
  );
});

test.each(EXPORT_TABLE_NAMES)('the %s export survives an import into a new alliance', async (table) => {
  await fc.assert(
    fc.property(playersArbitrary, delimiterArbitrary, async (players, delimiter) => {
      const exportedText = exportText(await createAlliance(players), table, delimiter);
      const newAlliance = await createAlliance([]);

      await importRows(newAlliance, await readRows(exportedText));

      expect(exportText(newAlliance, table, delimiter)).toBe(exportedText);
    }),
    { seed: 3, numRuns: 40 },
  );
});

test('namesakes import back unchanged', async () => {
  const namesake = { name: 'Former member', rank: 'R1', status: 'left' } as const;
  const alliance = await createAlliance([
    { ...namesake, weeks: [[1]] },
    { ...namesake, weeks: [[2]] },
  ]);

  const { entries } = previewRows(alliance, await readRows(exportText(alliance, 'power', 'comma')));

  expect(entries.map(({ status }) => status)).toEqual(['unchanged', 'unchanged']);
});

test('a VS day that is corrected in the file changes the week’s total', async () => {
  const alliance = await createAlliance([]);
  const week = '2027-01-11';
  const memberId = alliance.leader.id;
  alliance.put(vsRecords, { memberId, week, dailyPoints: [1000, 2000, null, null, null, null], weeklyPoints: null });

  await importRows(alliance, await readRows(exportText(alliance, 'vs', 'comma').replace(',2000,', ',5000,')));

  expect(getVsTotalsByMemberId(alliance.view, week).get(memberId)).toBe(6000);
});

test('splits an export that exceeds the import’s limits into files that are within them', async () => {
  const alliance = await createAlliance([]);
  for (let memberIndex = 0; memberIndex < 100; memberIndex += 1) {
    const { id: memberId } = alliance.addMember();
    for (let weekIndex = 0; weekIndex < 70; weekIndex += 1) {
      const week = addWeeks('2027-01-04', -weekIndex);
      alliance.put(vsRecords, { memberId, week, dailyPoints: [1e6, 2e6, 3e6, 4e6, 5e6, 6e6], weeklyPoints: null });
    }
  }
  const newAlliance = await createAlliance([]);

  const files = createExportFiles(alliance.view, { table: 'vs', delimiter: 'comma' }, alliance.currentTime);
  for (const { text } of files) await importRows(newAlliance, await readRows(text));

  expect([files.length, newAlliance.view.list(vsRecords).length]).toEqual([2, 7000]);
}, 60_000);
