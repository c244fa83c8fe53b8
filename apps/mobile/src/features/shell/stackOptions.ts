import { colors } from '../../ui/theme.ts';

/** Screens draw their own header, and keep the native stack's transitions and back gesture. */
export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.background } };
