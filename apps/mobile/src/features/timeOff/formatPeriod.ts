import type { DateRange } from '@alliance/core/attendance/timeOff';
import { t } from 'i18next';
import { formatDate } from '../../i18n/formatTime.ts';

/** `Thu 14 Jan – Sun 17 Jan`, or one date for a single day. */
export function formatPeriod({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatDate(startDate);
  return t('timeOff.range', { start: formatDate(startDate), end: formatDate(endDate) });
}
