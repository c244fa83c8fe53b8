import type { Account } from '@alliance/core/accounts/schemas';
import { createContext, use } from 'react';
import { useSession } from '../shell/contexts.ts';

export const AccountContext = createContext<Account | null>(null);

/** Available under `app/(account)`. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside AccountContext');
  return account;
}

/** Only a member has a live connection. For other users, a failed request reports that the phone is offline. */
export function useIsOffline(): boolean {
  const { state } = useSession();
  return state.status === 'active' && state.alliance.isOffline;
}
