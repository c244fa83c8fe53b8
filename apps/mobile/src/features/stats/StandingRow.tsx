import { router } from 'expo-router';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { RankingRow } from '../scores/RankingRow.tsx';

interface StandingRowProps extends Omit<ComponentProps<typeof RankingRow>, 'trailing' | 'onPress'> {
  /** The value. */
  readonly children: ReactNode;
}

/** A ranking row that opens the member's profile. */
export function StandingRow({ children, ...rowProps }: StandingRowProps): ReactElement {
  return <RankingRow {...rowProps} trailing={children} onPress={() => router.push(`/members/${rowProps.member.id}`)} />;
}
