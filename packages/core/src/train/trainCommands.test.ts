import * as fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { updateAlliance } from '../alliance/profileCommands.ts';
import { removeMember } from '../members/memberCommands.ts';
import type { Member } from '../members/tables.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { getVipId } from './schedule.ts';
import { trainDays, trainTallies, trainVotes } from './tables.ts';
import { applyTrainProposal, setTrainConductor, setTrainSettings, setTrainVip, voteForVip } from './trainCommands.ts';
import { getTrainDay, listPastTrainTurns, listTrainDuties } from './trainQueries.ts';

/** By default this train departs at 19:00 UTC, which is 20:00 in Berlin. */
const date = '2027-01-12';
const VOTE_CLOSE_TIME = '2027-01-12T18:30:00.000Z';

let alliance: TestAlliance;
let rowan: Member;
let tove: Member;
let ulf: Member;

beforeEach(async () => {
  alliance = new TestAlliance();
  rowan = alliance.addMember({ name: 'Rowan' });
  tove = alliance.addMember({ name: 'Tove' });
  ulf = alliance.addMember({ name: 'Ulf' });
  await alliance.execute(setTrainConductor, { date, memberId: rowan.id });
});

function voteFor(candidate: Member, voter = alliance.addMember()): Promise<void> {
  return alliance.execute(voteForVip, { date, candidateId: candidate.id }, voter);
}

function getFinalVipId(): string | null {
  return getVipId(getTrainDay(alliance.view, date), VOTE_CLOSE_TIME);
}

describe('the conductor', () => {
  test('is notified of a replacement', async () => {
    await alliance.execute(setTrainConductor, { date, memberId: tove.id });

    expect(alliance.events.at(-1)).toEqual({
      type: 'conductorAssigned',
      date,
      memberId: tove.id,
      replacedMemberId: rowan.id,
    });
  });

  test('is not notified when a past day is corrected', async () => {
    await alliance.execute(setTrainConductor, { date: '2027-01-10', memberId: tove.id });

    expect(alliance.events).toHaveLength(1);
  });

  test('has a duty with a reminder at the set offset', async () => {
    await alliance.execute(setTrainSettings, {
      departureTime: '20:00',
      timeZone: 'Europe/Berlin',
      reminderMinutes: 45,
    });

    expect(listTrainDuties(alliance.view, rowan.id, alliance.currentTime)).toMatchObject([
      { date, role: 'conductor', remindsAt: '2027-01-12T18:15:00.000Z' },
    ]);
  });

  test('must be an active member', async () => {
    const memberId = alliance.addMember({ status: 'left' }).id;

    await expect(alliance.execute(setTrainConductor, { date, memberId })).rejects.toMatchObject({
      code: 'memberInactive',
    });
  });

  test('gives up the VIP seat of that day', async () => {
    await alliance.execute(setTrainVip, { date, memberId: tove.id });

    await alliance.execute(setTrainConductor, { date, memberId: tove.id });

    expect(getFinalVipId()).toBeNull();
  });

  test('cannot be assigned as VIP', async () => {
    await expect(alliance.execute(setTrainVip, { date, memberId: rowan.id })).rejects.toMatchObject({
      code: 'vipIsConductor',
    });
  });

  test('stays when a proposal for that day is applied afterwards', async () => {
    const picks = [
      { date, memberId: tove.id },
      { date: '2027-01-13', memberId: ulf.id },
    ];

    await alliance.execute(applyTrainProposal, { picks });

    expect(alliance.view.list(trainDays).map((day) => day.conductorId)).toEqual([rowan.id, ulf.id]);
  });
});

