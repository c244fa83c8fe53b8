import * as v from 'valibot';
import { defineTable } from '../records/table.ts';

export const ScoreCategorySchema = v.picklist(['total', 'battle', 'assist', 'strategy', 'damage']);

const ScoreSchema = v.object({
  /** The id of a Storm match or an Exercise. */
  eventId: v.string(),
  memberId: v.string(),
  category: ScoreCategorySchema,
  value: v.number(),
  source: v.picklist(['manual', 'scan']),
  /** The game week of the event. */
  week: v.string(),
});

/** A missing score means "no record". A `value` of 0 is a recorded zero. */
export type Score = v.InferOutput<typeof ScoreSchema>;
export type ScoreCategory = Score['category'];

export const scores = defineTable({
  name: 'scores',
  schema: ScoreSchema,
  keyFields: ['eventId', 'memberId', 'category'],
  indexFields: ['eventId', 'memberId', 'week'],
  readers: 'alliance',
  historyField: 'week',
});
