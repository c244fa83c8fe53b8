import { randomUUID } from 'node:crypto';
import { createScheduledEvent } from '@alliance/core/scheduledEvents/scheduledEventCommands';
import type { Demo } from './Demo.ts';

/** Schedules a Sandworm Battle on Thursday 14 January, a game day without a record. Returns the event's id. */
export async function arrangePastExercise(demo: Demo): Promise<string> {
  const eventId = randomUUID();
  const startsAt = '2027-01-14T19:00:00.000Z';
  await demo.leader.execute(createScheduledEvent, {
    eventId,
    details: { kind: 'sandworm', title: '', notes: '', startsAt, intervalDays: null, reminderMinutes: 15 },
  });
  return eventId;
}
