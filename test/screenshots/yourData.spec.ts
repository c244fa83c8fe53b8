import { createSession } from '@alliance/server/auth/sessions';
import { DEMO_PASSWORD } from '../../dev/demo/logins.ts';
import { NEW_PASSWORD } from '../browser/accounts.ts';
import { getDemoUser } from '../browser/Demo.ts';
import { expect, test } from '../browser/fixtures.ts';

test('password and devices', async ({ openPhone, server }) => {
  const { id: userId } = await getDemoUser(server, 'member');
  await createSession(server.context, userId, 'Pixel 9 Pro');
  await createSession(server.context, userId, 'iPad');
  const phone = await openPhone('member', '/settings');
  await phone.getButton('Sign out').scrollIntoViewIfNeeded();
  await phone.capture('your-data-settings');

  await phone.getButton('Signed-in devices').click();
  await expect(phone.getText('Pixel 9 Pro')).toBeVisible();
  await phone.capture('your-data-devices');
  await phone.getButton('Sign out Pixel 9 Pro').click();
  await expect(phone.getText('Sign out Pixel 9 Pro?')).toBeVisible();
  await phone.capture('your-data-devices-sign-out');
  await phone.getButton('Sign out', { exact: true }).click();
  await expect(phone.getText('iPad')).toBeVisible();
  await expect(phone.getText('Pixel 9 Pro')).toBeHidden();
  await phone.getButton('Back').click();

  await phone.getButton('Change password').click();
  await phone.getField('Current password').fill('not my password');
  await phone.getField('New password').fill('too short');
  await phone.getButton('Save password').click();
  await expect(phone.getText('Use at least 15 characters.')).toBeVisible();
  await phone.capture('your-data-password-invalid');
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.getButton('Save password').click();
  await expect(phone.getText('That isn’t your current password.')).toBeVisible();
  await phone.capture('your-data-password-refused');
  await phone.getField('Current password').fill(DEMO_PASSWORD);
  await phone.getButton('Save password').click();
  await expect(phone.getText('Password changed')).toBeVisible();
  await expect(phone.getText('Password changed')).toBeHidden();

  await phone.setOffline(true);
  await phone.getButton('Signed-in devices').click();
  await expect(phone.getText('Couldn’t load your devices')).toBeVisible();
  await phone.capture('your-data-devices-offline');
  await phone.setOffline(false);
  await phone.getButton('Try again').click();
  await expect(phone.getText('You aren’t signed in anywhere else.')).toBeVisible();
  await phone.capture('your-data-devices-single');
});

test('export and deletion', async ({ openPhone }) => {
  const phone = await openPhone('member', '/account/delete');
  await phone.getField('Type DELETE to confirm').fill('delete');
  await expect(phone.getButton('Delete my account')).toBeDisabled();
  await phone.getField('Type DELETE to confirm').clear();
  await phone.capture('your-data-delete');

  await phone.getButton('Export my data first').click();
  await expect(phone.getButton('Export as JSON')).toBeEnabled();
  await phone.capture('your-data-export');
  await phone.setOffline(true);
  await expect(phone.getButton('Export as JSON')).toBeDisabled();
  await phone.capture('your-data-export-offline');
  await phone.getButton('Back').click();
  await phone.getField('Type DELETE to confirm').fill('DELETE');
  await expect(phone.getButton('Delete my account')).toBeDisabled();
  await phone.capture('your-data-delete-offline');

  await phone.setOffline(false);
  await phone.getButton('Delete my account').click();
  await expect(phone.getText('Your account has been deleted')).toBeVisible();
  await phone.capture('your-data-deleted');
});

test('the last R5 among other accounts', async ({ openPhone }) => {
  const phone = await openPhone('leader', '/settings');
  await phone.getButton('Delete account').click();
  await expect(phone.getText('Hand over first')).toBeVisible();
  await phone.capture('your-data-delete-promote-first');
  await phone.getButton('Open the member list').click();
  await expect(phone.getTab('Alliance')).toHaveAttribute('aria-selected', 'true');
});

test('the only account of an alliance', async ({ openPhone }) => {
  const phone = await openPhone('freeLeader', '/account/delete');
  await phone.getField('Type DELETE to confirm').fill('DELETE');
  await phone.capture('your-data-delete-with-alliance');
  await phone.getButton('Delete account and alliance').click();
  await expect(phone.getText('Your account has been deleted')).toBeVisible();
});

test('a pending user', async ({ openPhone }) => {
  const phone = await openPhone('pending');
  await phone.getButton('Your account').click();
  await expect(phone.getButton('Delete account')).toBeVisible();
  await phone.capture('your-data-account');

  await phone.getButton('Delete account').click();
  await phone.getField('Type DELETE to confirm').fill('DELETE');
  await phone.setOffline(true);
  await phone.getButton('Delete my account').click();
  await expect(phone.getText('You’re offline. Try again when you have a connection.')).toBeVisible();
  await phone.capture('your-data-delete-failed');
});
