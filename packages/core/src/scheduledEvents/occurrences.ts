import { exercises } from '../exercises/tables.ts';
import type { ExerciseKind } from '../game/exercises.ts';
import type { RecordView } from '../records/recordStore.ts';
import { getWeekStart, type CalendarDate, type TimeOfDay } from '../time/calendar.ts';
import { getGameDay } from '../time/gameTime.ts';
import {
  addMinutes,
  getMillisecondsBetween,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  type Timestamp,
} from '../time/timestamp.ts';
import { scheduledEvents, type ScheduledEvent } from './tables.ts';

/** The length of an Exercise. Other events have no end time, and stay listed as long. */
const LIVE_MINUTES = 30;
/** How long officers are asked to record a past Exercise. */
export const RECORDING_WINDOW_MINUTES = 7 * MINUTES_PER_DAY;

type Schedule = Pick<ScheduledEvent, 'startsAt' | 'intervalDays' | 'skippedStarts'>;

export interface Occurrence {
  readonly event: ScheduledEvent;
  readonly startsAt: Timestamp;
}

/** Returns the first `maxCount` starts that are later than `after`, skipped ones included. */
export function listScheduledStarts(
  { startsAt, intervalDays }: Omit<Schedule, 'skippedStarts'>,
  after: Timestamp,
  maxCount: number,
): Timestamp[] {
  if (intervalDays === null) return startsAt > after ? [startsAt] : [];
  const intervalMinutes = intervalDays * MINUTES_PER_DAY;
  const elapsedMinutes = getMillisecondsBetween(startsAt, after) / MILLISECONDS_PER_MINUTE;
  const firstIndex = Math.max(0, Math.floor(elapsedMinutes / intervalMinutes) + 1);
  return Array.from({ length: maxCount }, (_, index) => addMinutes(startsAt, (firstIndex + index) * intervalMinutes));
}

/** Returns the first `maxCount` starts that are later than `after` and not skipped. */
export function listStarts(schedule: Schedule, after: Timestamp, maxCount: number): Timestamp[] {
  return listScheduledStarts(schedule, after, maxCount + schedule.skippedStarts.length)
    .filter((start) => !schedule.skippedStarts.includes(start))
    .slice(0, maxCount);
}

/** An occurrence that starts after the returned instant is live or upcoming. */
export function getLiveThreshold(currentTime: Timestamp): Timestamp {
  return addMinutes(currentTime, -LIVE_MINUTES);
}

export function findNextStart(schedule: Schedule, currentTime: Timestamp): Timestamp | undefined {
  return listStarts(schedule, getLiveThreshold(currentTime), 1)[0];
}

/** Returns each event's live or next occurrence. */
export function listNextOccurrences(view: RecordView, currentTime: Timestamp): Occurrence[] {
  return view.list(scheduledEvents).flatMap((event) => {
    const startsAt = findNextStart(event, currentTime);
    return startsAt ? [{ event, startsAt }] : [];
  });
}

export interface UnrecordedExercise extends Occurrence {
  readonly kind: ExerciseKind;
  readonly gameDay: CalendarDate;
}

/** Returns each scheduled Exercise's latest finished occurrence, if its game day has no record of any boss. */
export function listUnrecordedExercises(
  view: RecordView,
  resetTime: TimeOfDay,
  currentTime: Timestamp,
): UnrecordedExercise[] {
  const windowStart = addMinutes(currentTime, -RECORDING_WINDOW_MINUTES);
  return view.list(scheduledEvents).flatMap((event) => {
    const startsAt = listScheduledStarts(event, windowStart, RECORDING_WINDOW_MINUTES / MINUTES_PER_DAY)
      .filter((start) => start <= getLiveThreshold(currentTime))
      .at(-1);
    if (event.kind === 'other' || !startsAt || event.skippedStarts.includes(startsAt)) return [];
    const gameDay = getGameDay(startsAt, resetTime);
    const isRecorded = view.listBy(exercises, 'week', getWeekStart(gameDay)).some(({ date }) => date === gameDay);
    return isRecorded ? [] : [{ event, startsAt, kind: event.kind, gameDay }];
  });
}
