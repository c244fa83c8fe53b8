import { setWithdrawal } from '@alliance/core/storms/rosterCommands';
import { rosterSlots, signups } from '@alliance/core/storms/tables';
import { expect, test } from '../browser/fixtures.ts';

test('a member signs up without leaving the Hub', async ({ openPhone, demo }) => {
  const phone = await openPhone('member');
  const key = { matchId: (await demo.getMatch('canyonSignup')).id, memberId: (await demo.getMember('Pim')).id };

  await phone.getButton('Available for Canyon Storm · A').click();

  await expect(phone.getText('Signed up · Thu 15:00')).toBeVisible();
  await expect.poll(() => demo.records.get(signups, key)).toMatchObject({ available: true });
});

test('an officer replaces a withdrawn starter in one tap', async ({ openPhone, demo }) => {
  const phone = await openPhone('officer');
  const matchId = (await demo.getMatch('rostered')).id;
  await demo.leader.execute(setWithdrawal, { matchId, memberId: (await demo.getMember('Pim')).id, hasWithdrawn: true });

  await phone.getButton(/^Swap in .+ for Pim$/).click();

  await expect(phone.getButton('Pim can’t make it')).toBeHidden();
  const listPlayingStarters = async (): Promise<unknown[]> =>
    (await demo.records.listBy(rosterSlots, 'matchId', matchId)).filter(
      (slot) => slot.role === 'starter' && !slot.hasWithdrawn,
    );
  await expect.poll(listPlayingStarters).toHaveLength(20);
});

test('each item opens its source', async ({ openPhone }) => {
  const phone = await openPhone('leader');
  const urlsByItem = {
    'Vote for today’s VIP': /\/train\?date=2027-01-15$/,
    'Confirm the roster': /\/matches\/.+\?tab=roster$/,
    'Mirek wants to join': /\/join-requests\/.+$/,
    'Record the result': /\/matches\/.+\?tab=results$/,
    'Sign up by': /\/matches\/.+\?tab=signups$/,
    'Enemy Buster day': /\/shields$/,
    'You conduct the train': /\/train\?date=2027-01-17$/,
    Goal: /\/goal$/,
    '3 kudos': /\/kudos$/,
    Settings: /\/settings$/,
  };

  for (const [name, expectedUrl] of Object.entries(urlsByItem)) {
    await phone.getButton(name).click();
    await expect(phone.page).toHaveURL(expectedUrl);
    await expect(phone.getText('Nothing here')).toBeHidden();
    await phone.getButton('Back', { exact: true }).click();
  }
});
