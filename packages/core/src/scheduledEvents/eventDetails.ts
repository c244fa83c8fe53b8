import * as v from 'valibot';
import { createOptionalLineSchema, createTextSchema } from '../text/textSchema.ts';
import { TimestampSchema, type Timestamp } from '../time/timestamp.ts';
import { SCHEDULED_EVENT_KINDS } from './tables.ts';

export const MAX_SCHEDULED_EVENT_COUNT = 30;
export const MAX_SKIPPED_START_COUNT = 30;
export const INTERVAL_DAY_OPTIONS = [1, 2, 3, 7, 14] as const;
export const REMINDER_MINUTE_OPTIONS = [5, 15, 30, 60] as const;

export const EventDetailsSchema = v.pipe(
  v.object({
    kind: v.picklist(SCHEDULED_EVENT_KINDS),
    title: createOptionalLineSchema(40),
    notes: v.pipe(createTextSchema(300), v.trim()),
    startsAt: TimestampSchema,
    intervalDays: v.nullable(v.pipe(v.number(), v.values(INTERVAL_DAY_OPTIONS))),
    reminderMinutes: v.nullable(v.pipe(v.number(), v.values(REMINDER_MINUTE_OPTIONS))),
  }),
  v.forward(
    v.check(({ kind, title }) => kind !== 'other' || title !== '', 'required'),
    ['title'],
  ),
);
export type EventDetails = v.InferOutput<typeof EventDetailsSchema>;

/**
 * Also rejects a start that was moved into the past. The commands accept one, because a queued command may reach the
 * server after the start.
 */
export function createEventFormSchema(
  currentTime: Timestamp,
  storedStart: Timestamp | undefined,
): v.GenericSchema<EventDetails, EventDetails> {
  return v.pipe(
    EventDetailsSchema,
    v.forward(
      v.check(({ startsAt }) => startsAt > currentTime || startsAt === storedStart, 'startInPast'),
      ['startsAt'],
    ),
  );
}
