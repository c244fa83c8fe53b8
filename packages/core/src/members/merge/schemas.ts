import * as v from 'valibot';
import { IdSchema } from '../../records/id.ts';
import { ScoreCategorySchema } from '../../scores/tables.ts';
import { RankSchema } from '../ranks.ts';

/** The primary entry supplies the name and rank, and wins where both entries hold an amount. */
export const MergePairSchema = v.object({ primaryId: IdSchema, secondaryId: IdSchema });
export type MergePair = v.InferOutput<typeof MergePairSchema>;

const ConflictValueSchema = v.union([
  v.number(),
  v.picklist(['available', 'unavailable', 'starter', 'sub', 'played', 'noShow', 'excused', 'conductor', 'vip']),
]);

/** Both entries held a different value for the same thing, and only one can count. */
export const MergeConflictSchema = v.object({
  subject: v.picklist([
    ...ScoreCategorySchema.options,
    'totalPower',
    'heroPower',
    'donations',
    'vsDaily',
    'vsWeekly',
    'signup',
    'standingAvailability',
    'rosterRole',
    'attendance',
    'trainSeat',
  ]),
  /** The day, or the Monday of the week. Null for a value without a date. */
  date: v.nullable(v.string()),
  keptValue: ConflictValueSchema,
  discardedValue: ConflictValueSchema,
});
export type MergeConflict = v.InferOutput<typeof MergeConflictSchema>;

export const MergePreviewSchema = v.object({
  name: v.string(),
  rank: RankSchema,
  aliases: v.array(v.string()),
  isActive: v.boolean(),
  hasAccount: v.boolean(),
  /** The records of the merged member by table name, without the tables that are private to a member. */
  recordCounts: v.record(v.string(), v.number()),
  conflicts: v.array(MergeConflictSchema),
});
export type MergePreview = v.InferOutput<typeof MergePreviewSchema>;
