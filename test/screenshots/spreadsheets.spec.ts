import { members, powerSnapshots } from '@alliance/core/members/tables';
import { addDays } from '@alliance/core/time/calendar';
import { writeAlliance } from '@alliance/server/sync/writeAlliance';
import { expect, test } from '../browser/fixtures.ts';
import { pasteSheet, pickSheet } from '../browser/spreadsheets.ts';
import { createWorkbook } from '../spreadsheets/workbooks.ts';

const ROSTER_TEXT = [
  'Player\tRank\tPower (M)\tTHP\tDiscord',
  'Orla\tR4\t372.4\t219,800,000\torla_w',
  'Pim\tR2\t331\t\tpim',
  'Rowen\tR3\t318.2\t201,150,000\t',
  '새벽여우\tR1\t148.3\t88,000,000\tdawnfox',
  'Tove\tR4\tn/a\t208,000,000\t',
  'Quill\tR3\t#REF!\t\t',
].join('\n');

test('import of pasted cells', async ({ openPhone }) => {
  const phone = await openPhone('leader', '/import');
  await expect(phone.getButton('Choose a file')).toBeVisible();
  await phone.capture('import-source');
  await pickSheet(phone, 'roster.xls', Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'));
  await expect(phone.getText(/isn’t a readable/)).toBeVisible();
  await phone.capture('import-refused');

  await pasteSheet(phone, ROSTER_TEXT);
  await expect(phone.getButton('Preview')).toBeEnabled();
  await phone.capture('import-columns');
  await phone.getButton('Power (M)').click();
  await phone.capture('import-column');
  await phone.getButton('Done').click();

  await phone.getButton('Preview').click();
  await expect(phone.getButton('Import 3 players')).toBeEnabled();
  await phone.capture('import-preview-problems');
  await phone.getButton('Row 6 · Tove').click();
  await phone.capture('import-cell');
  await phone.getButton('Leave blank').click();
  await phone.getButton('Rowen').click();
  await phone.capture('import-unmatched');
  await phone.getButton('This is Rowan').click();
  await phone.capture('import-preview');

  await phone.setOffline(true);
  await expect(phone.getButton('Import 5 players')).toBeDisabled();
  await phone.capture('import-offline');
  await phone.setOffline(false);
  await phone.getButton('Import 5 players').click();
  await phone.capture('import-leave-out');
  await phone.getButton('Import the rest').click();
  await expect(phone.getText('Imported')).toBeVisible();
  await phone.capture('import-done');
});

test('import of a workbook with dates and scores', async ({ openPhone }) => {
  const phone = await openPhone('officer', '/import');
  const workbook = await createWorkbook({
    Donations: [
      ['Member', '01/04/2027', '01/11/2027'],
      ['Orla', 41_200, 30_050],
      ['Pim', 28_000, 0],
    ],
    Canyon: [
      ['Rank', 'Commander', 'Total', 'Battle'],
      [1, 'Orla', 17_775_204, 9_120_455],
      [2, 'Pim', 11_208_731, 0],
    ],
  });
  await pickSheet(phone, 'tracker.xlsx', workbook);
  await expect(phone.getButton('Choose how dates are written')).toBeDisabled();
  await phone.capture('import-columns-dates');

  await phone.page.getByRole('radio', { name: 'Canyon' }).click();
  await phone.getButton('Choose an event').click();
  await phone.capture('import-events');
  await phone.getButton('Canyon Storm B').first().click();
  await phone.capture('import-columns-scores');
  await phone.getButton('Preview').click();
  await phone.getButton('Import 2 players').click();
  await expect(phone.getText('Imported')).toBeVisible();

  await phone.getButton('Import another sheet').click();
  await pasteSheet(phone, Array.from({ length: 60 }, (_name, index) => `Recruit ${index}`).join('\n'));
  await phone.getButton('Preview').click();
  await expect(phone.getText(/more than 150 active members/)).toBeVisible();
  await phone.capture('import-over-limit');
});

test('export', async ({ openPhone }) => {
  const phone = await openPhone('officer', '/export');
  await expect(phone.getButton('Export Members')).toBeEnabled();
  await phone.capture('export');
  await phone.setOffline(true);
  await expect(phone.getButton('Export Members')).toBeDisabled();
  await phone.capture('export-offline');
});

test('an export that needs several files', async ({ openPhone, demo, server }) => {
  await writeAlliance(server.context, demo.leader.allianceId, async ({ records }) => {
    for (const { id: memberId } of await records.list(members)) {
      for (let dayIndex = 0; dayIndex < 200; dayIndex += 1) {
        records.put(powerSnapshots, {
          memberId,
          date: addDays('2025-01-01', dayIndex),
          totalPower: 1e8,
          heroPower: null,
        });
      }
    }
  });
  const phone = await openPhone('officer', '/export');
  await phone.getButton('Export Power history').click();
  await expect(phone.getText('This export has 2 files')).toBeVisible();
  await phone.capture('export-parts');
});
