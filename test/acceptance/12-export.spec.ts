import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { sendKudos } from '@alliance/core/kudos/kudosCommands';
import { AccountExportSchema, type AccountExport } from '@alliance/core/personalData/schemas';
import { scores } from '@alliance/core/scores/tables';
import * as v from 'valibot';
import { getDemoUser } from '../browser/Demo.ts';
import { expect, test } from '../browser/fixtures.ts';
import type { Phone } from '../browser/Phone.ts';

async function exportData(phone: Phone): Promise<{ fileName: string; contents: AccountExport }> {
  await phone.getButton('Export my data').click();
  const downloadPromise = phone.page.waitForEvent('download');
  await phone.getButton('Export as JSON').click();
  const download = await downloadPromise;
  const text = await readFile(await download.path(), 'utf8');
  return { fileName: download.suggestedFilename(), contents: v.parse(AccountExportSchema, JSON.parse(text)) };
}

test('Export gives a JSON file that holds the user’s records', async ({ openPhone, server, demo }) => {
  const user = await getDemoUser(server, 'officer');
  const { id: receiverId } = await demo.getMember('Rowan');
  await user.execute(sendKudos, { kudosId: randomUUID(), memberId: receiverId, reason: 'Held the silo' });
  const storedScores = await demo.records.listBy(scores, 'memberId', user.memberId);
  const phone = await openPhone('officer', '/settings');

  const { fileName, contents } = await exportData(phone);

  const [alliance] = contents.alliances;
  expect(fileName).toMatch(/^my-data-2027-01-\d\d\.json$/);
  expect(contents.account.email).toBe('r4@example.com');
  expect(alliance?.records.members).toMatchObject([{ name: 'Orla', rank: 'R4' }]);
  expect(storedScores).not.toEqual([]);
  expect(alliance?.records.scores).toEqual(storedScores);
  expect(alliance?.sentKudos).toContainEqual({ week: '2027-01-11', receiverName: 'Rowan', reason: 'Held the silo' });
});

test('a pending user exports their join request', async ({ openPhone }) => {
  const phone = await openPhone('pending');
  await phone.getButton('Your account').click();

  const { contents } = await exportData(phone);

  expect(contents.alliances).toMatchObject([{ name: 'Night Wolves', records: { joinRequests: [{ name: 'Mirek' }] } }]);
});
