export type AccountEvent =
  { type: 'joinRequested'; joinRequestId: string } | { type: 'joinApproved'; memberId: string };
