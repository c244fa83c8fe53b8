import * as v from 'valibot';
import { addMinutes, getMillisecondsBetween, MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY } from './timestamp.ts';

/** A date as `YYYY-MM-DD`. A week is identified by the date of its Monday. */
export type CalendarDate = string;

/** A 24-hour time as `HH:mm`. */
export type TimeOfDay = string;

export const DateSchema = v.pipe(
  v.string(),
  v.regex(/^2\d{3}-\d{2}-\d{2}$/),
  v.check((text) => !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text),
);

export const TimeOfDaySchema = v.pipe(v.string(), v.isoTime());

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return addMinutes(date, dayCount * MINUTES_PER_DAY).slice(0, 10);
}

export function addWeeks(date: CalendarDate, weekCount: number): CalendarDate {
  return addDays(date, weekCount * 7);
}

export function getDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return getMillisecondsBetween(start, end) / (MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE);
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, -getWeekdayIndex(date));
}

export function getMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}
