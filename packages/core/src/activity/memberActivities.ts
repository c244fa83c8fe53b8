import { joinRequests } from '../alliance/tables.ts';
import { members, type Member } from '../members/tables.ts';
import type { ActivityAction } from './actions.ts';
import { createActivity, type Activity } from './tables.ts';
import { listFieldChanges, type RecordDiff, type WriteDiff } from './WriteDiff.ts';

export async function listMemberActivities(write: WriteDiff, actorId: string): Promise<Activity[]> {
  const activities = (await write.list(members)).flatMap((diff) => [
    ...listMemberActions(diff, actorId).map((action) => createActivity(action, { memberIds: [diff.latest.id] })),
    ...listRankActivities(diff),
  ]);
  const isRequestDeleted = (await write.list(joinRequests)).some(({ after }) => !after);
  const isApproved = activities.some(({ action }) => action === 'joinApproved');
  return isRequestDeleted && !isApproved ? [...activities, createActivity('joinDeclined')] : activities;
}

/** A merge moves scores, slots and names without changing them, so only the merge and a new rank are logged. */
export async function listMergeActivities(write: WriteDiff): Promise<Activity[]> {
  const survivorDiffs = (await write.list(members)).filter(({ after }) => after);
  const memberIds = survivorDiffs.map(({ latest }) => latest.id);
  return [createActivity('memberMerged', { memberIds }), ...survivorDiffs.flatMap(listRankActivities)];
}

function listMemberActions({ before, after }: RecordDiff<Member>, actorId: string): ActivityAction[] {
  if (!after) return [];
  if (before?.status === 'active' && after.status === 'left')
    return [after.id === actorId ? 'memberLeft' : 'memberRemoved'];
  if (after.hasAccount && !before?.hasAccount) return ['joinApproved'];
  if (!before) return ['memberAdded'];
  if (before.status === 'left' && after.status === 'active') return ['memberReturned'];
  if (before.hasAccount && !after.hasAccount) return ['accountUnlinked'];
  return before.name === after.name ? [] : ['memberRenamed'];
}

/** A new or returning member starts at R1, so any other rank is the actor's choice. */
function listRankActivities(diff: RecordDiff<Member>): Activity[] {
  const { after } = diff;
  if (after?.status !== 'active') return [];
  const before = diff.before?.status === 'active' ? diff.before : { rank: 'R1' };
  const fieldChanges = listFieldChanges({ ...diff, before }, ['rank']);
  return fieldChanges.length > 0 ? [createActivity('rankChanged', { memberIds: [after.id], fieldChanges })] : [];
}
