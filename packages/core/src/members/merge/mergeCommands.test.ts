import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { attendanceMarks } from '../../attendance/tables.ts';
import { donations, vsRecords } from '../../contributions/tables.ts';
import { planAssignments } from '../../plans/tables.ts';
import { scores } from '../../scores/tables.ts';
import { rosterSlots, signups } from '../../storms/tables.ts';
import { TestAlliance } from '../../testing/TestAlliance.ts';
import { trainDays, trainTallies } from '../../train/tables.ts';
import { setPower } from '../powerCommands.ts';
import { memberMerges, members, type Member } from '../tables.ts';
import { mergeMembers } from './mergeCommands.ts';
import type { MergeConflict } from './schemas.ts';

const WEEK = '2027-01-11';

/** An alliance with two entries of one player. */
class MergeScenario extends TestAlliance {
  readonly primaryId: string;
  readonly secondaryId: string;

  constructor(primaryFields: Partial<Member> = {}, secondaryFields: Partial<Member> = {}) {
    super();
    this.primaryId = this.addMember({ name: 'NightKes', ...primaryFields }).id;
    this.secondaryId = this.addMember({ name: 'Kestrel', ...secondaryFields }).id;
  }

  merge(sender?: Member): Promise<void> {
    const { primaryId, secondaryId } = this;
    return this.execute(mergeMembers, { mergeId: this.createId(), primaryId, secondaryId }, sender);
  }

  listConflicts(): MergeConflict[] {
    return this.view.list(memberMerges).flatMap((merge) => merge.conflicts);
  }
}

describe('the merged member', () => {
  test('has the primary name and every other name as an alias', async () => {
    const scenario = new MergeScenario({ aliases: ['Kes'] }, { aliases: ['KES', 'Falcon'] });

    await scenario.merge();

    expect(scenario.getMember(scenario.primaryId)).toMatchObject({
      name: 'NightKes',
      aliases: ['KES', 'Falcon', 'Kestrel'],
    });
    expect(scenario.view.get(members, { id: scenario.secondaryId })).toBeUndefined();
  });

  test('keeps the id of the entry that has an account', async () => {
    const scenario = new MergeScenario({ rank: 'R3' }, { hasAccount: true });

    await scenario.merge();

    expect(scenario.getMember(scenario.secondaryId)).toMatchObject({ name: 'NightKes', rank: 'R3', hasAccount: true });
  });

  test('does not inherit the rank of a former member', async () => {
    const scenario = new MergeScenario({ rank: 'R3', status: 'left' }, { rank: 'R1' });

    await scenario.merge(scenario.addMember({ rank: 'R4' }));

    expect(scenario.getMember(scenario.primaryId)).toMatchObject({ rank: 'R1', status: 'active' });
  });

  test('has overlapping tenures joined and a gap kept', async () => {
    const firstTenure = { joinedAt: '2026-01-01', leftAt: '2026-02-01' };
    const scenario = new MergeScenario(
      { tenures: [{ joinedAt: '2026-06-01', leftAt: null }] },
      { status: 'left', tenures: [firstTenure, { joinedAt: '2026-05-01', leftAt: '2026-07-01' }] },
    );

    await scenario.merge();

    expect(scenario.getMember(scenario.primaryId).tenures).toEqual([
      firstTenure,
      { joinedAt: '2026-05-01', leftAt: null },
    ]);
  });

  test('has the latest power of either entry', async () => {
    const scenario = new MergeScenario();
    await scenario.execute(setPower, {
      date: '2027-01-04',
      entries: [{ memberId: scenario.primaryId, basis: 'total', value: 100 }],
    });
    await scenario.execute(setPower, {
      date: WEEK,
      entries: [{ memberId: scenario.secondaryId, basis: 'total', value: 120 }],
    });

    await scenario.merge();

    expect(scenario.getMember(scenario.primaryId)).toMatchObject({ totalPower: 120, totalPowerDate: WEEK });
  });
});

