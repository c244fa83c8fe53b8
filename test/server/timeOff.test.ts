import { randomUUID } from 'node:crypto';
import { setTimeOff } from '@alliance/core/attendance/attendanceCommands';
import { timeOffPeriods } from '@alliance/core/attendance/tables';
import { expect, test } from 'vitest';
import { createLeader, createMemberUser } from '../support/alliances.ts';
import { startFileServer } from '../support/startFileServer.ts';
import type { TestUser } from '../support/TestUser.ts';

const server = await startFileServer();
const details = { startDate: '2027-01-14', endDate: '2027-01-17', reason: 'Hospital visit' };

async function addTimeOff(user: TestUser): Promise<void> {
  await user.execute(setTimeOff, { memberId: user.memberId, timeOffId: randomUUID(), details });
}

test('sends time off to its member and to officers', async () => {
  const leader = await createLeader(server);
  const officer = await createMemberUser(server, leader, 'Orla', 'R4');
  const absentMember = await createMemberUser(server, leader, 'Pim');

  await addTimeOff(absentMember);

  expect((await absentMember.getVisibleRecords()).list(timeOffPeriods)).toMatchObject([details]);
  expect((await officer.getVisibleRecords()).list(timeOffPeriods)).toMatchObject([details]);
});

test('keeps the reason out of a teammate’s delta and snapshot', async () => {
  const leader = await createLeader(server);
  const teammate = await createMemberUser(server, leader, 'Tove', 'R3');
  const { cursor } = await teammate.pull();

  await addTimeOff(leader);

  expect(JSON.stringify([await teammate.pull(cursor), await teammate.pull()])).not.toContain(details.reason);
});
