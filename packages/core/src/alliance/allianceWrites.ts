import { createMember } from '../members/membership.ts';
import { members } from '../members/tables.ts';
import type { WriteContext } from '../records/command.ts';
import type { RecordStore } from '../records/recordStore.ts';
import { Refusal } from '../records/refusal.ts';
import { DEFAULT_RESET_TIME } from '../time/gameTime.ts';
import type { CreateAllianceInput } from './profile.ts';
import { accountLinks, allianceProfiles, inviteCodes, joinRequests } from './tables.ts';

const MAX_JOIN_REQUEST_COUNT = 200;

/** Writes the first records of an alliance, with the account `userId` as its R5. */
export function putNewAlliance(
  { records, currentTime }: WriteContext,
  input: CreateAllianceInput & { userId: string; memberId: string; inviteCode: string },
): void {
  const { userId, memberId, memberName, inviteCode, ...details } = input;
  records.put(allianceProfiles, {
    ...details,
    resetTime: DEFAULT_RESET_TIME,
    isCanyonEnabled: true,
    proActive: false,
    proUntil: null,
    createdAt: currentTime,
  });
  records.put(inviteCodes, { code: inviteCode });
  records.put(members, {
    ...createMember({ id: memberId, name: memberName, rank: 'R5' }, currentTime),
    hasAccount: true,
  });
  records.put(accountLinks, { userId, joinRequestId: null, memberId });
}

export async function putJoinRequest(
  { records, currentTime, emit }: WriteContext,
  { userId, joinRequestId, memberName }: { userId: string; joinRequestId: string; memberName: string },
): Promise<void> {
  if (await records.get(accountLinks, { userId })) throw new Refusal('alreadyInAlliance');
  if ((await records.list(joinRequests)).length >= MAX_JOIN_REQUEST_COUNT) throw new Refusal('tooManyJoinRequests');
  records.put(joinRequests, { id: joinRequestId, name: memberName, requestedAt: currentTime });
  records.put(accountLinks, { userId, joinRequestId, memberId: null });
  emit({ type: 'joinRequested', joinRequestId });
}

export async function removeJoinRequest(records: RecordStore, joinRequestId: string): Promise<void> {
  records.delete(joinRequests, await records.getOrThrow(joinRequests, { id: joinRequestId }));
  for (const link of await records.listBy(accountLinks, 'joinRequestId', joinRequestId))
    records.delete(accountLinks, link);
}
