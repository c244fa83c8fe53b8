export const proText = {
  title: 'Alliance Pro',
  seePro: 'See what Pro includes',
  wholeAlliance: 'One subscription covers everyone.',
  leaderDecides: 'One subscription covers everyone. Your R5 looks after it.',
  included: 'What Pro includes',
  alsoIncluded: 'Also in Pro',
  alwaysFree: 'Always free',
  alwaysFreeDetail:
    'Events, rosters, maps, timers, the train, shields, your own stats, the recap, rankings, manual entry, import and export.',
  keepsData: 'When Pro ends, nothing is deleted and everything can still be exported.',
  status: {
    active: 'Pro is active',
    activeUntil: '{{alliance}} has Pro until {{date}}.',
    activeWithoutEnd: '{{alliance}} has Pro.',
    ended: 'Pro has ended',
    endedOn: 'Pro for {{alliance}} ended on {{date}}.',
    free: 'Free plan',
    freeDetail: '{{alliance}} is on the free plan.',
  },
  features: {
    scans: {
      title: 'Screenshot scans',
      lockedTitle: 'Scans come with Pro',
      message: 'Read rosters, power and scores from screenshots instead of typing them.',
    },
    automaticMatches: {
      title: 'Automatic matches',
      lockedTitle: 'Automatic matches come with Pro',
      message: 'Each week’s Storms are created at Monday’s reset.',
    },
    charts: {
      title: 'Advanced charts',
      lockedTitle: 'Advanced charts come with Pro',
      message: 'Follow alliance trends, compare members and see whose activity is falling.',
    },
    rosterHistory: {
      title: 'Full roster tracking',
      lockedTitle: 'Roster history comes with Pro',
      message: 'See every member’s power, rank and name history.',
    },
  },
} as const;
