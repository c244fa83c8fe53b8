import * as v from 'valibot';
import { defineTable } from '../records/table.ts';
import { MergeConflictSchema } from './merge/schemas.ts';
import { RankSchema } from './ranks.ts';

const MemberSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** Former names, oldest first. */
  aliases: v.array(v.string()),
  rank: RankSchema,
  status: v.picklist(['active', 'left']),
  /** Periods of membership, oldest first. */
  tenures: v.array(v.object({ joinedAt: v.string(), leftAt: v.nullable(v.string()) })),
  hasAccount: v.boolean(),
  /** The latest reading in `powerSnapshots` and its date. */
  totalPower: v.nullable(v.number()),
  totalPowerDate: v.nullable(v.string()),
  heroPower: v.nullable(v.number()),
  heroPowerDate: v.nullable(v.string()),
});

/** A roster entry. Most members have no account. */
export type Member = v.InferOutput<typeof MemberSchema>;

export const members = defineTable({
  name: 'members',
  schema: MemberSchema,
  keyFields: ['id'],
  indexFields: ['status'],
  readers: 'alliance',
});

const PowerSnapshotSchema = v.object({
  memberId: v.string(),
  date: v.string(),
  totalPower: v.nullable(v.number()),
  heroPower: v.nullable(v.number()),
});

export const powerSnapshots = defineTable({
  name: 'powerSnapshots',
  schema: PowerSnapshotSchema,
  keyFields: ['memberId', 'date'],
  indexFields: ['memberId', 'date'],
  readers: 'alliance',
  historyField: 'date',
});

const MemberChangeSchema = v.object({
  memberId: v.string(),
  changedAt: v.string(),
  /** The UTC date of `changedAt`. */
  date: v.string(),
  field: v.picklist(['name', 'rank']),
  previousValue: v.string(),
  newValue: v.string(),
});

export const memberChanges = defineTable({
  name: 'memberChanges',
  schema: MemberChangeSchema,
  keyFields: ['memberId', 'changedAt', 'field', 'newValue'],
  indexFields: ['memberId'],
  readers: 'alliance',
  historyField: 'date',
});

const MemberNoteSchema = v.object({
  id: v.string(),
  memberId: v.string(),
  authorId: v.string(),
  text: v.string(),
  createdAt: v.string(),
});
export type MemberNote = v.InferOutput<typeof MemberNoteSchema>;

/** One record per note, so that two officers never overwrite each other. */
export const memberNotes = defineTable({
  name: 'memberNotes',
  schema: MemberNoteSchema,
  keyFields: ['id'],
  indexFields: ['memberId'],
  readers: 'officers',
});

/** Keeps the values that lost a conflict when a duplicate was merged into `memberId`. */
export const memberMerges = defineTable({
  name: 'memberMerges',
  schema: v.object({
    id: v.string(),
    memberId: v.string(),
    mergedAt: v.string(),
    conflicts: v.array(MergeConflictSchema),
  }),
  keyFields: ['id'],
  indexFields: ['memberId'],
  readers: 'officers',
});
