import { expect, test } from '../browser/fixtures.ts';
import { registerAccount } from '../browser/accounts.ts';
import type { Phone } from '../browser/Phone.ts';

async function deleteAccount(phone: Phone): Promise<void> {
  await phone.getButton('Delete account').click();
  await phone.getField('Type DELETE to confirm').fill('DELETE');
  await phone.getButton('Delete my account').click();
  await expect(phone.getText('Your account has been deleted')).toBeVisible();
}

test('a deleted member turns into "Former member" on another open phone', async ({ openPhone, demo }) => {
  const { id } = await demo.getMember('Pim');
  const officerPhone = await openPhone('officer', `/members/${id}`);
  await expect(officerPhone.getText('Pim').first()).toBeVisible();
  const phone = await openPhone('member', '/settings');

  await deleteAccount(phone);

  await expect(officerPhone.getText('Former member').first()).toBeVisible();
  await expect(officerPhone.getText(/\bPim\b/)).toHaveCount(0);
});

test('a user without an alliance deletes the account and gets an empty sign-in form', async ({ openPhone, server }) => {
  const phone = await openPhone();
  await registerAccount(phone, server, 'sorrel@example.com');
  await phone.getButton('Your account').click();

  await deleteAccount(phone);

  await expect(phone.getField('E-mail')).toHaveValue('');
});
