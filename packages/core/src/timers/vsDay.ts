import { VS_DUEL_DAYS, type VsDuelDay } from '../game/vsDuel.ts';
import { addDays, getWeekdayIndex, type CalendarDate, type TimeOfDay } from '../time/calendar.ts';
import { getGameTimestamp } from '../time/gameTime.ts';
import type { Timestamp } from '../time/timestamp.ts';

export interface GameDayPeriod {
  readonly gameDay: CalendarDate;
  readonly startsAt: Timestamp;
  /** The next reset. */
  readonly endsAt: Timestamp;
}

export function getGameDayPeriod(gameDay: CalendarDate, resetTime: TimeOfDay): GameDayPeriod {
  return {
    gameDay,
    startsAt: getGameTimestamp(gameDay, '00:00', resetTime),
    endsAt: getGameTimestamp(addDays(gameDay, 1), '00:00', resetTime),
  };
}

export function getVsDay(gameDay: CalendarDate): VsDuelDay {
  const vsDay = VS_DUEL_DAYS[getWeekdayIndex(gameDay)];
  if (!vsDay) throw new RangeError(`gameDay "${gameDay}" is not a date`);
  return vsDay;
}
