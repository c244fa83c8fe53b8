import { beforeEach, describe, expect, test } from 'vitest';
import { joinRequests } from '../alliance/tables.ts';
import { members, type Member } from '../members/tables.ts';
import { shields } from '../shields/tables.ts';
import { applyRosterProposal, setRosterRoles, setWithdrawal } from '../storms/rosterCommands.ts';
import { setAvailability } from '../storms/signupCommands.ts';
import { stormMatches, type StormMatch } from '../storms/tables.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { setTrainConductor, voteForVip } from '../train/trainCommands.ts';
import { getHub, type Hub } from './hub.ts';
import type { HubContext } from './hubItem.ts';
import { listSetupSteps } from './setupSteps.ts';

let alliance: TestAlliance;
let officer: Member;
let pim: Member;

beforeEach(() => {
  alliance = new TestAlliance();
  officer = alliance.put(members, { ...alliance.leader, heroPower: 200 });
  pim = alliance.addMember({ name: 'Pim', heroPower: 100 });
});

function getContext({ id, rank }: Member): HubContext {
  return { view: alliance.view, actor: { memberId: id, rank }, currentTime: alliance.currentTime };
}

function getHubOf(member: Member): Hub {
  return getHub(getContext(member));
}

function listActionTypes(member: Member): string[] {
  return getHubOf(member).needsYou.map((item) => item.type);
}

/** Pim starts and the officer is the substitute, on Friday at 20:00 UTC. */
async function addRosteredMatch(): Promise<StormMatch> {
  const match = await alliance.addMatch();
  const slots = [
    { memberId: pim.id, role: 'starter' as const },
    { memberId: officer.id, role: 'sub' as const },
  ];
  await alliance.execute(applyRosterProposal, { matchId: match.id, basis: 'hero', slots });
  return match;
}

test('is empty when nothing is due', () => {
  expect(getHubOf(pim)).toEqual({ featuredItem: undefined, needsYou: [], comingUp: [] });
});

test('orders actions by deadline, with an undated one between today’s and later ones', async () => {
  await alliance.addMatch();
  alliance.put(joinRequests, { id: alliance.createId(), name: 'Mirek', requestedAt: alliance.currentTime });
  await alliance.execute(setTrainConductor, { date: '2027-01-11', memberId: pim.id });

  expect(listActionTypes(officer)).toEqual(['vipVote', 'joinRequests', 'openSignup']);
});

test('features the earliest duty and lists the others', async () => {
  await addRosteredMatch();
  await alliance.execute(setTrainConductor, { date: '2027-01-13', memberId: pim.id });

  expect(getHubOf(pim)).toMatchObject({
    featuredItem: { type: 'trainDuty', role: 'conductor' },
    comingUp: [{ type: 'rosterSlot', role: 'starter' }],
  });
});

describe('a member’s matches', () => {
  test('an answered sign-up turns from an action into a duty', async () => {
    const match = await alliance.addMatch();

    await alliance.execute(setAvailability, { matchId: match.id, memberId: pim.id, available: true }, pim);

    expect(getHubOf(pim)).toMatchObject({ featuredItem: { type: 'availableForMatch' }, needsYou: [] });
  });

  test('a sign-up disappears at its deadline', async () => {
    await alliance.addMatch({ signupClosesAt: '2027-01-12T02:00:00.000Z' });
    alliance.currentTime = '2027-01-12T02:00:00.000Z';

    expect(listActionTypes(pim)).toEqual([]);
  });

  test('a member of team A is not asked to sign up for team B', async () => {
    await addRosteredMatch();
    await alliance.addMatch({ team: 'B' });

    expect(listActionTypes(pim)).toEqual([]);
  });

  test('a slot is not shown before the roster is confirmed', async () => {
    const match = await alliance.addMatch();

    await alliance.execute(setRosterRoles, { matchId: match.id, moves: [{ memberId: pim.id, role: 'starter' }] });

    expect(getHubOf(pim).featuredItem).toBeUndefined();
  });

  test.each([
    ['2027-01-15T20:59:00.000Z', 'rosterSlot'],
    ['2027-01-15T21:00:00.000Z', undefined],
  ])('a slot lasts until the review starts (%s)', async (currentTime, expectedType) => {
    await addRosteredMatch();
    alliance.currentTime = currentTime;

    expect(getHubOf(pim).featuredItem?.type).toBe(expectedType);
  });
});

