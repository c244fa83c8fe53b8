import { createHash, randomUUID } from 'node:crypto';
import { activityEntries } from '@alliance/core/activity/tables';
import { sendKudos } from '@alliance/core/kudos/kudosCommands';
import { kudosCounts, kudosSenders, receivedKudos } from '@alliance/core/kudos/tables';
import { setGoal } from '@alliance/core/goals/goalCommands';
import { releaseDueKudos } from '@alliance/server/kudos/kudosReleaseJob';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createLeader, createMemberUser } from '../support/alliances.ts';
import { HeadlessPhone } from '../support/HeadlessPhone.ts';
import { startFileServer } from '../support/startFileServer.ts';
import { TEST_START_TIME } from '../support/TestServer.ts';
import { TestSocket } from '../support/TestSocket.ts';
import { TestUser } from '../support/TestUser.ts';

const WEEK = '2027-01-11';
const NEXT_WEEK_TIME = '2027-01-18T10:00:00.000Z';
const REASON = 'Held the Silo';

const server = await startFileServer();
// The tests decide when kudos are released. The schedule follows the real clock.
await server.context.jobs.boss.offWork('release-kudos');

let leader: TestUser;
let sender: TestUser;
let bystander: TestUser;

beforeEach(async () => {
  server.clock.setTime(TEST_START_TIME);
  leader = await createLeader(server);
  sender = await createMemberUser(server, leader, 'Sender');
  bystander = await createMemberUser(server, leader, 'Bystander', 'R4');
});

function createInput(kudosId: string = randomUUID()): { kudosId: string; memberId: string; reason: string } {
  return { kudosId, memberId: leader.memberId, reason: REASON };
}

function getExpectedHash(): string {
  return createHash('sha256').update(`${sender.id}${WEEK}`).digest('hex');
}

describe('the weekly limit', () => {
  test('accepts three of twelve concurrent requests from different phones', async () => {
    const clients = Array.from({ length: 12 }, () => new TestUser(server, sender.id, sender.token));
    for (const client of clients) client.allianceId = sender.allianceId;

    const refusalCodes = await Promise.all(clients.map((client) => client.send(sendKudos.name, createInput())));

    expect(refusalCodes.filter((code) => code === 'kudosLimit')).toHaveLength(9);
    expect(await server.getRecords(sender.allianceId).list(kudosSenders)).toHaveLength(3);
  });

  test('is reported to each sender separately', async () => {
    await sender.execute(sendKudos, createInput());

    const path = `/alliances/${sender.allianceId}/kudos/allowance`;
    expect((await sender.request('GET', path)).body).toEqual({ remainingCount: 2 });
    expect((await bystander.request('GET', path)).body).toEqual({ remainingCount: 3 });
  });

  test('counts a kudos once when its reply is lost', async () => {
    await using phone = await HeadlessPhone.start(server, sender);
    phone.lostReplyCount = 1;

    await phone.alliance.submit(sendKudos, createInput());
    await vi.waitFor(async () => {
      await phone.alliance.refresh();
      expect(phone.alliance.pendingCount).toBe(0);
    }, 10_000);

    expect(phone.notices).toEqual([]);
    expect(await server.getRecords(sender.allianceId).list(kudosSenders)).toHaveLength(1);
  });
});

