import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import {
  COPPER_SERVER_TIME,
  COPPER_WEEK_NUMBERS,
  COPPER_WEEKDAY_INDEXES,
  SEASON_WEEK_NUMBERS,
  type Season,
  type SeasonWeekNumber,
} from '../game/seasons.ts';
import type { RecordView } from '../records/recordStore.ts';
import { addDays, addWeeks, getDaysBetween, type CalendarDate, type TimeOfDay } from '../time/calendar.ts';
import { getGameTimestamp } from '../time/gameTime.ts';
import type { Timestamp } from '../time/timestamp.ts';
import { seasonStarts } from './tables.ts';

export type SeasonProgress =
  | { readonly phase: 'upcoming'; readonly remainingDayCount: number }
  | { readonly phase: 'running'; readonly weekNumber: SeasonWeekNumber; readonly dayNumber: number }
  | { readonly phase: 'ended' };

export function getSeasonProgress(startDate: CalendarDate, gameDay: CalendarDate): SeasonProgress {
  const dayIndex = getDaysBetween(startDate, gameDay);
  if (dayIndex < 0) return { phase: 'upcoming', remainingDayCount: -dayIndex };
  const weekNumber = SEASON_WEEK_NUMBERS[Math.floor(dayIndex / 7)];
  return weekNumber ? { phase: 'running', weekNumber, dayNumber: dayIndex + 1 } : { phase: 'ended' };
}

export function getSeasonWeekStart(startDate: CalendarDate, weekNumber: SeasonWeekNumber): CalendarDate {
  return addWeeks(startDate, weekNumber - 1);
}

/** Returns the season that is running or next, else the one that ended last, else the first. */
export function getDefaultSeason(view: RecordView, gameDay: CalendarDate): Season {
  const starts = view.list(seasonStarts);
  const unfinishedStarts = starts.filter(({ startDate }) => getSeasonProgress(startDate, gameDay).phase !== 'ended');
  return (minBy(unfinishedStarts, 'startDate') ?? maxBy(starts, 'startDate'))?.season ?? 1;
}

export interface CopperRound {
  readonly roundNumber: number;
  readonly weekNumber: SeasonWeekNumber;
  readonly weekdayIndex: (typeof COPPER_WEEKDAY_INDEXES)[number];
}

export const COPPER_ROUNDS: readonly CopperRound[] = COPPER_WEEK_NUMBERS.flatMap((weekNumber) =>
  COPPER_WEEKDAY_INDEXES.map((weekdayIndex) => ({ weekNumber, weekdayIndex })),
).map((round, index) => ({ ...round, roundNumber: index + 1 }));

export function getCopperRoundStart(round: CopperRound, startDate: CalendarDate, resetTime: TimeOfDay): Timestamp {
  const gameDay = addDays(getSeasonWeekStart(startDate, round.weekNumber), round.weekdayIndex);
  return getGameTimestamp(gameDay, COPPER_SERVER_TIME, resetTime);
}

export function findNextCopperRound(
  startDate: CalendarDate,
  resetTime: TimeOfDay,
  currentTime: Timestamp,
): CopperRound | undefined {
  return COPPER_ROUNDS.find((round) => getCopperRoundStart(round, startDate, resetTime) > currentTime);
}
