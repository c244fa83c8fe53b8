import range from 'lodash/range.js';
import { beforeEach, expect, test } from 'vitest';
import { removeMember } from '../members/memberCommands.ts';
import { setBriefing } from '../storms/matchCommands.ts';
import { setRosterRoles } from '../storms/rosterCommands.ts';
import { setAvailability } from '../storms/signupCommands.ts';
import { PlannedMatch } from '../testing/PlannedMatch.ts';
import { setBuildingLabel, setFaction } from './planCommands.ts';
import { chooseSuccessor, reviewSavedPlan, type ReuseReview, type SuccessorChoices } from './reuse.ts';
import { applySavedPlan, savePlan } from './savedPlanCommands.ts';
import { savedPlans, type SavedPlan } from './tables.ts';

/** P1 to P6 start in `previous`, whose plan is saved. */
let previous: PlannedMatch;
let next: PlannedMatch;
let plan: SavedPlan;

async function saveMatchPlan({ alliance, matchId }: PlannedMatch): Promise<SavedPlan> {
  const planId = alliance.createId();
  await alliance.execute(savePlan, { planId, matchId, name: 'Standard' });
  const savedPlan = alliance.view.get(savedPlans, { id: planId });
  if (!savedPlan) throw new Error(`savePlan stored no record with id ${planId}`);
  return savedPlan;
}

beforeEach(async () => {
  previous = await PlannedMatch.create('canyon');
  const { alliance, matchId } = previous;
  await alliance.execute(setFaction, { matchId, faction: 'rulebringers' });
  await previous.applyStrategy('defensive');
  await alliance.execute(setBuildingLabel, { matchId, buildingId: 'tower', label: 'North' });
  await alliance.execute(setBriefing, { matchId, briefing: 'Hold the Tower.' });
  plan = await saveMatchPlan(previous);
  next = await previous.addNextMatch();
  await alliance.execute(setFaction, { matchId: next.matchId, faction: 'rulebringers' });
});

function getReview(choices?: SuccessorChoices): ReuseReview {
  return reviewSavedPlan(next.alliance.view, next.match, plan, choices);
}

function listSuccessions({ vacancies }: ReuseReview): (string | undefined)[][] {
  return vacancies.map(({ member, successor }) => [member?.name, successor?.name]);
}

function chooseFirstSuccessor(successorId: string | null): ReuseReview {
  const review = getReview();
  const [vacancy] = review.vacancies;
  if (!vacancy) throw new Error('The review has no vacancy');
  return getReview(chooseSuccessor(review, vacancy, successorId));
}

function applyPlan(replacesBriefing = true): Promise<void> {
  const { assignments } = getReview();
  return next.alliance.execute(applySavedPlan, {
    matchId: next.matchId,
    planId: plan.id,
    assignments,
    replacesBriefing,
  });
}

test('applies the strategy, labels, posts and briefing to a later match', async () => {
  await next.setRoster([1, 2, 3, 4, 5, 6]);

  await applyPlan();

  expect(next.lineup).toMatchObject({
    strategyId: 'defensive',
    labels: { tower: 'North' },
    starters: previous.lineup.starters,
  });
  expect(next.match.briefing).toBe('Hold the Tower.');
});

test('keeps the match’s own briefing on request', async () => {
  await next.alliance.execute(setBriefing, { matchId: next.matchId, briefing: 'New orders.' });

  await applyPlan(false);

  expect(next.match.briefing).toBe('New orders.');
});

test('matches absentees with newcomers in order of power, and leaves the weakest vacancy open', async () => {
  await next.setRoster([2, 4, 6, 12, 11]);

  expect(listSuccessions(getReview())).toEqual([
    ['P1', 'P11'],
    ['P3', 'P12'],
    ['P5', undefined],
  ]);
});

test('gives a successor the absentee’s posts and Judicator role', async () => {
  await next.setRoster([2, 3, 4, 5, 6, 11]);

  await applyPlan();

  expect(next.getAssignment(11)).toMatchObject({ postIds: ['tower', 'tower', 'lab'], isJudicator: true });
});

test('reports newcomers for whom no post is left', async () => {
  await next.setRoster([2, 3, 4, 5, 6, 11, 12]);

  expect(getReview().unassignedNewcomers).toMatchObject([{ name: 'P12' }]);
});

test('says why each absentee is not starting', async () => {
  const { alliance } = next;
  const otherMatch = await alliance.addMatch({ type: 'canyon', team: 'B', startsAt: next.match.startsAt });
  await next.setRoster([6], [3]);
  await alliance.execute(removeMember, { memberId: next.getId(1) });
  await alliance.execute(setAvailability, { ...next.getKey(2), available: false });
  await alliance.execute(setRosterRoles, {
    matchId: otherMatch.id,
    moves: [{ memberId: next.getId(4), role: 'starter' }],
  });

  expect(getReview().vacancies.map(({ reason }) => reason)).toEqual([
    'left',
    'unavailable',
    'substitute',
    'otherTeam',
    'notRostered',
  ]);
});

test('swaps two successors when one is chosen for the other’s vacancy', async () => {
  await next.setRoster([3, 4, 5, 6, 11, 12]);

  expect(listSuccessions(chooseFirstSuccessor(next.getId(12)))).toEqual([
    ['P1', 'P12'],
    ['P2', 'P11'],
  ]);
});

test('leaves a vacancy open on request without changing the others', async () => {
  await next.setRoster([3, 4, 5, 6, 11, 12]);

  expect(listSuccessions(chooseFirstSuccessor(null))).toEqual([
    ['P1', undefined],
    ['P2', 'P12'],
  ]);
});

test('refuses a plan of the other faction', async () => {
  await next.alliance.execute(setFaction, { matchId: next.matchId, faction: 'dawnbreakers' });

  await expect(applyPlan()).rejects.toMatchObject({ code: 'factionChanged' });
});

test('refuses a plan of the other Storm', async () => {
  next = await previous.addNextMatch('desert');

  await expect(applyPlan()).rejects.toMatchObject({ code: 'invalidInput', values: { field: 'planId' } });
});

test('refuses to save an empty map', async () => {
  await expect(saveMatchPlan(next)).rejects.toMatchObject({ code: 'planEmpty' });
});

test('refuses a 31st saved plan', async () => {
  for (const _index of range(29)) await saveMatchPlan(previous);

  await expect(saveMatchPlan(previous)).rejects.toMatchObject({ code: 'savedPlansFull', values: { limit: 30 } });
});
