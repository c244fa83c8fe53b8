import * as v from 'valibot';
import { defineTable } from '../records/table.ts';

const KudosSchema = v.object({
  /** Random, so key order says nothing about sending order. */
  id: v.string(),
  /** The receiver. */
  memberId: v.string(),
  reason: v.string(),
  /** The Monday of the week in the alliance time zone. No finer time is stored. */
  week: v.string(),
});
export type Kudos = v.InferOutput<typeof KudosSchema>;

export const receivedKudos = defineTable({
  name: 'receivedKudos',
  schema: KudosSchema,
  keyFields: ['memberId', 'id'],
  indexFields: ['memberId'],
  readers: 'owner',
});

/** Kudos that `releaseKudos` has yet to copy to `receivedKudos`, or to add to `kudosCounts`. */
export const pendingKudos = defineTable({
  name: 'pendingKudos',
  schema: v.object({ ...KudosSchema.entries, isDelivered: v.boolean() }),
  keyFields: ['id'],
  indexFields: [],
  readers: 'server',
});

export const kudosSenders = defineTable({
  name: 'kudosSenders',
  schema: v.object({ kudosId: v.string(), week: v.string(), fromHash: v.string() }),
  keyFields: ['kudosId'],
  indexFields: ['fromHash'],
  readers: 'server',
});

/** Holds completed weeks only, because a live count would reveal when each kudos was sent. */
export const kudosCounts = defineTable({
  name: 'kudosCounts',
  schema: v.object({ memberId: v.string(), week: v.string(), count: v.number() }),
  keyFields: ['memberId', 'week'],
  indexFields: ['memberId', 'week'],
  readers: 'alliance',
  historyField: 'week',
});
