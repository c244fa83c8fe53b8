import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { STACK_OPTIONS } from '../../features/shell/stackOptions.ts';

export const unstable_settings = { anchor: 'sign-in' };

export default function SignedOutLayout(): ReactElement {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
