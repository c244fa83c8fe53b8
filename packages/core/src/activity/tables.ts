import * as v from 'valibot';
import { RecordMetricSchema } from '../contributions/tables.ts';
import { ExerciseKindSchema } from '../exercises/tables.ts';
import { defineTable } from '../records/table.ts';
import { StormTypeSchema, TeamSchema } from '../storms/tables.ts';
import { ACTIVITY_ACTIONS } from './actions.ts';

/** A match or an Exercise repeats what identifies it, because its entries outlive it. */
const SubjectSchema = v.variant('type', [
  v.object({
    type: v.literal('match'),
    id: v.string(),
    stormType: StormTypeSchema,
    team: TeamSchema,
    startsAt: v.string(),
  }),
  v.object({ type: v.literal('exercise'), id: v.string(), kind: ExerciseKindSchema, date: v.string() }),
  v.object({ type: v.literal('period'), firstDate: v.string(), lastDate: v.string() }),
]);
export type ActivitySubject = v.InferOutput<typeof SubjectSchema>;

const FieldValueSchema = v.nullable(v.union([v.string(), v.number(), v.boolean()]));
export type FieldValue = v.InferOutput<typeof FieldValueSchema>;

const FieldChangeSchema = v.object({
  field: v.picklist([
    ...(['rank', 'startsAt', 'signupClosesAt', 'team', 'result', 'ownScore', 'opponentScore', 'tier', 'date'] as const),
    ...(['name', 'tag', 'server', 'timeZone', 'resetTime', 'isCanyonEnabled'] as const),
    ...(['departureTime', 'reminderMinutes'] as const),
    ...RecordMetricSchema.options,
  ]),
  previousValue: FieldValueSchema,
  newValue: FieldValueSchema,
});
export type FieldChange = v.InferOutput<typeof FieldChangeSchema>;

const ActivityEntrySchema = v.object({
  id: v.string(),
  occurredAt: v.string(),
  /** The UTC date of `occurredAt`. */
  date: v.string(),
  actorId: v.string(),
  source: v.picklist(['manual', 'import', 'scan', 'merge']),
  action: v.picklist(ACTIVITY_ACTIONS),
  subject: v.nullable(SubjectSchema),
  /** The affected members. An entry holds no member's name, so a rename or an account deletion leaves none behind. */
  memberIds: v.array(v.string()),
  fieldChanges: v.array(FieldChangeSchema),
});
export type ActivityEntry = v.InferOutput<typeof ActivityEntrySchema>;
export type ActivitySource = ActivityEntry['source'];

/** What an entry says about a write. Who wrote, when and by which means is the same for all entries of that write. */
export type Activity = Pick<ActivityEntry, 'action' | 'subject' | 'memberIds' | 'fieldChanges'>;

export function createActivity(action: Activity['action'], fields: Partial<Activity> = {}): Activity {
  return { action, subject: null, memberIds: [], fieldChanges: [], ...fields };
}

export const activityEntries = defineTable({
  name: 'activityEntries',
  schema: ActivityEntrySchema,
  keyFields: ['id'],
  indexFields: [],
  readers: 'officers',
  historyField: 'date',
});
