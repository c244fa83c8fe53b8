import * as v from 'valibot';
import { requireOfficer } from '../members/ranks.ts';
import { defineCommand } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { MAX_OBJECTIVE_COUNT, ObjectiveTitleSchema } from './objectives.ts';
import { objectives, SeasonSchema } from './tables.ts';

export const addObjective = defineCommand({
  name: 'addObjective',
  input: v.object({ objectiveId: IdSchema, season: SeasonSchema, title: ObjectiveTitleSchema }),
  getTypedText: ({ title }) => title,
  async execute({ records, actor }, { objectiveId, season, title }) {
    requireOfficer(actor);
    const storedObjectives = await records.list(objectives);
    if (storedObjectives.some(({ id }) => id === objectiveId)) throw new Refusal('alreadyExists');
    if (storedObjectives.length >= MAX_OBJECTIVE_COUNT) {
      throw new Refusal('tooManyObjectives', { limit: MAX_OBJECTIVE_COUNT });
    }
    const sortIndex = Math.max(0, ...storedObjectives.map((objective) => objective.sortIndex)) + 1;
    records.put(objectives, { id: objectiveId, season, title, isDone: false, sortIndex });
  },
});

export const renameObjective = defineCommand({
  name: 'renameObjective',
  input: v.object({ objectiveId: IdSchema, title: ObjectiveTitleSchema }),
  getTypedText: ({ title }) => title,
  async execute({ records, actor }, { objectiveId, title }) {
    requireOfficer(actor);
    records.put(objectives, { ...(await records.getOrThrow(objectives, { id: objectiveId })), title });
  },
});

export const setObjectiveDone = defineCommand({
  name: 'setObjectiveDone',
  input: v.object({ objectiveId: IdSchema, isDone: v.boolean() }),
  async execute({ records, actor }, { objectiveId, isDone }) {
    requireOfficer(actor);
    records.put(objectives, { ...(await records.getOrThrow(objectives, { id: objectiveId })), isDone });
  },
});

export const moveObjectiveToTop = defineCommand({
  name: 'moveObjectiveToTop',
  input: v.object({ objectiveId: IdSchema }),
  async execute({ records, actor }, { objectiveId }) {
    requireOfficer(actor);
    const objective = await records.getOrThrow(objectives, { id: objectiveId });
    const sortIndexes = (await records.list(objectives)).map(({ sortIndex }) => sortIndex);
    records.put(objectives, { ...objective, sortIndex: Math.min(...sortIndexes) - 1 });
  },
});

export const deleteObjective = defineCommand({
  name: 'deleteObjective',
  input: v.object({ objectiveId: IdSchema }),
  async execute({ records, actor }, { objectiveId }) {
    requireOfficer(actor);
    records.delete(objectives, { id: objectiveId });
  },
});
