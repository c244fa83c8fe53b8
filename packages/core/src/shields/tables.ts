import * as v from 'valibot';
import { defineTable } from '../records/table.ts';

const ShieldSchema = v.object({
  memberId: v.string(),
  startsAt: v.string(),
  durationHours: v.number(),
  /** Set when the shield ended before its duration ran out. */
  endedAt: v.nullable(v.string()),
});
export type Shield = v.InferOutput<typeof ShieldSchema>;

/** Each member's latest shield. As in the game, a new shield replaces the running one. */
export const shields = defineTable({
  name: 'shields',
  schema: ShieldSchema,
  keyFields: ['memberId'],
  indexFields: [],
  readers: 'alliance',
});

export const shieldReminders = defineTable({
  name: 'shieldReminders',
  schema: v.object({ memberId: v.string(), reminderMinutes: v.number() }),
  keyFields: ['memberId'],
  indexFields: [],
  readers: 'owner',
});

/** A member's choice for one game day. Without one, only Saturday is a buster day. */
export const busterDayMarks = defineTable({
  name: 'busterDayMarks',
  schema: v.object({ memberId: v.string(), gameDay: v.string(), isMarked: v.boolean() }),
  keyFields: ['memberId', 'gameDay'],
  indexFields: ['memberId'],
  readers: 'owner',
});
