import { randomUUID } from 'node:crypto';
import { createExercise } from '@alliance/core/exercises/exerciseCommands';
import { setMatchScores } from '@alliance/core/storms/resultCommands';
import { getDemoUser } from '../browser/Demo.ts';
import { expect, test } from '../browser/fixtures.ts';
import { addMatch, addRosterEntry } from '../support/alliances.ts';

test('a member who is present in 2 of 3 events sees 67% and one "No record"', async ({ server, openPhone }) => {
  const leader = await getDemoUser(server, 'freeLeader');
  const teammateId = await addRosterEntry(leader, 'Bramble');
  const canyonId = await addMatch(leader, { type: 'canyon', startsAt: '2027-01-21T14:00:00.000Z' });
  const desertId = await addMatch(leader, { type: 'desert', startsAt: '2027-01-22T20:00:00.000Z' });
  server.clock.setTime('2027-01-25T12:00:00.000Z');
  const ownEntry = { memberId: leader.memberId, category: 'total' } as const;
  await leader.execute(setMatchScores, { matchId: canyonId, entries: [{ ...ownEntry, value: 0 }] });
  await leader.execute(setMatchScores, { matchId: desertId, entries: [{ ...ownEntry, value: 8_204_113 }] });
  await leader.execute(createExercise, {
    exerciseId: randomUUID(),
    kind: 'marshal',
    date: '2027-01-20',
    tier: 5,
    notes: '',
    entries: [{ memberId: teammateId, category: 'damage', value: 1_500_000 }],
  });
  const phone = await openPhone('freeLeader', '/stats');

  await phone.getTab('Recap').click();

  await expect(phone.getText('18 – 24 Jan')).toBeVisible();
  await expect(phone.getText('67%')).toBeVisible();
  await expect(phone.getText('2 of 3 events recorded')).toBeVisible();
  await expect(phone.getButton(/No record/)).toHaveText(/^Marshal’s Guard/);
  await expect(phone.getButton('Canyon Storm').getByText('0', { exact: true })).toBeVisible();
  await expect(phone.getButton('Desert Storm')).toContainText('8,204,113');
});
