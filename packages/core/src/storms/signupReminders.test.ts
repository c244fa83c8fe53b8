import { expect, test } from 'vitest';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { emitDueSignupReminder } from './signupReminders.ts';
import { stormMatches } from './tables.ts';

/** Runs the reminder job at each of `times` and returns the number of reminders so far. */
async function countReminders(alliance: TestAlliance, matchId: string, times: string[]): Promise<number> {
  for (const time of times) {
    alliance.currentTime = time;
    await alliance.write((context) => emitDueSignupReminder(context, matchId));
  }
  return alliance.events.filter((event) => event.type === 'signupReminderDue').length;
}

test('reminds from six hours before the deadline, once', async () => {
  const alliance = new TestAlliance();
  const { id } = await alliance.addMatch();

  expect(await countReminders(alliance, id, ['2027-01-15T13:59:00.000Z'])).toBe(0);
  expect(await countReminders(alliance, id, ['2027-01-15T14:00:00.000Z', '2027-01-15T14:05:00.000Z'])).toBe(1);
});

test('does not remind after the deadline', async () => {
  const alliance = new TestAlliance();
  const { id } = await alliance.addMatch({ signupClosesAt: '2027-01-14T02:00:00.000Z' });

  expect(await countReminders(alliance, id, ['2027-01-14T02:00:00.000Z'])).toBe(0);
});

test('does not remind when sign-ups opened shortly before the deadline', async () => {
  const alliance = new TestAlliance();
  const { id } = await alliance.addMatch({ signupClosesAt: '2027-01-11T16:30:00.000Z' });

  expect(await countReminders(alliance, id, ['2027-01-11T10:30:00.000Z'])).toBe(0);
});

test('reminds again before an extended deadline', async () => {
  const alliance = new TestAlliance();
  const match = await alliance.addMatch({ signupClosesAt: '2027-01-14T02:00:00.000Z' });
  await countReminders(alliance, match.id, ['2027-01-13T20:00:00.000Z']);

  alliance.put(stormMatches, { ...match, signupClosesAt: match.startsAt });

  expect(await countReminders(alliance, match.id, ['2027-01-15T14:00:00.000Z'])).toBe(2);
});
