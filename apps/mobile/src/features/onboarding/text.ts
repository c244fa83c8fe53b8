export const onboardingText = {
  ownName: 'Your in-game name',
  signedInAs: 'Signed in as {{email}}',
  welcome: {
    title: 'Find your alliance',
    message: 'Everything here is shared with the people you play with.',
    joinLabel: 'Have an invite code?',
    joinDetail: 'Your officers post it in alliance chat. It has 8 letters and digits.',
    createDetail: 'You become its R5 here and invite the others.',
  },
  join: {
    title: 'Join an alliance',
    message: 'An officer checks your name and lets you in.',
    nameHint: 'Spell it as in the game, so you get your scores and history.',
    submit: 'Ask to join',
  },
  create: {
    title: 'Create an alliance',
    message: 'You’ll be its R5. You can change all of this later.',
    submit: 'Create alliance',
  },
  pending: {
    status: 'Pending',
    title: 'Waiting for {{allianceName}}',
    message:
      'You asked to join as {{name}}. You’re in as soon as an R4 or R5 approves. A nudge in alliance chat helps.',
    offline: 'Can’t reach the server. We’ll keep checking.',
    withdraw: 'Withdraw request',
    withdrawTitle: 'Withdraw your request?',
    withdrawMessage: 'You can ask again with the invite code.',
    keepWaiting: 'Keep waiting',
    declined: '{{allianceName}} declined your request',
  },
} as const;
