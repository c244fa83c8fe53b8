export const allianceText = {
  tagAndServer: '[{{tag}}] · Server {{server}}',
  ownRank: 'You’re {{name}}, {{rank}}. Tap for your profile.',
  tools: 'Tools',
  officerTools: 'For officers',
  figures: { members: 'Members', power: 'Total power', accounts: 'On the app' },
  invite: {
    label: 'Invite code',
    hint: 'Paste it in chat. You approve each join.',
    copy: 'Copy invite code',
    more: 'Share or change the code',
    share: 'Share an invitation',
    message: 'Join {{allianceName}} on Alliance Coordinator. The invite code is {{code}}.',
    rotate: 'Get a new code',
    rotateDetail: 'If the code has reached the wrong people',
    rotateTitle: 'Replace the invite code?',
    rotateMessage: 'The current code stops working at once. Members and waiting requests aren’t affected.',
  },
  empty: {
    title: 'Bring in your members',
    message: 'They don’t need the app. Add them now and they can claim their name later.',
    addByHand: 'Add one by hand',
  },
} as const;
