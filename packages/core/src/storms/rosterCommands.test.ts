import range from 'lodash/range.js';
import { beforeEach, describe, expect, test } from 'vitest';
import { timeOffPeriods } from '../attendance/tables.ts';
import { removeMember } from '../members/memberCommands.ts';
import type { Member } from '../members/tables.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { applyRosterProposal, confirmRoster, replaceStarter, setRosterRoles, setWithdrawal } from './rosterCommands.ts';
import { findBestReplacement, listRosterCandidates } from './rosterQueries.ts';
import { setAvailability } from './signupCommands.ts';
import { rosterSlots, type RosterRole, type RosterSlot, type StormMatch } from './tables.ts';

let alliance: TestAlliance;
let match: StormMatch;
let pim: Member;

beforeEach(async () => {
  alliance = new TestAlliance();
  match = await alliance.addMatch();
  pim = alliance.addMember({ name: 'Pim' });
});

function setRole(members: readonly Member[], role: RosterRole | null, matchId = match.id): Promise<void> {
  return alliance.execute(setRosterRoles, { matchId, moves: members.map(({ id }) => ({ memberId: id, role })) });
}

function getSlot(member: Member): RosterSlot | undefined {
  return alliance.view.get(rosterSlots, { matchId: match.id, memberId: member.id });
}

function addMembers(count: number): Member[] {
  return range(count).map(() => alliance.addMember());
}

describe('roster limits', () => {
  test.each([
    ['starter', 20, 'startersFull'],
    ['sub', 10, 'substitutesFull'],
  ] as const)('refuses another %s after %i', async (role, capacity, expectedCode) => {
    await setRole(addMembers(capacity), role);

    await expect(setRole([pim], role)).rejects.toMatchObject({ code: expectedCode });
  });

  test('swaps a member into a full line-up in one step', async () => {
    await setRole([alliance.leader, ...addMembers(19)], 'starter');

    await alliance.execute(setRosterRoles, {
      matchId: match.id,
      moves: [
        { memberId: pim.id, role: 'starter' },
        { memberId: alliance.leader.id, role: 'sub' },
      ],
    });

    expect(getSlot(pim)?.role).toBe('starter');
  });

  test('refuses to confirm a roster without starters', async () => {
    await setRole([pim], 'sub');

    await expect(alliance.execute(confirmRoster, { matchId: match.id })).rejects.toMatchObject({ code: 'rosterEmpty' });
  });

  test('replaces the previous roster with a confirmed proposal', async () => {
    await setRole([alliance.leader], 'starter');

    await alliance.execute(applyRosterProposal, {
      matchId: match.id,
      basis: 'total',
      slots: [{ memberId: pim.id, role: 'starter' }],
    });

    expect(alliance.view.list(rosterSlots)).toMatchObject([{ memberId: pim.id }]);
  });
});

describe('one team per Storm and week', () => {
  async function listCandidateNames(fields: Parameters<TestAlliance['addMatch']>[0]): Promise<string[]> {
    const otherMatch = await alliance.addMatch(fields);
    await alliance.execute(setAvailability, { matchId: otherMatch.id, memberId: pim.id, available: true });
    return listRosterCandidates(alliance.view, otherMatch).map(({ member }) => member.name);
  }

  beforeEach(() => setRole([pim], 'starter'));

  test('does not offer a member of team A for team B in the same week', async () => {
    expect(await listCandidateNames({ team: 'B' })).toEqual([]);
  });

  test('offers that member for team B again next week', async () => {
    expect(await listCandidateNames({ team: 'B', startsAt: '2027-01-22T20:00:00.000Z' })).toEqual(['Pim']);
  });

  test('offers that member for the other Storm', async () => {
    expect(await listCandidateNames({ team: 'B', type: 'canyon' })).toEqual(['Pim']);
  });

  test('refuses to roster that member in team B', async () => {
    const teamBMatch = await alliance.addMatch({ team: 'B' });

    await expect(setRole([pim], 'sub', teamBMatch.id)).rejects.toMatchObject({
      code: 'rosteredInOtherTeam',
      values: { name: 'Pim', team: 'A' },
    });
  });
});

describe('withdrawal from a confirmed roster', () => {
  let weakSubstitute: Member;
  let strongSubstitute: Member;

  function submitWithdrawal(member: Member, hasWithdrawn = true): Promise<void> {
    return alliance.execute(setWithdrawal, { matchId: match.id, memberId: member.id, hasWithdrawn }, member);
  }

  function submitReplacement(replacement: Member): Promise<void> {
    return alliance.execute(replaceStarter, { matchId: match.id, memberId: pim.id, replacementId: replacement.id });
  }

  beforeEach(async () => {
    weakSubstitute = alliance.addMember({ heroPower: 100 });
    strongSubstitute = alliance.addMember({ heroPower: 200 });
    await setRole([pim], 'starter');
    await setRole([weakSubstitute, strongSubstitute], 'sub');
    await alliance.execute(confirmRoster, { matchId: match.id });
  });

  test('tells the officers when a starter withdraws', async () => {
    await submitWithdrawal(pim);

    expect(alliance.events.at(-1)).toEqual({ type: 'starterWithdrew', matchId: match.id, memberId: pim.id });
  });

  test('does not turn a withdrawn starter into a substitute in a swap', async () => {
    await submitWithdrawal(pim);

    await setRole([pim], 'sub');

    expect(getSlot(pim)).toBeUndefined();
  });

  test('lets a starter take it back', async () => {
    await submitWithdrawal(pim);

    await submitWithdrawal(pim, false);

    expect(getSlot(pim)).toMatchObject({ role: 'starter', hasWithdrawn: false });
  });

  test('takes a substitute off the roster at once', async () => {
    await submitWithdrawal(weakSubstitute);

    expect(getSlot(weakSubstitute)).toBeUndefined();
  });

  test('offers the strongest substitute', () => {
    expect(findBestReplacement(alliance.view, match, pim.id)?.member).toEqual(strongSubstitute);
  });

  test('does not offer a substitute who has time off', () => {
    alliance.put(timeOffPeriods, {
      id: alliance.createId(),
      memberId: strongSubstitute.id,
      startDate: '2027-01-15',
      endDate: '2027-01-15',
      reason: '',
    });

    expect(findBestReplacement(alliance.view, match, pim.id)?.member).toEqual(weakSubstitute);
  });

  test('gives the slot to the replacement', async () => {
    await submitReplacement(strongSubstitute);

    expect([getSlot(pim), getSlot(strongSubstitute)?.role]).toEqual([undefined, 'starter']);
  });

  test('refuses a second officer who replaces the same starter', async () => {
    await submitReplacement(strongSubstitute);

    await expect(submitReplacement(weakSubstitute)).rejects.toMatchObject({ code: 'alreadyReplaced' });
  });

  test('marks a starter who leaves the alliance for replacement', async () => {
    await alliance.execute(removeMember, { memberId: pim.id });

    expect(getSlot(pim)?.hasWithdrawn).toBe(true);
  });
});
