export const ACTIVITY_CATEGORIES = ['ranks', 'members', 'rosters', 'results', 'settings'] as const;
export type ActivityCategory = (typeof ACTIVITY_CATEGORIES)[number];

/** Entries of one write are listed in this order. */
export const ACTIONS_BY_CATEGORY = {
  ranks: ['rankChanged'],
  members: [
    'memberAdded',
    'memberReturned',
    'memberRemoved',
    'memberLeft',
    'memberRenamed',
    'memberMerged',
    'joinApproved',
    'joinDeclined',
    'accountUnlinked',
    'powerChanged',
  ],
  rosters: [
    'rosterPublished',
    'startersAdded',
    'substitutesAdded',
    'slotsRemoved',
    'signupsOpened',
    'matchCreated',
    'matchRescheduled',
    'matchCancelled',
    'trainChanged',
  ],
  results: [
    'resultRecorded',
    'matchReopened',
    'scoresChanged',
    'attendanceChanged',
    'exerciseCreated',
    'exerciseUpdated',
    'exerciseDeleted',
    'donationsChanged',
    'vsChanged',
  ],
  settings: [
    'allianceSettingsChanged',
    'trainSettingsChanged',
    'inviteCodeChanged',
    'minimumChanged',
    'themesChanged',
    'matchTemplatesChanged',
    'seasonStartChanged',
    'discordConnected',
    'discordTopicsChanged',
    'discordRemoved',
  ],
} as const satisfies Record<ActivityCategory, readonly string[]>;

export const ACTIVITY_ACTIONS = ACTIVITY_CATEGORIES.flatMap((category) => [...ACTIONS_BY_CATEGORY[category]]);
export type ActivityAction = (typeof ACTIVITY_ACTIONS)[number];

export function getCategory(action: ActivityAction): ActivityCategory {
  const category = ACTIVITY_CATEGORIES.find((name) => ACTIONS_BY_CATEGORY[name].some((other) => other === action));
  if (!category) throw new Error(`ACTIONS_BY_CATEGORY does not list action ${action}`);
  return category;
}
