import { members } from '@alliance/core/members/tables';
import { rosterSlots } from '@alliance/core/storms/tables';
import { arrangeSignups } from '../browser/arrangeSignups.ts';
import { getDemoUser } from '../browser/Demo.ts';
import { expect, test } from '../browser/fixtures.ts';

test('auto-assign proposes 20 starters and 5 substitutes, and applies them only on confirm', async ({
  server,
  openPhone,
}) => {
  const leader = await getDemoUser(server, 'freeLeader');
  const records = server.getRecords(leader.allianceId);
  const matchId = await arrangeSignups(leader);
  const phone = await openPhone('freeLeader', `/matches/${matchId}`);

  await phone.getButton('Auto-assign').click();
  await phone.getTab('Hero power').click();

  await expect(phone.getText('20/20')).toBeVisible();
  await expect(phone.getText('5/10')).toBeVisible();
  await expect(phone.getButton(/^1 Player25/)).toBeVisible();
  await expect(phone.getButton(/^25 Player01.*No power$/)).toBeVisible();
  expect(await records.list(rosterSlots)).toEqual([]);

  await phone.getButton('Confirm roster').click();

  await expect.poll(() => records.list(rosterSlots)).toHaveLength(25);
  const substituteIds = (await records.list(rosterSlots))
    .filter(({ role }) => role === 'sub')
    .map(({ memberId }) => memberId);
  const substitutes = (await records.list(members)).filter(({ id }) => substituteIds.includes(id));
  expect(substitutes.map(({ name }) => name).sort()).toEqual([
    'Player01',
    'Player02',
    'Player03',
    'Player04',
    'Player05',
  ]);
});
