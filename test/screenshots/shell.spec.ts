import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/logins.ts';
import { expect, test } from '../browser/fixtures.ts';

test('unknown link', async ({ openPhone }) => {
  const phone = await openPhone('member', '/no-such-screen');
  await expect(phone.getText('Nothing here')).toBeVisible();
  await phone.capture('shell-not-found');
});

test('first sync, loading and then failed', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.route('**/changes?*', () => {});
  await phone.signIn(DEMO_LOGINS.member.email, DEMO_PASSWORD);
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await phone.capture('shell-first-sync');

  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.setOffline(true);
  await expect(phone.getText('Can’t reach the server')).toBeVisible();
  await phone.capture('shell-first-sync-offline');
});
