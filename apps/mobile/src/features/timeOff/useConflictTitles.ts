import { listRosterConflicts, type DateRange } from '@alliance/core/attendance/timeOff';
import { useAlliance } from '../shell/contexts.ts';
import { getShortMatchTitle } from '../storms/matchTitles.ts';

/** Names the upcoming matches in `range` for which the member is rostered, or returns an empty string. */
export function useConflictTitles(memberId: string, range: DateRange): string {
  const { view, clock } = useAlliance();
  return listRosterConflicts(view, memberId, range, clock.observeMinute()).map(getShortMatchTitle).join(', ');
}
