import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { accountLinks } from '../alliance/tables.ts';
import type { Command } from '../records/command.ts';
import { Refusal } from '../records/refusal.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import {
  addMember,
  leaveAlliance,
  removeMember,
  renameMember,
  restoreMember,
  setMemberRank,
  unlinkAccount,
} from './memberCommands.ts';
import { listActiveMembers } from './memberQueries.ts';
import { MAX_ACTIVE_MEMBER_COUNT } from './membership.ts';
import { getNameKey } from './names.ts';
import { setPower } from './powerCommands.ts';
import { listRosterEvents } from './rosterHistory.ts';
import { powerSnapshots } from './tables.ts';

describe('addMember', () => {
  function addNamedMember(alliance: TestAlliance, name: string): Promise<void> {
    return alliance.execute(addMember, { memberId: alliance.createId(), name, rank: 'R1' });
  }

  test.each(['PIM', ' pim ', 'Pi\u200Bm'])('refuses %j beside an active member named Pim', async (name) => {
    const alliance = new TestAlliance();
    alliance.addMember({ name: 'Pim' });

    await expect(addNamedMember(alliance, name)).rejects.toMatchObject({ code: 'nameTaken' });
  });

  test.each(['', ' \u200B ', 'a'.repeat(21)])('refuses the name %j', async (name) => {
    await expect(addNamedMember(new TestAlliance(), name)).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test('accepts the name of a former member', async () => {
    const alliance = new TestAlliance();
    alliance.addMember({ name: 'Pim', status: 'left' });

    await addNamedMember(alliance, 'Pim');

    expect(listActiveMembers(alliance.view).map(({ name }) => name)).toEqual(['Leader', 'Pim']);
  });

  test('refuses a member beyond the limit', async () => {
    const alliance = new TestAlliance();
    for (let count = 1; count < MAX_ACTIVE_MEMBER_COUNT; count += 1) alliance.addMember();

    await expect(addNamedMember(alliance, 'Pim')).rejects.toMatchObject({ code: 'allianceFull' });
  });
});

describe('renameMember', () => {
  test('keeps one history under the new name, with the old name as an alias', async () => {
    const alliance = new TestAlliance();
    const { id: memberId } = alliance.addMember({ name: 'Kestrel' });
    await alliance.execute(setPower, { date: '2027-01-04', entries: [{ memberId, basis: 'total', value: 100 }] });

    await alliance.execute(renameMember, { memberId, name: 'NightKes' });

    expect(alliance.getMember(memberId)).toMatchObject({ name: 'NightKes', aliases: ['Kestrel'], totalPower: 100 });
    expect(alliance.view.listBy(powerSnapshots, 'memberId', memberId)).toHaveLength(1);
  });

  test('refuses a name that an active member holds', async () => {
    const alliance = new TestAlliance();
    const kestrel = alliance.addMember({ name: 'Kestrel' });
    const rowan = alliance.addMember({ name: 'Rowan' });
    await alliance.execute(renameMember, { memberId: kestrel.id, name: 'NightKes' });

    const rename = alliance.execute(renameMember, { memberId: rowan.id, name: 'nightkes' });

    await expect(rename).rejects.toMatchObject({ code: 'nameTaken' });
  });

  test('drops an alias that becomes the name again', async () => {
    const alliance = new TestAlliance();
    const { id: memberId } = alliance.addMember({ name: 'NightKes', aliases: ['Kestrel'] });

    await alliance.execute(renameMember, { memberId, name: 'Kestrel' });

    expect(alliance.getMember(memberId).aliases).toEqual(['NightKes']);
  });
});

describe('the last R5 with an account', () => {
  test.each([
    ['leave', (alliance: TestAlliance) => alliance.execute(leaveAlliance, {})],
    [
      'be demoted',
      (alliance: TestAlliance) => alliance.execute(setMemberRank, { memberId: alliance.leader.id, rank: 'R4' }),
    ],
    ['be removed', (alliance: TestAlliance) => alliance.execute(removeMember, { memberId: alliance.leader.id })],
    ['be unlinked', (alliance: TestAlliance) => alliance.execute(unlinkAccount, { memberId: alliance.leader.id })],
  ])('cannot %s beside an R5 without an account', async (_action, execute) => {
    const alliance = new TestAlliance();
    alliance.addMember({ rank: 'R5' });

    await expect(execute(alliance)).rejects.toMatchObject({ code: 'lastLeader' });
  });

  test('can leave after promoting a member with an account', async () => {
    const alliance = new TestAlliance();
    const successor = alliance.addMember({ hasAccount: true });
    await alliance.execute(setMemberRank, { memberId: successor.id, rank: 'R5' });

    await alliance.execute(leaveAlliance, {});

    expect(alliance.getMember(alliance.leader.id)).toMatchObject({ status: 'left', hasAccount: false });
    expect(alliance.view.list(accountLinks)).toEqual([]);
  });
});

describe('a former member', () => {
  test('returns as R1 with their power', async () => {
    const alliance = new TestAlliance();
    const { id: memberId } = alliance.addMember({ name: 'Pim', rank: 'R4', totalPower: 100 });
    await alliance.execute(removeMember, { memberId });

    await alliance.execute(restoreMember, { memberId, name: 'Pim' });

    expect(alliance.getMember(memberId)).toMatchObject({ status: 'active', rank: 'R1', totalPower: 100 });
  });

  test('cannot return under a name that has been taken since', async () => {
    const alliance = new TestAlliance();
    const { id: memberId } = alliance.addMember({ name: 'Pim', status: 'left' });
    alliance.addMember({ name: 'Pim' });

    await expect(alliance.execute(restoreMember, { memberId, name: 'Pim' })).rejects.toMatchObject({
      code: 'nameTaken',
    });
  });
});

test('the roster history lists a promotion, a departure and a return under a new name, latest first', async () => {
  const alliance = new TestAlliance();
  const { id: memberId } = alliance.addMember({ name: 'Pim' });
  alliance.currentTime = '2027-01-12T10:00:00.000Z';
  await alliance.execute(setMemberRank, { memberId, rank: 'R3' });
  alliance.currentTime = '2027-01-13T10:00:00.000Z';
  await alliance.execute(removeMember, { memberId });
  alliance.currentTime = '2027-01-14T10:00:00.000Z';
  await alliance.execute(restoreMember, { memberId, name: 'Pim2' });

  const events = listRosterEvents(alliance.view, [alliance.getMember(memberId)], '2027-01-12');

  expect(events).toMatchObject([
    { type: 'name', previousValue: 'Pim', newValue: 'Pim2' },
    { type: 'rank', previousValue: 'R3', newValue: 'R1' },
    { type: 'returned' },
    { type: 'left' },
    { type: 'rank', previousValue: 'R1', newValue: 'R3' },
  ]);
});

test('active names stay unique under any sequence of renames, removals and returns', async () => {
  const stepArbitrary = fc.record({
    command: fc.constantFrom<Command>(renameMember, removeMember, restoreMember),
    memberIndex: fc.nat(2),
    name: fc.constantFrom('Pim', 'PIM', 'Orla', 'Ulf'),
  });
  const property = fc.property(fc.array(stepArbitrary, { maxLength: 20 }), async (steps) => {
    const alliance = new TestAlliance();
    const memberIds = ['Pim', 'Orla', 'Tove'].map((name) => alliance.addMember({ name }).id);
    for (const { command, memberIndex, name } of steps) {
      await alliance
        .execute(command, { memberId: memberIds[memberIndex] ?? '', name })
        .catch((error: unknown) => expect(error).toBeInstanceOf(Refusal));
    }

    const nameKeys = listActiveMembers(alliance.view).map(({ name }) => getNameKey(name));
    expect(new Set(nameKeys).size).toBe(nameKeys.length);
  });
  await fc.assert(property, { seed: 1 });
});
