import { declineJoinRequest } from '@alliance/core/alliance/joinCommands';
import { joinRequests } from '@alliance/core/alliance/tables';
import { DEMO_LOGINS } from '../../dev/demo/logins.ts';
import { NEW_PASSWORD, registerAccount, requestToJoin } from '../browser/accounts.ts';
import { expect, test } from '../browser/fixtures.ts';

test('sign-in, password reset and an expired session', async ({ openPhone, server }) => {
  const { email } = DEMO_LOGINS.member;
  const phone = await openPhone();
  await expect(phone.getField('Password')).toBeVisible();
  await phone.capture('accounts-sign-in');

  await phone.getField('E-mail').fill(email);
  await phone.getField('Password').fill('not my password');
  await phone.getButton('Show password').click();
  await phone.getButton('Sign in', { exact: true }).click();
  await expect(phone.getText('That e-mail and password don’t match.')).toBeVisible();
  await phone.capture('accounts-sign-in-refused');

  await phone.getButton('Forgot password?').click();
  await expect(phone.getText('Reset your password')).toBeVisible();
  await phone.capture('accounts-reset-password');
  await phone.getButton('Send code').click();
  await expect(phone.getText('Check your e-mail')).toBeVisible();
  await phone.getField('Code').fill(server.fakes.mailer.getCode(email));
  await phone.getField('New password').fill('too short');
  await phone.getButton('Save and sign in').click();
  await expect(phone.getText('Use at least 15 characters.')).toBeVisible();
  await phone.capture('accounts-code');
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.getButton('Save and sign in').click();
  await expect(phone.getTab('Events')).toBeVisible();

  await server.context.database.deleteFrom('sessions').execute();
  await phone.resume();
  await expect(phone.getField('E-mail')).toHaveValue(email);
  await phone.capture('accounts-session-expired');
});

test('creating and joining', async ({ openPhone, server }) => {
  const phone = await openPhone();
  await phone.getButton('Create an account').click();
  await expect(phone.getButton('Send code')).toBeVisible();
  await phone.capture('accounts-register');
  await phone.getButton('Back').click();
  await registerAccount(phone, server, 'sorrel@example.com');
  await phone.capture('accounts-welcome');

  await phone.getButton('Create an alliance').click();
  await phone.getField('Alliance name').fill('Dawn Foxes');
  await phone.capture('accounts-create-alliance');
  await phone.getButton('Create alliance').click();
  await expect(phone.getText('Enter the server number, such as 1284.')).toBeVisible();
  await phone.capture('accounts-create-alliance-invalid');
  await phone.getButton('Berlin').click();
  await expect(phone.getText('Server time')).toBeVisible();
  await phone.capture('accounts-timezones');
  await phone.getField('Search city or country').fill('sao paulo');
  await phone.getButton('São Paulo').click();
  await phone.getButton('Back').click();

  await requestToJoin(phone, 'AAAA 2222', 'Sorrel');
  await expect(phone.getText(/^No alliance has that code/)).toBeVisible();
  await phone.capture('accounts-join-refused');
});

test('a pending request that is declined', async ({ openPhone, demo }) => {
  const phone = await openPhone('pending');
  await expect(phone.getText('Waiting for Night Wolves')).toBeVisible();
  await phone.capture('accounts-pending');
  await phone.setOffline(true);
  await expect(phone.getButton('Withdraw request')).toBeDisabled();
  await phone.capture('accounts-pending-offline');
  await phone.setOffline(false);

  for (const { id } of await demo.records.list(joinRequests)) {
    await demo.leader.execute(declineJoinRequest, { joinRequestId: id });
  }
  await expect(phone.getText('Night Wolves declined your request')).toBeVisible();
  await phone.capture('accounts-declined');
});
