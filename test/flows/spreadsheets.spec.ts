import { readFile } from 'node:fs/promises';
import { setDonations } from '@alliance/core/contributions/contributionCommands';
import { donations } from '@alliance/core/contributions/tables';
import { expect, test } from '../browser/fixtures.ts';
import { pasteSheet, pickSheet } from '../browser/spreadsheets.ts';

const CURRENT_WEEK = '2027-01-11';

test('a new alliance moves in from a sheet, and its export imports back unchanged', async ({ openPhone }) => {
  const phone = await openPhone('freeLeader', '/alliance');
  await phone.getButton('Paste or import a sheet').click();
  await pasteSheet(phone, 'Player\tRank\tStrength\n=Ace=\tR4\t312.4M\nWren\tR2\tn/a');
  await phone.getButton('Strength').click();
  await phone.page.getByRole('radio', { name: 'Total power' }).click();
  await phone.getButton('Done').click();
  await phone.getButton('Preview').click();
  await phone.getButton('Row 3 · Wren').click();
  await phone.getField('Cell text').fill('48,300,000');
  await phone.getButton('Use this').click();
  await phone.getButton('Import 2 players').click();
  await phone.getButton('Done').click();

  await phone.getButton('Export', { exact: true }).click();
  const download = phone.page.waitForEvent('download');
  await phone.getButton('Export Members').click();
  const file = await readFile(await (await download).path());
  expect(file.toString().split('\r\n')).toEqual([
    '\uFEFFName,Status,Rank,Total power,Hero power',
    "'=Ace=,Active,R4,312400000,",
    'Juniper,Active,R5,,',
    'Wren,Active,R2,48300000,',
    '',
  ]);

  await phone.openLink('/import');
  await pickSheet(phone, 'members.csv', file);
  await phone.getButton('Preview').click();
  await expect(phone.getButton('Nothing to change')).toBeDisabled();
});

test('an open grid does not overwrite what another officer saved', async ({ openPhone, demo }) => {
  const [acorn, basil] = [await demo.getMember('Acorn'), await demo.getMember('Basil')];
  const phone = await openPhone('officer', '/records/donations');
  await phone.setOffline(true);
  await phone.getField('Acorn').fill('31.5K');
  await demo.leader.execute(setDonations, { week: CURRENT_WEEK, entries: [{ memberId: basil.id, value: 777 }] });

  await phone.getButton('Save 1 change').click();
  await phone.setOffline(false);

  const readAmount = async (memberId: string): Promise<number | undefined> =>
    (await demo.records.get(donations, { memberId, week: CURRENT_WEEK }))?.amount;
  await expect.poll(() => readAmount(acorn.id)).toBe(31_500);
  expect(await readAmount(basil.id)).toBe(777);
});

test('edits on several VS days survive leaving the screen and are saved together', async ({ openPhone }) => {
  const phone = await openPhone('officer', '/records/vs');
  await phone.getField('Acorn').fill('8M');
  await phone.getField('Acorn').press('Enter');
  await phone.page.keyboard.type('9M');
  await phone.getTab('Mon').click();
  await phone.getField('Acorn').fill('1');
  await expect(phone.getButton('Save 3 changes')).toBeVisible();

  await phone.getButton('Back').click();
  await phone.getTab('Alliance').click();
  await phone.getButton('VS points').click();
  await phone.getButton('Save 3 changes').click();

  await expect(phone.getField('Aurora B')).toHaveValue('9,000,000');
  await phone.getTab('Mon').click();
  await expect(phone.getField('Acorn')).toHaveValue('1');
});
