import { randomUUID } from 'node:crypto';
import { setGoal } from '@alliance/core/goals/goalCommands';
import { sendKudos } from '@alliance/core/kudos/kudosCommands';
import { leaveAlliance, unlinkAccount } from '@alliance/core/members/memberCommands';
import { addMemberNote } from '@alliance/core/members/noteCommands';
import { setTrainConductor, voteForVip } from '@alliance/core/train/trainCommands';
import { releaseDueKudos } from '@alliance/server/kudos/kudosReleaseJob';
import { beforeEach, expect, test } from 'vitest';
import { createLeader, createMemberUser } from '../support/alliances.ts';
import { startFileServer } from '../support/startFileServer.ts';
import type { TestUser } from '../support/TestUser.ts';
import { requestExport } from './accountRequests.ts';

const server = await startFileServer();
let leader: TestUser;
let user: TestUser;

beforeEach(async () => {
  leader = await createLeader(server);
  user = await createMemberUser(server, leader, 'Pim');
});

function thank(sender: TestUser, receiver: TestUser, reason: string): Promise<void> {
  return sender.execute(sendKudos, { kudosId: randomUUID(), memberId: receiver.memberId, reason });
}

test('holds only the account and devices of a user without an alliance, and no credential', async () => {
  const newUser = await server.createUser();
  const time = '2027-01-11T10:00:00.000Z';

  expect(await requestExport(newUser)).toEqual({
    exportedAt: time,
    account: { id: newUser.id, email: `${newUser.id}@example.com`, createdAt: time },
    devices: [{ name: '', signedInAt: time, lastUsedAt: time }],
    scans: [],
    alliances: [],
  });
});

test('holds the user’s goal and not another member’s', async () => {
  await user.execute(setGoal, { metric: 'vs', target: 7_200_000 });
  await leader.execute(setGoal, { metric: 'vs', target: 9_000_000 });

  const { alliances } = await requestExport(user);

  expect(alliances[0]?.records.goals).toMatchObject([{ memberId: user.memberId, metric: 'vs', target: 7_200_000 }]);
});

test('holds the kudos sent in every week, delivered or not', async () => {
  await thank(user, leader, 'Clear briefing');
  server.clock.setTime('2027-01-19T10:00:00.000Z');
  await releaseDueKudos(server.context);
  await thank(user, leader, 'Held the silo');

  const { alliances } = await requestExport(user);

  expect(alliances[0]?.sentKudos.toSorted((left, right) => left.week.localeCompare(right.week))).toEqual([
    { week: '2027-01-11', receiverName: 'Kestrel', reason: 'Clear briefing' },
    { week: '2027-01-18', receiverName: 'Kestrel', reason: 'Held the silo' },
  ]);
});

test('holds received kudos without their sender', async () => {
  await thank(leader, user, 'Held the silo');
  await releaseDueKudos(server.context);

  const { alliances } = await requestExport(user);

  expect(alliances[0]?.records.receivedKudos).toEqual([
    { id: expect.any(String), memberId: user.memberId, reason: 'Held the silo', week: '2027-01-11' },
  ]);
});

test('omits kudos that wait for delivery to the user', async () => {
  await thank(leader, user, 'Held the silo');

  expect(JSON.stringify(await requestExport(user))).not.toContain('Held the silo');
});

test('omits officers’ notes about the user', async () => {
  await leader.execute(addMemberNote, { noteId: randomUUID(), memberId: user.memberId, text: 'Often late' });

  expect(JSON.stringify(await requestExport(user))).not.toContain('Often late');
});

test('omits who voted for the user', async () => {
  await leader.execute(setTrainConductor, { date: '2027-01-11', memberId: leader.memberId });
  await leader.execute(voteForVip, { date: '2027-01-11', candidateId: user.memberId });

  expect((await requestExport(user)).alliances[0]?.records.trainVotes).toEqual([]);
});

test('holds the entry in an alliance that the user has left', async () => {
  await user.send(leaveAlliance.name, {});

  expect((await requestExport(user)).alliances[0]?.records.members).toMatchObject([{ name: 'Pim', status: 'left' }]);
});

test('holds the sent kudos but not the entry after an officer has unlinked the account', async () => {
  await thank(user, leader, 'Clear briefing');
  await leader.execute(unlinkAccount, { memberId: user.memberId });

  const { alliances } = await requestExport(user);

  expect(alliances).toMatchObject([{ sentKudos: [{ reason: 'Clear briefing' }], records: { members: [] } }]);
});

test('refuses the eleventh export in 15 minutes', async () => {
  for (let index = 0; index < 10; index += 1) await requestExport(user);

  expect((await user.request('GET', '/export')).refusalCode).toBe('rateLimited');
});
