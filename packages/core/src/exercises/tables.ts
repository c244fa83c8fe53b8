import * as v from 'valibot';
import { EXERCISE_KINDS } from '../game/exercises.ts';
import { defineTable } from '../records/table.ts';

export const ExerciseKindSchema = v.picklist(EXERCISE_KINDS);

const ExerciseSchema = v.object({
  id: v.string(),
  kind: ExerciseKindSchema,
  /** The game day. */
  date: v.string(),
  /** The game week of `date`. The Exercise's scores repeat it. */
  week: v.string(),
  tier: v.number(),
  notes: v.string(),
});

/** An Alliance Exercise that has taken place. Its results are in `scores`, under the category `damage`. */
export type Exercise = v.InferOutput<typeof ExerciseSchema>;

export const exercises = defineTable({
  name: 'exercises',
  schema: ExerciseSchema,
  keyFields: ['id'],
  indexFields: ['week', 'kind'],
  readers: 'alliance',
});
