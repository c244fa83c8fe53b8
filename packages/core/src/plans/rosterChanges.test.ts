import * as fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { removeMember } from '../members/memberCommands.ts';
import { Refusal } from '../records/refusal.ts';
import { cancelMatch } from '../storms/matchCommands.ts';
import { replaceStarter, setRosterRoles, setWithdrawal } from '../storms/rosterCommands.ts';
import { findBestReplacement } from '../storms/rosterQueries.ts';
import { rosterSlots } from '../storms/tables.ts';
import { PlannedMatch } from '../testing/PlannedMatch.ts';
import { getVisibleLineup } from './lineup.ts';
import { getMemberAssignment } from './memberAssignment.ts';
import { pairSubstitute, setFaction } from './planCommands.ts';
import { battlePlans, planAssignments } from './tables.ts';

/** P1 to P6 start, and P7 and P8 are substitutes. */
let planned: PlannedMatch;

async function createRulebringersPlan(): Promise<void> {
  planned = await PlannedMatch.create('canyon');
  await planned.alliance.execute(setFaction, { matchId: planned.matchId, faction: 'rulebringers' });
  await planned.applyStrategy('defensive');
}
beforeEach(createRulebringersPlan);

function pairPlayers(substituteNumber: number, starterNumber: number): Promise<void> {
  const ids = { substituteId: planned.getId(substituteNumber), starterId: planned.getId(starterNumber) };
  return planned.alliance.execute(pairSubstitute, { matchId: planned.matchId, ...ids });
}

function setRole(playerNumber: number, role: 'starter' | 'sub' | null): Promise<void> {
  const moves = [{ memberId: planned.getId(playerNumber), role }];
  return planned.alliance.execute(setRosterRoles, { matchId: planned.matchId, moves });
}

function withdrawPlayer(playerNumber: number): Promise<void> {
  return planned.alliance.execute(setWithdrawal, { ...planned.getKey(playerNumber), hasWithdrawn: true });
}

function replacePlayer(starterNumber: number, replacementNumber: number): Promise<void> {
  const replacementId = planned.getId(replacementNumber);
  return planned.alliance.execute(replaceStarter, { ...planned.getKey(starterNumber), replacementId });
}

function getReplacementName(starterNumber: number): string | undefined {
  return findBestReplacement(planned.alliance.view, planned.match, planned.getId(starterNumber))?.member.name;
}

describe('roster changes', () => {
  test.each(['sub', null] as const)('a starter whose role becomes %s loses their assignment', async (role) => {
    await setRole(1, role);

    expect(planned.getAssignment(1)).toBeUndefined();
  });

  test('a substitute who is swapped with a starter inherits the posts', async () => {
    const expectedPostIds = planned.getAssignment(1)?.postIds;
    const moves = [
      { memberId: planned.getId(1), role: 'sub' as const },
      { memberId: planned.getId(7), role: 'starter' as const },
    ];

    await planned.alliance.execute(setRosterRoles, { matchId: planned.matchId, moves });

    expect(planned.getAssignment(7)).toMatchObject({ postIds: expectedPostIds });
  });

  test('a replacement inherits the posts and the Judicator role', async () => {
    await replacePlayer(1, 8);

    expect(planned.getAssignment(8)).toMatchObject({ postIds: ['tower', 'tower', 'lab'], isJudicator: true });
  });

  test('a starter who leaves the alliance is no longer expected to play', async () => {
    await planned.alliance.execute(removeMember, { memberId: planned.getId(1) });

    expect(planned.lineup.starters.map(({ member }) => member.name)).toEqual(['P2', 'P3', 'P4', 'P5', 'P6']);
  });

  test('cancelling the match deletes its plan', async () => {
    await planned.alliance.execute(cancelMatch, { matchId: planned.matchId });

    expect([...planned.alliance.view.list(battlePlans), ...planned.alliance.view.list(planAssignments)]).toEqual([]);
  });

  test('no sequence of changes leaves an assignment or pairing without its roster role', async () => {
    const playerNumber = fc.integer({ min: 1, max: 10 });
    const operation = fc.oneof(
      fc.tuple(playerNumber, fc.constantFrom('starter', 'sub', null)).map((move) => () => setRole(...move)),
      fc.tuple(playerNumber, playerNumber).map((pair) => () => pairPlayers(...pair)),
      fc.tuple(playerNumber, playerNumber).map((pair) => () => replacePlayer(...pair)),
      playerNumber.map((number) => () => withdrawPlayer(number)),
      playerNumber.map((number) => () => planned.assignPost(number, 'tower')),
    );
    const property = fc.property(fc.array(operation, { maxLength: 30, size: 'max' }), async (operations) => {
      await createRulebringersPlan();
      const { alliance, matchId } = planned;
      const getRole = (memberId: string): string | undefined =>
        alliance.view.get(rosterSlots, { matchId, memberId })?.role;

      for (const runOperation of operations) {
        await runOperation().catch((error: unknown) => expect(error).toBeInstanceOf(Refusal));
      }

      for (const { memberId, substituteId } of alliance.view.list(planAssignments)) {
        expect(getRole(memberId)).toBe('starter');
        if (substituteId !== null) expect(getRole(substituteId)).toBe('sub');
      }
    });
    await fc.assert(property, { seed: 3, numRuns: 60 });
  });
});

