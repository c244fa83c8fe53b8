import sortBy from 'lodash/sortBy.js';
import * as v from 'valibot';
import { allianceProfiles } from '../alliance/tables.ts';
import type { RecordStore, RecordView } from '../records/recordStore.ts';
import type { StormMatch } from '../storms/tables.ts';
import { createOptionalLineSchema } from '../text/textSchema.ts';
import { DateSchema, getDaysBetween, type CalendarDate } from '../time/calendar.ts';
import { DEFAULT_RESET_TIME, getGameDay } from '../time/gameTime.ts';
import { timeOffPeriods, type TimeOff } from './tables.ts';

export const MAX_TIME_OFF_REASON_LENGTH = 140;
export const MAX_TIME_OFF_DAY_COUNT = 180;

type DateRange = Pick<TimeOff, 'startDate' | 'endDate'>;

/** Counts the first and the last day. */
export function getDayCount({ startDate, endDate }: DateRange): number {
  return getDaysBetween(startDate, endDate) + 1;
}

export const TimeOffDetailsSchema = v.pipe(
  v.object({
    startDate: DateSchema,
    endDate: DateSchema,
    reason: createOptionalLineSchema(MAX_TIME_OFF_REASON_LENGTH),
  }),
  v.forward(
    v.check((details) => details.startDate <= details.endDate, 'endBeforeStart'),
    ['endDate'],
  ),
  v.forward(
    v.check((details) => getDayCount(details) <= MAX_TIME_OFF_DAY_COUNT, `tooManyDays:${MAX_TIME_OFF_DAY_COUNT}`),
    ['endDate'],
  ),
);

/** Returns the other period in `periods` that shares a day with `period`. */
export function findOverlappingTimeOff(
  period: DateRange & { id: string },
  periods: readonly TimeOff[],
): TimeOff | undefined {
  return periods.find(
    ({ id, startDate, endDate }) => id !== period.id && startDate <= period.endDate && period.startDate <= endDate,
  );
}

/** Returns the member's periods, earliest first. Only that member's phone and officers' phones hold them. */
export function listTimeOff(view: RecordView, memberId: string): TimeOff[] {
  return sortBy(view.listBy(timeOffPeriods, 'memberId', memberId), 'startDate');
}

/** Returns the member's period that includes the game day `date`. */
export function findTimeOff(view: RecordView, memberId: string, date: CalendarDate): TimeOff | undefined {
  return view
    .listBy(timeOffPeriods, 'memberId', memberId)
    .find(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

export function findMatchTimeOff(view: RecordView, match: StormMatch, memberId: string): TimeOff | undefined {
  const resetTime = view.get(allianceProfiles, {})?.resetTime ?? DEFAULT_RESET_TIME;
  return findTimeOff(view, memberId, getGameDay(match.startsAt, resetTime));
}

export async function deleteMemberTimeOff(records: RecordStore, memberId: string): Promise<void> {
  for (const period of await records.listBy(timeOffPeriods, 'memberId', memberId)) {
    records.delete(timeOffPeriods, period);
  }
}
