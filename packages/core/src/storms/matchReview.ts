import * as v from 'valibot';
import { getAttendanceStatus, isConfirmedStarter } from '../attendance/attendanceQueries.ts';
import type { AttendanceEntry } from '../attendance/attendanceWrites.ts';
import { attendanceMarks, type AttendanceStatus } from '../attendance/tables.ts';
import { findMatchTimeOff } from '../attendance/timeOff.ts';
import { sortMembersByName } from '../members/memberQueries.ts';
import { members, type Member } from '../members/tables.ts';
import { AmountTextSchema } from '../numbers/parseAmount.ts';
import type { RecordView } from '../records/recordStore.ts';
import { getEventRanking } from '../scores/eventRanking.ts';
import { scores, type ScoreCategory } from '../scores/tables.ts';
import { OpponentSchema, SCORE_CATEGORIES_BY_STORM } from './results.ts';
import {
  MatchResultSchema,
  rosterSlots,
  signups,
  type MatchResult,
  type RosterRole,
  type StormMatch,
} from './tables.ts';

export interface MatchParticipant {
  readonly member: Member;
  /** Null for a member who is not on the confirmed roster. */
  readonly role: RosterRole | null;
  readonly status: AttendanceStatus | null;
  readonly hasScore: boolean;
}

/**
 * Returns the roster of `match` and everyone else who has a score or an attendance mark, in name order.
 * The available members stand in for a roster that was never confirmed.
 */
export function listMatchParticipants(view: RecordView, match: StormMatch): MatchParticipant[] {
  const isConfirmed = match.preparation === 'rostered';
  const scorerIds = new Set(view.listBy(scores, 'eventId', match.id).map(({ memberId }) => memberId));
  const memberRecords = [
    ...view.listBy(rosterSlots, 'matchId', match.id),
    ...view.listBy(attendanceMarks, 'matchId', match.id),
    ...(isConfirmed ? [] : view.listBy(signups, 'matchId', match.id).filter(({ available }) => available)),
  ];
  const memberIds = new Set([...scorerIds, ...memberRecords.map(({ memberId }) => memberId)]);
  return sortMembersByName([...memberIds].flatMap((id) => view.get(members, { id }) ?? [])).map((member) => {
    const slot = isConfirmed ? view.get(rosterSlots, { matchId: match.id, memberId: member.id }) : undefined;
    const status = getAttendanceStatus(view, match, member.id);
    return { member, role: slot?.role ?? null, status, hasScore: scorerIds.has(member.id) };
  });
}

export function countAttendance(entries: readonly Pick<AttendanceEntry, 'status'>[]): Record<AttendanceStatus, number> {
  const counts = { played: 0, noShow: 0, excused: 0 };
  for (const { status } of entries) if (status) counts[status] += 1;
  return counts;
}

/**
 * Proposes a status for each confirmed starter who has none: `excused` after a withdrawal or during time off,
 * otherwise `noShow` when the match has scores, and `played` when it has none to judge by.
 */
export function proposeAttendance(view: RecordView, match: StormMatch): AttendanceEntry[] {
  const fallbackStatus = view.listBy(scores, 'eventId', match.id).length > 0 ? 'noShow' : 'played';
  return view
    .listBy(rosterSlots, 'matchId', match.id)
    .filter((slot) => isConfirmedStarter(match, slot) && getAttendanceStatus(view, match, slot.memberId) === null)
    .map(({ memberId, hasWithdrawn }) => {
      const isExcused = hasWithdrawn || findMatchTimeOff(view, match, memberId) !== undefined;
      return { memberId, status: isExcused ? 'excused' : fallbackStatus };
    });
}

/** Turns the fields of the result form into the outcome that `closeMatch` takes. */
export const OutcomeFormSchema = v.object({
  result: v.pipe(v.string(), v.nonEmpty('resultRequired'), MatchResultSchema),
  opponent: OpponentSchema,
  ownScore: AmountTextSchema,
  opponentScore: AmountTextSchema,
});

/** Returns the result that the alliance scores in `formValues` imply, if the form is valid and holds the other one. */
export function getContradictingResult(formValues: unknown): MatchResult | null {
  const parsedForm = v.safeParse(OutcomeFormSchema, formValues);
  if (!parsedForm.success) return null;
  const { result, ownScore, opponentScore } = parsedForm.output;
  if (ownScore === null || opponentScore === null || ownScore === opponentScore) return null;
  const impliedResult = ownScore > opponentScore ? 'win' : 'loss';
  return impliedResult === result ? null : impliedResult;
}

export interface MatchMvp {
  readonly category: ScoreCategory;
  /** Several members when they are tied. */
  readonly members: readonly Member[];
  readonly value: number;
  /** `value` ÷ the sum of the category's scores. */
  readonly share: number;
}

/** Returns the leaders of each leaderboard of `match` on which somebody has points. */
export function listMatchMvps(view: RecordView, match: StormMatch): MatchMvp[] {
  return SCORE_CATEGORIES_BY_STORM[match.type].flatMap((category) => {
    const { entries, total } = getEventRanking(view, match.id, category);
    const value = entries[0]?.value ?? 0;
    if (value === 0) return [];
    const leaders = entries.filter(({ position }) => position === 1).map(({ member }) => member);
    return [{ category, members: leaders, value, share: value / total }];
  });
}
