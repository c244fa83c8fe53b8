export const matchTemplatesText = {
  title: 'Automatic matches',
  menuDetail: 'Create the same Storms every week',
  label: 'Next run',
  explanation:
    'At Monday’s reset, the week’s matches are created for the teams below. A match you made by hand is left alone.',
  off: 'Off',
  team: '{{storm}}, team {{team}}',
  opensSignups: 'Open sign-ups right away',
  timeHint: 'Start times are in server time.',
} as const;
