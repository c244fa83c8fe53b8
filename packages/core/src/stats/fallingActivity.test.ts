import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { donations } from '../contributions/tables.ts';
import { StatsAlliance } from '../testing/StatsAlliance.ts';
import { listActivityWeeks, listFallingMembers } from './fallingActivity.ts';

/** `amounts` holds the six baseline weeks and then the three recent ones. */
function createDonatingAlliance(amounts: readonly (number | null)[]): StatsAlliance {
  const alliance = new StatsAlliance();
  for (const [index, week] of listActivityWeeks(alliance.context).entries()) {
    const amount = amounts[index];
    if (typeof amount === 'number') alliance.put(donations, { memberId: alliance.leader.id, week, amount });
  }
  return alliance;
}

/** Holds an Exercise each week, and records Pim in the six baseline weeks only. */
function createExercisingAlliance({ hasRecentScores }: { hasRecentScores: boolean }): StatsAlliance {
  const alliance = new StatsAlliance();
  const member = alliance.addPlayer('Pim');
  for (const [index, week] of listActivityWeeks(alliance.context).entries()) {
    const exercise = alliance.putExercise(week);
    if (index < 6) alliance.putScore(exercise, member, 100);
    else if (hasRecentScores) alliance.putScore(exercise, alliance.leader, 100);
  }
  return alliance;
}

test('lists a member whose recent donations are half of the baseline', () => {
  const alliance = createDonatingAlliance([100, 100, 100, 100, 100, 100, 50, 50, 50]);

  expect(listFallingMembers(alliance.context)).toEqual([
    { member: alliance.leader, declines: [{ metric: 'donations', baselineValue: 100, recentValue: 50, ratio: -0.5 }] },
  ]);
});

test('ignores a decline of less than 35%', () => {
  expect(listFallingMembers(createDonatingAlliance([100, 100, 100, 100, 100, 100, 66, 66, 66]).context)).toEqual([]);
});

test('ignores a baseline of fewer than three records', () => {
  expect(listFallingMembers(createDonatingAlliance([100, 100, null, null, null, null, 0, 0, 0]).context)).toEqual([]);
});

test('never takes missing records for a decline', async () => {
  await fc.assert(
    fc.property(fc.array(fc.constantFrom(100, null), { minLength: 9, maxLength: 9 }), (amounts) => {
      expect(listFallingMembers(createDonatingAlliance(amounts).context)).toEqual([]);
    }),
    { seed: 9 },
  );
});

test('lists a member who stopped appearing in the results', () => {
  expect(listFallingMembers(createExercisingAlliance({ hasRecentScores: true }).context)).toMatchObject([
    { member: { name: 'Pim' }, declines: [{ metric: 'participation', ratio: -1 }] },
  ]);
});

test('ignores events for which nobody has a score', () => {
  expect(listFallingMembers(createExercisingAlliance({ hasRecentScores: false }).context)).toEqual([]);
});
