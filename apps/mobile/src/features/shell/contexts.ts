import { createContext, use } from 'react';
import type { AllianceStore } from '../../sync/AllianceStore.ts';
import type { SessionStore } from '../../sync/SessionStore.ts';

export const SessionContext = createContext<SessionStore | null>(null);
export const AllianceContext = createContext<AllianceStore | null>(null);

export function useSession(): SessionStore {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}

/** Available under `app/(alliance)`. A component that reads from the store must be an `observer`. */
export function useAlliance(): AllianceStore {
  const alliance = use(AllianceContext);
  if (!alliance) throw new Error('useAlliance was called outside AllianceContext');
  return alliance;
}
