import { randomUUID } from 'node:crypto';
import { removeMember } from '@alliance/core/members/memberCommands';
import { getInviteCode } from '../../support/alliances.ts';
import { LEADER, MEMBERS, OFFICERS, ROLES, SIGNED_IN, type PermissionCase } from '../permissionCase.ts';

function createCredentials(): { email: string; code: string; password: string } {
  return { email: `${randomUUID()}@example.com`, code: '123456', password: 'four wolves at the gate' };
}

export default [
  { route: 'GET /health', allowedRoles: ROLES, prepare: () => ({ path: '/health' }) },
  {
    route: 'POST /auth/codes',
    allowedRoles: ROLES,
    prepare: () => ({ path: '/auth/codes', body: { email: createCredentials().email, purpose: 'register' } }),
  },
  ...['/auth/register', '/auth/reset-password', '/auth/sign-in'].map((path) => ({
    route: `POST ${path}`,
    allowedRoles: ROLES,
    toleratedCodes: ['invalidCode', 'invalidCredentials'],
    prepare: () => ({ path, body: createCredentials() }),
  })),
  { route: 'POST /auth/sign-out', allowedRoles: SIGNED_IN, prepare: () => ({ path: '/auth/sign-out' }) },
  {
    route: 'GET /users/:userId',
    variant: 'own',
    allowedRoles: SIGNED_IN,
    prepare: ({ caller }) => ({ path: `/users/${caller.id}` }),
  },
  {
    route: 'GET /users/:userId',
    variant: 'of another user',
    allowedRoles: [],
    prepare: ({ leader }) => ({ path: `/users/${leader.id}` }),
  },
  {
    route: 'POST /users/:userId/join-request',
    allowedRoles: SIGNED_IN,
    toleratedCodes: ['alreadyInAlliance'],
    prepare: async ({ server, allianceId, caller }) => ({
      path: `/users/${caller.id}/join-request`,
      body: { inviteCode: await getInviteCode(server, allianceId), memberName: 'Tove' },
    }),
  },
  {
    route: 'DELETE /users/:userId/join-request',
    variant: 'own',
    allowedRoles: SIGNED_IN,
    prepare: ({ caller }) => ({ path: `/users/${caller.id}/join-request` }),
  },
  {
    route: 'DELETE /users/:userId/join-request',
    variant: 'of another user',
    allowedRoles: [],
    prepare: ({ leader }) => ({ path: `/users/${leader.id}/join-request` }),
  },
  {
    route: 'POST /alliances',
    allowedRoles: SIGNED_IN,
    toleratedCodes: ['alreadyInAlliance'],
    prepare: () => ({
      path: '/alliances',
      body: { name: 'Iron Hive', tag: 'HIVE', server: 7, timeZone: 'Asia/Tokyo', memberName: 'Tove' },
    }),
  },
  {
    route: 'DELETE /alliances/:allianceId',
    allowedRoles: LEADER,
    async prepare({ allianceId, caller, leader }) {
      // Only a second R5 can do this, and it leaves them as the only account.
      await caller.send(removeMember.name, { memberId: leader.memberId });
      return { path: `/alliances/${allianceId}` };
    },
  },
  {
    route: 'POST /alliances/:allianceId/invite-code',
    allowedRoles: OFFICERS,
    prepare: ({ allianceId }) => ({ path: `/alliances/${allianceId}/invite-code` }),
  },
  {
    route: 'GET /alliances/:allianceId/changes',
    allowedRoles: MEMBERS,
    prepare: ({ allianceId, caller }) => ({ path: `/alliances/${allianceId}/changes?clientId=${caller.clientId}` }),
  },
  {
    route: 'GET /alliances/:allianceId/socket',
    allowedRoles: MEMBERS,
    prepare: ({ allianceId }) => ({ path: `/alliances/${allianceId}/socket` }),
  },
] satisfies PermissionCase[];
