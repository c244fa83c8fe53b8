import { expect, test } from '../browser/fixtures.ts';
import { createPendingUser } from '../support/alliances.ts';

test('the R5’s Alliance tab, join requests and settings', async ({ openPhone, server, demo }) => {
  await createPendingUser(server, demo.leader, 'Orla');
  const phone = await openPhone('leader', '/alliance');
  await expect(phone.getText('Waiting to join')).toBeVisible();
  await phone.capture('alliance-overview');
  await phone.getButton('Roster history').scrollIntoViewIfNeeded();
  await phone.capture('alliance-tools');

  await phone.getButton('Share or change the code').click();
  await phone.capture('alliance-invite-menu');
  await phone.getButton('Cancel').click();

  await phone.getButton('Orla').click();
  await expect(phone.getText(/^Orla already has an account/)).toBeVisible();
  await phone.capture('alliance-request-name-taken');
  await phone.getButton('Back').click();
  await phone.getButton('Mirek').click();
  await expect(phone.getText('Who is this?')).toBeVisible();
  await phone.capture('alliance-request');
  await phone.getButton('Back').click();

  await phone.getButton('Alliance settings').click();
  await expect(phone.getButton('Leave the alliance')).toBeDisabled();
  await phone.capture('alliance-settings');
  await phone.setOffline(true);
  await expect(phone.getText(/^Offline/)).toBeVisible();
  await phone.capture('alliance-settings-offline');
});

test('a member’s Alliance tab and Settings', async ({ openPhone }) => {
  const phone = await openPhone('member', '/alliance');
  await expect(phone.getText('Night Wolves')).toBeVisible();
  await phone.capture('alliance-overview-member');

  await phone.getButton('Alliance settings').click();
  await expect(phone.getText('Only the R5 can change these.')).toBeVisible();
  await phone.capture('alliance-settings-member');

  await phone.openLink('/settings');
  await expect(phone.getText(/^Version \d/)).toBeVisible();
  await phone.capture('settings');

  await phone.setOffline(true);
  await phone.getButton('R1 in Night Wolves').click();
  await phone.getButton('Update power').click();
  await phone.getField('Hero power').fill('205M');
  await phone.getButton('Save').click();
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.capture('members-profile-own-pending');
  await phone.getButton('Back').click();
  await phone.getButton('Sign out').click();
  await expect(phone.getText('1 change isn’t saved yet')).toBeVisible();
  await phone.capture('settings-sign-out-pending');
});

test('a new free alliance', async ({ openPhone }) => {
  const phone = await openPhone('freeLeader', '/alliance');
  await expect(phone.getText('Bring in your members')).toBeVisible();
  await phone.capture('alliance-empty');

  await phone.getButton('Roster history').click();
  await expect(phone.getText('Pro').first()).toBeVisible();
  await phone.capture('members-history-locked');
  await phone.getButton('Back').click();

  await phone.getButton('Alliance settings').click();
  await phone.getButton('Delete the alliance').click();
  await phone.capture('alliance-delete');
  await phone.getButton('Delete for good').click();
  await expect(phone.getText('Find your alliance')).toBeVisible();
});
