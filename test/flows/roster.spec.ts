import { setRosterRoles } from '@alliance/core/storms/rosterCommands';
import { rosterSlots } from '@alliance/core/storms/tables';
import { arrangeSignups } from '../browser/arrangeSignups.ts';
import { getDemoUser } from '../browser/Demo.ts';
import { expect, test } from '../browser/fixtures.ts';
import { addMatch } from '../support/alliances.ts';

test('dragging a starter under the Substitutes heading makes them a substitute', async ({ server, openPhone }) => {
  const leader = await getDemoUser(server, 'freeLeader');
  const slotKey = {
    matchId: await addMatch(leader, { startsAt: '2027-01-22T20:00:00.000Z' }),
    memberId: leader.memberId,
  };
  await leader.execute(setRosterRoles, {
    matchId: slotKey.matchId,
    moves: [{ memberId: leader.memberId, role: 'starter' }],
  });
  const phone = await openPhone('freeLeader', `/matches/${slotKey.matchId}?tab=roster`);
  const handle = phone.page.getByTestId('drag-Juniper');

  await handle.hover();
  const { x = 0, y = 0 } = (await handle.boundingBox()) ?? {};
  await phone.page.mouse.down();
  // The drag starts a few frames after the press, so the pointer keeps moving until the heading has made way.
  await expect(async () => {
    await phone.page.mouse.move(x + 22, y + 30);
    await phone.page.mouse.move(x + 22, y + 135, { steps: 12 });
    expect((await phone.getText('Substitutes').boundingBox())?.y).toBeLessThan(y + 40);
  }).toPass();
  await phone.page.mouse.up();

  await expect
    .poll(() => server.getRecords(leader.allianceId).get(rosterSlots, slotKey))
    .toMatchObject({ role: 'sub' });
});

test('moving a substitute into a full line-up asks whom to swap with', async ({ server, openPhone }) => {
  const matchId = await arrangeSignups(await getDemoUser(server, 'freeLeader'));
  const phone = await openPhone('freeLeader', `/matches/${matchId}/auto-assign`);

  await phone.getButton(/Player02/).click();
  await phone.getButton('Make a starter').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Player06' }).click();

  await expect(phone.getButton(/^20 Player02/)).toBeVisible();
  await expect(phone.getButton(/^21 Player06/)).toBeVisible();
});

test('an officer replaces a starter who cannot make it in one tap', async ({ openPhone, demo }) => {
  const link = `/matches/${(await demo.getMatch('rostered')).id}?tab=roster`;
  const [officerPhone, memberPhone] = [await openPhone('officer', link), await openPhone('member', link)];

  await memberPhone.getButton('Can’t make it').click();
  await memberPhone.page.getByRole('dialog').getByRole('button', { name: 'Can’t make it' }).click();
  await expect(memberPhone.getText('You can’t make it')).toBeVisible();
  await officerPhone.getButton(/^Start /).click();

  await expect(memberPhone.getText('You can’t make it')).toBeHidden();
  await expect(memberPhone.getText('20/20')).toBeVisible();
});

test('an officer enters a missing power from the proposal, which sorts again', async ({ server, openPhone }) => {
  const matchId = await arrangeSignups(await getDemoUser(server, 'freeLeader'));
  const phone = await openPhone('freeLeader', `/matches/${matchId}/auto-assign`);

  await phone.getButton(/^25 Player01/).click();
  await phone.getButton('Enter their power').click();
  await phone.getField('Hero power').fill('900M');
  await phone.getButton('Save', { exact: true }).click();

  await expect(phone.getButton(/^1 Player01/)).toBeVisible();
});

test('a proposal names the rostered members whom it would remove', async ({ server, openPhone }) => {
  const leader = await getDemoUser(server, 'freeLeader');
  const matchId = await arrangeSignups(leader);
  await leader.execute(setRosterRoles, { matchId, moves: [{ memberId: leader.memberId, role: 'starter' }] });

  const phone = await openPhone('freeLeader', `/matches/${matchId}/auto-assign`);

  await expect(phone.getText('Confirming takes Juniper off the roster.')).toBeVisible();
});
