import { getMinuteOfDay, getWeekStart, type CalendarDate, type TimeOfDay } from './calendar.ts';
import { addMinutes, MINUTES_PER_DAY, type Timestamp } from './timestamp.ts';

/** The game day starts at `resetTime`, a UTC time of day. Server time is the clock that reads 00:00 then. */
export const DEFAULT_RESET_TIME: TimeOfDay = '02:00';

/** A reset after 12:00 UTC belongs to a server that is ahead of UTC, so it starts the next date. */
function getServerOffsetMinutes(resetTime: TimeOfDay): number {
  const resetMinute = getMinuteOfDay(resetTime);
  return resetMinute > MINUTES_PER_DAY / 2 ? MINUTES_PER_DAY - resetMinute : -resetMinute;
}

export function getGameDay(timestamp: Timestamp, resetTime: TimeOfDay): CalendarDate {
  return addMinutes(timestamp, getServerOffsetMinutes(resetTime)).slice(0, 10);
}

/** Returns the Monday of the game week that contains `timestamp`. */
export function getGameWeek(timestamp: Timestamp, resetTime: TimeOfDay): CalendarDate {
  return getWeekStart(getGameDay(timestamp, resetTime));
}

export function getServerTime(timestamp: Timestamp, resetTime: TimeOfDay): TimeOfDay {
  return addMinutes(timestamp, getServerOffsetMinutes(resetTime)).slice(11, 16);
}

/** Returns the instant at which server time reads `serverTime` on `gameDay`. */
export function getGameTimestamp(gameDay: CalendarDate, serverTime: TimeOfDay, resetTime: TimeOfDay): Timestamp {
  return addMinutes(gameDay, getMinuteOfDay(serverTime) - getServerOffsetMinutes(resetTime));
}
