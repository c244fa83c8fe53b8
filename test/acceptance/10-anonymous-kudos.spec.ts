import { kudosSenders } from '@alliance/core/kudos/tables';
import { releaseDueKudos } from '@alliance/server/kudos/kudosReleaseJob';
import { expect, test } from '../browser/fixtures.ts';
import type { Phone } from '../browser/Phone.ts';

async function sendKudosToLeader(phone: Phone, reason: string): Promise<void> {
  await phone.getButton('Send kudos').click();
  await phone.getButton('Choose a teammate').click();
  await phone.getField('Search members').fill('Kestrel');
  await phone.getButton('Kestrel').click();
  await phone.getField('Reason').fill(reason);
  await phone.getButton('Send anonymously').click();
  await expect(phone.getTab('Received')).toBeVisible();
}

test('a fourth kudos in one week is refused', async ({ openPhone, demo }) => {
  const phone = await openPhone('member', '/kudos');
  for (const reason of ['First', 'Second', 'Third']) await sendKudosToLeader(phone, reason);
  await expect(phone.getText('None left to send this week')).toBeVisible();

  await test.step('online, the form says so', async () => {
    await phone.getButton('Send kudos').click();
    await expect(phone.getText('You’ve sent your 3 kudos for this week. You get more on Monday.')).toBeVisible();
    await expect(phone.getButton('Send anonymously')).toBeDisabled();
    await phone.getButton('Back', { exact: true }).click();
  });

  await test.step('queued offline, the server refuses it and the text is kept', async () => {
    await phone.setOffline(true);
    await expect(phone.getText('Offline. Changes will sync when you’re back.')).toBeVisible();
    await sendKudosToLeader(phone, 'Fourth');
    await phone.setOffline(false);
    await phone.getButton('Review').click();
    await expect(phone.getText('Fourth')).toBeVisible();
  });

  expect(await demo.records.list(kudosSenders)).toHaveLength(3);
});

test('the R5 sees the reason of a received kudos and no sender', async ({ openPhone, server }) => {
  const sender = await openPhone('member', '/kudos');
  await sendKudosToLeader(sender, 'Talked me through my first Storm');
  await expect(sender.getText('2 left to send this week')).toBeVisible();
  await releaseDueKudos(server.context);

  const leader = await openPhone('leader');
  await leader.getButton('4 kudos').click();

  await expect(leader.getText('Talked me through my first Storm')).toBeVisible();
  await expect(leader.getText(/Pim/)).toHaveCount(0);
});
