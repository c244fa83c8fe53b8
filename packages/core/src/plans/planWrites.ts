import type { StormType } from '../game/storms.ts';
import { requireOfficer } from '../members/ranks.ts';
import { members } from '../members/tables.ts';
import type { CommandContext } from '../records/command.ts';
import type { RecordStore } from '../records/recordStore.ts';
import { Refusal } from '../records/refusal.ts';
import { requireUnclosedMatch } from '../storms/matchState.ts';
import { rosterSlots, stormMatches, type RosterRole, type StormMatch } from '../storms/tables.ts';
import { BATTLE_MAPS, getPostCapacity, isPostOpen, MAX_JUDICATOR_COUNT, type PostId } from './maps.ts';
import {
  battlePlans,
  createEmptyPlan,
  planAssignments,
  type Assignment,
  type BattlePlan,
  type PlanAssignment,
} from './tables.ts';

/** Returns the match and its plan, provided that the actor may edit them. */
export async function getEditablePlan(
  { records, actor }: CommandContext,
  matchId: string,
): Promise<{ match: StormMatch; plan: BattlePlan }> {
  requireOfficer(actor);
  const match = await records.getOrThrow(stormMatches, { id: matchId });
  requireUnclosedMatch(match);
  return { match, plan: (await records.get(battlePlans, { matchId })) ?? createEmptyPlan(match) };
}

function createEmptyAssignment(match: StormMatch, memberId: string): PlanAssignment {
  const postIds = BATTLE_MAPS[match.type].stageMinutes.map(() => null);
  return { matchId: match.id, memberId, postIds, isJudicator: false, substituteId: null, week: match.week };
}

export async function requireRosterRole(
  records: RecordStore,
  match: StormMatch,
  memberId: string,
  role: RosterRole,
): Promise<void> {
  const slot = await records.get(rosterSlots, { matchId: match.id, memberId });
  if (slot?.role === role) return;
  const { name } = await records.getOrThrow(members, { id: memberId });
  throw new Refusal(role === 'starter' ? 'notStarter' : 'notSubstitute', { name });
}

export async function getStarterAssignment(
  records: RecordStore,
  match: StormMatch,
  memberId: string,
): Promise<PlanAssignment> {
  await requireRosterRole(records, match, memberId, 'starter');
  return (
    (await records.get(planAssignments, { matchId: match.id, memberId })) ?? createEmptyAssignment(match, memberId)
  );
}

function countPostPlayers(assignments: readonly Assignment[], stageIndex: number, postId: PostId): number {
  return assignments.filter(({ postIds }) => postIds[stageIndex] === postId).length;
}

/**
 * Sets the post of `assignment` in the stage `stageIndex`, and in the following stages for which no other post was
 * planned. A following stage in which `postId` is full becomes unassigned.
 */
export async function putPost(
  records: RecordStore,
  match: StormMatch,
  assignment: PlanAssignment,
  { stageIndex, postId }: { stageIndex: number; postId: PostId | null },
): Promise<void> {
  const previousPostId = assignment.postIds[stageIndex];
  if (previousPostId === undefined) throw new Refusal('invalidInput', { field: 'stageIndex', rule: 'max_value' });
  const otherAssignments = (await records.listBy(planAssignments, 'matchId', match.id)).filter(
    ({ memberId }) => memberId !== assignment.memberId,
  );
  const postIds = [...assignment.postIds];
  postIds[stageIndex] = postId;
  for (let index = stageIndex + 1; postIds[index] === previousPostId; index += 1) {
    const isFull =
      postId !== null && countPostPlayers(otherAssignments, index, postId) >= getPostCapacity(match.type, postId);
    postIds[index] = isFull ? null : postId;
  }
  records.put(planAssignments, { ...assignment, postIds });
}

