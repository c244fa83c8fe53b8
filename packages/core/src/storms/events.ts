import type { RosterRole, StormMatch } from './tables.ts';

/** Carries its own details, because the match and its roster are deleted. */
export interface MatchCancelledEvent {
  readonly type: 'matchCancelled';
  readonly match: Pick<StormMatch, 'type' | 'team' | 'startsAt'>;
  readonly memberIds: string[];
}

export type StormEvent =
  | { type: 'signupsOpened'; matchId: string }
  | { type: 'signupReminderDue'; matchId: string }
  | { type: 'rosterPublished'; matchId: string }
  | { type: 'rosterRoleChanged'; matchId: string; memberId: string; role: RosterRole | null }
  | { type: 'matchRescheduled'; matchId: string }
  | { type: 'starterWithdrew'; matchId: string; memberId: string }
  | { type: 'substituteWithdrew'; matchId: string; memberId: string }
  | { type: 'starterReplaced'; matchId: string; memberId: string; replacementId: string };
