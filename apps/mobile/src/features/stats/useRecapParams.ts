import { getLastCompletedWeek, parseWeek } from '@alliance/core/stats/weeks';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { useLocalSearchParams } from 'expo-router';
import { parseRecapScope, type RecapScope } from './RecapScopeChips.tsx';
import { useStatsContext } from './useStatsContext.ts';

/** Reads `week` and `scope` from the link. The calling component must be an `observer`. */
export function useRecapParams(): { week: CalendarDate; latestWeek: CalendarDate; scope: RecapScope } {
  const { week, scope } = useLocalSearchParams();
  const latestWeek = getLastCompletedWeek(useStatsContext());
  return { week: parseWeek(week, latestWeek), latestWeek, scope: parseRecapScope(scope) };
}
