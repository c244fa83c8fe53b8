import { randomUUID } from 'node:crypto';
import { addMember, removeMember, renameMember, setMemberRank } from '@alliance/core/members/memberCommands';
import { setPower } from '@alliance/core/members/powerCommands';
import { members } from '@alliance/core/members/tables';
import { setStandingAvailability } from '@alliance/core/storms/signupCommands';
import { MINUTES_PER_DAY } from '@alliance/core/time/timestamp';
import { deleteExpiredRows } from '@alliance/server/jobs/cleanUpJob';
import { writeAlliance } from '@alliance/server/sync/writeAlliance';
import { sql } from 'kysely';
import range from 'lodash/range.js';
import { beforeEach, describe, expect, test } from 'vitest';
import { addRosterEntry, createLeader, createMemberUser, createPendingUser } from '../support/alliances.ts';
import type { Reply } from '../support/http.ts';
import { startFileServer } from '../support/startFileServer.ts';
import { TestServer } from '../support/TestServer.ts';
import { TestSocket } from '../support/TestSocket.ts';
import type { TestUser } from '../support/TestUser.ts';

const server = await startFileServer();
let leader: TestUser;
let member: TestUser;

beforeEach(async () => {
  leader = await createLeader(server);
  member = await createMemberUser(server, leader, 'Pim');
});

describe('commands', () => {
  function sendRename(clientId: string, sequence: number, name: string): Promise<Reply> {
    const body = { clientId, sequence, cursor: null, input: { memberId: member.memberId, name } };
    return member.request('POST', `/alliances/${member.allianceId}/commands/renameMember`, body);
  }

  test('apply once when the same request arrives five times at once', async () => {
    const clientId = randomUUID();
    const { cursor } = await leader.pull();

    await Promise.all(range(5).map(() => sendRename(clientId, 1, 'Pimm')));

    expect((await leader.pull()).cursor.version).toBe(cursor.version + 1);
  });

  test('ignore a late duplicate of an earlier sequence number', async () => {
    const clientId = randomUUID();
    await sendRename(clientId, 1, 'First');
    await sendRename(clientId, 2, 'Second');

    await sendRename(clientId, 1, 'First');

    expect((await member.getAccount()).membership?.memberName).toBe('Second');
  });

  test('repeat a refusal although a retry would now succeed', async () => {
    const clientId = randomUUID();
    await sendRename(clientId, 1, 'Kestrel');
    await leader.execute(renameMember, { memberId: leader.memberId, name: 'NightKes' });

    expect((await sendRename(clientId, 1, 'Kestrel')).body).toMatchObject({
      lastOutcome: { sequence: 1, refusal: { code: 'nameTaken' } },
    });
  });

  test.each([
    ['noSuchCommand', {}, 'unknownCommand'],
    ['renameMember', { memberId: 'not-an-id', name: 'Pim' }, 'invalidInput'],
    ['renameMember', null, 'invalidInput'],
  ])('record %s with input %j as refused with %s', async (name, input, expectedCode) => {
    expect(await member.send(name, input)).toBe(expectedCode);
  });

  test('use the rank that holds once the lock is granted', async () => {
    const officer = await createMemberUser(server, leader, 'Orla', 'R4');
    let refusalCode: Promise<string | null> | undefined;

    await writeAlliance(server.context, leader.allianceId, async ({ records }) => {
      refusalCode = officer.send(addMember.name, { memberId: randomUUID(), name: 'Tove', rank: 'R1' });
      const selectWaiters = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      await expect.poll(async () => (await selectWaiters.execute(server.context.database)).rows).not.toEqual([]);
      records.put(members, { ...(await records.getOrThrow(members, { id: officer.memberId })), rank: 'R3' });
    });

    expect(await refusalCode).toBe('officerOnly');
  });
});

