import { isWeeklyMetric, type MetricPeriod } from '@alliance/core/contributions/metrics';
import { addDays, addWeeks, getWeekStart, type CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import { formatDayAndMonth, formatRelativeDate } from '../../i18n/formatTime.ts';

/** `11 Jan – 17 Jan` */
export function formatWeekRange(week: CalendarDate): string {
  return t('records.weekRange', { start: formatDayAndMonth(week), end: formatDayAndMonth(addDays(week, 6)) });
}

/** `This week`, `4 Jan – 10 Jan`, `Today` or `Tue 12 Jan`. */
export function formatPeriod({ metric, date }: MetricPeriod, today: CalendarDate): string {
  if (!isWeeklyMetric(metric)) return formatRelativeDate(date, today);
  const currentWeek = getWeekStart(today);
  if (date === currentWeek) return t('records.thisWeek');
  return date === addWeeks(currentWeek, -1) ? t('records.lastWeek') : formatWeekRange(date);
}
