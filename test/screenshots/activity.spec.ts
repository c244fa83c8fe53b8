import { updateAlliance } from '@alliance/core/alliance/profileCommands';
import { renameMember, setMemberRank } from '@alliance/core/members/memberCommands';
import { expect, test } from '../browser/fixtures.ts';

test('the activity log with its filters and an entry', async ({ openPhone, demo }) => {
  const rowan = await demo.getMember('Rowan');
  await demo.leader.execute(renameMember, { memberId: rowan.id, name: 'Rowan of the Highway' });
  await demo.leader.execute(setMemberRank, { memberId: (await demo.getMember('Pim')).id, rank: 'R3' });
  await demo.leader.execute(updateAlliance, {
    name: 'Night Wolves',
    tag: 'NWLF',
    server: 1284,
    timeZone: 'Europe/London',
    isCanyonEnabled: true,
  });
  const phone = await openPhone('officer', '/activity');
  await expect(phone.getText('Kestrel made Pim R3')).toBeVisible();
  await phone.capture('activity-log');

  await phone.getText('Results').click();
  await expect(phone.getText('Kestrel made Pim R3')).toBeHidden();
  await phone.capture('activity-results');

  await phone.getButton('updated scores for').first().click();
  await expect(phone.getText('Open the match')).toBeVisible();
  await phone.capture('activity-entry');
  await phone.getButton('Close').click();

  await phone.getText('All').click();
  await phone.getButton('Filter by member').click();
  await phone.getField('Search members').fill('Highway');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Rowan of the Highway' }).click();
  await expect(phone.getText('Changes by or about Rowan of the Highway')).toBeVisible();
  await phone.capture('activity-member');

  await phone.getText('Settings').click();
  await expect(phone.getText('Nothing matches')).toBeVisible();
  await phone.capture('activity-no-match');

  await phone.getButton('Clear filters').click();
  await phone.getText('Ranks').click();
  await phone.setOffline(true);
  await expect(phone.getText('This needs a connection. You’re offline right now.')).toBeVisible();
  await phone.capture('activity-offline');
});

test('the activity log of a new alliance', async ({ openPhone }) => {
  const phone = await openPhone('freeLeader', '/activity');
  await expect(phone.getText('No changes yet')).toBeVisible();
  await phone.capture('activity-empty');
});

test('the activity log is closed to a member', async ({ openPhone }) => {
  const phone = await openPhone('member', '/activity');
  await expect(phone.getText('For officers')).toBeVisible();
  await phone.capture('activity-officers-only');
});
