import { beforeEach, expect, test } from 'vitest';
import { donations, vsRecords } from '../contributions/tables.ts';
import { removeMember } from '../members/memberCommands.ts';
import { scores, type Score } from '../scores/tables.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { removeGoal, setGoal } from './goalCommands.ts';
import { findCurrentGoal, getGoalProgress, listPastProgress, type GoalProgress } from './goalProgress.ts';
import type { GoalMetric } from './tables.ts';

const week = '2027-01-11';

let alliance: TestAlliance;
let memberId: string;

beforeEach(() => {
  alliance = new TestAlliance();
  memberId = alliance.leader.id;
});

function addScore(value: number, fields: Partial<Score> = {}): void {
  alliance.put(scores, {
    eventId: alliance.createId(),
    memberId,
    category: 'total',
    value,
    source: 'manual',
    week,
    ...fields,
  });
}

function getProgress(metric: GoalMetric = 'total', progressWeek = week): GoalProgress {
  return getGoalProgress(alliance.view, { memberId, startWeek: week, metric, target: 1000 }, progressWeek);
}

test('divides the sum of the week’s scores by the target', () => {
  addScore(400);
  addScore(280);

  expect(getProgress()).toMatchObject({ week, value: 680, percent: 68, isReached: false });
});

test('leaves out other categories, members and weeks', () => {
  addScore(1, { category: 'battle' });
  addScore(1, { memberId: alliance.addMember().id });
  addScore(1, { week: '2027-01-04' });

  expect(getProgress().value).toBeNull();
});

test('keeps a recorded zero apart from no record', () => {
  addScore(0);

  expect(getProgress().value).toBe(0);
});

test('caps progress at 100%', () => {
  addScore(2500);

  expect(getProgress()).toMatchObject({ value: 2500, percent: 100, isReached: true });
});

test('does not round up to 100% below the target', () => {
  addScore(999);

  expect(getProgress()).toMatchObject({ percent: 99, isReached: false });
});

test('counts a Sunday match under the next week when it starts on Monday in the alliance time zone', async () => {
  const match = await alliance.addMatch({ startsAt: '2027-01-18T01:00:00.000Z' });
  addScore(500, { eventId: match.id, week: match.week });

  expect([getProgress('total', week).value, getProgress('total', '2027-01-18').value]).toEqual([null, 500]);
});

test('tracks VS points', () => {
  alliance.put(vsRecords, { memberId, week, dailyPoints: [100, 200, null, null, null, null], weeklyPoints: null });

  expect(getProgress('vs').value).toBe(300);
});

test('tracks donations', () => {
  alliance.put(donations, { memberId, week, amount: 250 });

  expect(getProgress('donations').value).toBe(250);
});

test('refuses a target of zero', async () => {
  await expect(alliance.execute(setGoal, { metric: 'total', target: 0 })).rejects.toMatchObject({
    code: 'invalidInput',
  });
});

test('a past week keeps the goal that it had', async () => {
  await alliance.execute(setGoal, { metric: 'total', target: 1000 });
  addScore(1000);
  alliance.currentTime = '2027-01-18T10:00:00.000Z';

  await alliance.execute(setGoal, { metric: 'vs', target: 5000 });

  expect(listPastProgress(alliance.view, memberId, '2027-01-18', 1)).toMatchObject([
    { week, goal: { metric: 'total', target: 1000 }, isReached: true },
  ]);
});

test('lists no week before the first goal', async () => {
  await alliance.execute(setGoal, { metric: 'total', target: 1000 });

  const pastProgress = listPastProgress(alliance.view, memberId, '2027-01-25', 8);

  expect(pastProgress.map((progress) => progress.week)).toEqual(['2027-01-18', week]);
});

test('removing a goal does not bring back an earlier one', async () => {
  await alliance.execute(setGoal, { metric: 'total', target: 1000 });
  alliance.currentTime = '2027-01-18T10:00:00.000Z';
  await alliance.execute(setGoal, { metric: 'vs', target: 5000 });

  await alliance.execute(removeGoal, {});

  expect(findCurrentGoal(alliance.view, memberId)).toBeUndefined();
});

test('the next account of a roster entry does not inherit its private goal', async () => {
  const member = alliance.addMember();
  await alliance.execute(setGoal, { metric: 'total', target: 1000 }, member);

  await alliance.execute(removeMember, { memberId: member.id });

  expect(findCurrentGoal(alliance.view, member.id)).toBeUndefined();
});
