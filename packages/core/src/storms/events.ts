export type StormEvent =
  | { type: 'signupsOpened'; matchId: string }
  | { type: 'signupReminderDue'; matchId: string }
  | { type: 'rosterPublished'; matchId: string }
  | { type: 'starterWithdrew'; matchId: string; memberId: string }
  | { type: 'starterReplaced'; matchId: string; memberId: string; replacementId: string };
