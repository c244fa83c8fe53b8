import * as v from 'valibot';
import { EXERCISE_KINDS } from '../game/exercises.ts';
import { defineTable } from '../records/table.ts';

export const SCHEDULED_EVENT_KINDS = [...EXERCISE_KINDS, 'other'] as const;

const ScheduledEventSchema = v.object({
  id: v.string(),
  kind: v.picklist(SCHEDULED_EVENT_KINDS),
  /** Shown only for the kind `other`. An Exercise is named after its boss. */
  title: v.string(),
  notes: v.string(),
  /** The start of the first occurrence. */
  startsAt: v.string(),
  /** Null for an event that happens once. A day is 24 hours, because server time has no daylight saving. */
  intervalDays: v.nullable(v.number()),
  /** Null for no reminder. */
  reminderMinutes: v.nullable(v.number()),
  skippedStarts: v.array(v.string()),
});
export type ScheduledEvent = v.InferOutput<typeof ScheduledEventSchema>;

export const scheduledEvents = defineTable({
  name: 'scheduledEvents',
  schema: ScheduledEventSchema,
  keyFields: ['id'],
  indexFields: [],
  readers: 'alliance',
});
