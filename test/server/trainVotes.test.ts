import { trainTallies, trainVotes } from '@alliance/core/train/tables';
import { setTrainConductor, voteForVip } from '@alliance/core/train/trainCommands';
import { beforeEach, expect, test } from 'vitest';
import { addRosterEntry, createLeader, createMemberUser } from '../support/alliances.ts';
import { HeadlessPhone } from '../support/HeadlessPhone.ts';
import { startFileServer } from '../support/startFileServer.ts';
import { TEST_START_TIME } from '../support/TestServer.ts';
import type { TestUser } from '../support/TestUser.ts';

const date = '2027-01-11';

const server = await startFileServer();
let leader: TestUser;
let voter: TestUser;
let candidateId: string;

beforeEach(async () => {
  server.clock.setTime(TEST_START_TIME);
  leader = await createLeader(server);
  voter = await createMemberUser(server, leader, 'Pim');
  candidateId = await addRosterEntry(leader, 'Tove');
  await leader.execute(setTrainConductor, { date, memberId: leader.memberId });
});

test('the R5 receives the tally but not the vote', async () => {
  await voter.execute(voteForVip, { date, candidateId });

  const records = await leader.getVisibleRecords();
  expect(records.list(trainTallies)).toMatchObject([{ candidateId, voteCount: 1 }]);
  expect(records.list(trainVotes)).toEqual([]);
});

test('concurrent votes are all counted', async () => {
  const voters = [leader, voter, await createMemberUser(server, leader, 'Ulf')];

  await Promise.all(voters.map((user) => user.execute(voteForVip, { date, candidateId })));

  expect(await server.getRecords(leader.allianceId).list(trainTallies)).toMatchObject([{ voteCount: 3 }]);
});

test('an offline vote that arrives after the deadline is refused and reverts', async () => {
  await using phone = await HeadlessPhone.start(server, voter);
  phone.setOffline(true);
  await phone.alliance.submit(voteForVip, { date, candidateId });
  expect(phone.alliance.view.list(trainTallies)).toHaveLength(1);

  server.clock.setTime('2027-01-11T18:30:00.000Z');
  phone.setOffline(false);

  await expect.poll(() => phone.notices, { timeout: 10_000 }).toMatchObject([{ refusal: { code: 'voteClosed' } }]);
  expect(phone.alliance.view.list(trainTallies)).toEqual([]);
});
