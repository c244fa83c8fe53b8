import { getPhase, type ArmsRacePhase } from '@alliance/core/timers/armsRace';
import { compareStructural, computed } from 'mobx';
import { useMemo } from 'react';
import { useAlliance } from '../shell/contexts.ts';

/** Re-renders the calling observer when the phase changes, and not at each tick. */
export function useCurrentPhase(): ArmsRacePhase {
  const { view, clock } = useAlliance();
  return useMemo(
    () => computed(() => getPhase(view, clock.observeMinute()), { equals: compareStructural }),
    [view, clock],
  ).get();
}
