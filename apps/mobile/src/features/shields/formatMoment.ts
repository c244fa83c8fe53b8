import { getDaysBetween } from '@alliance/core/time/calendar';
import type { Timestamp } from '@alliance/core/time/timestamp';
import { t } from 'i18next';
import { formatLocalDay, formatLocalTime, getLocalDate } from '../../i18n/formatTime.ts';

/** `today at 22:06` or `Sat at 03:00`, for use inside a sentence. */
export function formatMoment(timestamp: Timestamp, currentTime: Timestamp): string {
  const day = formatLocalDay(timestamp, currentTime);
  const isRelativeWord = Math.abs(getDaysBetween(getLocalDate(currentTime), getLocalDate(timestamp))) <= 1;
  return t('shields.moment', { day: isRelativeWord ? day.toLowerCase() : day, time: formatLocalTime(timestamp) });
}
