import min from 'lodash/min.js';
import range from 'lodash/range.js';
import * as v from 'valibot';
import { exercises } from '../exercises/tables.ts';
import { stormMatches } from '../storms/tables.ts';
import { addWeeks, DateSchema, getDaysBetween, getWeekStart, type CalendarDate } from '../time/calendar.ts';
import { getZonedWeek } from '../time/timeZone.ts';
import type { StatsContext } from './statsContext.ts';

export const CHART_WEEK_COUNT = 12;

/** Returns the Monday of the running week in the alliance time zone. */
export function getCurrentWeek({ profile, currentTime }: StatsContext): CalendarDate {
  return getZonedWeek(currentTime, profile.timeZone);
}

export function getLastCompletedWeek(context: StatsContext): CalendarDate {
  return addWeeks(getCurrentWeek(context), -1);
}

/** Returns `weekCount` Mondays that end with `lastWeek`, oldest first. */
export function listWeeks(lastWeek: CalendarDate, weekCount: number): CalendarDate[] {
  return range(1 - weekCount, 1).map((offset) => addWeeks(lastWeek, offset));
}

/** Returns the weeks from the alliance's creation or its first event to `lastWeek`, latest first and at least one. */
export function listAllianceWeeks({ view, profile }: StatsContext, lastWeek: CalendarDate): CalendarDate[] {
  const eventWeeks = [...view.list(stormMatches), ...view.list(exercises)].map(({ week }) => week);
  const firstWeek = min([getZonedWeek(profile.createdAt, profile.timeZone), lastWeek, ...eventWeeks]) ?? lastWeek;
  return listWeeks(lastWeek, getDaysBetween(firstWeek, lastWeek) / 7 + 1).reverse();
}

/** Returns the week that contains `date`, or `latestWeek` when `date` is not a date or is later. */
export function parseWeek(date: unknown, latestWeek: CalendarDate): CalendarDate {
  return v.is(DateSchema, date) && date < latestWeek ? getWeekStart(date) : latestWeek;
}
