import { KudosAllowanceSchema } from '@alliance/core/kudos/limits';
import { getZonedWeek } from '@alliance/core/time/timeZone';
import { useEffect, useState } from 'react';
import { useAlliance } from '../shell/contexts.ts';

/** Returns how many kudos the member may still send this week, or undefined while only the server knows. */
export function useKudosAllowance(): number | undefined {
  const { id, api, clock, profile, isOffline, pendingCount } = useAlliance();
  const week = getZonedWeek(clock.observeMinute(), profile.timeZone);
  const [allowance, setAllowance] = useState<{ week: string; remainingCount: number }>();
  const isSettled = !isOffline && pendingCount === 0;

  useEffect(() => {
    if (!isSettled) return undefined;
    let isCurrent = true;
    api.request({ method: 'GET', path: `/alliances/${id}/kudos/allowance`, reply: KudosAllowanceSchema }).then(
      ({ remainingCount }) => isCurrent && setAllowance({ week, remainingCount }),
      // The figure is only a hint, since the server enforces the limit.
      () => isCurrent && setAllowance(undefined),
    );
    return () => {
      isCurrent = false;
    };
  }, [api, id, week, isSettled]);

  return isSettled && allowance?.week === week ? allowance.remainingCount : undefined;
}
