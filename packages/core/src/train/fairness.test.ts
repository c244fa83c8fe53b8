import * as fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { timeOffPeriods } from '../attendance/tables.ts';
import type { Member } from '../members/tables.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { addWeeks } from '../time/calendar.ts';
import { listConductorQueue, proposeFairWeek, type ProposedDay } from './fairness.ts';
import { applyTrainProposal, setTrainConductor, setTrainVip } from './trainCommands.ts';

const WEEK = '2027-01-11';

let alliance: TestAlliance;
let orla: Member;
let pim: Member;

beforeEach(() => {
  alliance = new TestAlliance();
  orla = alliance.addMember({ name: 'Orla' });
  pim = alliance.addMember({ name: 'Pim' });
});

async function addTurns(member: Member, ...dates: string[]): Promise<void> {
  for (const date of dates) await alliance.execute(setTrainConductor, { date, memberId: member.id });
}

function listQueueNames(): string[] {
  return listConductorQueue(alliance.view).map(({ member }) => member.name);
}

function proposeWeek(week = WEEK): ProposedDay[] {
  return proposeFairWeek(alliance.view, week, alliance.currentTime);
}

test('ranks fewer turns before a longer wait, however old the turns are', async () => {
  await addTurns(alliance.leader, '2024-01-01', '2024-01-02');
  await addTurns(orla, '2027-01-10');

  expect(listQueueNames()).toEqual(['Pim', 'Orla', 'Leader']);
});

test('ranks the longer wait first when turns are equal', async () => {
  await addTurns(alliance.leader, '2027-01-09');
  await addTurns(orla, '2027-01-10');
  await addTurns(pim, '2027-01-08');

  expect(listQueueNames()).toEqual(['Pim', 'Leader', 'Orla']);
});

test('ranks the earlier joiner first among members without a turn', () => {
  alliance.addMember({ name: 'Zinc', tenures: [{ joinedAt: '2026-06-01T00:00:00.000Z', leftAt: null }] });

  expect(listQueueNames()[0]).toBe('Zinc');
});

test('rotates through the members when there are fewer than seven', () => {
  expect(proposeWeek().map(({ pick }) => pick?.member.name)).toEqual([
    'Leader',
    'Orla',
    'Pim',
    'Leader',
    'Orla',
    'Pim',
    'Leader',
  ]);
});

test('skips a member on time off, names them, and picks them when they are back', () => {
  const period = { id: alliance.createId(), startDate: WEEK, endDate: WEEK, reason: '' };
  alliance.put(timeOffPeriods, { memberId: alliance.leader.id, ...period });

  expect(proposeWeek().slice(0, 2)).toMatchObject([
    { pick: { member: orla }, skippedMembers: [alliance.leader] },
    { pick: { member: alliance.leader }, skippedMembers: [] },
  ]);
});

test('does not pick the assigned VIP of a day', async () => {
  await alliance.execute(setTrainVip, { date: WEEK, memberId: alliance.leader.id });

  expect(proposeWeek()[0]?.pick?.member).toEqual(orla);
});

test('keeps a conductor who is assigned already', async () => {
  await addTurns(pim, WEEK);

  expect(proposeWeek()[0]).toMatchObject({ day: { conductorId: pim.id }, pick: undefined });
});

test('starts at the next train when the week has begun', () => {
  alliance.currentTime = '2027-01-13T19:00:00.000Z';

  expect(proposeWeek()[0]?.day.date).toBe('2027-01-14');
});

test('keeps all turn counts within one of each other, week after week', async () => {
  const property = fc.property(fc.nat(20), fc.integer({ min: 1, max: 4 }), async (memberCount, weekCount) => {
    alliance = new TestAlliance();
    for (let index = 0; index < memberCount; index++) alliance.addMember();
    for (let weekIndex = 0; weekIndex < weekCount; weekIndex++) {
      const proposal = proposeWeek(addWeeks(WEEK, weekIndex));
      const picks = proposal.map(({ day, pick }) => ({ date: day.date, memberId: pick?.member.id ?? '' }));
      await alliance.execute(applyTrainProposal, { picks });
    }

    const turnCounts = listConductorQueue(alliance.view).map(({ turnCount }) => turnCount);
    expect(Math.max(...turnCounts) - Math.min(...turnCounts)).toBeLessThanOrEqual(1);
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});
