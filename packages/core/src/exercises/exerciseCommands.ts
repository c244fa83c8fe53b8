import * as v from 'valibot';
import { requireOfficer } from '../members/ranks.ts';
import { defineCommand } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { ScoreEntriesSchema } from '../scores/scoreWrites.ts';
import { scores } from '../scores/tables.ts';
import { stormMatches } from '../storms/tables.ts';
import { ExerciseDetailsSchema, putExercise, putExerciseScores } from './exerciseWrites.ts';
import { ExerciseKindSchema, exercises } from './tables.ts';

export const createExercise = defineCommand({
  name: 'createExercise',
  input: v.object({
    exerciseId: IdSchema,
    kind: ExerciseKindSchema,
    ...ExerciseDetailsSchema.entries,
    entries: ScoreEntriesSchema,
  }),
  getTypedText: ({ notes }) => notes,
  async execute(context, { exerciseId: id, entries, ...fields }) {
    const { records, actor } = context;
    requireOfficer(actor);
    // Matches and Exercises share the id space of `scores.eventId`.
    const existingEvent = (await records.get(exercises, { id })) ?? (await records.get(stormMatches, { id }));
    if (existingEvent) throw new Refusal('alreadyExists');
    const exercise = await putExercise(context, { id, ...fields });
    await putExerciseScores(records, exercise, entries, 'manual');
  },
});

/** Takes only the changed details and cells, so that two officers can correct one record at the same time. */
export const updateExercise = defineCommand({
  name: 'updateExercise',
  input: v.object({ exerciseId: IdSchema, ...v.partial(ExerciseDetailsSchema).entries, entries: ScoreEntriesSchema }),
  getTypedText: ({ notes }) => notes ?? '',
  async execute(context, { exerciseId, entries, date, tier, notes }) {
    const { records, actor } = context;
    requireOfficer(actor);
    const storedExercise = await records.getOrThrow(exercises, { id: exerciseId });
    const exercise = await putExercise(context, {
      ...storedExercise,
      date: date ?? storedExercise.date,
      tier: tier ?? storedExercise.tier,
      notes: notes ?? storedExercise.notes,
    });
    await putExerciseScores(records, exercise, entries, 'manual');
  },
});

export const deleteExercise = defineCommand({
  name: 'deleteExercise',
  input: v.object({ exerciseId: IdSchema }),
  async execute({ records, actor }, { exerciseId }) {
    requireOfficer(actor);
    const exercise = await records.getOrThrow(exercises, { id: exerciseId });
    for (const score of await records.listBy(scores, 'eventId', exerciseId)) records.delete(scores, score);
    records.delete(exercises, exercise);
  },
});
