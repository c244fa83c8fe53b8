import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { allianceProfiles } from '@alliance/core/alliance/tables';
import { expect, test } from 'vitest';
import { getDatabaseUrl } from '../../dev/localDatabase.ts';
import { createLeader, getInviteCode, grantPro } from '../support/alliances.ts';
import { startFileServer } from '../support/startFileServer.ts';
import { TestSocket } from '../support/TestSocket.ts';

const server = await startFileServer();

function runProCommand(...args: string[]): Promise<unknown> {
  const env = { ...process.env, DATABASE_URL: getDatabaseUrl(server.databaseName) };
  return promisify(execFile)(process.execPath, ['apps/server/src/operator/proCommand.ts', ...args], { env });
}

test('grant reaches a connected phone, with Pro through the end of the given UTC date', async () => {
  const leader = await createLeader(server);
  using socket = await TestSocket.open(server.url, leader);

  await runProCommand('grant', await getInviteCode(server, leader.allianceId), '--until', '2027-06-30');

  await expect
    .poll(() => socket.messages.at(-1))
    .toMatchObject({
      changes: { allianceProfiles: { written: [{ proActive: true, proUntil: '2027-07-01T00:00:00.000Z' }] } },
    });
});

test('end turns Pro off', async () => {
  const { allianceId } = await createLeader(server);
  await grantPro(server, allianceId);

  await runProCommand('end', await getInviteCode(server, allianceId));

  expect(await server.getRecords(allianceId).get(allianceProfiles, {})).toMatchObject({ proActive: false });
});

test.each([
  [['grant', 'AAAAAAAA'], 'No alliance has the invite code AAAAAAAA'],
  [['grant', 'AAAAAAAA', '--untill=2027-06-30'], 'Usage:'],
])('exits with an error for the arguments %j', async (args, expectedMessage) => {
  await expect(runProCommand(...args)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
