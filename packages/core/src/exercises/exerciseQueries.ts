import maxBy from 'lodash/maxBy.js';
import { allianceProfiles } from '../alliance/tables.ts';
import type { ExerciseKind } from '../game/exercises.ts';
import { sortMembersByName } from '../members/memberQueries.ts';
import { members, type Member } from '../members/tables.ts';
import { wasMemberBetween } from '../members/wasMemberBetween.ts';
import type { RecordView } from '../records/recordStore.ts';
import { getEventRanking, type EventRanking } from '../scores/eventRanking.ts';
import { scores } from '../scores/tables.ts';
import type { CalendarDate } from '../time/calendar.ts';
import { DEFAULT_RESET_TIME, getGameTimestamp } from '../time/gameTime.ts';
import { exercises, type Exercise } from './tables.ts';

export function getExerciseRanking(view: RecordView, exercise: Exercise): EventRanking {
  return getEventRanking(view, exercise.id, 'damage');
}

/** Returns the latest Exercise of `kind` before `date`. Damage is not comparable between bosses. */
export function findPreviousExercise(view: RecordView, kind: ExerciseKind, date: CalendarDate): Exercise | undefined {
  const earlierExercises = view.listBy(exercises, 'kind', kind).filter((exercise) => exercise.date < date);
  return maxBy(earlierExercises, 'date');
}

export function findDamage(view: RecordView, exercise: Exercise, memberId: string): number | null {
  return view.get(scores, { eventId: exercise.id, memberId, category: 'damage' })?.value ?? null;
}

/** Returns 0.1 for a rise of 10%, or null when a value is missing or `previousValue` is 0. */
export function getRelativeChange(value: number | null, previousValue: number | null): number | null {
  if (value === null || previousValue === null || previousValue === 0) return null;
  return (value - previousValue) / previousValue;
}

/** Returns those who were members on the day of `exercise` and have no damage in it, in name order. */
export function listMembersWithoutDamage(view: RecordView, exercise: Exercise): Member[] {
  const resetTime = view.get(allianceProfiles, {})?.resetTime ?? DEFAULT_RESET_TIME;
  const dayStart = getGameTimestamp(exercise.date, '00:00', resetTime);
  const dayEnd = getGameTimestamp(exercise.date, '23:59', resetTime);
  return sortMembersByName(
    view
      .list(members)
      .filter((member) => findDamage(view, exercise, member.id) === null && wasMemberBetween(member, dayStart, dayEnd)),
  );
}
