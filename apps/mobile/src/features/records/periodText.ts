import { isWeeklyMetric, type MetricPeriod } from '@alliance/core/contributions/metrics';
import { addWeeks, getWeekStart, type CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import { formatRelativeDate } from '../../i18n/formatTime.ts';
import { formatWeekRange } from '../stats/formatStats.ts';

/** `This week`, `4 – 10 Jan`, `Today` or `Tue 12 Jan`. */
export function formatPeriod({ metric, date }: MetricPeriod, today: CalendarDate): string {
  if (!isWeeklyMetric(metric)) return formatRelativeDate(date, today);
  const currentWeek = getWeekStart(today);
  if (date === currentWeek) return t('records.thisWeek');
  return date === addWeeks(currentWeek, -1) ? t('records.lastWeek') : formatWeekRange(date);
}
