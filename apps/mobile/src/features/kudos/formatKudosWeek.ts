import { addWeeks, type CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import { formatDayAndMonth } from '../../i18n/formatTime.ts';

export function formatKudosWeek(week: CalendarDate, currentWeek: CalendarDate): string {
  if (week === currentWeek) return t('kudos.thisWeek');
  return week === addWeeks(currentWeek, -1)
    ? t('kudos.lastWeek')
    : t('kudos.weekOf', { date: formatDayAndMonth(week) });
}
