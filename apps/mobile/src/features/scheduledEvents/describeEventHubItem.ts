import type { EventHubItem } from '@alliance/core/hub/eventItems';
import { t } from 'i18next';
import { formatEventTime, formatLocalDay } from '../../i18n/formatTime.ts';
import type { HubRow, HubRowContext } from '../hub/hubRow.ts';
import { getEventStyle } from './describeEvent.ts';
import { getEventTitle } from './eventTitle.ts';

export function describeEventHubItem(item: EventHubItem, { alliance, currentTime }: HubRowContext): HubRow {
  const { event, startsAt } = item.occurrence;
  const title = getEventTitle(event);
  const row = { ...getEventStyle(event), href: `/schedule/${event.id}` } as const;
  if (item.type === 'unrecordedExercise') {
    const subtitle = t('scheduledEvents.notRecorded', { day: formatLocalDay(startsAt, currentTime) });
    return { ...row, title: t('scheduledEvents.recordNamed', { title }), subtitle };
  }
  const time = formatEventTime(startsAt, currentTime, alliance.profile.resetTime);
  return { ...row, title, subtitle: startsAt <= currentTime ? t('scheduledEvents.live') : time };
}
