import type { Pact } from '@alliance/core/pacts/tables';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import { formatDayAndMonth } from '../../i18n/formatTime.ts';

export function getPactTitle({ tag, name }: Pact): string {
  return name === '' ? t('pacts.tag', { tag }) : t('pacts.tagAndName', { tag, name });
}

/** `15 Jan 2027`. Pacts can outlast a year. */
export function formatPactDate(date: CalendarDate): string {
  return `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;
}
