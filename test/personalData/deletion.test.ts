import { randomUUID } from 'node:crypto';
import { approveJoinRequest } from '@alliance/core/alliance/joinCommands';
import { postAnnouncement } from '@alliance/core/announcements/announcementCommands';
import { announcements } from '@alliance/core/announcements/tables';
import { sendKudos } from '@alliance/core/kudos/kudosCommands';
import { kudosSenders, pendingKudos, receivedKudos } from '@alliance/core/kudos/tables';
import {
  addMember,
  leaveAlliance,
  renameMember,
  restoreMember,
  setMemberRank,
  unlinkAccount,
} from '@alliance/core/members/memberCommands';
import { addMemberNote } from '@alliance/core/members/noteCommands';
import { memberNotes, members, type Member } from '@alliance/core/members/tables';
import { releaseDueKudos } from '@alliance/server/kudos/kudosReleaseJob';
import { beforeEach, describe, expect, test } from 'vitest';
import { createLeader, createMemberUser, createPendingUser } from '../support/alliances.ts';
import { HeadlessPhone } from '../support/HeadlessPhone.ts';
import { startFileServer } from '../support/startFileServer.ts';
import type { TestUser } from '../support/TestUser.ts';
import { listTablesContaining, requestDeletion } from './accountRequests.ts';

const server = await startFileServer();
let leader: TestUser;
let user: TestUser;
/** Differs between tests, because they share a database. */
let name: string;
let testCount = 0;

beforeEach(async () => {
  testCount += 1;
  name = `Pim${testCount}`;
  leader = await createLeader(server);
  user = await createMemberUser(server, leader, name);
});

function getEntry(): Promise<Member | undefined> {
  return server.getRecords(leader.allianceId).get(members, { id: user.memberId });
}

test.each(['', 'delete', 'DELETE ME'])('refuses the confirmation "%s"', async (confirmation) => {
  expect(await requestDeletion(user, { confirmation })).toBe('invalidInput');
  expect(await getEntry()).toMatchObject({ name, hasAccount: true });
});

test('leaves neither the user id nor the e-mail address, which contains it, in any table', async () => {
  await user.request('POST', '/auth/codes', { email: `${user.id}@example.com`, purpose: 'resetPassword' });
  await user.execute(sendKudos, { kudosId: randomUUID(), memberId: leader.memberId, reason: 'Clear briefing' });

  await requestDeletion(user);

  expect(await listTablesContaining(server, user.id)).toEqual([]);
});

test('leaves neither the name nor a former name in any table', async () => {
  await leader.execute(renameMember, { memberId: user.memberId, name: 'Quillon' });
  await leader.execute(addMemberNote, { noteId: randomUUID(), memberId: leader.memberId, text: `Trains ${name}` });
  expect(await leader.send(addMember.name, { memberId: randomUUID(), name: 'Quillon', rank: 'R1' })).toBe('nameTaken');

  await requestDeletion(user);

  expect(await listTablesContaining(server, name)).toEqual([]);
  expect(await listTablesContaining(server, 'Quillon')).toEqual([]);
});

test('keeps the rest of a text that mentions the name', async () => {
  await leader.execute(postAnnouncement, {
    announcementId: randomUUID(),
    text: `Thanks ${name} and Kestrel!`,
    isPinned: false,
  });

  await requestDeletion(user);

  expect(await server.getRecords(leader.allianceId).list(announcements)).toMatchObject([
    { text: 'Thanks … and Kestrel!' },
  ]);
});

test('deletes officers’ notes about the member', async () => {
  await leader.execute(addMemberNote, { noteId: randomUUID(), memberId: user.memberId, text: 'Often late' });

  await requestDeletion(user);

  expect(await server.getRecords(leader.allianceId).list(memberNotes)).toEqual([]);
});

test('deletes the kudos that the user sent, delivered or not, and keeps those of others', async () => {
  const otherUser = await createMemberUser(server, leader, 'Orla');
  const { memberId } = leader;
  const keptId = randomUUID();
  await user.execute(sendKudos, { kudosId: randomUUID(), memberId, reason: 'Delivered' });
  await otherUser.execute(sendKudos, { kudosId: keptId, memberId, reason: 'From another member' });
  await releaseDueKudos(server.context);
  await user.execute(sendKudos, { kudosId: randomUUID(), memberId, reason: 'Not delivered' });

  await requestDeletion(user);

  const records = server.getRecords(leader.allianceId);
  expect(await records.list(receivedKudos)).toMatchObject([{ id: keptId }]);
  expect(await records.list(pendingKudos)).toMatchObject([{ id: keptId }]);
  expect(await records.list(kudosSenders)).toMatchObject([{ kudosId: keptId }]);
});

