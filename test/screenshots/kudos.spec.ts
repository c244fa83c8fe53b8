import { randomUUID } from 'node:crypto';
import { sendKudos } from '@alliance/core/kudos/kudosCommands';
import { expect, test } from '../browser/fixtures.ts';

test('kudos', async ({ openPhone, demo }) => {
  const phone = await openPhone('leader', '/kudos');
  await expect(phone.getText('3 left to send this week')).toBeVisible();
  await phone.capture('kudos-received');

  await phone.getTab('Recognition').click();
  await expect(phone.getText('Top').first()).toBeVisible();
  await phone.capture('kudos-board');

  await phone.getButton('Send kudos').click();
  await phone.getButton('Send anonymously').click();
  await expect(phone.getText('Choose who to thank.')).toBeVisible();
  await phone.capture('kudos-send-errors');

  await phone.getButton('Choose a teammate').click();
  await phone.getButton('Basil').click();
  await phone.getText('Had my back when I was hit').click();
  await phone.capture('kudos-send');

  const memberId = (await demo.getMember('Pim')).id;
  for (const reason of ['First', 'Second', 'Third']) {
    await demo.leader.execute(sendKudos, { kudosId: randomUUID(), memberId, reason });
  }
  await phone.openLink(`/members/${memberId}`);
  await phone.getButton('Send kudos').click();
  await expect(phone.getButton('Pim')).toBeVisible();
  await expect(phone.getButton('Send anonymously')).toBeDisabled();
  await phone.capture('kudos-limit');
});

test('kudos in a new alliance', async ({ openPhone }) => {
  const phone = await openPhone('freeLeader', '/kudos');
  await expect(phone.getText('No kudos yet')).toBeVisible();
  await phone.capture('kudos-empty');

  await phone.getTab('Recognition').click();
  await expect(phone.getText('Nothing to show yet')).toBeVisible();
  await phone.capture('kudos-board-empty');
});
