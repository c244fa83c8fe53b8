import * as v from 'valibot';
import { TIER_SCALES, type ExerciseKind } from '../game/exercises.ts';
import type { CalendarDate } from '../time/calendar.ts';
import { ExerciseDetailsSchema, findSameDayExercise, isValidTier } from './exerciseWrites.ts';
import type { Exercise } from './tables.ts';

export type ExerciseFormValues = Record<'date' | 'tier' | 'notes', string>;
export type ExerciseDetails = v.InferOutput<typeof ExerciseDetailsSchema>;

interface ExerciseFormContext {
  readonly id: string;
  readonly kind: ExerciseKind;
  readonly gameDay: CalendarDate;
  readonly storedExercises: readonly Exercise[];
}

/** Applies the rules of `putExercise` to the fields of the form, so that each error appears beside its field. */
export function createExerciseFormSchema({
  id,
  kind,
  gameDay,
  storedExercises,
}: ExerciseFormContext): v.GenericSchema<ExerciseFormValues, ExerciseDetails> {
  return v.object({
    ...ExerciseDetailsSchema.entries,
    date: v.pipe(
      ExerciseDetailsSchema.entries.date,
      v.check((date) => date <= gameDay, 'dateInFuture'),
      v.check((date) => !findSameDayExercise({ id, kind, date }, storedExercises), 'dateHasExercise'),
    ),
    tier: v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty('tierRequired'),
      v.transform(Number),
      v.check((tier) => isValidTier(kind, tier), `tierRange:${TIER_SCALES[kind].max}`),
    ),
  });
}