describe('anonymity', () => {
  test('stores the sender only as SHA-256 of the user id and the week', async () => {
    const input = createInput();

    await sender.execute(sendKudos, input);

    expect(await server.getRecords(sender.allianceId).list(kudosSenders)).toEqual([
      { kudosId: input.kudosId, week: WEEK, fromHash: getExpectedHash() },
    ]);
  });

  test('no response, socket message, log line or change log entry names the sender', async () => {
    const observers = [leader, bystander];
    using leaderSocket = await TestSocket.open(server.url, leader);
    using bystanderSocket = await TestSocket.open(server.url, bystander);
    const cursors = await Promise.all(observers.map(async (observer) => (await observer.pull()).cursor));
    const firstLogIndex = server.logLines.length;

    for (let index = 0; index < 4; index++) await sender.send(sendKudos.name, createInput());
    await sender.request('GET', `/alliances/${sender.allianceId}/kudos/allowance`);
    const sendingLogLines = server.logLines.slice(firstLogIndex).filter((line) => /kudos/i.test(line));
    await releaseDueKudos(server.context);
    server.clock.setTime(NEXT_WEEK_TIME);
    await releaseDueKudos(server.context);
    await vi.waitFor(() => {
      for (const socket of [leaderSocket, bystanderSocket])
        expect(JSON.stringify(socket.messages)).toContain('kudosCounts');
    });

    const snapshots = await Promise.all(observers.map((observer) => observer.pull()));
    const observedText = JSON.stringify({
      deltas: await Promise.all(observers.map((observer, index) => observer.pull(cursors[index]))),
      // The member list and the activity entries of joining name every member, whether or not they sent kudos.
      snapshots: snapshots.map((snapshot) => ({
        ...snapshot,
        changes: { ...snapshot.changes, members: undefined, activityEntries: undefined },
      })),
      accounts: await Promise.all(observers.map((observer) => observer.getAccount())),
      socketMessages: [leaderSocket.messages, bystanderSocket.messages],
      logLines: server.logLines.slice(firstLogIndex),
      changeLog: await server.context.database
        .selectFrom('changeLog')
        .selectAll()
        .where('allianceId', '=', leader.allianceId)
        .where('version', '>', cursors[0]?.version ?? 0)
        .execute(),
    });
    expect(observedText).toContain(REASON);
    const identifiers = [sender.id, sender.memberId, sender.clientId, sender.token, 'Sender', getExpectedHash()];
    expect(identifiers.filter((identifier) => observedText.includes(identifier))).toEqual([]);
    expect(sendingLogLines).toEqual([]);
  });

  test('sending and releasing add no activity entry', async () => {
    const records = server.getRecords(sender.allianceId);
    const initialEntries = await records.list(activityEntries);

    await sender.execute(sendKudos, createInput());
    await releaseDueKudos(server.context);

    expect(await records.list(activityEntries)).toEqual(initialEntries);
  });

  test('sending changes nothing that another phone can see, not even the version', async () => {
    const snapshot = await leader.pull();

    await sender.execute(sendKudos, createInput());

    expect(await leader.pull()).toEqual(snapshot);
  });

  test('sending causes no socket message', async () => {
    using socket = await TestSocket.open(server.url, leader);
    const { version } = (await leader.pull()).cursor;

    await sender.execute(sendKudos, createInput());
    await bystander.execute(setGoal, { metric: 'total', target: 1 });

    const listNewVersions = (): number[] =>
      socket.messages.flatMap((message) =>
        message.type === 'delta' && message.cursor.version > version ? [message.cursor.version] : [],
      );
    await vi.waitFor(() => expect(listNewVersions()).not.toEqual([]));
    expect(listNewVersions()).toEqual([version + 1]);
  });

  test('delivers several kudos in one version, ordered by id instead of by sending time', async () => {
    const kudosIds = [randomUUID(), randomUUID(), randomUUID()].toSorted();
    const { cursor } = await leader.pull();
    for (const kudosId of kudosIds.toReversed()) await sender.execute(sendKudos, createInput(kudosId));

    await releaseDueKudos(server.context);

    const update = await leader.pull(cursor);
    expect(update.cursor.version).toBe(cursor.version + 1);
    expect(update.changes.receivedKudos?.written.map(({ id }) => id)).toEqual(kudosIds);
  });

  test('other members get a count after the week, and never the reason', async () => {
    await sender.execute(sendKudos, createInput());
    await releaseDueKudos(server.context);
    expect((await bystander.getVisibleRecords()).list(kudosCounts)).toEqual([]);

    server.clock.setTime(NEXT_WEEK_TIME);
    await releaseDueKudos(server.context);

    const records = await bystander.getVisibleRecords();
    expect(records.list(kudosCounts)).toEqual([{ memberId: leader.memberId, week: WEEK, count: 1 }]);
    expect(records.list(receivedKudos)).toEqual([]);
  });
});
