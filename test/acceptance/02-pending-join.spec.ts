import { registerAccount, requestToJoin } from '../browser/accounts.ts';
import { expect, test } from '../browser/fixtures.ts';

test('a user who joins with the invite code is pending until an R4 approves', async ({ openPhone, server, demo }) => {
  const officerPhone = await openPhone('officer', '/alliance');
  await officerPhone.getButton('Copy invite code').click();
  const inviteCode = await officerPhone.readClipboard();
  const phone = await openPhone();
  await registerAccount(phone, server, 'sorrel@example.com');

  await requestToJoin(phone, inviteCode.toLowerCase(), 'Sorrel');

  await expect(phone.getText('Waiting for Night Wolves')).toBeVisible();
  await expect(phone.getText('Pending')).toBeVisible();
  await expect(phone.getTab('Events')).toBeHidden();

  await officerPhone.getButton('Sorrel').click();
  await officerPhone.getButton('Approve').click();

  await phone.getTab('Events').click();
  await expect(phone.getTab('Events')).toHaveAttribute('aria-selected', 'true');
  expect(await demo.getMember('Sorrel')).toMatchObject({ rank: 'R1', status: 'active', hasAccount: true });
});
