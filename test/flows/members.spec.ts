import { formatInviteCode } from '@alliance/core/alliance/inviteCode';
import { allianceProfiles, joinRequests } from '@alliance/core/alliance/tables';
import { expect, test } from '../browser/fixtures.ts';
import { getInviteCode } from '../support/alliances.ts';

test('a member sees the new name and rank that the R5 gives them', async ({ openPhone, demo }) => {
  const path = `/members/${(await demo.getMember('Pim')).id}`;
  const memberPhone = await openPhone('member', path);
  const leaderPhone = await openPhone('leader', path);

  await leaderPhone.getButton('Edit').click();
  await leaderPhone.getField('In-game name').fill('PimPrime');
  await leaderPhone.getTab('R4').click();
  await leaderPhone.getButton('Save').click();

  await expect(memberPhone.getText('PimPrime')).toBeVisible();
  await expect(memberPhone.getText('Officer notes')).toBeVisible();
});

test('an officer’s note appears on the profile', async ({ openPhone, demo }) => {
  const phone = await openPhone('officer', `/members/${(await demo.getMember('Pim')).id}`);

  await phone.getButton('Add a note').click();
  await phone.getField('Note').fill('<b>Works nights</b>');
  await phone.getButton('Save').click();

  await expect(phone.getText('Orla · Today')).toBeVisible();
  await expect(phone.getText('<b>Works nights</b>')).toBeVisible();
});

test('a removed member loses access at once', async ({ openPhone, demo }) => {
  const memberPhone = await openPhone('member');
  const officerPhone = await openPhone('officer', `/members/${(await demo.getMember('Pim')).id}`);

  await officerPhone.getButton('More actions').click();
  await officerPhone.getButton('Remove from alliance').click();
  await officerPhone.getButton('Remove', { exact: true }).click();

  await expect(memberPhone.getText('Find your alliance')).toBeVisible();
  await expect(officerPhone.getButton('Bring back')).toBeVisible();
});

test('a member leaves the alliance', async ({ openPhone, demo }) => {
  const phone = await openPhone('member', '/alliance-settings');

  await phone.getButton('Leave the alliance').click();
  await phone.getButton('Leave', { exact: true }).click();

  await expect(phone.getText('Find your alliance')).toBeVisible();
  expect((await demo.getMember('Pim')).status).toBe('left');
});

test('a pending user withdraws the request', async ({ openPhone, demo }) => {
  const phone = await openPhone('pending');

  await phone.getButton('Withdraw request').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Withdraw request' }).click();

  await expect(phone.getText('Find your alliance')).toBeVisible();
  expect(await demo.records.list(joinRequests)).toEqual([]);
});

test('an officer replaces the invite code', async ({ openPhone, server, demo }) => {
  const readCode = async (): Promise<string> => formatInviteCode(await getInviteCode(server, demo.leader.allianceId));
  const previousCode = await readCode();
  const phone = await openPhone('officer', '/alliance');

  await phone.getButton('Share or change the code').click();
  await phone.getButton('Get a new code').click();
  await phone.getButton('Get a new code', { exact: true }).click();

  await expect.poll(readCode).not.toBe(previousCode);
  await expect(phone.getText(await readCode())).toBeVisible();
});

test('the R5 changes the tag and turns Canyon Storm off', async ({ openPhone, demo }) => {
  const phone = await openPhone('leader', '/alliance');

  await phone.getButton('Alliance settings').click();
  await phone.getField('Tag').fill('[HOWL]');
  await phone.page.getByRole('switch', { name: 'Canyon Storm' }).click();
  await phone.getButton('Save').click();

  await expect(phone.getText('[HOWL] Night Wolves')).toBeVisible();
  expect(await demo.records.get(allianceProfiles, {})).toMatchObject({ tag: 'HOWL', isCanyonEnabled: false });
});
