import sortBy from 'lodash/sortBy.js';
import * as v from 'valibot';
import { allianceProfiles } from '../alliance/tables.ts';
import { members, type Member } from '../members/tables.ts';
import type { RecordStore, RecordView } from '../records/recordStore.ts';
import { rosterSlots, stormMatches, type StormMatch } from '../storms/tables.ts';
import { createOptionalLineSchema } from '../text/textSchema.ts';
import { DateSchema, getDaysBetween, type CalendarDate } from '../time/calendar.ts';
import { DEFAULT_RESET_TIME, getGameDay } from '../time/gameTime.ts';
import type { Timestamp } from '../time/timestamp.ts';
import { timeOffPeriods, type TimeOff } from './tables.ts';

const MAX_TIME_OFF_REASON_LENGTH = 140;
const MAX_TIME_OFF_DAY_COUNT = 180;

export type DateRange = Pick<TimeOff, 'startDate' | 'endDate'>;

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

function includesDate({ startDate, endDate }: DateRange, date: CalendarDate): boolean {
  return startDate <= date && date <= endDate;
}

function getMatchDay(view: RecordView, match: StormMatch): CalendarDate {
  return getGameDay(match.startsAt, view.get(allianceProfiles, {})?.resetTime ?? DEFAULT_RESET_TIME);
}

/** Groups `periods` around the game day `today`. Past periods come latest first, and the others earliest first. */
export function groupTimeOff(
  periods: readonly TimeOff[],
  today: CalendarDate,
): Record<'current' | 'upcoming' | 'past', TimeOff[]> {
  const sortedPeriods = sortBy(periods, ['startDate', 'endDate']);
  return {
    current: sortedPeriods.filter((period) => includesDate(period, today)),
    upcoming: sortedPeriods.filter(({ startDate }) => startDate > today),
    past: sortedPeriods.filter(({ endDate }) => endDate < today).reverse(),
  };
}

/** Returns the member's period that includes the game day `date`. Only that member and officers hold the periods. */
export function findTimeOff(view: RecordView, memberId: string, date: CalendarDate): TimeOff | undefined {
  return view.listBy(timeOffPeriods, 'memberId', memberId).find((period) => includesDate(period, date));
}

export function findMatchTimeOff(view: RecordView, match: StormMatch, memberId: string): TimeOff | undefined {
  return findTimeOff(view, memberId, getMatchDay(view, match));
}

/** Returns the upcoming matches in `range` for which the member is rostered and has not withdrawn, earliest first. */
export function listRosterConflicts(
  view: RecordView,
  memberId: string,
  range: DateRange,
  currentTime: Timestamp,
): StormMatch[] {
  const conflictingMatches = view
    .listBy(rosterSlots, 'memberId', memberId)
    .filter(({ hasWithdrawn }) => !hasWithdrawn)
    .flatMap(({ matchId }) => view.get(stormMatches, { id: matchId }) ?? [])
    .filter((match) => match.startsAt > currentTime && includesDate(range, getMatchDay(view, match)));
  return sortBy(conflictingMatches, 'startsAt');
}

/** Returns the members on the roster of the upcoming `match` who have time off on its day and have not withdrawn. */
export function listRosteredAbsences(
  view: RecordView,
  match: StormMatch,
  currentTime: Timestamp,
): { member: Member; period: TimeOff }[] {
  if (match.startsAt <= currentTime) return [];
  const absences = view.listBy(rosterSlots, 'matchId', match.id).flatMap(({ memberId, hasWithdrawn }) => {
    const member = view.get(members, { id: memberId });
    const period = findMatchTimeOff(view, match, memberId);
    return member && period && !hasWithdrawn ? [{ member, period }] : [];
  });
  return sortBy(absences, ({ member }) => member.name);
}

export async function deleteMemberTimeOff(records: RecordStore, memberId: string): Promise<void> {
  for (const period of await records.listBy(timeOffPeriods, 'memberId', memberId)) {
    records.delete(timeOffPeriods, period);
  }
}