describe('an officer’s matches', () => {
  test('a withdrawn starter comes with the best replacement', async () => {
    const match = await addRosteredMatch();

    await alliance.execute(setWithdrawal, { matchId: match.id, memberId: pim.id, hasWithdrawn: true }, pim);

    expect(getHubOf(officer).needsYou).toMatchObject([{ type: 'withdrawnStarter', member: pim, replacement: officer }]);
  });

  test('a roster is due once sign-ups close', async () => {
    await alliance.addMatch({ signupClosesAt: '2027-01-12T02:00:00.000Z' });
    alliance.currentTime = '2027-01-12T02:00:00.000Z';

    expect(listActionTypes(officer)).toEqual(['unconfirmedRoster']);
  });

  test('a draft is due three days before its sign-ups would close', async () => {
    alliance.put(stormMatches, { ...(await alliance.addMatch()), preparation: 'draft' });
    alliance.currentTime = '2027-01-12T20:00:00.000Z';

    expect(listActionTypes(officer)).toEqual(['draftMatch']);
  });

  test('only officers are asked for a result', async () => {
    await alliance.addMatch({ startsAt: '2027-01-08T20:00:00.000Z' });

    expect([listActionTypes(officer), listActionTypes(pim)]).toEqual([['unrecordedResult'], []]);
  });

  test('results that are missing for over two weeks share one item, which leads to the oldest', async () => {
    const match = await alliance.addMatch({ startsAt: '2027-01-15T20:00:00.000Z' });
    await alliance.addMatch({ startsAt: '2027-01-22T20:00:00.000Z' });
    alliance.currentTime = '2027-03-01T10:00:00.000Z';

    expect(getHub(getContext(officer)).needsYou).toMatchObject([{ type: 'overdueResults', count: 2, key: match.id }]);
  });
});

describe('the train', () => {
  test('the vote disappears once the member has voted', async () => {
    await alliance.execute(setTrainConductor, { date: '2027-01-11', memberId: officer.id });

    await alliance.execute(voteForVip, { date: '2027-01-11', candidateId: pim.id }, pim);

    expect(listActionTypes(pim)).toEqual([]);
  });

  test('officers are told when the next train of an active rota has no conductor', async () => {
    await alliance.execute(setTrainConductor, { date: '2027-01-10', memberId: pim.id });

    expect([listActionTypes(officer), listActionTypes(pim)]).toEqual([['missingConductor'], []]);
  });
});

describe('shields', () => {
  test('a shield needs the member from its reminder time', () => {
    alliance.put(shields, { memberId: pim.id, startsAt: '2027-01-11T03:00:00.000Z', durationHours: 8, endedAt: null });

    expect(getHubOf(pim).needsYou).toMatchObject([{ type: 'droppingShield', endsAt: '2027-01-11T11:00:00.000Z' }]);
  });

  test('a buster day without a shield needs the member three hours before it starts', () => {
    alliance.currentTime = '2027-01-15T23:00:00.000Z';

    expect(listActionTypes(pim)).toEqual(['busterDay']);
  });

  test('a buster day with a shield is only listed as coming up', () => {
    alliance.currentTime = '2027-01-15T23:00:00.000Z';
    alliance.put(shields, { memberId: pim.id, startsAt: alliance.currentTime, durationHours: 24, endedAt: null });

    expect(getHubOf(pim)).toMatchObject({ needsYou: [], comingUp: [{ type: 'busterDay' }] });
  });
});

test('a member without a power reading is asked for one', () => {
  expect(listActionTypes(alliance.addMember())).toEqual(['missingPower']);
});

describe('the setup checklist', () => {
  test('marks the steps that are done', async () => {
    await alliance.addMatch();

    const doneSteps = listSetupSteps(getContext(officer)).filter((step) => step.isDone);

    expect(doneSteps.map((step) => step.name)).toEqual(['addMembers', 'scheduleMatch']);
  });

  test('is not shown to a member', () => {
    expect(listSetupSteps(getContext(pim))).toEqual([]);
  });

  test('ends two weeks after the alliance was created', () => {
    alliance.currentTime = '2027-01-25T10:01:00.000Z';

    expect(listSetupSteps(getContext(officer))).toEqual([]);
  });
});
