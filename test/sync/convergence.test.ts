import { randomUUID } from 'node:crypto';
import { addMember, renameMember, setMemberRank } from '@alliance/core/members/memberCommands';
import type { Command } from '@alliance/core/records/command';
import type { RecordView } from '@alliance/core/records/recordStore';
import { getRecordKey } from '@alliance/core/records/table';
import { TABLES } from '@alliance/core/registry/tables';
import { setRosterRoles } from '@alliance/core/storms/rosterCommands';
import { setAvailability, setStandingAvailability } from '@alliance/core/storms/signupCommands';
import * as fc from 'fast-check';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { expect, test } from 'vitest';
import { addMatch, createLeader, createMemberUser } from '../support/alliances.ts';
import { HeadlessPhone } from '../support/HeadlessPhone.ts';
import { startFileServer } from '../support/startFileServer.ts';
import type { TestUser } from '../support/TestUser.ts';

const ACTION_WEIGHTS = {
  addMember: 3,
  rename: 3,
  answer: 3,
  setRole: 3,
  setStandingAnswer: 2,
  goOffline: 3,
  goOnline: 2,
  loseReplies: 3,
  restartPhone: 2,
  changeRank: 2,
  synchronize: 3,
  restartServer: 1,
} as const;

const actionArbitrary = fc.oneof(
  ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({ arbitrary: fc.constant(action), weight })),
);
const stepArbitrary = fc.record({ action: actionArbitrary, clientIndex: fc.nat(2), choice: fc.nat(5) });

const server = await startFileServer();

interface Client {
  readonly user: TestUser;
  readonly phone: HeadlessPhone;
  queuedCount: number;
}

interface Simulation {
  readonly leader: TestUser;
  readonly clients: readonly Client[];
  readonly matchIds: readonly string[];
}

async function startSimulation(): Promise<Simulation> {
  const leader = await createLeader(server);
  const matchIds = [await addMatch(leader), await addMatch(leader, { team: 'B' })];
  const clients: Client[] = [];
  for (const name of ['Orla', 'Ulf', 'Tove']) {
    const user = await createMemberUser(server, leader, name, 'R4');
    clients.push({ user, phone: await HeadlessPhone.start(server, user), queuedCount: 0 });
  }
  return { leader, clients, matchIds };
}

/** The few names and shared members make the clients' commands conflict, so that the server refuses some. */
async function runStep(
  { leader, matchIds }: Simulation,
  client: Client,
  action: string,
  choice: number,
): Promise<void> {
  const { phone, user } = client;
  const { memberId } = user;
  const matchId = matchIds[choice % 2] ?? '';
  async function submit<TInput>(command: Command<TInput>, input: NoInfer<TInput>): Promise<void> {
    if (await phone.alliance.submit(command, input)) client.queuedCount += 1;
  }
  const operations: Record<string, () => unknown> = {
    addMember: () => submit(addMember, { memberId: randomUUID(), name: `Name${choice}`, rank: 'R1' }),
    rename: () => submit(renameMember, { memberId, name: `Name${choice}` }),
    answer: () =>
      submit(setAvailability, {
        matchId,
        memberId: choice < 3 ? memberId : leader.memberId,
        available: choice % 3 > 0,
      }),
    setRole: () =>
      submit(setRosterRoles, { matchId, moves: [{ memberId: leader.memberId, role: choice < 4 ? 'starter' : null }] }),
    setStandingAnswer: () =>
      submit(setStandingAvailability, {
        memberId,
        stormType: 'desert',
        startTime: '18:00',
        available: choice < 4 || null,
      }),
    goOffline: () => phone.setOffline(true),
    goOnline: () => phone.setOffline(false),
    loseReplies: () => (phone.lostReplyCount = 1 + (choice % 2)),
    restartPhone: () => phone.restart(),
    changeRank: () => leader.execute(setMemberRank, { memberId, rank: choice < 3 ? 'R3' : 'R4' }),
    synchronize: () => phone.alliance.refresh(),
    restartServer: () => server.restart(),
  };
  await operations[action]?.();
}

async function drainQueue({ phone }: Client): Promise<void> {
  phone.lostReplyCount = 0;
  phone.setOffline(false);
  await expect.poll(() => phone.alliance.pendingCount).toBe(0);
}

function listAllRecords(view: RecordView): unknown[] {
  return TABLES.map((table) => sortBy(view.list(table), (record) => getRecordKey(table, record)));
}

/** Returns the sequence number of each log entry that the phone of `client` caused, in the order of application. */
async function listAppliedSequences({ user }: Client): Promise<(number | null)[]> {
  const rows = await server.context.database
    .selectFrom('changeLog')
    .innerJoin('syncClients', 'syncClients.clientId', 'changeLog.clientId')
    .select('sequence')
    .where('syncClients.userId', '=', user.id)
    .orderBy('version')
    .execute();
  return rows.map((row) => row.sequence);
}

test(
  'clients converge with the server, and each accepted command applies exactly once',
  { timeout: 600_000 },
  async () => {
    let refusedCount = 0;
    const property = fc.property(fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }), async (steps) => {
      const simulation = await startSimulation();
      await using phones = new AsyncDisposableStack();
      for (const { phone } of simulation.clients) phones.use(phone);

      for (const { action, clientIndex, choice } of steps) {
        const client = simulation.clients[clientIndex];
        if (client) await runStep(simulation, client, action, choice);
      }
      await Promise.all(simulation.clients.map(drainQueue));

      for (const client of simulation.clients) {
        const { phone, user, queuedCount } = client;
        const expectedRecords = listAllRecords(await user.getVisibleRecords());
        await expect.poll(() => listAllRecords(phone.alliance.view)).toEqual(expectedRecords);

        phone.setOffline(true);
        await phone.restart();
        await phone.alliance.refresh();
        expect(listAllRecords(phone.alliance.view)).toEqual(expectedRecords);

        const refusedSequences = phone.alliance.refusedCommands.map(({ sequence }) => sequence);
        const acceptedSequences = range(1, queuedCount + 1).filter((sequence) => !refusedSequences.includes(sequence));
        expect(await listAppliedSequences(client)).toEqual(acceptedSequences);
        refusedCount += refusedSequences.length;
      }
    });

    await fc.assert(property, { seed: 20_270_111, numRuns: 12, endOnFailure: true });

    expect(refusedCount, 'the run must include refusals by the server').toBeGreaterThan(0);
  },
);
