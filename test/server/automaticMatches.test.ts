import { setMatchTemplate } from '@alliance/core/matchTemplates/templateCommands';
import { allianceProfiles, type AllianceProfile } from '@alliance/core/alliance/tables';
import { cancelMatch } from '@alliance/core/storms/matchCommands';
import { stormMatches, type StormMatch } from '@alliance/core/storms/tables';
import { createAutomaticMatches } from '@alliance/server/matchTemplates/automaticMatchJob';
import { writeAlliance } from '@alliance/server/sync/writeAlliance';
import sortBy from 'lodash/sortBy.js';
import { beforeEach, expect, test } from 'vitest';
import { addMatch, createLeader, grantPro } from '../support/alliances.ts';
import { startFileServer } from '../support/startFileServer.ts';
import { TestServer } from '../support/TestServer.ts';
import type { TestUser } from '../support/TestUser.ts';

const MONDAY_RESET = '2027-01-18T02:00:00.000Z';
const CANYON_START = '2027-01-21T14:00:00.000Z';
const DESERT_START = '2027-01-22T20:00:00.000Z';

const server = await startFileServer();
let leader: TestUser;

beforeEach(async () => {
  leader = await createLeader(server);
  await grantPro(server, leader.allianceId);
  await leader.execute(setMatchTemplate, { type: 'desert', team: 'A', startTime: '18:00', opensSignups: true });
  await leader.execute(setMatchTemplate, { type: 'canyon', team: 'B', startTime: '12:00', opensSignups: false });
});

async function listMatches(): Promise<StormMatch[]> {
  return sortBy(await server.getRecords(leader.allianceId).list(stormMatches), 'startsAt');
}

/** Runs the job at `time` and returns the alliance's matches. */
async function runJobAt(time: string): Promise<StormMatch[]> {
  server.clock.setTime(time);
  await createAutomaticMatches(server.context);
  return listMatches();
}

function updateProfile(fields: Partial<AllianceProfile>): Promise<void> {
  return writeAlliance(server.context, leader.allianceId, async ({ records }) => {
    records.put(allianceProfiles, { ...(await records.getOrThrow(allianceProfiles, {})), ...fields });
  });
}

test('creates the matches of the week that starts at Monday’s reset', async () => {
  expect(await runJobAt(MONDAY_RESET)).toMatchObject([
    { type: 'canyon', team: 'B', startsAt: CANYON_START, preparation: 'draft', autoCreated: true },
    {
      type: 'desert',
      team: 'A',
      startsAt: DESERT_START,
      preparation: 'signup',
      signupClosesAt: '2027-01-21T02:00:00.000Z',
    },
  ]);
});

test('creates nothing before the reset', async () => {
  expect(await runJobAt('2027-01-18T01:59:59.999Z')).toEqual([]);
});

test('follows a reset that falls on Sunday in UTC', async () => {
  await updateProfile({ resetTime: '23:00' });

  expect(await runJobAt('2027-01-17T23:00:00.000Z')).toHaveLength(2);
});

test('creates the matches once when two processes return after downtime', async () => {
  const otherServer = await TestServer.start({ databaseName: server.databaseName, clock: server.clock });
  server.clock.setTime('2027-01-18T05:00:00.000Z');

  await Promise.all([createAutomaticMatches(server.context), createAutomaticMatches(otherServer.context)]);

  await otherServer.close();
  expect(await listMatches()).toMatchObject([{ startsAt: CANYON_START }, { startsAt: DESERT_START }]);
});

test('does not duplicate a match made by hand', async () => {
  const matchId = await addMatch(leader, { startsAt: '2027-01-22T11:00:00.000Z' });

  expect(await runJobAt(MONDAY_RESET)).toMatchObject([{ type: 'canyon' }, { id: matchId }]);
});

test('does not create a cancelled match again', async () => {
  for (const { id } of await runJobAt(MONDAY_RESET)) await leader.execute(cancelMatch, { matchId: id });

  expect(await runJobAt('2027-01-18T03:00:00.000Z')).toEqual([]);
});

test('skips a match whose start has passed during downtime', async () => {
  expect(await runJobAt(CANYON_START)).toMatchObject([{ type: 'desert' }]);
});

test('skips Canyon when it is turned off', async () => {
  await updateProfile({ isCanyonEnabled: false });

  expect(await runJobAt(MONDAY_RESET)).toMatchObject([{ type: 'desert' }]);
});

test('creates nothing once Pro has ended', async () => {
  await updateProfile({ proUntil: MONDAY_RESET });

  expect(await runJobAt(MONDAY_RESET)).toEqual([]);
});

test('refuses a template on a free alliance', async () => {
  await updateProfile({ proActive: false });

  expect(
    await leader.send(setMatchTemplate.name, { type: 'desert', team: 'B', startTime: '09:00', opensSignups: true }),
  ).toBe('proRequired');
});
