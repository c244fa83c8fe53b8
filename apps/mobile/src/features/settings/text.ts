export const settingsText = {
  title: 'Settings',
  account: 'Account',
  email: 'E-mail',
  emailHint: 'Only you can see your e-mail address.',
  rankInAlliance: '{{rank}} in {{allianceName}}',
  version: 'Version {{version}}',
  disclaimer:
    'This is an unofficial companion app. It isn’t affiliated with or endorsed by the makers of Last War: Survival, and it never acts in the game for you.',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your alliance is removed from this phone until you sign in again.',
    pendingTitle_one: '{{count}} change isn’t saved yet',
    pendingTitle_other: '{{count}} changes aren’t saved yet',
    pendingMessage: 'Signing out now throws away what hasn’t reached the server. Connect first to keep it.',
    pendingAction: 'Discard and sign out',
  },
} as const;