test('discards the alliance’s unsaved scans and forgets their uploader', async () => {
  const { database, clock } = server.context;
  const id = randomUUID();
  await database
    .insertInto('scanBatches')
    .values({
      allianceId: leader.allianceId,
      id,
      kind: 'total',
      status: 'review',
      createdBy: user.id,
      startedAt: clock.getCurrentTime(),
      image: Buffer.from('screenshot'),
      result: JSON.stringify({ batchId: id, rows: [{ name }], outcome: null }),
    })
    .execute();

  await requestDeletion(user);

  expect(await database.selectFrom('scanBatches').selectAll().where('id', '=', id).execute()).toMatchObject([
    { createdBy: null, image: null, result: null },
  ]);
});

test('removes the join request of a pending user', async () => {
  const { user: pendingUser } = await createPendingUser(server, leader, 'Mirek');

  expect(await requestDeletion(pendingUser)).toBeNull();
  expect(await listTablesContaining(server, 'Mirek')).toEqual([]);
});

describe('after the membership has ended', () => {
  test('erases the entry that the user left', async () => {
    await user.send(leaveAlliance.name, {});

    await requestDeletion(user);

    expect(await listTablesContaining(server, name)).toEqual([]);
  });

  test('keeps an entry from which an officer unlinked the account', async () => {
    await leader.execute(unlinkAccount, { memberId: user.memberId });

    expect(await requestDeletion(user)).toBeNull();
    expect(await getEntry()).toMatchObject({ name, status: 'active' });
  });

  test.each(['active', 'left'])('keeps an entry that another account took over and is %s', async (status) => {
    await user.send(leaveAlliance.name, {});
    await leader.execute(restoreMember, { memberId: user.memberId, name });
    const { user: successor, joinRequestId } = await createPendingUser(server, leader, name);
    await leader.execute(approveJoinRequest, { joinRequestId, memberId: user.memberId });
    if (status === 'left') await successor.send(leaveAlliance.name, {});

    expect(await requestDeletion(user)).toBeNull();
    expect(await getEntry()).toMatchObject({ name, status });
  });
});

describe('the last R5', () => {
  test('is refused while another account remains', async () => {
    expect(await requestDeletion(leader, { includesAlliance: true })).toBe('lastLeader');
    expect((await leader.getAccount()).membership?.status).toBe('active');
  });

  test('succeeds after promoting another account', async () => {
    await leader.execute(setMemberRank, { memberId: user.memberId, rank: 'R5' });

    expect(await requestDeletion(leader, { includesAlliance: true })).toBeNull();
    expect((await user.getAccount()).membership?.status).toBe('active');
  });

  test('deletes the alliance when no other account remains', async () => {
    await user.send(leaveAlliance.name, {});

    expect(await requestDeletion(leader, { includesAlliance: true })).toBeNull();
    const tableNames = await listTablesContaining(server, leader.allianceId);
    // A job that has not run yet still names the alliance.
    expect(tableNames.filter((tableName) => !tableName.startsWith('pgboss.'))).toEqual([]);
  });

  test('is refused when the request does not include the alliance', async () => {
    await user.send(leaveAlliance.name, {});

    expect(await requestDeletion(leader)).toBe('lastLeader');
  });
});

function dumpStorage({ sqlite }: HeadlessPhone): string {
  const tables = sqlite.prepare("select name from sqlite_master where type = 'table'").all();
  return JSON.stringify(tables.map((table) => sqlite.prepare(`select * from ${String(table.name)}`).all()));
}

describe('caches', () => {
  test('a connected phone of another member drops the name', async () => {
    await using phone = await HeadlessPhone.start(server, leader);
    expect(dumpStorage(phone)).toContain(name);

    await requestDeletion(user);

    await expect.poll(() => phone.alliance.view.get(members, { id: user.memberId })?.name).toBe('Former member');
    expect(dumpStorage(phone)).not.toContain(name);
  });

  test('a phone that was offline drops the name and still sends its queue', async () => {
    await using phone = await HeadlessPhone.start(server, leader);
    const memberId = randomUUID();
    phone.setOffline(true);
    await phone.alliance.submit(addMember, { memberId, name: 'Tove', rank: 'R1' });
    await requestDeletion(user);

    phone.setOffline(false);

    await expect.poll(() => phone.alliance.pendingCount).toBe(0);
    expect(dumpStorage(phone)).not.toContain(name);
    expect(await server.getRecords(leader.allianceId).get(members, { id: memberId })).toMatchObject({ name: 'Tove' });
  });

  test('the deleting phone is signed out and emptied without an expiry notice', async () => {
    await using phone = await HeadlessPhone.start(server, user);

    await phone.session.deleteAccount(user.id, { confirmation: 'DELETE', includesAlliance: false });

    expect(phone.session.state).toEqual({ status: 'signedOut', expiredAccount: null });
    expect(phone.notices).toEqual([]);
    expect(dumpStorage(phone)).not.toContain(name);
  });
});