describe('the vote', () => {
  test('elects the candidate with the most votes', async () => {
    for (const candidate of [tove, ulf, ulf]) await voteFor(candidate);

    expect(getFinalVipId()).toBe(ulf.id);
  });

  test('breaks a tie by the earliest vote', async () => {
    for (const candidate of [ulf, tove, tove, ulf]) await voteFor(candidate);

    expect(getFinalVipId()).toBe(ulf.id);
  });

  test('has no winner while it is open', async () => {
    await voteFor(tove);

    expect(getVipId(getTrainDay(alliance.view, date), '2027-01-12T18:29:59.999Z')).toBeNull();
  });

  test('accepts a vote until 30 minutes before departure', async () => {
    alliance.currentTime = '2027-01-12T18:29:59.999Z';

    await voteFor(tove);

    expect(getFinalVipId()).toBe(tove.id);
  });

  test('refuses a vote from 30 minutes before departure', async () => {
    alliance.currentTime = VOTE_CLOSE_TIME;

    await expect(voteFor(tove)).rejects.toMatchObject({ code: 'voteClosed' });
  });

  test('refuses a second vote from one member', async () => {
    await voteFor(tove, ulf);

    await expect(voteFor(ulf, ulf)).rejects.toMatchObject({ code: 'alreadyVoted' });
  });

  test('refuses the conductor as a candidate', async () => {
    await expect(voteFor(rowan)).rejects.toMatchObject({ code: 'vipIsConductor' });
  });

  test('is replaced by an assigned VIP', async () => {
    await voteFor(tove);

    await alliance.execute(setTrainVip, { date, memberId: ulf.id });

    expect(getFinalVipId()).toBe(ulf.id);
    await expect(voteFor(tove)).rejects.toMatchObject({ code: 'voteClosed' });
  });

  test('counts again when the assigned VIP is removed', async () => {
    await voteFor(tove);
    await alliance.execute(setTrainVip, { date, memberId: ulf.id });

    await alliance.execute(setTrainVip, { date, memberId: null });

    expect(getFinalVipId()).toBe(tove.id);
  });

  test('lets members vote again when their candidate becomes the conductor', async () => {
    await voteFor(tove, ulf);
    await alliance.execute(setTrainConductor, { date, memberId: tove.id });

    await voteFor(rowan, ulf);

    expect(alliance.view.list(trainTallies)).toMatchObject([{ candidateId: rowan.id, voteCount: 1 }]);
  });

  test('elects the same candidate as a recount, for any sequence of votes', async () => {
    const property = fc.property(fc.array(fc.nat(3), { minLength: 1, maxLength: 12 }), async (ballots) => {
      alliance = new TestAlliance();
      await alliance.execute(setTrainConductor, { date, memberId: alliance.leader.id });
      const candidates = [0, 1, 2, 3].map(() => alliance.addMember());
      const choices = ballots.flatMap((index) => candidates[index] ?? []);
      for (const choice of choices) await voteFor(choice);

      const voteCounts = choices.map((choice) => choices.filter((other) => other === choice).length);
      expect(getFinalVipId()).toBe(choices[voteCounts.indexOf(Math.max(...voteCounts))]?.id);
    });
    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

describe('a member who leaves', () => {
  test('loses upcoming turns and keeps past ones', async () => {
    await alliance.execute(setTrainConductor, { date: '2027-01-10', memberId: rowan.id });

    await alliance.execute(removeMember, { memberId: rowan.id });

    expect(listTrainDuties(alliance.view, rowan.id, alliance.currentTime)).toEqual([]);
    expect(listPastTrainTurns(alliance.view, alliance.currentTime)).toMatchObject([
      { date: '2027-01-10', memberId: rowan.id },
    ]);
  });

  test('drops out of the vote, and the runner-up wins', async () => {
    for (const candidate of [tove, tove, ulf]) await voteFor(candidate);

    await alliance.execute(removeMember, { memberId: tove.id });

    expect(getFinalVipId()).toBe(ulf.id);
    expect(alliance.view.list(trainVotes)).toMatchObject([{ candidateId: ulf.id }]);
  });
});

describe('the settings', () => {
  test('move upcoming trains and leave departed ones', async () => {
    await alliance.execute(setTrainConductor, { date: '2027-01-10', memberId: tove.id });

    await alliance.execute(setTrainSettings, { departureTime: '09:30', timeZone: 'Asia/Tokyo', reminderMinutes: 15 });

    expect(getTrainDay(alliance.view, '2027-01-10').departsAt).toBe('2027-01-10T19:00:00.000Z');
    expect(getTrainDay(alliance.view, date).departsAt).toBe('2027-01-12T00:30:00.000Z');
  });

  test.each([{ departureTime: '24:00' }, { timeZone: 'Mars/Olympus' }, { reminderMinutes: -1 }])(
    'refuse %o',
    async (fields) => {
      const settings = { departureTime: '20:00', timeZone: 'UTC', reminderMinutes: 15, ...fields };

      await expect(alliance.execute(setTrainSettings, settings)).rejects.toMatchObject({ code: 'invalidInput' });
    },
  );
});

test('a train without settings of its own follows a change of the alliance time zone', async () => {
  const details = { name: 'Night Wolves', tag: 'WOLF', server: 1, isCanyonEnabled: true };

  await alliance.execute(updateAlliance, { ...details, timeZone: 'Asia/Tokyo' });

  expect(getTrainDay(alliance.view, date).departsAt).toBe('2027-01-12T11:00:00.000Z');
});
