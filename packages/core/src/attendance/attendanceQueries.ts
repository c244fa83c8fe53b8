import sortBy from 'lodash/sortBy.js';
import type { RecordView } from '../records/recordStore.ts';
import { scores } from '../scores/tables.ts';
import { SCORE_CATEGORIES_BY_STORM } from '../storms/results.ts';
import { rosterSlots, stormMatches, type RosterSlot, type StormMatch } from '../storms/tables.ts';
import type { Timestamp } from '../time/timestamp.ts';
import { attendanceMarks, type AttendanceStatus } from './tables.ts';

const RECENT_MATCH_COUNT = 8;

/** A draft roster was never announced, so its starters were not expected to play. */
export function isConfirmedStarter(match: StormMatch, slot: RosterSlot | undefined): boolean {
  return match.preparation === 'rostered' && slot?.role === 'starter';
}

/** Returns the officer's mark, or else `played` for a member who scored points, or else null for "no record". */
export function getAttendanceStatus(view: RecordView, match: StormMatch, memberId: string): AttendanceStatus | null {
  const mark = view.get(attendanceMarks, { matchId: match.id, memberId });
  if (mark) return mark.status;
  const hasPoints = SCORE_CATEGORIES_BY_STORM[match.type].some(
    (category) => (view.get(scores, { eventId: match.id, memberId, category })?.value ?? 0) > 0,
  );
  return hasPoints ? 'played' : null;
}

export interface StarterAttendance {
  readonly match: StormMatch;
  readonly status: AttendanceStatus;
}

/** Returns the matches for which the member was a confirmed starter and has a status, oldest first. */
export function listStarterAttendance(view: RecordView, memberId: string): StarterAttendance[] {
  const history = view.listBy(rosterSlots, 'memberId', memberId).flatMap((slot) => {
    const match = view.get(stormMatches, { id: slot.matchId });
    if (!match || !isConfirmedStarter(match, slot)) return [];
    const status = getAttendanceStatus(view, match, memberId);
    return status ? [{ match, status }] : [];
  });
  return sortBy(history, ({ match }) => match.startsAt);
}

export interface Reliability {
  readonly playedCount: number;
  /** Matches as a starter, without those that are excused or have no record. */
  readonly expectedCount: number;
  /** `playedCount` ÷ `expectedCount`, or null when `expectedCount` is 0. */
  readonly ratio: number | null;
}

export function getReliability(history: readonly StarterAttendance[]): Reliability {
  const playedCount = history.filter(({ status }) => status === 'played').length;
  const expectedCount = history.filter(({ status }) => status !== 'excused').length;
  return { playedCount, expectedCount, ratio: expectedCount === 0 ? null : playedCount / expectedCount };
}

/** Returns the member's last eight unexcused starts before `endTime`, oldest first. */
export function listRecentStarts(view: RecordView, memberId: string, endTime: Timestamp): StarterAttendance[] {
  const history = listStarterAttendance(view, memberId).filter(
    ({ match, status }) => match.startsAt < endTime && status !== 'excused',
  );
  return history.slice(-RECENT_MATCH_COUNT);
}
