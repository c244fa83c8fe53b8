export const membersText = {
  name: 'In-game name',
  rank: 'Rank',
  standingAndPower: '{{standing}} · {{power}} power',
  profile: 'Profile',
  onTheApp: 'On the app',
  power: { total: 'Total power', hero: 'Hero power' },
  notFound: { title: 'Member not found', message: 'This entry was merged into another, or the link is out of date.' },
  add: {
    title: 'Add member',
    nameHint: 'Spell it as in the game, without the alliance tag.',
    rankHint: 'New members start at R1. Only the R5 sets ranks.',
    added: '{{name}} added',
    formerMatch: '{{name}} was in the alliance before. Bring them back to keep their history.',
    bringBack: 'Bring back',
  },
} as const;
