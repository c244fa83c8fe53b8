import { setWithdrawal } from '@alliance/core/storms/rosterCommands';
import { getDemoUser } from '../browser/Demo.ts';
import { expect, test } from '../browser/fixtures.ts';

test('the Hub of an officer', async ({ openPhone, demo, server }) => {
  const phone = await openPhone('leader');
  await expect(phone.getButton('Vote for today’s VIP')).toBeVisible();
  await phone.capture('hub-officer');

  const member = await getDemoUser(server, 'member');
  const matchId = (await demo.getMatch('rostered')).id;
  await member.execute(setWithdrawal, { matchId, memberId: member.memberId, hasWithdrawn: true });
  await expect(phone.getButton('Pim can’t make it')).toBeVisible();
  await phone.capture('hub-withdrawal');

  await phone.getButton('You conduct the train').scrollIntoViewIfNeeded();
  await phone.capture('hub-coming-up');
});

test('the Hub of a member through the weekend', async ({ openPhone, server }) => {
  const phone = await openPhone('member');
  await expect(phone.getButton('Vote for today’s VIP')).toBeVisible();
  await phone.capture('hub-member');

  server.clock.setTime('2027-01-15T20:10:00.000Z');
  await phone.resume();
  await expect(phone.getText('Live now')).toBeVisible();
  await phone.capture('hub-live');

  server.clock.setTime('2027-01-16T10:00:00.000Z');
  await phone.resume();
  await expect(phone.getText('Conductor')).toBeVisible();
  await phone.capture('hub-train-duty');

  await phone.setOffline(true);
  await phone.getButton('Available for Canyon Storm · A').click();
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.capture('hub-offline');
  await phone.setOffline(false);

  server.clock.setTime('2027-01-19T10:00:00.000Z');
  await phone.resume();
  await expect(phone.getText('Signed up')).toBeVisible();
  await phone.capture('hub-signed-up');

  server.clock.setTime('2027-01-25T10:00:00.000Z');
  await phone.resume();
  await expect(phone.getText('Nothing needs you right now')).toBeVisible();
  await phone.capture('hub-all-clear');
});

test('the Hub of a new alliance', async ({ openPhone }) => {
  const phone = await openPhone('freeLeader');
  await expect(phone.getText('0 of 4 done')).toBeVisible();
  await phone.capture('hub-new-alliance');
});

test('the Hub of an officer with older results missing', async ({ openPhone, server }) => {
  server.clock.setTime('2027-02-01T10:00:00.000Z');
  const phone = await openPhone('leader');
  await phone.getButton('older results are missing').scrollIntoViewIfNeeded();
  await phone.capture('hub-overdue-results');
});
