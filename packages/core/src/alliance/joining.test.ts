import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { listActiveMembers } from '../members/memberQueries.ts';
import { members } from '../members/tables.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { putJoinRequest } from './allianceWrites.ts';
import { InviteCodeSchema } from './inviteCode.ts';
import { approveJoinRequest, declineJoinRequest } from './joinCommands.ts';
import { getLeaveOption } from './leaveOption.ts';
import { getLinkOptions, type LinkOptions } from './linkOptions.ts';
import { accountLinks, joinRequests } from './tables.ts';

async function requestToJoin(
  alliance: TestAlliance,
  memberName: string,
): Promise<{ userId: string; joinRequestId: string }> {
  const request = { userId: alliance.createId(), joinRequestId: alliance.createId() };
  await alliance.write((context) => putJoinRequest(context, { ...request, memberName }));
  return request;
}

test.each(['k7qm 2xwd', ' K7QM-2XWD\n', 'Ｋ７ＱＭ\u200B2XWD'])('reads the invite code %j', (text) => {
  expect(v.parse(InviteCodeSchema, text)).toBe('K7QM2XWD');
});

describe('approveJoinRequest', () => {
  test('creates an R1 for a new member id', async () => {
    const alliance = new TestAlliance();
    const { userId, joinRequestId } = await requestToJoin(alliance, 'Pim');
    const memberId = alliance.createId();

    await alliance.execute(approveJoinRequest, { joinRequestId, memberId });

    expect(alliance.getMember(memberId)).toMatchObject({ name: 'Pim', rank: 'R1', hasAccount: true });
    expect(alliance.view.get(accountLinks, { userId })).toEqual({ userId, memberId, joinRequestId: null });
  });

  test('keeps the name and rank of an existing entry', async () => {
    const alliance = new TestAlliance();
    const { id: memberId } = alliance.addMember({ name: 'ŘΛVEN', rank: 'R3' });
    const { joinRequestId } = await requestToJoin(alliance, 'raven');

    await alliance.execute(approveJoinRequest, { joinRequestId, memberId });

    expect(alliance.getMember(memberId)).toMatchObject({ name: 'ŘΛVEN', rank: 'R3', hasAccount: true });
  });

  test('brings a former member back as R1 under the requested name', async () => {
    const alliance = new TestAlliance();
    const { id: memberId } = alliance.addMember({ name: 'Kestrel', rank: 'R4', status: 'left' });
    const { joinRequestId } = await requestToJoin(alliance, 'NightKes');

    await alliance.execute(approveJoinRequest, { joinRequestId, memberId });

    expect(alliance.getMember(memberId)).toMatchObject({
      name: 'NightKes',
      aliases: ['Kestrel'],
      rank: 'R1',
      status: 'active',
    });
  });

  test('refuses an entry that has an account', async () => {
    const alliance = new TestAlliance();
    const { joinRequestId } = await requestToJoin(alliance, 'Leader');

    const approval = alliance.execute(approveJoinRequest, { joinRequestId, memberId: alliance.leader.id });

    await expect(approval).rejects.toMatchObject({ code: 'memberHasAccount' });
  });
});

test('declining deletes the request and frees the account', async () => {
  const alliance = new TestAlliance();
  const { userId, joinRequestId } = await requestToJoin(alliance, 'Pim');

  await alliance.execute(declineJoinRequest, { joinRequestId });

  expect(alliance.view.list(joinRequests)).toEqual([]);
  expect(alliance.view.get(accountLinks, { userId })).toBeUndefined();
});

describe('getLinkOptions for an R4', () => {
  function getOptions(requestedName: string): LinkOptions {
    const alliance = new TestAlliance();
    alliance.addMember({ name: 'Rowan', status: 'left' });
    alliance.addMember({ name: 'Rowan', aliases: ['RedRowan'] });
    alliance.addMember({ name: 'Orla', rank: 'R4' });
    alliance.addMember({ name: 'Drift' });
    alliance.addMember({ name: 'ŘΛVEN' });
    return getLinkOptions(alliance.view.list(members), { memberId: alliance.createId(), rank: 'R4' }, requestedName);
  }

  test('preselects the active entry of that name, and offers no new entry', () => {
    expect(getOptions('rowan')).toMatchObject({ sameName: { name: 'Rowan', status: 'active' }, canCreate: false });
  });

  test('preselects an entry by its alias', () => {
    expect(getOptions('RedRowan').sameName?.name).toBe('Rowan');
  });

  test('suggests a name written in look-alike characters', () => {
    expect(getOptions('Raven').suggested.map(({ name }) => name)).toEqual(['ŘΛVEN']);
  });

  test('suggests nobody for an unrelated name', () => {
    expect(getOptions('Orla').suggested).toEqual([]);
  });

  test('suggests a similar name without preselecting it', () => {
    const { sameName, suggested } = getOptions('Crowan');

    expect(sameName).toBeUndefined();
    expect(suggested[0]?.name).toBe('Rowan');
  });

  test.each([
    ['Leader', 'hasAccount'],
    ['Orla', 'needsLeader'],
  ])('reports the obstacle for %s as %s', (requestedName, obstacle) => {
    expect(getOptions(requestedName)).toMatchObject({ obstacle, sameName: undefined, canCreate: false });
  });
});

test.each([
  [{ rank: 'R5', hasAccount: false }, 'deleteAlliance'],
  [{ rank: 'R4', hasAccount: true }, 'promoteFirst'],
  [{ rank: 'R5', hasAccount: true }, 'leave'],
] as const)('beside a member %j, the leave option of an R5 is %s', (otherMember, expectedOption) => {
  const alliance = new TestAlliance();
  alliance.addMember(otherMember);

  expect(getLeaveOption(alliance.leader, listActiveMembers(alliance.view))).toBe(expectedOption);
});
