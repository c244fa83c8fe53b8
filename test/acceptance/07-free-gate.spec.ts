import { expect, test } from '../browser/fixtures.ts';

test('opening Scan in a free alliance shows the paywall', async ({ openPhone }) => {
  const phone = await openPhone('freeLeader', '/alliance');

  await phone.getButton('Scan the member list').click();

  await expect(phone.getText('Scans come with Pro')).toBeVisible();
  await expect(phone.getButton('Choose screenshots')).toBeHidden();
});
