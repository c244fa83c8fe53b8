import { findMatchTimeOff } from '../attendance/timeOff.ts';
import { members } from '../members/tables.ts';
import { planAssignments } from '../plans/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import { sortCandidates, type RosterCandidate, type RosterGroups } from './autoAssign.ts';
import { rosterSlots, signups, stormMatches, type RosterRole, type StormMatch } from './tables.ts';

export function findOtherTeamMatch(match: StormMatch, weekMatches: readonly StormMatch[]): StormMatch | undefined {
  return weekMatches.find(({ id, type }) => id !== match.id && type === match.type);
}

/** Returns the ids of the members who play for the other team of the same Storm in the week of `match`. */
export function getOtherTeamMemberIds(view: RecordView, match: StormMatch): Set<string> {
  const otherMatch = findOtherTeamMatch(match, view.listBy(stormMatches, 'week', match.week));
  return new Set(otherMatch ? view.listBy(rosterSlots, 'matchId', otherMatch.id).map((slot) => slot.memberId) : []);
}

/** Returns the active members who are available for `match` and not rostered in the other team. */
export function listRosterCandidates(view: RecordView, match: StormMatch): RosterCandidate[] {
  const otherTeamMemberIds = getOtherTeamMemberIds(view, match);
  return view.listBy(signups, 'matchId', match.id).flatMap(({ memberId, available, answeredAt }) => {
    const member = view.get(members, { id: memberId });
    const isCandidate = available && member?.status === 'active' && !otherTeamMemberIds.has(memberId);
    return isCandidate ? [{ member, signedUpAt: answeredAt }] : [];
  });
}

/** Returns the stored roster of `match`, each group in auto-assign order. Withdrawn starters are included. */
export function getRosterGroups(view: RecordView, match: StormMatch): RosterGroups {
  const slots = view.listBy(rosterSlots, 'matchId', match.id);
  const rosteredIds = new Set(slots.map((slot) => slot.memberId));

  function listByRole(role: RosterRole): RosterCandidate[] {
    return slots.flatMap((slot) => {
      const member = slot.role === role ? view.get(members, { id: slot.memberId }) : undefined;
      return member ? [{ member, signedUpAt: view.get(signups, slot)?.answeredAt ?? null }] : [];
    });
  }

  const unassigned = listRosterCandidates(view, match).filter(({ member }) => !rosteredIds.has(member.id));
  return {
    starters: sortCandidates(listByRole('starter'), match.assignmentBasis),
    substitutes: sortCandidates(listByRole('sub'), match.assignmentBasis),
    unassigned: sortCandidates(unassigned, match.assignmentBasis),
  };
}

/**
 * Returns the substitute who is paired with `starterId`, or else the strongest substitute who is not needed by another
 * withdrawn starter, or else the strongest available member who is not on the roster.
 */
export function findBestReplacement(
  view: RecordView,
  match: StormMatch,
  starterId: string,
): RosterCandidate | undefined {
  const groups = getRosterGroups(view, match);
  const isPresent = ({ member }: RosterCandidate): boolean => !findMatchTimeOff(view, match, member.id);
  const substitutes = groups.substitutes.filter(isPresent);
  const assignments = view.listBy(planAssignments, 'matchId', match.id);
  const pairedId = assignments.find(({ memberId }) => memberId === starterId)?.substituteId;
  const reservedIds = assignments
    .filter((assignment) => view.get(rosterSlots, assignment)?.hasWithdrawn)
    .map(({ substituteId }) => substituteId);
  return (
    substitutes.find(({ member }) => member.id === pairedId) ??
    substitutes.find(({ member }) => !reservedIds.includes(member.id)) ??
    groups.unassigned.find(isPresent)
  );
}
