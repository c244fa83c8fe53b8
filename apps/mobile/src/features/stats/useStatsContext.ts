import type { StatsContext } from '@alliance/core/stats/statsContext';
import { useAlliance } from '../shell/contexts.ts';

/** The calling component must be an `observer`. */
export function useStatsContext(): StatsContext {
  const { view, profile, clock } = useAlliance();
  return { view, profile, currentTime: clock.observeMinute() };
}
