import takeRightWhile from 'lodash/takeRightWhile.js';
import type { Member } from '../members/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import { rosterSlots, signups, stormMatches, type StormMatch } from '../storms/tables.ts';
import { addWeeks } from '../time/calendar.ts';
import { getReliability, listRecentStarts } from './attendanceQueries.ts';
import type { TimeOff } from './tables.ts';
import { findMatchTimeOff } from './timeOff.ts';

const MIN_STREAK_LENGTH = 2;
const MAX_LEFT_OUT_WEEK_COUNT = 8;

export type CandidateNote =
  | { type: 'timeOff'; period: TimeOff }
  | { type: 'missed' | 'leftOut'; streakLength: number }
  | { type: 'played'; playedCount: number; expectedCount: number }
  | { type: 'joined' | 'noHistory' };

/** Returns the one fact about `member` that matters most to an officer who builds the roster of `match`. */
export function getCandidateNote(view: RecordView, match: StormMatch, member: Member): CandidateNote {
  const period = findMatchTimeOff(view, match, member.id);
  if (period) return { type: 'timeOff', period };

  const starts = listRecentStarts(view, member.id, match.startsAt);
  const missedCount = takeRightWhile(starts, ({ status }) => status === 'noShow').length;
  if (missedCount >= MIN_STREAK_LENGTH) return { type: 'missed', streakLength: missedCount };

  const leftOutCount = countLeftOutWeeks(view, match, member.id);
  if (leftOutCount >= MIN_STREAK_LENGTH) return { type: 'leftOut', streakLength: leftOutCount };

  const { playedCount, expectedCount } = getReliability(starts);
  if (expectedCount > 0) return { type: 'played', playedCount, expectedCount };

  const joinedAt = member.tenures.at(-1)?.joinedAt ?? '';
  return { type: joinedAt >= match.week ? 'joined' : 'noHistory' };
}

/** Counts the consecutive weeks before `match` in which the member was available for its Storm and made neither team. */
function countLeftOutWeeks(view: RecordView, match: StormMatch, memberId: string): number {
  for (let weekCount = 0; weekCount < MAX_LEFT_OUT_WEEK_COUNT; weekCount += 1) {
    const keys = view
      .listBy(stormMatches, 'week', addWeeks(match.week, -1 - weekCount))
      .filter(({ type, preparation }) => type === match.type && preparation === 'rostered')
      .map(({ id }) => ({ matchId: id, memberId }));
    const wasAvailable = keys.some((key) => view.get(signups, key)?.available);
    if (!wasAvailable || keys.some((key) => view.get(rosterSlots, key))) return weekCount;
  }
  return MAX_LEFT_OUT_WEEK_COUNT;
}
