import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import min from 'lodash/min.js';
import sortBy from 'lodash/sortBy.js';
import { exercises } from '../exercises/tables.ts';
import { EXERCISE_KINDS } from '../game/exercises.ts';
import { STORM_TYPES } from '../game/storms.ts';
import type { RecordView } from '../records/recordStore.ts';
import { scores } from '../scores/tables.ts';
import { stormMatches, type StormMatch } from '../storms/tables.ts';
import { addWeeks, type CalendarDate } from '../time/calendar.ts';
import { getGameTimestamp } from '../time/gameTime.ts';
import { addMinutes, MINUTES_PER_DAY, type Timestamp } from '../time/timestamp.ts';
import { getZonedTimestamp } from '../time/timeZone.ts';
import type { StatsContext } from './statsContext.ts';

export const EVENT_KINDS = [...STORM_TYPES, ...EXERCISE_KINDS] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export interface EventScore {
  /** The id of the match or the Exercise. */
  readonly eventId: string;
  /** The total or the damage. Null when only other Canyon boards are recorded, since the total is never computed. */
  readonly value: number | null;
}

/** One Exercise, or one Storm with both of its teams. */
export interface HeldEvent {
  /** The id of the Exercise or of the first match. */
  readonly id: string;
  readonly kind: EventKind;
  /** The start of the first match, or of the Exercise's game day. */
  readonly startsAt: Timestamp;
  /** The start of the last match, or the last minute of the Exercise's game day. */
  readonly endsAt: Timestamp;
  /** In start order. Empty for an Exercise. */
  readonly matches: readonly StormMatch[];
  /** A member with no record is absent. */
  readonly scoresByMemberId: ReadonlyMap<string, EventScore>;
}

/** Memoized because every chart asks for the same weeks, and a time zone conversion costs more than reading a week. */
const getWeekStartTime = memoize(
  (week: CalendarDate, timeZone: string): Timestamp => getZonedTimestamp(week, '00:00', timeZone),
  (week, timeZone) => `${week}|${timeZone}`,
);

/** Returns the events held so far from Monday to Sunday of `week` in the alliance time zone, in start order. */
export function listHeldEvents(
  context: StatsContext,
  week: CalendarDate,
  kinds: readonly EventKind[] = EVENT_KINDS,
): HeldEvent[] {
  return sortBy([...listStormEvents(context, week, kinds), ...listExerciseEvents(context, week, kinds)], 'startsAt');
}

/** Returns the first history date that `week` needs. Its Monday can hold a match of the previous game week. */
export function getHistoryStart(context: StatsContext, week: CalendarDate): CalendarDate {
  const gameWeeks = listStorms(context, week).flatMap((matches) => matches.map((match) => match.week));
  return min([week, ...gameWeeks]) ?? week;
}

/** Groups the started matches by Storm and game week. A group belongs to the week in which its first match starts. */
function listStorms({ view, profile, currentTime }: StatsContext, week: CalendarDate): StormMatch[][] {
  const nextWeek = addWeeks(week, 1);
  const startTime = getWeekStartTime(week, profile.timeZone);
  const endTime = getWeekStartTime(nextWeek, profile.timeZone);
  const startedMatches = [addWeeks(week, -1), week, nextWeek]
    .flatMap((gameWeek) => view.listBy(stormMatches, 'week', gameWeek))
    .filter((match) => match.startsAt <= currentTime);
  const storms = groupBy(sortBy(startedMatches, 'startsAt', 'team'), (match) => `${match.type}|${match.week}`);
  return Object.values(storms).filter(([first]) => first && first.startsAt >= startTime && first.startsAt < endTime);
}

/** A draft that officers never opened and never recorded did not take place. */
function wasHeld(view: RecordView, match: StormMatch): boolean {
  return match.preparation !== 'draft' || match.result !== null || view.listBy(scores, 'eventId', match.id).length > 0;
}

function listStormEvents(context: StatsContext, week: CalendarDate, kinds: readonly EventKind[]): HeldEvent[] {
  return listStorms(context, week).flatMap((startedMatches) => {
    const matches = startedMatches.filter((match) => kinds.includes(match.type) && wasHeld(context.view, match));
    const firstMatch = matches[0];
    if (!firstMatch) return [];
    return {
      id: firstMatch.id,
      kind: firstMatch.type,
      startsAt: firstMatch.startsAt,
      endsAt: (matches.at(-1) ?? firstMatch).startsAt,
      matches,
      scoresByMemberId: getScoresByMemberId(context.view, matches),
    };
  });
}

function listExerciseEvents(
  { view, profile }: StatsContext,
  week: CalendarDate,
  kinds: readonly EventKind[],
): HeldEvent[] {
  return view
    .listBy(exercises, 'week', week)
    .filter(({ kind }) => kinds.includes(kind))
    .map((exercise) => {
      const startsAt = getGameTimestamp(exercise.date, '00:00', profile.resetTime);
      return {
        id: exercise.id,
        kind: exercise.kind,
        startsAt,
        endsAt: addMinutes(startsAt, MINUTES_PER_DAY - 1),
        matches: [],
        scoresByMemberId: getScoresByMemberId(view, [exercise]),
      };
    });
}

/** A member with a score for both teams keeps the higher one. */
function getScoresByMemberId(view: RecordView, events: readonly { id: string }[]): Map<string, EventScore> {
  const scoresByMemberId = new Map<string, EventScore>();
  for (const { id } of events) {
    for (const score of view.listBy(scores, 'eventId', id)) {
      const value = score.category === 'total' || score.category === 'damage' ? score.value : null;
      const knownScore = scoresByMemberId.get(score.memberId);
      const isHigher = !knownScore || (value ?? -1) > (knownScore.value ?? -1);
      if (isHigher) scoresByMemberId.set(score.memberId, { eventId: id, value });
    }
  }
  return scoresByMemberId;
}
