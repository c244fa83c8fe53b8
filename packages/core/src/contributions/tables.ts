import * as v from 'valibot';
import { defineTable } from '../records/table.ts';

const DonationSchema = v.object({
  memberId: v.string(),
  /** The Monday of the game week. */
  week: v.string(),
  amount: v.number(),
});

/** A missing donation means "no record". An `amount` of 0 is a recorded zero. */
export const donations = defineTable({
  name: 'donations',
  schema: DonationSchema,
  keyFields: ['memberId', 'week'],
  indexFields: ['memberId', 'week'],
  readers: 'alliance',
  historyField: 'week',
});

const VsRecordSchema = v.object({
  memberId: v.string(),
  /** The Monday of the game week. */
  week: v.string(),
  /** Monday to Saturday. Null means "no record". */
  dailyPoints: v.array(v.nullable(v.number())),
  /** The total as entered. `getVsTotal` gives the total that counts. */
  weeklyPoints: v.nullable(v.number()),
});

/** One member's VS week. It exists only while it holds at least one value. */
export type VsRecord = v.InferOutput<typeof VsRecordSchema>;

export const vsRecords = defineTable({
  name: 'vsRecords',
  schema: VsRecordSchema,
  keyFields: ['memberId', 'week'],
  indexFields: ['memberId', 'week'],
  readers: 'alliance',
  historyField: 'week',
});

export const RecordMetricSchema = v.picklist(['totalPower', 'heroPower', 'donations', 'vsDaily', 'vsWeekly']);
export type RecordMetric = v.InferOutput<typeof RecordMetricSchema>;

/** A minimum holds from its `week` until the next record of the same metric. A `value` of null ends it. */
export const minimums = defineTable({
  name: 'minimums',
  schema: v.object({ metric: RecordMetricSchema, week: v.string(), value: v.nullable(v.number()) }),
  keyFields: ['metric', 'week'],
  indexFields: ['metric'],
  readers: 'alliance',
});