describe('changes feed', () => {
  test('sends only what changed since the cursor', async () => {
    const { cursor } = await member.pull();
    await addRosterEntry(leader, 'Tove');

    expect(await member.pull(cursor)).toMatchObject({
      type: 'delta',
      changes: { members: { written: [{ name: 'Tove' }] } },
    });
  });

  test('advances the cursor over changes that the member may not see', async () => {
    const { cursor } = await member.pull();
    await leader.execute(setStandingAvailability, {
      memberId: leader.memberId,
      stormType: 'desert',
      startTime: '18:00',
      available: true,
    });

    const update = await member.pull(cursor);

    expect([update.cursor.version, update.changes]).toEqual([cursor.version + 1, {}]);
  });

  test('keeps officer-only records out of a member’s snapshot', async () => {
    await createPendingUser(server, leader, 'Tove');

    expect(Object.keys((await member.pull()).changes).sort()).toEqual(['allianceProfiles', 'members']);
  });

  test('sends no user id, not even to the R5', async () => {
    const { cursor } = await leader.pull();
    const { user } = await createPendingUser(server, leader, 'Tove');

    expect(JSON.stringify([await leader.pull(), await leader.pull(cursor)])).not.toMatch(
      new RegExp(`${user.id}|${member.id}`),
    );
  });

  test('leaves history older than twelve weeks out of a snapshot', async () => {
    for (const date of ['2026-10-18', '2026-10-19']) {
      await member.execute(setPower, { date, entries: [{ memberId: member.memberId, basis: 'hero', value: 1 }] });
    }

    expect((await member.pull()).changes.powerSnapshots?.written).toMatchObject([{ date: '2026-10-19' }]);
  });

  test('sends a snapshot after a rank change', async () => {
    const { cursor } = await member.pull();
    await leader.execute(setMemberRank, { memberId: member.memberId, rank: 'R4' });

    expect((await member.pull(cursor)).type).toBe('snapshot');
  });

  test.each([{ epoch: randomUUID() }, { version: 1000 }])('sends a snapshot for a cursor with %j', async (fields) => {
    const { cursor } = await member.pull();

    expect((await member.pull({ ...cursor, ...fields })).type).toBe('snapshot');
  });

  test('sends a snapshot when the log has expired', async () => {
    const { cursor } = await member.pull();
    await addRosterEntry(leader, 'Tove');
    server.clock.advanceMinutes(15 * MINUTES_PER_DAY);
    await deleteExpiredRows(server.context);

    expect((await member.pull(cursor)).type).toBe('snapshot');
  });
});

describe('socket', () => {
  test('delivers a change that another server process wrote', async () => {
    const otherServer = await TestServer.start({ databaseName: server.databaseName });
    using socket = await TestSocket.open(otherServer.url, member);

    await addRosterEntry(leader, 'Tove');

    await expect
      .poll(() => socket.messages.at(-1))
      .toMatchObject({ changes: { members: { written: [{ name: 'Tove' }] } } });
    await otherServer.close();
  });

  test('filters by the rank at the time of each message', async () => {
    const officer = await createMemberUser(server, leader, 'Orla', 'R4');
    using socket = await TestSocket.open(server.url, officer);
    await leader.execute(setMemberRank, { memberId: officer.memberId, rank: 'R3' });

    await createPendingUser(server, leader, 'Applicant');

    const { cursor } = await officer.pull();
    await expect.poll(() => socket.messages.at(-1)).toMatchObject({ cursor });
    expect(JSON.stringify(socket.messages)).not.toContain('Applicant');
  });

  test('closes without data when the member is removed', async () => {
    using socket = await TestSocket.open(server.url, member);

    await leader.execute(removeMember, { memberId: member.memberId });

    await expect.poll(() => socket.isClosed).toBe(true);
    expect(JSON.stringify(socket.messages)).not.toContain('left"');
  });

  test('closes without data after sign-out', async () => {
    using socket = await TestSocket.open(server.url, member);
    await member.request('POST', '/auth/sign-out');

    await addRosterEntry(leader, 'Tove');

    await expect.poll(() => socket.isClosed).toBe(true);
    expect(JSON.stringify(socket.messages)).not.toContain('Tove');
  });

  test('delivers a change that was committed while LISTEN was disconnected', async () => {
    using socket = await TestSocket.open(server.url, member);
    await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and query like 'listen %'`.execute(
      server.context.database,
    );

    await addRosterEntry(leader, 'Tove');

    await expect.poll(() => JSON.stringify(socket.messages)).toContain('Tove');
  });
});
