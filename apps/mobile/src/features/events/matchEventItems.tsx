import { getMatchState } from '@alliance/core/storms/matchState';
import { stormMatches } from '@alliance/core/storms/tables';
import type { AllianceStore } from '../../sync/AllianceStore.ts';
import type { EventItem } from './eventItems.ts';
import { PlayedMatchRow } from './PlayedMatchRow.tsx';
import { UpcomingMatchCard } from './UpcomingMatchCard.tsx';

export function listMatchItems({ view, clock }: AllianceStore): EventItem[] {
  const currentTime = clock.observeMinute();
  return view.list(stormMatches).map((match) => {
    const state = getMatchState(match, currentTime);
    const isPast = state === 'review' || state === 'closed';
    const element = isPast ? <PlayedMatchRow match={match} /> : <UpcomingMatchCard match={match} />;
    return { key: match.id, category: match.type, startsAt: match.startsAt, isPast, element };
  });
}
