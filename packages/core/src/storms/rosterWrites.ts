import { deleteNoShowMark } from '../attendance/deleteNoShowMark.ts';
import { MAX_STARTER_COUNT, MAX_SUBSTITUTE_COUNT } from '../game/storms.ts';
import { members } from '../members/tables.ts';
import { removeFromPlan } from '../plans/planWrites.ts';
import type { WriteContext } from '../records/command.ts';
import type { RecordStore } from '../records/recordStore.ts';
import { Refusal } from '../records/refusal.ts';
import { findOtherTeamMatch } from './rosterQueries.ts';
import {
  rosterSlots,
  signups,
  standingAvailabilities,
  stormMatches,
  type RosterRole,
  type StormMatch,
} from './tables.ts';

/**
 * Every role change goes through this function. A `role` of null takes the member off the roster.
 * So does any new role for a withdrawn starter, who cannot play as a substitute either.
 */
export async function putRosterRole(
  records: RecordStore,
  match: StormMatch,
  memberId: string,
  role: RosterRole | null,
): Promise<void> {
  const key = { matchId: match.id, memberId };
  const slot = await records.get(rosterSlots, key);
  if ((slot?.role ?? null) === role) return;
  if (slot) await removeFromPlan(records, key, slot.role);
  await deleteNoShowMark(records, key);
  if (role === null || slot?.hasWithdrawn) records.delete(rosterSlots, key);
  else records.put(rosterSlots, { ...key, role, hasWithdrawn: false, week: match.week });
}

/** Checks the stored roster of `match` against the size limits and the rule of one team per Storm and week. */
export async function requireValidRoster(records: RecordStore, match: StormMatch): Promise<void> {
  const slots = await records.listBy(rosterSlots, 'matchId', match.id);
  const starterCount = slots.filter((slot) => slot.role === 'starter').length;
  if (starterCount > MAX_STARTER_COUNT) throw new Refusal('startersFull');
  if (slots.length - starterCount > MAX_SUBSTITUTE_COUNT) throw new Refusal('substitutesFull');

  const otherMatch = findOtherTeamMatch(match, await records.listBy(stormMatches, 'week', match.week));
  if (!otherMatch) return;
  const otherSlots = await records.listBy(rosterSlots, 'matchId', otherMatch.id);
  const conflictingSlot = otherSlots.find((otherSlot) => slots.some((slot) => slot.memberId === otherSlot.memberId));
  if (!conflictingSlot) return;
  const { name } = await records.getOrThrow(members, { id: conflictingSlot.memberId });
  throw new Refusal('rosteredInOtherTeam', { name, team: otherMatch.team });
}

export async function publishRoster({ records, emit }: WriteContext, match: StormMatch): Promise<void> {
  const slots = await records.listBy(rosterSlots, 'matchId', match.id);
  if (!slots.some((slot) => slot.role === 'starter')) throw new Refusal('rosterEmpty');
  records.put(stormMatches, { ...match, preparation: 'rostered' });
  emit({ type: 'rosterPublished', matchId: match.id });
}

/** A confirmed starter who becomes unavailable is marked for replacement. Anyone else just loses their slot. */
export async function applyAnswerToRoster(
  { records, emit }: WriteContext,
  match: StormMatch,
  memberId: string,
  available: boolean,
): Promise<void> {
  const slot = await records.get(rosterSlots, { matchId: match.id, memberId });
  if (!slot || slot.hasWithdrawn === !available) return;
  if (!available && (slot.role === 'sub' || match.preparation !== 'rostered')) {
    await putRosterRole(records, match, memberId, null);
    if (match.preparation === 'rostered') emit({ type: 'substituteWithdrew', matchId: match.id, memberId });
    return;
  }
  records.put(rosterSlots, { ...slot, hasWithdrawn: !available });
  if (!available) emit({ type: 'starterWithdrew', matchId: match.id, memberId });
}

export async function removeMemberFromUpcomingMatches(context: WriteContext, memberId: string): Promise<void> {
  const { records, currentTime } = context;
  for (const answer of await records.listBy(standingAvailabilities, 'memberId', memberId)) {
    records.delete(standingAvailabilities, answer);
  }
  for (const match of await records.list(stormMatches)) {
    if (match.startsAt <= currentTime) continue;
    records.delete(signups, { matchId: match.id, memberId });
    await applyAnswerToRoster(context, match, memberId, false);
  }
}