describe('refusals', () => {
  test('refuses two entries with accounts', async () => {
    const scenario = new MergeScenario({ hasAccount: true }, { hasAccount: true });

    await expect(scenario.merge()).rejects.toMatchObject({ code: 'bothHaveAccounts' });
  });

  test.each([
    ['R1', 'R3'],
    ['R3', 'R1'],
  ] as const)('refuses an R4 who merges an %s with an %s', async (primaryRank, secondaryRank) => {
    const scenario = new MergeScenario({ rank: primaryRank }, { rank: secondaryRank });

    await expect(scenario.merge(scenario.addMember({ rank: 'R4' }))).rejects.toMatchObject({ code: 'leaderOnly' });
  });

  test('refuses to demote the last R5', async () => {
    const scenario = new MergeScenario();
    const input = { mergeId: scenario.createId(), primaryId: scenario.primaryId, secondaryId: scenario.leader.id };

    await expect(scenario.execute(mergeMembers, input)).rejects.toMatchObject({ code: 'lastLeader' });
  });

  test('refuses to merge an entry with itself', async () => {
    const scenario = new MergeScenario();
    const input = { mergeId: scenario.createId(), primaryId: scenario.primaryId, secondaryId: scenario.primaryId };

    await expect(scenario.execute(mergeMembers, input)).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test('refuses entries that are rostered in both teams of an open Storm', async () => {
    const scenario = new MergeScenario();
    for (const [team, memberId] of [
      ['A', scenario.primaryId],
      ['B', scenario.secondaryId],
    ] as const) {
      const { id: matchId } = await scenario.addMatch({ team });
      scenario.put(rosterSlots, { matchId, memberId, role: 'starter', hasWithdrawn: false, week: WEEK });
    }

    await expect(scenario.merge()).rejects.toMatchObject({ code: 'rosteredInOtherTeam' });
  });
});

describe('records of both entries', () => {
  test('VS days fill each other’s gaps, and a recorded zero is no gap', async () => {
    const scenario = new MergeScenario();
    const record = { week: WEEK, weeklyPoints: null };
    scenario.put(vsRecords, { ...record, memberId: scenario.primaryId, dailyPoints: [1, 0, null, null, null, null] });
    scenario.put(vsRecords, { ...record, memberId: scenario.secondaryId, dailyPoints: [null, 7, 3, null, null, null] });

    await scenario.merge();

    expect(scenario.view.list(vsRecords)).toMatchObject([{ dailyPoints: [1, 0, 3, null, null, null] }]);
    expect(scenario.listConflicts()).toEqual([
      { subject: 'vsDaily', date: '2027-01-12', keptValue: 0, discardedValue: 7 },
    ]);
  });

  test('the later sign-up wins', async () => {
    const scenario = new MergeScenario();
    const signup = { matchId: (await scenario.addMatch()).id, source: 'officer', week: WEEK } as const;
    scenario.put(signups, {
      ...signup,
      memberId: scenario.primaryId,
      available: false,
      answeredAt: '2027-01-11T08:00:00.000Z',
    });
    scenario.put(signups, {
      ...signup,
      memberId: scenario.secondaryId,
      available: true,
      answeredAt: '2027-01-11T09:00:00.000Z',
    });

    await scenario.merge();

    expect(scenario.view.list(signups)).toMatchObject([{ memberId: scenario.primaryId, available: true }]);
  });

  test('a starter stays a starter and is not their own substitute', async () => {
    const scenario = new MergeScenario();
    const key = { matchId: (await scenario.addMatch()).id, week: WEEK };
    scenario.put(rosterSlots, { ...key, memberId: scenario.primaryId, role: 'sub', hasWithdrawn: false });
    scenario.put(rosterSlots, { ...key, memberId: scenario.secondaryId, role: 'starter', hasWithdrawn: false });
    scenario.put(planAssignments, {
      ...key,
      memberId: scenario.secondaryId,
      postIds: ['roaming', null],
      isJudicator: false,
      substituteId: scenario.primaryId,
    });

    await scenario.merge();

    expect(scenario.view.list(rosterSlots)).toMatchObject([{ role: 'starter' }]);
    expect(scenario.view.list(planAssignments)).toMatchObject([{ memberId: scenario.primaryId, substituteId: null }]);
  });

  test('a no-show who scored under the other name has played', async () => {
    const scenario = new MergeScenario();
    const { id: matchId } = await scenario.addMatch();
    scenario.put(attendanceMarks, { matchId, memberId: scenario.primaryId, status: 'noShow', week: WEEK });
    scenario.put(scores, {
      eventId: matchId,
      memberId: scenario.secondaryId,
      category: 'total',
      value: 9,
      source: 'scan',
      week: WEEK,
    });

    await scenario.merge();

    expect(scenario.view.list(attendanceMarks)).toMatchObject([{ status: 'played' }]);
  });

  test('added votes make the member the leading VIP candidate', async () => {
    const scenario = new MergeScenario();
    const date = '2027-01-12';
    const topCandidateId = scenario.leader.id;
    scenario.put(trainDays, {
      date,
      departsAt: `${date}T19:00:00.000Z`,
      conductorId: null,
      assignedVipId: null,
      topCandidateId,
    });
    scenario.put(trainTallies, { date, candidateId: topCandidateId, voteCount: 3, firstVoteIndex: 0 });
    scenario.put(trainTallies, { date, candidateId: scenario.primaryId, voteCount: 2, firstVoteIndex: 1 });
    scenario.put(trainTallies, { date, candidateId: scenario.secondaryId, voteCount: 2, firstVoteIndex: 2 });

    await scenario.merge();

    expect(scenario.view.get(trainDays, { date })?.topCandidateId).toBe(scenario.primaryId);
  });

  test.each(['2027-01-10', '2027-01-12'])('the conductor of %s is not also its VIP', async (date) => {
    const scenario = new MergeScenario();
    const { primaryId, secondaryId } = scenario;
    scenario.put(trainDays, {
      date,
      departsAt: `${date}T19:00:00.000Z`,
      conductorId: secondaryId,
      assignedVipId: primaryId,
      topCandidateId: null,
    });

    await scenario.merge();

    expect(scenario.view.get(trainDays, { date })).toMatchObject({ conductorId: primaryId, assignedVipId: null });
    expect(scenario.listConflicts()).toEqual([
      { subject: 'trainSeat', date, keptValue: 'conductor', discardedValue: 'vip' },
    ]);
  });

  test('every amount is kept or logged, and the primary entry wins whichever id survives', async () => {
    const amountArbitrary = fc.option(fc.nat(2), { freq: 3 });
    const property = fc.property(
      amountArbitrary,
      amountArbitrary,
      fc.boolean(),
      async (primaryAmount, secondaryAmount, hasAccount) => {
        const scenario = new MergeScenario({}, { hasAccount });
        if (primaryAmount !== null)
          scenario.put(donations, { memberId: scenario.primaryId, week: WEEK, amount: primaryAmount });
        if (secondaryAmount !== null)
          scenario.put(donations, { memberId: scenario.secondaryId, week: WEEK, amount: secondaryAmount });

        await scenario.merge();

        const keptAmounts = scenario.view.list(donations).map(({ amount }) => amount);
        const loggedAmounts = scenario.listConflicts().map(({ discardedValue }) => discardedValue);
        const expectedAmounts = [...new Set([primaryAmount, secondaryAmount])].filter((amount) => amount !== null);
        expect([...keptAmounts, ...loggedAmounts]).toEqual(expectedAmounts);
      },
    );
    await fc.assert(property, { seed: 1 });
  });
});
