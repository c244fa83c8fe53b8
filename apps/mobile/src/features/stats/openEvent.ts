import type { HeldEvent } from '@alliance/core/stats/heldEvents';
import type { StormMatch } from '@alliance/core/storms/tables';
import { router } from 'expo-router';

export function openMatchResults(match: StormMatch): void {
  router.push(`/matches/${match.id}?tab=results`);
}

/** Opens the results of `match`, which is by default the first of `event`, or those of an Exercise. */
export function openEvent(event: HeldEvent, match: StormMatch | undefined = event.matches[0]): void {
  if (match) openMatchResults(match);
  else router.push(`/exercises/${event.id}`);
}
