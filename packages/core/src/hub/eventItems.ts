import { allianceProfiles } from '../alliance/tables.ts';
import { isOfficer } from '../members/ranks.ts';
import { listNextOccurrences, listUnrecordedExercises, type Occurrence } from '../scheduledEvents/occurrences.ts';
import { addMinutes, MINUTES_PER_DAY } from '../time/timestamp.ts';
import type { BaseHubItem, HubContext } from './hubItem.ts';

const NOTICE_MINUTES = 7 * MINUTES_PER_DAY;

export interface EventHubItem extends BaseHubItem {
  readonly type: 'scheduledEvent' | 'unrecordedExercise';
  readonly occurrence: Occurrence;
}

export function listEventItems(context: HubContext): EventHubItem[] {
  return [...listUpcomingItems(context), ...listUnrecordedItems(context)];
}

function listUpcomingItems({ view, currentTime }: HubContext): EventHubItem[] {
  return listNextOccurrences(view, currentTime)
    .filter(({ startsAt }) => startsAt <= addMinutes(currentTime, NOTICE_MINUTES))
    .map((occurrence) => ({
      type: 'scheduledEvent',
      key: occurrence.event.id,
      section: 'comingUp',
      dueAt: occurrence.startsAt,
      occurrence,
    }));
}

function listUnrecordedItems({ view, actor, currentTime }: HubContext): EventHubItem[] {
  const profile = view.get(allianceProfiles, {});
  if (!profile || !isOfficer(actor)) return [];
  return listUnrecordedExercises(view, profile.resetTime, currentTime).map((occurrence) => ({
    type: 'unrecordedExercise',
    key: occurrence.event.id,
    section: 'needsYou',
    dueAt: null,
    occurrence,
  }));
}
