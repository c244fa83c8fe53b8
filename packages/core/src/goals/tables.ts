import * as v from 'valibot';
import { AmountSchema } from '../numbers/parseAmount.ts';
import { defineTable } from '../records/table.ts';
import { ScoreCategorySchema } from '../scores/tables.ts';

export const GoalMetricSchema = v.picklist([...ScoreCategorySchema.options, 'vs', 'donations']);
export type GoalMetric = v.InferOutput<typeof GoalMetricSchema>;

export const GoalTargetSchema = v.pipe(AmountSchema, v.minValue(1, 'aboveZero'));

const GoalSchema = v.object({
  memberId: v.string(),
  /** A Monday in the alliance time zone. */
  startWeek: v.string(),
  metric: GoalMetricSchema,
  target: v.number(),
});

/** A weekly target, which holds from `startWeek` until the member's next goal. */
export type Goal = v.InferOutput<typeof GoalSchema>;

export const goals = defineTable({
  name: 'goals',
  schema: GoalSchema,
  keyFields: ['memberId', 'startWeek'],
  indexFields: ['memberId'],
  readers: 'owner',
});
