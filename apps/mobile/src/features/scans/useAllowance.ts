import type { ScanAllowance } from '@alliance/core/scans/batch';
import { useEffect } from 'react';
import { useAlliance } from '../shell/contexts.ts';
import { getKnownAllowance, refreshAllowance } from './scanRequests.ts';

/** Call it in an `observer`. The result is undefined until the server has answered once. */
export function useAllowance(): ScanAllowance | undefined {
  const alliance = useAlliance();
  const { isOffline } = alliance;
  useEffect(() => {
    // After a failure the last known figure stays, and the server enforces the limit anyway.
    if (!isOffline) refreshAllowance(alliance).catch(() => {});
  }, [alliance, isOffline]);
  return getKnownAllowance(alliance);
}
