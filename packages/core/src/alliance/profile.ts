import * as v from 'valibot';
import { MemberNameSchema } from '../members/names.ts';
import { Refusal } from '../records/refusal.ts';
import { createLineSchema } from '../text/textSchema.ts';
import { TimeZoneSchema } from '../time/timeZone.ts';
import type { Timestamp } from '../time/timestamp.ts';
import { InviteCodeSchema } from './inviteCode.ts';
import type { AllianceProfile } from './tables.ts';

export const AllianceTagSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\s[\]]/g, '')),
  v.regex(/^[\p{L}\p{N}]{2,5}$/u, 'tagFormat'),
);

export const ServerNumberSchema = v.pipe(
  v.number('serverFormat'),
  v.integer('serverFormat'),
  v.minValue(1, 'serverFormat'),
  v.maxValue(99_999, 'serverFormat'),
);

export const AllianceDetailsSchema = v.object({
  name: createLineSchema(30),
  tag: AllianceTagSchema,
  server: ServerNumberSchema,
  timeZone: TimeZoneSchema,
});

export const CreateAllianceSchema = v.object({ ...AllianceDetailsSchema.entries, memberName: MemberNameSchema });
export type CreateAllianceInput = v.InferOutput<typeof CreateAllianceSchema>;

export const JoinAllianceSchema = v.object({ inviteCode: InviteCodeSchema, memberName: MemberNameSchema });

/** The one gate for every Pro feature. A `proUntil` of null means no end date. */
export function hasPro(profile: AllianceProfile, currentTime: Timestamp): boolean {
  return profile.proActive && (profile.proUntil === null || currentTime < profile.proUntil);
}

export function requirePro(profile: AllianceProfile, currentTime: Timestamp): void {
  if (!hasPro(profile, currentTime)) throw new Refusal('proRequired');
}
