import { attendanceMarks } from '@alliance/core/attendance/tables';
import { scores } from '@alliance/core/scores/tables';
import { closeMatch } from '@alliance/core/storms/resultCommands';
import { rosterSlots } from '@alliance/core/storms/tables';
import { expect, test } from '../browser/fixtures.ts';

test('an officer records a Canyon match, and a member sees the result live', async ({ openPhone, demo }) => {
  const match = await demo.getMatch('review');
  const slots = await demo.records.listBy(rosterSlots, 'matchId', match.id);
  const memberPhone = await openPhone('member', `/matches/${match.id}`);
  await expect(memberPhone.getText('Not recorded yet')).toBeVisible();
  const phone = await openPhone('officer', `/matches/${match.id}`);

  await phone.getButton('Player scores').click();
  await phone.page.getByPlaceholder('No record').first().focus();
  for (const slotIndex of slots.keys()) {
    await phone.page.keyboard.type(`${slotIndex + 1}M\n`);
  }
  // Pim plays for the other team, so only a search lists him.
  await phone.getTab('Battle').click();
  await phone.getField('Search members').fill('Pim');
  await phone.getField('Pim').fill('48,300,000');
  await phone.getButton(`Save ${slots.length + 1} scores`).click();
  await phone.page.getByRole('radio', { name: 'Win' }).click();
  await phone.getField('Our score').fill('286.560');
  await phone.getField('Their score').fill('239 665');
  await phone.getField('Opponent').fill('[ASH] Ash Legion');
  await phone.getButton('Save result and close').click();

  await expect(memberPhone.getText('286,560 – 239,665')).toBeVisible();
  await expect(memberPhone.getText('48.3M')).toBeVisible();
  expect(await demo.getMatch('review')).toMatchObject({ isClosed: true, result: 'win', opponent: '[ASH] Ash Legion' });
  expect(await demo.records.listBy(scores, 'eventId', match.id)).toHaveLength(slots.length + 1);
});

test('an unreadable score names its cell, saves nothing and survives a restart', async ({ openPhone, demo }) => {
  const match = await demo.getMatch('review');
  const phone = await openPhone('officer', `/matches/${match.id}/scores`);
  await phone.getField('Search members').fill('Pim');
  await phone.getField('Pim').fill('n/a');
  await phone.getTab('Assist').click();

  await phone.getButton('Save 1 score').click();

  await expect(phone.getText('Not saved yet. Check the number for Pim (Total).')).toBeVisible();
  await phone.waitUntilStored();
  await phone.restart();
  await expect(phone.getField('Pim')).toHaveValue('n/a');
  expect(await demo.records.listBy(scores, 'eventId', match.id)).toEqual([]);
});

test('attendance marked offline reaches the server on reconnection', async ({ openPhone, demo }) => {
  const match = await demo.getMatch('review');
  const phone = await openPhone('officer', `/matches/${match.id}/attendance`);
  await expect(phone.getButton('Mark 20 played')).toBeVisible();
  await phone.setOffline(true);

  await phone.page
    .getByRole('radio', { name: /: No-show$/ })
    .first()
    .click();
  await phone.getButton('Mark 19 played').click();
  await expect(phone.getText('No-show · Pending')).toBeVisible();
  await phone.setOffline(false);

  await expect.poll(async () => (await demo.records.listBy(attendanceMarks, 'matchId', match.id)).length).toBe(20);
});

test('reopening a match keeps its outcome in the form', async ({ openPhone, demo }) => {
  const match = await demo.getMatch('review');
  const outcome = { result: 'loss', opponent: 'Kraken', ownScore: 200_000, opponentScore: 250_000 } as const;
  await demo.leader.execute(closeMatch, { matchId: match.id, ...outcome });
  const phone = await openPhone('officer', `/matches/${match.id}`);

  await phone.getButton('Reopen').click();

  await expect(phone.page.getByRole('radio', { name: 'Loss' })).toBeChecked();
  await expect(phone.getField('Their score')).toHaveValue('250,000');
  await expect(phone.getField('Opponent')).toHaveValue('Kraken');
});
