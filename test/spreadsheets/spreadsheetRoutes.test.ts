import { randomUUID } from 'node:crypto';
import { setDonations, setVsPoints } from '@alliance/core/contributions/contributionCommands';
import { vsRecords } from '@alliance/core/contributions/tables';
import { importRecords } from '@alliance/core/imports/importCommands';
import type { ImportedPlayer } from '@alliance/core/imports/importInput';
import { members, powerSnapshots } from '@alliance/core/members/tables';
import { addDays } from '@alliance/core/time/calendar';
import times from 'lodash/times.js';
import { expect, test } from 'vitest';
import { createLeader, createMemberUser } from '../support/alliances.ts';
import { startFileServer } from '../support/startFileServer.ts';
import { createUpload, createWorkbook, createWorkbookFromXml } from './workbooks.ts';

const server = await startFileServer();

function createPlayer(name: string, values: ImportedPlayer['values'] = []): ImportedPlayer {
  return { memberId: randomUUID(), name, action: 'add', rank: null, aliases: [], values };
}

test('returns the cells of an uploaded workbook', async () => {
  const leader = await createLeader(server);
  const upload = createUpload(await createWorkbook({ Roster: [['Wren', 210_000_000]] }));

  const reply = await leader.request('POST', `/alliances/${leader.allianceId}/spreadsheets`, upload);

  expect(reply.body).toEqual({ sheets: [{ name: 'Roster', rows: [['Wren', 210_000_000]] }] });
});

test('states the limit that a file exceeds', async () => {
  const leader = await createLeader(server);
  const upload = createUpload(Buffer.alloc(2 * 1024 * 1024 + 1, 'a'));

  const reply = await leader.request('POST', `/alliances/${leader.allianceId}/spreadsheets`, upload);

  expect(reply.body).toEqual({ refusal: { code: 'sheetTooLarge', values: { limit: 2 } } });
});

test('refuses a workbook with a value in its last cell', async () => {
  const leader = await createLeader(server);
  const upload = createUpload(await createWorkbookFromXml('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'));

  const reply = await leader.request('POST', `/alliances/${leader.allianceId}/spreadsheets`, upload);

  expect(reply.refusalCode).toBe('sheetTooComplex');
});

test('saves an import at the limit of 40,000 values', async () => {
  const leader = await createLeader(server);
  const values = times(400, (index) => ({
    field: 'totalPower' as const,
    date: addDays('2027-01-11', -index),
    value: 999_999_999_999,
  }));

  await leader.execute(importRecords, { players: times(100, (index) => createPlayer(`Wren${index}`, values)) });

  expect((await server.getRecords(leader.allianceId).list(powerSnapshots)).length).toBe(40_000);
});

test('saves none of an import when its last value is refused', async () => {
  const leader = await createLeader(server);
  const players = [createPlayer('Wren'), createPlayer('Ivo', [{ field: 'donations', date: '2027-01-18', value: 1 }])];

  expect(await leader.send(importRecords.name, { players })).toBe('futureDate');
  expect(await server.getRecords(leader.allianceId).list(members)).toHaveLength(1);
});

test('keeps both days when two officers record one member at once', async () => {
  const leader = await createLeader(server);
  const officer = await createMemberUser(server, leader, 'Wren', 'R4');

  await Promise.all(
    [leader, officer].map((user, dayIndex) =>
      user.execute(setVsPoints, { week: '2027-01-04', entries: [{ memberId: leader.memberId, dayIndex, value: 7 }] }),
    ),
  );

  expect(await server.getRecords(leader.allianceId).list(vsRecords)).toMatchObject([
    { dailyPoints: [7, 7, null, null, null, null] },
  ]);
});

test('exports the history since a date', async () => {
  const leader = await createLeader(server);
  for (const week of ['2025-01-06', '2026-01-05']) {
    await leader.execute(setDonations, { week, entries: [{ memberId: leader.memberId, value: 900 }] });
  }
  const query = 'table=donations&delimiter=semicolon&since=2026-01-01';

  const reply = await leader.request('GET', `/alliances/${leader.allianceId}/spreadsheets?${query}`);

  expect(reply.body).toEqual({
    files: [
      {
        fileName: 'WOLF-donations-2027-01-11.csv',
        text: '\uFEFFName;Week;Donations\r\nKestrel;2026-01-05;900\r\n',
        rowCount: 1,
      },
    ],
  });
});
