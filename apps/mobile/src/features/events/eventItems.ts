import { addWeeks, type TimeOfDay } from '@alliance/core/time/calendar';
import { getGameWeek } from '@alliance/core/time/gameTime';
import type { Timestamp } from '@alliance/core/time/timestamp';
import { t } from 'i18next';
import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import type { ReactElement } from 'react';
import { getLocalDate } from '../../i18n/formatTime.ts';
import type { ListSection } from '../../ui/SectionedList.tsx';

export type EventCategory = 'desert' | 'canyon' | 'exercise';

/** One entry of the Events tab. Each feature with events supplies a function that lists its items. */
export interface EventItem {
  readonly key: string;
  /** Null for an event that only the unfiltered list shows. */
  readonly category: EventCategory | null;
  readonly startsAt: Timestamp;
  /** A past event is a row under "Results". Any other has a card of its own. */
  readonly isPast: boolean;
  readonly element: ReactElement;
}

const UPCOMING_SECTION_NAMES = ['today', 'thisWeek', 'nextWeek', 'later'] as const;

export function createEventSections(
  items: readonly EventItem[],
  currentTime: Timestamp,
  resetTime: TimeOfDay,
): ListSection<EventItem>[] {
  const currentWeek = getGameWeek(currentTime, resetTime);

  function getSectionName({ startsAt, isPast }: EventItem): (typeof UPCOMING_SECTION_NAMES)[number] | 'past' {
    if (isPast) return 'past';
    if (getLocalDate(startsAt) <= getLocalDate(currentTime)) return 'today';
    const week = getGameWeek(startsAt, resetTime);
    if (week === currentWeek) return 'thisWeek';
    return week === addWeeks(currentWeek, 1) ? 'nextWeek' : 'later';
  }

  const itemsBySection = groupBy(items, getSectionName);
  return [
    ...UPCOMING_SECTION_NAMES.map((name) => ({
      key: name,
      title: t(`events.sections.${name}`),
      items: orderBy(itemsBySection[name], ['startsAt', 'key']),
      hasSeparateCards: true,
    })),
    { key: 'past', title: t('events.sections.past'), items: orderBy(itemsBySection.past, ['startsAt', 'key'], 'desc') },
  ];
}
