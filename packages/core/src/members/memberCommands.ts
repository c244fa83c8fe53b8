import * as v from 'valibot';
import { defineCommand } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { getActiveMember } from './memberQueries.ts';
import {
  applyRename,
  applyReturn,
  createMember,
  endMembership,
  putActiveMember,
  removeAccountLink,
  requireNotLastLeader,
} from './membership.ts';
import { MemberNameSchema } from './names.ts';
import { RankSchema, requireLeader, requireManagerOf, requireOfficer, requireSelfOrOfficer } from './ranks.ts';
import { members } from './tables.ts';

export const addMember = defineCommand({
  name: 'addMember',
  input: v.object({ memberId: IdSchema, name: MemberNameSchema, rank: RankSchema }),
  getTypedText: ({ name }) => name,
  async execute(context, { memberId, name, rank }) {
    const { records, actor, currentTime } = context;
    requireOfficer(actor);
    if (rank !== 'R1') requireLeader(actor);
    if (await records.get(members, { id: memberId })) throw new Refusal('alreadyExists');
    await putActiveMember(context, createMember({ id: memberId, name, rank }, currentTime));
  },
});

export const renameMember = defineCommand({
  name: 'renameMember',
  input: v.object({ memberId: IdSchema, name: MemberNameSchema }),
  getTypedText: ({ name }) => name,
  async execute(context, { memberId, name }) {
    const { records, actor } = context;
    requireSelfOrOfficer(actor, memberId);
    await putActiveMember(context, applyRename(await getActiveMember(records, memberId), name));
  },
});

export const setMemberRank = defineCommand({
  name: 'setMemberRank',
  mode: 'online',
  input: v.object({ memberId: IdSchema, rank: RankSchema }),
  async execute(context, { memberId, rank }) {
    const { records, actor } = context;
    requireLeader(actor);
    const member = await getActiveMember(records, memberId);
    if (rank !== 'R5') await requireNotLastLeader(records, member);
    await putActiveMember(context, { ...member, rank });
  },
});

export const removeMember = defineCommand({
  name: 'removeMember',
  mode: 'online',
  input: v.object({ memberId: IdSchema }),
  async execute(context, { memberId }) {
    const member = await getActiveMember(context.records, memberId);
    requireManagerOf(context.actor, member);
    await endMembership(context, member);
  },
});

export const restoreMember = defineCommand({
  name: 'restoreMember',
  input: v.object({ memberId: IdSchema, name: MemberNameSchema }),
  getTypedText: ({ name }) => name,
  async execute(context, { memberId, name }) {
    const { records, actor, currentTime } = context;
    requireOfficer(actor);
    const member = await records.getOrThrow(members, { id: memberId });
    if (member.status === 'active') return;
    await putActiveMember(context, applyRename(applyReturn(member, currentTime), name));
  },
});

export const unlinkAccount = defineCommand({
  name: 'unlinkAccount',
  mode: 'online',
  input: v.object({ memberId: IdSchema }),
  async execute({ records, actor }, { memberId }) {
    const member = await getActiveMember(records, memberId);
    requireManagerOf(actor, member);
    await removeAccountLink(records, member, { isOwnEntry: false });
  },
});

export const leaveAlliance = defineCommand({
  name: 'leaveAlliance',
  mode: 'online',
  input: v.object({}),
  async execute(context) {
    await endMembership(context, await getActiveMember(context.records, context.actor.memberId));
  },
});
