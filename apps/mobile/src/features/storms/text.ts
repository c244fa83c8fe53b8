export const stormsText = {
  types: { desert: 'Desert Storm', canyon: 'Canyon Storm' },
  shortTitle: '{{storm}} · {{team}}',
  title: '{{storm}} · Team {{team}}',
  states: { draft: 'Draft', signup: 'Sign-up', rostered: 'Rostered', live: 'Live', review: 'Review', closed: 'Closed' },
  results: { win: 'Win', loss: 'Loss' },
  roles: { starter: 'Starter', sub: 'Substitute' },
  bases: { total: 'Total power', hero: 'Hero power' },
  tabs: { label: 'Match', signups: 'Sign-ups', roster: 'Roster', map: 'Map', briefing: 'Briefing', results: 'Results' },
  cancelled: { title: 'Match cancelled', message: 'An officer has removed this match.' },
} as const;
