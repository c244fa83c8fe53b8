import { randomUUID } from 'node:crypto';
import { approveJoinRequest } from '@alliance/core/alliance/joinCommands';
import { accountLinks, allianceProfiles, inviteCodes } from '@alliance/core/alliance/tables';
import { addMember, setMemberRank } from '@alliance/core/members/memberCommands';
import type { Rank } from '@alliance/core/members/ranks';
import { createMatch } from '@alliance/core/storms/matchCommands';
import type { StormMatch } from '@alliance/core/storms/tables';
import { createAlliance } from '@alliance/server/accounts/allianceLifecycle';
import { writeAlliance } from '@alliance/server/sync/writeAlliance';
import type { TestServer } from './TestServer.ts';
import type { TestUser } from './TestUser.ts';

/** Creates a free alliance and returns its R5, "Kestrel". */
export async function createLeader(server: TestServer): Promise<TestUser> {
  const leader = await server.createUser();
  const details = { name: 'Night Wolves', tag: 'WOLF', server: 1284, timeZone: 'Europe/Berlin', memberName: 'Kestrel' };
  leader.allianceId = await createAlliance(server.context, leader.id, details);
  leader.memberId = (await leader.pull()).cursor.memberId;
  return leader;
}

export async function grantPro(server: TestServer, allianceId: string): Promise<void> {
  await writeAlliance(server.context, allianceId, async ({ records }) => {
    records.put(allianceProfiles, { ...(await records.getOrThrow(allianceProfiles, {})), proActive: true });
  });
}

/** Makes the alliance's Pro subscription end at `proUntil`. */
export async function setProEndTime(server: TestServer, allianceId: string, proUntil: string): Promise<void> {
  await writeAlliance(server.context, allianceId, async ({ records }) => {
    records.put(allianceProfiles, { ...(await records.getOrThrow(allianceProfiles, {})), proUntil });
  });
}

export async function getInviteCode(server: TestServer, allianceId: string): Promise<string> {
  return (await server.getRecords(allianceId).get(inviteCodes, {}))?.code ?? '';
}

export async function createPendingUser(
  server: TestServer,
  leader: TestUser,
  memberName: string,
): Promise<{ user: TestUser; joinRequestId: string }> {
  const user = await server.createUser();
  user.allianceId = leader.allianceId;
  await user.request('POST', `/users/${user.id}/join-request`, {
    inviteCode: await getInviteCode(server, leader.allianceId),
    memberName,
  });
  const link = await server.getRecords(leader.allianceId).get(accountLinks, { userId: user.id });
  if (!link?.joinRequestId) throw new Error(`The join request of ${memberName} was not stored`);
  return { user, joinRequestId: link.joinRequestId };
}

/** Creates an account and makes it an active member of the alliance of `leader`. */
export async function createMemberUser(
  server: TestServer,
  leader: TestUser,
  memberName: string,
  rank: Rank = 'R1',
): Promise<TestUser> {
  const { user, joinRequestId } = await createPendingUser(server, leader, memberName);
  user.memberId = randomUUID();
  await leader.execute(approveJoinRequest, { joinRequestId, memberId: user.memberId });
  if (rank !== 'R1') await leader.execute(setMemberRank, { memberId: user.memberId, rank });
  return user;
}

/** Adds an R1 without an account and returns the member id. */
export async function addRosterEntry(officer: TestUser, name: string): Promise<string> {
  const memberId = randomUUID();
  await officer.execute(addMember, { memberId, name, rank: 'R1' });
  return memberId;
}

/** Creates a match with open sign-ups, by default Desert Storm A on the Friday after `TEST_START_TIME`. Returns its id. */
export async function addMatch(
  officer: TestUser,
  fields: Partial<Pick<StormMatch, 'type' | 'team' | 'startsAt'>> = {},
): Promise<string> {
  const matchId = randomUUID();
  const startsAt = fields.startsAt ?? '2027-01-15T20:00:00.000Z';
  await officer.execute(createMatch, {
    matchId,
    type: 'desert',
    team: 'A',
    startsAt,
    signupClosesAt: startsAt,
    opensSignups: true,
    ...fields,
  });
  return matchId;
}
