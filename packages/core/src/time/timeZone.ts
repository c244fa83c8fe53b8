import { Temporal } from 'temporal-polyfill';
import * as v from 'valibot';
import { getWeekStart, type CalendarDate, type TimeOfDay } from './calendar.ts';
import { toTimestamp, type Timestamp } from './timestamp.ts';

/** UTC−2. IANA inverts the sign of `Etc/GMT` zones. */
export const SERVER_TIME_ZONE = 'Etc/GMT+2';

export const TimeZoneSchema = v.pipe(v.string(), v.maxLength(64), v.check(isIanaTimeZone, 'timeZoneUnknown'));

function isIanaTimeZone(name: string): boolean {
  if (!/^[A-Z][\w+/-]*$/.test(name)) return false;
  try {
    Temporal.Instant.fromEpochMilliseconds(0).toZonedDateTimeISO(name);
    return true;
  } catch {
    return false;
  }
}

/** Costs about 25 µs, so keep it out of per-record loops. */
export function getZonedDateTime(timestamp: Timestamp, timeZone: string): { date: CalendarDate; time: TimeOfDay } {
  const dateTime = Temporal.Instant.from(timestamp).toZonedDateTimeISO(timeZone).toPlainDateTime().toString();
  return { date: dateTime.slice(0, 10), time: dateTime.slice(11, 16) };
}

/** A skipped local time moves forward by the length of the gap. A repeated one resolves to its first occurrence. */
export function getZonedTimestamp(date: CalendarDate, time: TimeOfDay, timeZone: string): Timestamp {
  return toTimestamp(Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(timeZone).epochMilliseconds);
}

/** Returns the Monday of the week that contains `timestamp` in `timeZone`. */
export function getZonedWeek(timestamp: Timestamp, timeZone: string): CalendarDate {
  return getWeekStart(getZonedDateTime(timestamp, timeZone).date);
}