/** Replaces every post and Judicator of `match`, and keeps the pairings. Entries for non-starters are ignored. */
export async function replaceAssignments(
  records: RecordStore,
  match: StormMatch,
  assignments: readonly Assignment[],
): Promise<void> {
  const storedAssignments = await records.listBy(planAssignments, 'matchId', match.id);
  for (const { memberId, role } of await records.listBy(rosterSlots, 'matchId', match.id)) {
    if (role !== 'starter') continue;
    const isOwn = (assignment: Assignment): boolean => assignment.memberId === memberId;
    const substituteId = storedAssignments.find(isOwn)?.substituteId ?? null;
    records.put(planAssignments, {
      ...createEmptyAssignment(match, memberId),
      ...assignments.find(isOwn),
      substituteId,
    });
  }
}

/** Checks the stored assignments of `match` against the map's stages, opening times and limits. */
export async function requireValidAssignments(
  records: RecordStore,
  match: StormMatch,
  plan: BattlePlan,
): Promise<void> {
  const assignments = await records.listBy(planAssignments, 'matchId', match.id);
  for (const { postIds } of assignments) requireValidPosts(match.type, postIds, assignments);
  const judicatorCount = assignments.filter(({ isJudicator }) => isJudicator).length;
  if (judicatorCount > 0 && plan.faction !== 'rulebringers') throw new Refusal('factionChanged');
  if (judicatorCount > MAX_JUDICATOR_COUNT) throw new Refusal('judicatorsFull', { limit: MAX_JUDICATOR_COUNT });
}

function requireValidPosts(
  stormType: StormType,
  postIds: Assignment['postIds'],
  assignments: readonly Assignment[],
): void {
  if (postIds.length !== BATTLE_MAPS[stormType].stageMinutes.length) {
    throw new Refusal('invalidInput', { field: 'postIds', rule: 'length' });
  }
  for (const [stageIndex, postId] of postIds.entries()) {
    if (postId === null) continue;
    if (!isPostOpen(stormType, postId, stageIndex)) throw new Refusal('buildingNotOpen');
    const limit = getPostCapacity(stormType, postId);
    if (countPostPlayers(assignments, stageIndex, postId) > limit) throw new Refusal('buildingFull', { limit });
  }
}

export async function removePairing(records: RecordStore, matchId: string, substituteId: string): Promise<void> {
  for (const assignment of await records.listBy(planAssignments, 'matchId', matchId)) {
    if (assignment.substituteId === substituteId) records.put(planAssignments, { ...assignment, substituteId: null });
  }
}

/** Removes what the plan holds for a member who is leaving `previousRole`. */
export async function removeFromPlan(
  records: RecordStore,
  key: { matchId: string; memberId: string },
  previousRole: RosterRole,
): Promise<void> {
  if (previousRole === 'sub') await removePairing(records, key.matchId, key.memberId);
  else if (await records.get(planAssignments, key)) records.delete(planAssignments, key);
}

/** Copies the assignment of the starter `memberId` to `replacementId`. It must run before the starter is removed. */
export async function copyAssignment(
  records: RecordStore,
  matchId: string,
  memberId: string,
  replacementId: string,
): Promise<void> {
  const assignment = await records.get(planAssignments, { matchId, memberId });
  if (assignment) records.put(planAssignments, { ...assignment, memberId: replacementId });
}

/** When `moves` swap one starter for one other member, copies the starter's assignment. It must run before the moves. */
export async function copySwappedAssignment(
  records: RecordStore,
  matchId: string,
  moves: readonly { memberId: string; role: RosterRole | null }[],
): Promise<void> {
  if (moves.length !== 2) return;
  const outgoingMove = moves.find(({ role }) => role !== 'starter');
  const incomingMove = moves.find(({ role }) => role === 'starter');
  if (!outgoingMove || !incomingMove) return;
  const incomingSlot = await records.get(rosterSlots, { matchId, memberId: incomingMove.memberId });
  if (incomingSlot?.role === 'starter') return;
  await copyAssignment(records, matchId, outgoingMove.memberId, incomingMove.memberId);
}
