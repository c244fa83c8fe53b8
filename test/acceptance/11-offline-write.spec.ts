import { signups } from '@alliance/core/storms/tables';
import { expect, test } from '../browser/fixtures.ts';

test('a sign-up made offline is pending, survives a restart and syncs once back online', async ({
  openPhone,
  demo,
}) => {
  const signupKey = { matchId: (await demo.getMatch('canyonSignup')).id, memberId: (await demo.getMember('Pim')).id };
  const phone = await openPhone('member', `/matches/${signupKey.matchId}`);
  await expect(phone.getText('Can you play?')).toBeVisible();
  await phone.setOffline(true);

  await phone.getButton('Available', { exact: true }).click();
  await expect(phone.getText('Pending').first()).toBeVisible();
  await phone.restart();

  await expect(phone.getText('You’re available')).toBeVisible();
  await expect(phone.getText('Pending').first()).toBeVisible();
  expect(await demo.records.get(signups, signupKey)).toBeUndefined();

  await phone.setOffline(false);

  await expect(phone.getText('Pending')).toHaveCount(0);
  expect(await demo.records.get(signups, signupKey)).toMatchObject({ available: true });
});
