import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { createMember } from '@alliance/core/members/membership';
import { removeMember } from '@alliance/core/members/memberCommands';
import { members } from '@alliance/core/members/tables';
import { COMMANDS } from '@alliance/core/registry/commands';
import { writeAlliance } from '@alliance/server/sync/writeAlliance';
import { describe, expect, test } from 'vitest';
import { createLeader, createMemberUser, createPendingUser, grantPro } from '../support/alliances.ts';
import { TestSocket } from '../support/TestSocket.ts';
import { TestUser } from '../support/TestUser.ts';
import { startFileServer } from '../support/startFileServer.ts';
import { ROLES, type PermissionCase, type Role, type Scenario } from './permissionCase.ts';

const PERMISSION_CODES = ['notSignedIn', 'notMember', 'officerOnly', 'leaderOnly', 'selfOrOfficerOnly'];
/** Its cases are the command cases. */
const COMMAND_ROUTE = 'POST /alliances/:allianceId/commands/:name';

const server = await startFileServer();
const cases: PermissionCase[] = [];
for (const fileName of readdirSync(new URL('cases', import.meta.url))) {
  const caseModule: { default: PermissionCase[] } = await import(`./cases/${fileName.replace('.ts', '')}.ts`);
  cases.push(...caseModule.default);
}

function getSubject(permissionCase: PermissionCase): string {
  return 'command' in permissionCase ? permissionCase.command.name : permissionCase.route;
}

async function createCaller(role: Role, leader: TestUser): Promise<TestUser> {
  switch (role) {
    case 'signedOut':
      return new TestUser(server, randomUUID(), 'unknown-token');
    case 'pending':
      return (await createPendingUser(server, leader, 'Caller')).user;
    case 'otherLeader':
      return createLeader(server);
    case 'removed': {
      const user = await createMemberUser(server, leader, 'Caller', 'R4');
      await leader.execute(removeMember, { memberId: user.memberId });
      return user;
    }
    default:
      return createMemberUser(server, leader, 'Caller', role);
  }
}

async function createScenario(role: Role): Promise<Scenario> {
  const leader = await createLeader(server);
  const { allianceId } = leader;
  await grantPro(server, allianceId);
  const caller = await createCaller(role, leader);
  caller.allianceId = allianceId;
  const otherMemberId = randomUUID();
  await writeAlliance(server.context, allianceId, async ({ records, currentTime }) => {
    records.put(members, createMember({ id: otherMemberId, name: 'Orla', rank: 'R1' }, currentTime));
    if (role.startsWith('R')) return;
    caller.memberId = randomUUID();
    records.put(members, createMember({ id: caller.memberId, name: 'Placeholder', rank: 'R1' }, currentTime));
  });
  return { server, allianceId, leader, caller, otherMemberId };
}

/** Prepares the case and returns the function that makes its request and returns the refusal code. */
async function prepareAttempt(
  permissionCase: PermissionCase,
  scenario: Scenario,
): Promise<() => Promise<string | null>> {
  const { caller } = scenario;
  if ('command' in permissionCase) {
    const input = await permissionCase.prepare(scenario);
    const initialVersion = await getVersion(scenario.allianceId);
    return async () => {
      const refusalCode = await caller.send(permissionCase.command.name, input);
      const hasLeft = permissionCase.endsMembership && (await getVersion(scenario.allianceId)) !== initialVersion;
      return hasLeft ? null : refusalCode;
    };
  }
  const [method = ''] = permissionCase.route.split(' ');
  const { path, body } = await permissionCase.prepare(scenario);
  if (path.endsWith('/socket')) {
    return async () => {
      using socket = await TestSocket.open(server.url, caller);
      return socket.isClosed ? 'notMember' : null;
    };
  }
  return async () => {
    const { refusalCode } = await caller.request(method, path, body);
    // The /users routes answer another user's id as if it did not exist.
    if (refusalCode === 'notFound' && path.startsWith('/users/')) return 'notSignedIn';
    return refusalCode && permissionCase.toleratedCodes?.includes(refusalCode) ? null : refusalCode;
  };
}

async function getVersion(allianceId: string): Promise<number | undefined> {
  const alliance = await server.context.database
    .selectFrom('alliances')
    .select('version')
    .where('id', '=', allianceId)
    .executeTakeFirst();
  return alliance?.version;
}

test('has a case for every command', () => {
  const subjects = cases.map(getSubject);

  expect(COMMANDS.map(({ name }) => name).filter((name) => !subjects.includes(name))).toEqual([]);
});

test('has a case for every route', () => {
  const subjects = [...cases.map(getSubject), COMMAND_ROUTE];
  const routes = server.server.routes.flatMap(({ method, url }) => [method].flat().map((name) => `${name} ${url}`));

  expect(routes.filter((route) => !/^(HEAD|OPTIONS) /.test(route) && !subjects.includes(route))).toEqual([]);
});

for (const permissionCase of cases) {
  const { allowedRoles, variant = '' } = permissionCase;
  const refusedRoles = ROLES.filter((role) => !allowedRoles.includes(role));

  describe(`${getSubject(permissionCase)} ${variant}`, () => {
    test.each(allowedRoles)('allows %s', async (role) => {
      const attempt = await prepareAttempt(permissionCase, await createScenario(role));

      expect(await attempt()).toBeNull();
    });

    test.each(refusedRoles)('refuses %s and changes nothing', async (role) => {
      const scenario = await createScenario(role);
      const attempt = await prepareAttempt(permissionCase, scenario);
      const initialVersion = await getVersion(scenario.allianceId);

      expect(PERMISSION_CODES).toContain(await attempt());
      expect(await getVersion(scenario.allianceId)).toBe(initialVersion);
    });
  });
}
