import { listActiveMembers } from '../members/memberQueries.ts';
import type { Member } from '../members/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import { addMinutes, MINUTES_PER_DAY } from '../time/timestamp.ts';
import { signups, type StormMatch } from './tables.ts';

export interface SignupGroups {
  readonly available: Member[];
  readonly unavailable: Member[];
  readonly unanswered: Member[];
}

/** Groups the active members by their answer for `matchId`, each group in name order. */
export function getSignupGroups(view: RecordView, matchId: string): SignupGroups {
  const answersByMemberId = new Map(
    view.listBy(signups, 'matchId', matchId).map((signup) => [signup.memberId, signup.available]),
  );
  const activeMembers = listActiveMembers(view);
  return {
    available: activeMembers.filter(({ id }) => answersByMemberId.get(id) === true),
    unavailable: activeMembers.filter(({ id }) => answersByMemberId.get(id) === false),
    unanswered: activeMembers.filter(({ id }) => !answersByMemberId.has(id)),
  };
}

/** Returns the match to copy answers from. Availability depends on the start time more than on the team. */
export function findPreviousMatch(
  match: StormMatch,
  previousWeekMatches: readonly StormMatch[],
): StormMatch | undefined {
  const stormMatches = previousWeekMatches.filter(({ type }) => type === match.type);
  const sameTeamMatch = stormMatches.find(({ team }) => team === match.team);
  const previousStart = addMinutes(match.startsAt, -7 * MINUTES_PER_DAY);
  if (sameTeamMatch?.startsAt === previousStart) return sameTeamMatch;
  return stormMatches.find(({ startsAt }) => startsAt === previousStart) ?? sameTeamMatch;
}
