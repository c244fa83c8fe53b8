import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { STACK_OPTIONS } from '../../features/shell/stackOptions.ts';

export const unstable_settings = { anchor: 'welcome' };

export default function WithoutAllianceLayout(): ReactElement {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
