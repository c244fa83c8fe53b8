import type { RosterRole } from './tables.ts';

export type StormEvent =
  | { type: 'signupsOpened'; matchId: string }
  | { type: 'signupReminderDue'; matchId: string }
  | { type: 'rosterPublished'; matchId: string }
  | { type: 'rosterRoleChanged'; matchId: string; memberId: string; role: RosterRole | null }
  | { type: 'matchRescheduled'; matchId: string }
  | { type: 'starterWithdrew'; matchId: string; memberId: string }
  | { type: 'starterReplaced'; matchId: string; memberId: string; replacementId: string };
