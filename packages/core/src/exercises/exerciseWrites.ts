import * as v from 'valibot';
import { allianceProfiles } from '../alliance/tables.ts';
import { TIER_SCALES, type ExerciseKind } from '../game/exercises.ts';
import type { WriteContext } from '../records/command.ts';
import type { RecordStore } from '../records/recordStore.ts';
import { Refusal } from '../records/refusal.ts';
import { putScores, type ScoreEntry } from '../scores/scoreWrites.ts';
import { scores, type Score, type ScoreCategory } from '../scores/tables.ts';
import { createTextSchema } from '../text/textSchema.ts';
import { DateSchema, getWeekStart } from '../time/calendar.ts';
import { getGameDay } from '../time/gameTime.ts';
import { exercises, type Exercise } from './tables.ts';

const MAX_EXERCISE_NOTES_LENGTH = 500;
export const EXERCISE_CATEGORIES: readonly ScoreCategory[] = ['damage'];

export const ExerciseDetailsSchema = v.object({
  date: DateSchema,
  tier: v.number(),
  notes: createTextSchema(MAX_EXERCISE_NOTES_LENGTH),
});

export function isValidTier(kind: ExerciseKind, tier: number): boolean {
  const { step, max } = TIER_SCALES[kind];
  return tier >= step && tier <= max && tier % step === 0;
}

/** Creates or replaces the Exercise with the id in `fields`, and returns it. A boss is fought at most once a day. */
export async function putExercise(
  { records, currentTime }: WriteContext,
  fields: Omit<Exercise, 'week'>,
): Promise<Exercise> {
  const { id, kind, date, tier, notes } = fields;
  const exercise = { id, kind, date, tier, notes, week: getWeekStart(date) };
  if (!isValidTier(kind, tier)) throw new Refusal('invalidInput', { field: 'tier', rule: 'check' });
  const { resetTime } = await records.getOrThrow(allianceProfiles, {});
  if (date > getGameDay(currentTime, resetTime)) throw new Refusal('futureDate');
  if (findSameDayExercise(exercise, await records.listBy(exercises, 'week', exercise.week))) {
    throw new Refusal('exerciseExists');
  }
  records.put(exercises, exercise);
  for (const score of await records.listBy(scores, 'eventId', id)) {
    if (score.week !== exercise.week) records.put(scores, { ...score, week: exercise.week });
  }
  return exercise;
}

/** Returns the other Exercise in `candidates` that has the kind and date of `exercise`. */
export function findSameDayExercise(
  exercise: Pick<Exercise, 'id' | 'kind' | 'date'>,
  candidates: readonly Exercise[],
): Exercise | undefined {
  return candidates.find(
    ({ id, kind, date }) => id !== exercise.id && kind === exercise.kind && date === exercise.date,
  );
}

/** Writes the changed cells in `entries`, whose category must be `damage`. */
export async function putExerciseScores(
  records: RecordStore,
  exercise: Exercise,
  entries: readonly ScoreEntry[],
  source: Score['source'],
): Promise<void> {
  await putScores(records, { ...exercise, categories: EXERCISE_CATEGORIES }, entries, source);
}
