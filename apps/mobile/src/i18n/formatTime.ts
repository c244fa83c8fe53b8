import { getDaysBetween, type CalendarDate, type TimeOfDay } from '@alliance/core/time/calendar';
import { getServerTime } from '@alliance/core/time/gameTime';
import { addMinutes, MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY, type Timestamp } from '@alliance/core/time/timestamp';
import { t } from 'i18next';

// A calendar date parses as midnight UTC, so it is formatted in UTC. "Local" means the device's time zone.
const weekdayFormat = new Intl.DateTimeFormat('en-US', { weekday: 'short', timeZone: 'UTC' });
const monthFormat = new Intl.DateTimeFormat('en-US', { month: 'short', timeZone: 'UTC' });

function shiftToLocal(timestamp: Timestamp): string {
  return addMinutes(timestamp, -new Date(timestamp).getTimezoneOffset());
}

export function getLocalDate(timestamp: Timestamp): CalendarDate {
  return shiftToLocal(timestamp).slice(0, 10);
}

/** `21:00` */
export function formatLocalTime(timestamp: Timestamp): TimeOfDay {
  return shiftToLocal(timestamp).slice(11, 16);
}

/** `Fri` */
export function formatWeekday(date: CalendarDate): string {
  return weekdayFormat.format(new Date(date));
}

/** `15 Jan` */
export function formatDayAndMonth(date: CalendarDate): string {
  return `${Number(date.slice(8))} ${monthFormat.format(new Date(date))}`;
}

/** `Fri 15 Jan` */
export function formatDate(date: CalendarDate): string {
  return `${formatWeekday(date)} ${formatDayAndMonth(date)}`;
}

export function formatLocalDate(timestamp: Timestamp): string {
  return formatDate(getLocalDate(timestamp));
}

/** `Today`, `Tomorrow`, `Yesterday`, `Thu` within the next six days, and otherwise the date, with the year if it is far. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const dayCount = getDaysBetween(today, date);
  if (dayCount === 0) return t('time.today');
  if (dayCount === 1) return t('time.tomorrow');
  if (dayCount === -1) return t('time.yesterday');
  if (dayCount > 1 && dayCount < 7) return formatWeekday(date);
  return Math.abs(dayCount) < 300 ? formatDate(date) : `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;
}

export function formatLocalDay(timestamp: Timestamp, currentTime: Timestamp): string {
  return formatRelativeDate(getLocalDate(timestamp), getLocalDate(currentTime));
}

/** `Today 21:00` */
export function formatLocalDayAndTime(timestamp: Timestamp, currentTime: Timestamp): string {
  return t('time.dayAndTime', { day: formatLocalDay(timestamp, currentTime), time: formatLocalTime(timestamp) });
}

/** `Today 21:00 · 18:00 server` */
export function formatEventTime(timestamp: Timestamp, currentTime: Timestamp, resetTime: TimeOfDay): string {
  return t('time.withServerTime', {
    localTime: formatLocalDayAndTime(timestamp, currentTime),
    serverTime: getServerTime(timestamp, resetTime),
  });
}

/** `2d 4h`, `2h 14m` or `14m`, rounded up to the minute. */
export function formatDuration(milliseconds: number): string {
  const minuteCount = Math.max(0, Math.ceil(milliseconds / MILLISECONDS_PER_MINUTE));
  const days = Math.floor(minuteCount / MINUTES_PER_DAY);
  const hours = Math.floor(minuteCount / 60) % 24;
  const minutes = minuteCount % 60;
  if (days > 0) return t('time.daysAndHours', { days, hours });
  return hours > 0 ? t('time.hoursAndMinutes', { hours, minutes }) : t('time.minutes', { minutes });
}

/** `13:52` or `2:13:52`, rounded up to the second. */
export function formatClockDuration(milliseconds: number): string {
  const secondCount = Math.max(0, Math.ceil(milliseconds / 1000));
  const hours = Math.floor(secondCount / 3600);
  const minutesAndSeconds = [Math.floor(secondCount / 60) % 60, secondCount % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
