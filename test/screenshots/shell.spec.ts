import { expect, test } from '../browser/fixtures.ts';

test('unknown link', async ({ openPhone }) => {
  const phone = await openPhone('member', '/no-such-screen');
  await expect(phone.getText('Nothing here')).toBeVisible();
  await phone.capture('shell-not-found');
});