describe('pairings', () => {
  test('a substitute covers only the starter they were last paired with', async () => {
    await pairPlayers(7, 1);

    await pairPlayers(7, 2);

    expect([1, 2].map((number) => planned.getAssignment(number)?.substituteId)).toEqual([null, planned.getId(7)]);
  });

  test('refuses to pair a starter as a substitute', async () => {
    await expect(pairPlayers(2, 1)).rejects.toMatchObject({ code: 'notSubstitute' });
  });

  test('the paired substitute is offered before a stronger one', async () => {
    await pairPlayers(8, 1);

    expect(getReplacementName(1)).toBe('P8');
  });

  test('a substitute who covers another withdrawn starter is not offered', async () => {
    await pairPlayers(7, 1);
    await withdrawPlayer(1);

    expect(getReplacementName(2)).toBe('P8');
  });
});

describe('a member’s own assignment', () => {
  test('lists each post once, with its start and the teammates there', async () => {
    await planned.assignPost(5, 'warehouse4');
    await planned.assignPost(6, 'warehouse4');
    await planned.assignPost(6, 'defense1', 1);
    await planned.assignPost(6, 'defense1', 2);

    expect(getMemberAssignment(planned.lineup, planned.getId(6))?.posts).toMatchObject([
      { postId: 'warehouse4', startMinute: 0, teammates: [{ name: 'P5' }] },
      { postId: 'defense1', startMinute: 8, teammates: [] },
    ]);
  });

  test('shows a paired substitute the posts of the starter they cover', async () => {
    await pairPlayers(7, 1);

    expect(getMemberAssignment(planned.lineup, planned.getId(7))).toMatchObject({
      coveredStarter: { name: 'P1' },
      posts: [{ postId: 'tower' }, { postId: 'lab' }],
    });
  });

  test('is absent for a starter who has withdrawn', async () => {
    await withdrawPlayer(1);

    expect(getMemberAssignment(planned.lineup, planned.getId(1))).toBeUndefined();
  });
});

test.each([
  { rank: 'R3', expectedCount: 0 },
  { rank: 'R4', expectedCount: 1 },
] as const)('an $rank sees $expectedCount starters of an unconfirmed roster', async ({ rank, expectedCount }) => {
  const draft = await (await PlannedMatch.create('desert')).addNextMatch();
  const { matchId, memberId } = draft.getKey(1);
  await draft.alliance.execute(setRosterRoles, { matchId, moves: [{ memberId, role: 'starter' }] });

  const lineup = getVisibleLineup(draft.alliance.view, draft.match, { memberId, rank });

  expect(lineup.starters).toHaveLength(expectedCount);
});
