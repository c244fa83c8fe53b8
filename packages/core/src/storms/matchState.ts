import { REVIEW_DELAY_MINUTES } from '../game/storms.ts';
import { Refusal } from '../records/refusal.ts';
import { addMinutes, type Timestamp } from '../time/timestamp.ts';
import type { StormMatch } from './tables.ts';

export type MatchState = 'draft' | 'signup' | 'rostered' | 'live' | 'review' | 'closed';

export function getMatchState(match: StormMatch, currentTime: Timestamp): MatchState {
  if (match.isClosed) return 'closed';
  if (currentTime < match.startsAt) return match.preparation;
  return currentTime < addMinutes(match.startsAt, REVIEW_DELAY_MINUTES) ? 'live' : 'review';
}

/** Returns whether members may answer. Officers may enter answers until the match is closed. */
export function areSignupsOpen(match: StormMatch, currentTime: Timestamp): boolean {
  return getMatchState(match, currentTime) === 'signup' && currentTime < match.signupClosesAt;
}

export function requireUnclosedMatch(match: StormMatch): void {
  if (match.isClosed) throw new Refusal('matchClosed');
}

export function requireUpcomingMatch(match: StormMatch, currentTime: Timestamp): void {
  if (currentTime >= match.startsAt) throw new Refusal('matchStarted');
}

export function requireMatchInReview(match: StormMatch, currentTime: Timestamp): void {
  requireUnclosedMatch(match);
  if (getMatchState(match, currentTime) !== 'review') throw new Refusal('matchNotInReview');
}
