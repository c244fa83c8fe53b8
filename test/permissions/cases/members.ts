import { randomUUID } from 'node:crypto';
import { approveJoinRequest, declineJoinRequest } from '@alliance/core/alliance/joinCommands';
import { updateAlliance } from '@alliance/core/alliance/profileCommands';
import {
  addMember,
  leaveAlliance,
  removeMember,
  renameMember,
  restoreMember,
  setMemberRank,
  unlinkAccount,
} from '@alliance/core/members/memberCommands';
import { setPower } from '@alliance/core/members/powerCommands';
import { createMemberUser, createPendingUser } from '../../support/alliances.ts';
import {
  createSelfOrOfficerCases,
  LEADER,
  MEMBERS,
  OFFICERS,
  type PermissionCase,
  type Scenario,
} from '../permissionCase.ts';

async function addJoinRequest({ server, leader }: Scenario): Promise<string> {
  return (await createPendingUser(server, leader, 'Tove')).joinRequestId;
}

async function promoteOtherMember({ leader, otherMemberId }: Scenario): Promise<string> {
  await leader.execute(setMemberRank, { memberId: otherMemberId, rank: 'R4' });
  return otherMemberId;
}

export default [
  {
    command: updateAlliance,
    allowedRoles: LEADER,
    prepare: () => ({ name: 'Day Wolves', tag: 'DAY', server: 1284, timeZone: 'Asia/Tokyo', isCanyonEnabled: false }),
  },
  {
    command: approveJoinRequest,
    variant: 'linking an R1',
    allowedRoles: OFFICERS,
    prepare: async (scenario) => ({ joinRequestId: await addJoinRequest(scenario), memberId: scenario.otherMemberId }),
  },
  {
    command: approveJoinRequest,
    variant: 'linking an R4',
    allowedRoles: LEADER,
    prepare: async (scenario) => ({
      joinRequestId: await addJoinRequest(scenario),
      memberId: await promoteOtherMember(scenario),
    }),
  },
  {
    command: declineJoinRequest,
    allowedRoles: OFFICERS,
    prepare: async (scenario) => ({ joinRequestId: await addJoinRequest(scenario) }),
  },
  {
    command: addMember,
    variant: 'as R1',
    allowedRoles: OFFICERS,
    prepare: () => ({ memberId: randomUUID(), name: 'Pim', rank: 'R1' }),
  },
  {
    command: addMember,
    variant: 'as R2',
    allowedRoles: LEADER,
    prepare: () => ({ memberId: randomUUID(), name: 'Pim', rank: 'R2' }),
  },
  {
    command: setMemberRank,
    allowedRoles: LEADER,
    prepare: ({ otherMemberId }) => ({ memberId: otherMemberId, rank: 'R2' }),
  },
  {
    command: removeMember,
    variant: 'of an R1',
    allowedRoles: OFFICERS,
    prepare: ({ otherMemberId }) => ({ memberId: otherMemberId }),
  },
  {
    command: removeMember,
    variant: 'of an R4',
    allowedRoles: LEADER,
    prepare: async (scenario) => ({ memberId: await promoteOtherMember(scenario) }),
  },
  {
    command: restoreMember,
    allowedRoles: OFFICERS,
    async prepare({ leader, otherMemberId }) {
      await leader.execute(removeMember, { memberId: otherMemberId });
      return { memberId: otherMemberId, name: 'Orla' };
    },
  },
  {
    command: unlinkAccount,
    variant: 'of an R1',
    allowedRoles: OFFICERS,
    prepare: async ({ server, leader }) => ({ memberId: (await createMemberUser(server, leader, 'Tove')).memberId }),
  },
  {
    command: unlinkAccount,
    variant: 'of an R5',
    allowedRoles: LEADER,
    prepare: ({ leader }) => ({ memberId: leader.memberId }),
  },
  { command: leaveAlliance, allowedRoles: MEMBERS, endsMembership: true, prepare: () => ({}) },
  ...createSelfOrOfficerCases(renameMember, (memberId) => ({ memberId, name: 'NightKes' })),
  ...createSelfOrOfficerCases(setPower, (memberId) => ({
    date: '2027-01-11',
    entries: [{ memberId, basis: 'hero', value: 100 }],
  })),
] satisfies PermissionCase[];
