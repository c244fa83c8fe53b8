import { randomUUID } from 'node:crypto';
import { scheduledEvents } from '@alliance/core/scheduledEvents/tables';
import { addDays } from '@alliance/core/time/calendar';
import { DEFAULT_RESET_TIME, getGameDay, getGameTimestamp } from '@alliance/core/time/gameTime';
import type { DemoContext } from './demoContext.ts';

export async function seedScheduledEvents({ records, currentTime }: DemoContext): Promise<void> {
  const gameDay = getGameDay(currentTime, DEFAULT_RESET_TIME);
  records.put(scheduledEvents, {
    id: randomUUID(),
    kind: 'plague',
    title: '',
    notes: 'Donate parts beforehand. Join only rallies that an R4 or R5 leads.',
    startsAt: getGameTimestamp(addDays(gameDay, 3), '17:00', DEFAULT_RESET_TIME),
    intervalDays: 3,
    reminderMinutes: 15,
    skippedStarts: [],
  });
  records.put(scheduledEvents, {
    id: randomUUID(),
    kind: 'other',
    title: 'Zombie Siege',
    notes: 'Be in the hive with your squads at home.',
    startsAt: getGameTimestamp(addDays(gameDay, 4), '18:00', DEFAULT_RESET_TIME),
    intervalDays: null,
    reminderMinutes: 30,
    skippedStarts: [],
  });
}
