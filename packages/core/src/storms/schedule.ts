import { REGISTRATION_END_WEEKDAY_INDEX, STORM_SCHEDULES, type StormType } from '../game/storms.ts';
import { addDays, type CalendarDate, type TimeOfDay } from '../time/calendar.ts';
import { getGameTimestamp, getGameWeek } from '../time/gameTime.ts';
import type { Timestamp } from '../time/timestamp.ts';

/** Returns the game day on which the Storm `type` is held in `week`. */
export function getStormDay(type: StormType, week: CalendarDate): CalendarDate {
  return addDays(week, STORM_SCHEDULES[type].weekdayIndex);
}

/** Returns the end of in-game registration in the week of `startsAt`, or `startsAt` when that end is unusable. */
export function getDefaultSignupDeadline(startsAt: Timestamp, resetTime: TimeOfDay, currentTime: Timestamp): Timestamp {
  const lastDay = addDays(getGameWeek(startsAt, resetTime), REGISTRATION_END_WEEKDAY_INDEX);
  const registrationEnd = getGameTimestamp(lastDay, '00:00', resetTime);
  return currentTime < registrationEnd && registrationEnd < startsAt ? registrationEnd : startsAt;
}
