import partition from 'lodash/partition.js';
import * as v from 'valibot';
import { requireOfficer } from '../members/ranks.ts';
import { defineCommand } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { addMinutes, TimestampSchema, type Timestamp } from '../time/timestamp.ts';
import { EventDetailsSchema, MAX_SCHEDULED_EVENT_COUNT, MAX_SKIPPED_START_COUNT } from './eventDetails.ts';
import { listScheduledStarts, RECORDING_WINDOW_MINUTES } from './occurrences.ts';
import { scheduledEvents, type ScheduledEvent } from './tables.ts';

const EventInputSchema = v.object({ eventId: IdSchema, details: EventDetailsSchema });

function getTypedText({ details }: v.InferOutput<typeof EventInputSchema>): string {
  return `${details.title}\n${details.notes}`.trim();
}

function isScheduledStart(event: ScheduledEvent, start: Timestamp): boolean {
  return listScheduledStarts(event, addMinutes(start, -1), 1).includes(start);
}

/** No screen shows an occurrence that started before the recording window. */
function isExpired(start: Timestamp, currentTime: Timestamp): boolean {
  return start < addMinutes(currentTime, -RECORDING_WINDOW_MINUTES);
}

export const createScheduledEvent = defineCommand({
  name: 'createScheduledEvent',
  input: EventInputSchema,
  getTypedText,
  async execute({ records, actor, currentTime }, { eventId, details }) {
    requireOfficer(actor);
    if (await records.get(scheduledEvents, { id: eventId })) throw new Refusal('alreadyExists');
    const storedEvents = await records.list(scheduledEvents);
    const [pastEvents, upcomingEvents] = partition(
      storedEvents,
      (event) => listScheduledStarts(event, currentTime, 1).length === 0,
    );
    if (upcomingEvents.length >= MAX_SCHEDULED_EVENT_COUNT) {
      throw new Refusal('tooManyEvents', { limit: MAX_SCHEDULED_EVENT_COUNT });
    }
    for (const event of pastEvents) {
      if (isExpired(event.startsAt, currentTime)) records.delete(scheduledEvents, event);
    }
    records.put(scheduledEvents, { id: eventId, ...details, skippedStarts: [] });
  },
});

export const updateScheduledEvent = defineCommand({
  name: 'updateScheduledEvent',
  input: EventInputSchema,
  getTypedText,
  async execute({ records, actor }, { eventId, details }) {
    requireOfficer(actor);
    const event = { ...(await records.getOrThrow(scheduledEvents, { id: eventId })), ...details };
    const skippedStarts = event.skippedStarts.filter((start) => isScheduledStart(event, start));
    records.put(scheduledEvents, { ...event, skippedStarts });
  },
});

export const setOccurrenceSkipped = defineCommand({
  name: 'setOccurrenceSkipped',
  input: v.object({ eventId: IdSchema, startsAt: TimestampSchema, isSkipped: v.boolean() }),
  async execute({ records, actor, currentTime }, { eventId, startsAt, isSkipped }) {
    requireOfficer(actor);
    const event = await records.getOrThrow(scheduledEvents, { id: eventId });
    if (!isScheduledStart(event, startsAt)) throw new Refusal('eventRescheduled');
    const otherStarts = event.skippedStarts.filter((start) => start !== startsAt && !isExpired(start, currentTime));
    if (isSkipped && otherStarts.length >= MAX_SKIPPED_START_COUNT) {
      throw new Refusal('tooManySkips', { limit: MAX_SKIPPED_START_COUNT });
    }
    records.put(scheduledEvents, { ...event, skippedStarts: isSkipped ? [...otherStarts, startsAt] : otherStarts });
  },
});

export const deleteScheduledEvent = defineCommand({
  name: 'deleteScheduledEvent',
  input: v.object({ eventId: IdSchema }),
  async execute({ records, actor }, { eventId }) {
    requireOfficer(actor);
    records.delete(scheduledEvents, { id: eventId });
  },
});
