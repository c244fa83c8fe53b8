import * as v from 'valibot';
import { SEASONS, TERRITORY_KINDS, TERRITORY_LEVELS } from '../game/seasons.ts';
import { defineTable } from '../records/table.ts';

export const SeasonSchema = v.picklist(SEASONS);

/** `startDate` is the Monday of week 1. It differs by server. */
export const seasonStarts = defineTable({
  name: 'seasonStarts',
  schema: v.object({ season: SeasonSchema, startDate: v.string() }),
  keyFields: ['season'],
  indexFields: [],
  readers: 'alliance',
});

const TerritoryTargetSchema = v.object({
  id: v.string(),
  name: v.string(),
  kind: v.picklist(TERRITORY_KINDS),
  level: v.picklist(TERRITORY_LEVELS),
  notes: v.string(),
  /** Values of `READINESS_CHECKS`. They are strings, so that an older app can read a newer check. */
  completedChecks: v.array(v.string()),
  createdAt: v.string(),
});
export type TerritoryTarget = v.InferOutput<typeof TerritoryTargetSchema>;

export const territoryTargets = defineTable({
  name: 'territoryTargets',
  schema: TerritoryTargetSchema,
  keyFields: ['id'],
  indexFields: [],
  readers: 'alliance',
});

const ObjectiveSchema = v.object({
  id: v.string(),
  season: SeasonSchema,
  title: v.string(),
  isDone: v.boolean(),
  /** Ascending. Values may be negative and need not be consecutive. */
  sortIndex: v.number(),
});
export type Objective = v.InferOutput<typeof ObjectiveSchema>;

export const objectives = defineTable({
  name: 'objectives',
  schema: ObjectiveSchema,
  keyFields: ['id'],
  indexFields: [],
  readers: 'alliance',
});
