import sortBy from 'lodash/sortBy.js';
import type { RecordStore, RecordView } from '../records/recordStore.ts';
import { Refusal } from '../records/refusal.ts';
import { members, type Member } from './tables.ts';

export function sortMembersByName(unsortedMembers: readonly Member[]): Member[] {
  return sortBy(unsortedMembers, (member) => member.name.toLowerCase());
}

/** Returns the active members in name order. */
export function listActiveMembers(view: RecordView): Member[] {
  return sortMembersByName(view.listBy(members, 'status', 'active'));
}

export async function getActiveMember(records: RecordStore, memberId: string): Promise<Member> {
  const member = await records.getOrThrow(members, { id: memberId });
  if (member.status !== 'active') throw new Refusal('memberInactive', { name: member.name });
  return member;
}
