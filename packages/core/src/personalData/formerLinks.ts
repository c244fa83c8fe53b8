import { accountLinks } from '../alliance/tables.ts';
import { members, type Member } from '../members/tables.ts';
import type { RecordStore } from '../records/recordStore.ts';
import { formerLinks } from './tables.ts';

/** Records the link of `memberId` that is about to end. Does nothing for a member without an account. */
export async function putFormerLink(records: RecordStore, memberId: string, isOwnEntry: boolean): Promise<void> {
  const [link] = await records.listBy(accountLinks, 'memberId', memberId);
  if (!link) return;
  for (const earlierLink of await records.listBy(formerLinks, 'memberId', memberId)) {
    records.put(formerLinks, { ...earlierLink, isOwnEntry: false });
  }
  records.put(formerLinks, { userId: link.userId, memberId, isOwnEntry });
}

/** Returns the linked entry of `userId`, and the entries that the user left and no other account has taken over. */
export async function listOwnMembers(records: RecordStore, userId: string): Promise<Member[]> {
  const ownMembers: Member[] = [];
  const link = await records.get(accountLinks, { userId });
  if (link?.memberId) ownMembers.push(await records.getOrThrow(members, { id: link.memberId }));
  for (const { memberId, isOwnEntry } of await records.listBy(formerLinks, 'userId', userId)) {
    const member = await records.getOrThrow(members, { id: memberId });
    if (isOwnEntry && !member.hasAccount) ownMembers.push(member);
  }
  return ownMembers;
}
