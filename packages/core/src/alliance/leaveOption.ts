import { isLastLeader } from '../members/membership.ts';
import type { Member } from '../members/tables.ts';

export type LeaveOption = 'leave' | 'promoteFirst' | 'deleteAlliance';

/** Returns how `member` can get out. The last R5 hands over, or deletes the alliance when no other account remains. */
export function getLeaveOption(member: Member, activeMembers: readonly Member[]): LeaveOption {
  if (!isLastLeader(member, activeMembers)) return 'leave';
  return activeMembers.some(({ id, hasAccount }) => hasAccount && id !== member.id) ? 'promoteFirst' : 'deleteAlliance';
}
