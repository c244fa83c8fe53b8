import { randomUUID } from 'node:crypto';
import { hashSecret } from '@alliance/server/auth/secretHash';
import { SIGNED_IN, type PermissionCase, type RouteCase, type Scenario } from '../permissionCase.ts';

const PASSWORD = 'four wolves at the gate';
const passwordHash = await hashSecret(PASSWORD);

/** Every signed-in user may call `route` for their own account, and nobody for another's. */
function createOwnAccountCases(
  route: string,
  createBody: (scenario: Scenario) => unknown = () => undefined,
): RouteCase[] {
  const [, pattern = ''] = route.split(' ');
  async function createRequest(userId: string, scenario: Scenario): Promise<{ path: string; body: unknown }> {
    return {
      path: pattern.replace(':userId', userId).replace(':deviceId', randomUUID()),
      body: await createBody(scenario),
    };
  }
  return [
    {
      route,
      variant: 'own',
      allowedRoles: SIGNED_IN,
      prepare: (scenario) => createRequest(scenario.caller.id, scenario),
    },
    {
      route,
      variant: 'of another user',
      allowedRoles: [],
      prepare: (scenario) => createRequest(scenario.leader.id, scenario),
    },
  ];
}

export default [
  { route: 'GET /export', allowedRoles: SIGNED_IN, prepare: () => ({ path: '/export' }) },
  ...createOwnAccountCases('POST /users/:userId/deletion', () => ({ confirmation: 'DELETE', includesAlliance: true })),
  ...createOwnAccountCases('GET /users/:userId/devices'),
  ...createOwnAccountCases('DELETE /users/:userId/devices/:deviceId'),
  ...createOwnAccountCases('PUT /users/:userId/password', async ({ server, caller, leader }) => {
    await server.context.database
      .updateTable('users')
      .set({ passwordHash })
      .where('id', 'in', [caller.id, leader.id])
      .execute();
    return { currentPassword: PASSWORD, newPassword: 'five wolves at the gate' };
  }),
] satisfies PermissionCase[];
