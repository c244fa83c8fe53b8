export const authText = {
  tagline: 'Rosters, battle plans and results for your whole alliance.',
  email: 'E-mail',
  password: 'Password',
  signIn: 'Sign in',
} as const;
