import { randomUUID } from 'node:crypto';
import { addAlias, removeAlias } from '@alliance/core/members/aliasCommands';
import { addMember } from '@alliance/core/members/memberCommands';
import { mergeMembers } from '@alliance/core/members/merge/mergeCommands';
import type { MergePair } from '@alliance/core/members/merge/schemas';
import { addMemberNote, deleteMemberNote } from '@alliance/core/members/noteCommands';
import type { Rank } from '@alliance/core/members/ranks';
import { createSelfOrOfficerCases, LEADER, OFFICERS, type PermissionCase, type Scenario } from '../permissionCase.ts';

async function addDuplicate({ leader, otherMemberId }: Scenario, rank: Rank): Promise<MergePair> {
  const primaryId = randomUUID();
  await leader.execute(addMember, { memberId: primaryId, name: 'NightKes', rank });
  return { primaryId, secondaryId: otherMemberId };
}

export default [
  ...createSelfOrOfficerCases(addAlias, (memberId) => ({ memberId, alias: 'NightKes' })),
  ...createSelfOrOfficerCases(removeAlias, (memberId) => ({ memberId, alias: 'NightKes' })),
  {
    command: addMemberNote,
    allowedRoles: OFFICERS,
    prepare: ({ otherMemberId }) => ({ noteId: randomUUID(), memberId: otherMemberId, text: 'Works nights' }),
  },
  {
    command: deleteMemberNote,
    variant: 'of another officer',
    allowedRoles: LEADER,
    async prepare({ leader, otherMemberId }) {
      const noteId = randomUUID();
      await leader.execute(addMemberNote, { noteId, memberId: otherMemberId, text: 'Works nights' });
      return { noteId };
    },
  },
  {
    command: mergeMembers,
    variant: 'of equal rank',
    allowedRoles: OFFICERS,
    prepare: async (scenario) => ({ mergeId: randomUUID(), ...(await addDuplicate(scenario, 'R1')) }),
  },
  {
    command: mergeMembers,
    variant: 'of different ranks',
    allowedRoles: LEADER,
    prepare: async (scenario) => ({ mergeId: randomUUID(), ...(await addDuplicate(scenario, 'R3')) }),
  },
  {
    route: 'POST /alliances/:allianceId/merge-preview',
    allowedRoles: OFFICERS,
    prepare: async (scenario) => ({
      path: `/alliances/${scenario.allianceId}/merge-preview`,
      body: await addDuplicate(scenario, 'R1'),
    }),
  },
] satisfies PermissionCase[];
