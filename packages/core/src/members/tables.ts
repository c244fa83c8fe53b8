import * as v from 'valibot';
import { defineTable } from '../records/table.ts';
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
export type PowerSnapshot = v.InferOutput<typeof PowerSnapshotSchema>;

export const powerSnapshots = defineTable({
  name: 'powerSnapshots',
  schema: PowerSnapshotSchema,
  keyFields: ['memberId', 'date'],
  indexFields: ['memberId', 'date'],
  readers: 'alliance',
  historyField: 'date',
});
