import * as v from 'valibot';
import { applyRename, applyReturn, createMember, putActiveMember } from '../members/membership.ts';
import { requireManagerOf, requireOfficer } from '../members/ranks.ts';
import { members, type Member } from '../members/tables.ts';
import { defineCommand, type CommandContext } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { removeJoinRequest } from './allianceWrites.ts';
import { accountLinks, joinRequests } from './tables.ts';

/** Links the requesting account to the member `memberId`, which is created as an R1 when it does not exist. */
export const approveJoinRequest = defineCommand({
  name: 'approveJoinRequest',
  mode: 'online',
  input: v.object({ joinRequestId: IdSchema, memberId: IdSchema }),
  async execute(context, { joinRequestId, memberId }) {
    const { records, actor, emit } = context;
    requireOfficer(actor);
    const request = await records.getOrThrow(joinRequests, { id: joinRequestId });
    const member = await getMemberToLink(context, memberId, request.name);
    await putActiveMember(context, { ...member, hasAccount: true });
    for (const link of await records.listBy(accountLinks, 'joinRequestId', joinRequestId)) {
      records.put(accountLinks, { ...link, joinRequestId: null, memberId });
    }
    records.delete(joinRequests, request);
    emit({ type: 'joinApproved', memberId });
  },
});

export const declineJoinRequest = defineCommand({
  name: 'declineJoinRequest',
  mode: 'online',
  input: v.object({ joinRequestId: IdSchema }),
  async execute({ records, actor }, { joinRequestId }) {
    requireOfficer(actor);
    await removeJoinRequest(records, joinRequestId);
  },
});

async function getMemberToLink(
  { records, actor, currentTime }: CommandContext,
  memberId: string,
  name: string,
): Promise<Member> {
  const member = await records.get(members, { id: memberId });
  if (!member) return createMember({ id: memberId, name, rank: 'R1' }, currentTime);
  requireManagerOf(actor, member);
  if (member.hasAccount) throw new Refusal('memberHasAccount', { name: member.name });
  return member.status === 'left' ? applyRename(applyReturn(member, currentTime), name) : member;
}
