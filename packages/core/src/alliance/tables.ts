import * as v from 'valibot';
import { defineTable } from '../records/table.ts';

const AllianceProfileSchema = v.object({
  name: v.string(),
  /** The in-game tag, without brackets. */
  tag: v.string(),
  server: v.number(),
  timeZone: v.string(),
  resetTime: v.string(),
  isCanyonEnabled: v.boolean(),
  proActive: v.boolean(),
  proUntil: v.nullable(v.string()),
  createdAt: v.string(),
});
export type AllianceProfile = v.InferOutput<typeof AllianceProfileSchema>;

/** One record per alliance, so its key is `{}`. */
export const allianceProfiles = defineTable({
  name: 'allianceProfiles',
  schema: AllianceProfileSchema,
  keyFields: [],
  indexFields: [],
  readers: 'alliance',
});

/** One record per alliance, so its key is `{}`. */
export const inviteCodes = defineTable({
  name: 'inviteCodes',
  schema: v.object({ code: v.string() }),
  keyFields: [],
  indexFields: [],
  readers: 'officers',
});

const JoinRequestSchema = v.object({ id: v.string(), name: v.string(), requestedAt: v.string() });
export type JoinRequest = v.InferOutput<typeof JoinRequestSchema>;

export const joinRequests = defineTable({
  name: 'joinRequests',
  schema: JoinRequestSchema,
  keyFields: ['id'],
  indexFields: [],
  readers: 'officers',
});

/** Ties an account to its join request while it is pending, and to its member afterwards. */
export const accountLinks = defineTable({
  name: 'accountLinks',
  schema: v.object({ userId: v.string(), joinRequestId: v.nullable(v.string()), memberId: v.nullable(v.string()) }),
  keyFields: ['userId'],
  indexFields: ['joinRequestId', 'memberId'],
  readers: 'server',
});
