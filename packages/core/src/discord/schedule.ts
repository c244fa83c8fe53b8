import { allianceProfiles } from '../alliance/tables.ts';
import type { WriteContext } from '../records/command.ts';
import { addWeeks, type CalendarDate } from '../time/calendar.ts';
import { getZonedTimestamp, getZonedWeek } from '../time/timeZone.ts';
import type { Timestamp } from '../time/timestamp.ts';
import { discordSettings } from './tables.ts';

export const TRAIN_POST_LEAD_HOURS = 6;

/** On Monday in the alliance time zone, which leaves officers the day to enter the last results. */
export const RECAP_POST_TIME = '18:00';

/** Returns the latest week whose recap is due at `currentTime`. */
export function getDueRecapWeek(currentTime: Timestamp, timeZone: string): CalendarDate {
  const currentWeek = getZonedWeek(currentTime, timeZone);
  const isDue = currentTime >= getZonedTimestamp(currentWeek, RECAP_POST_TIME, timeZone);
  return addWeeks(currentWeek, isDue ? -1 : -2);
}

/** The marker and the event commit together under the alliance lock, so concurrent calls emit one event. */
export async function emitTrainPost({ records, emit }: WriteContext, date: CalendarDate): Promise<void> {
  const settings = await records.get(discordSettings, {});
  if (!settings || (settings.lastTrainDate ?? '') >= date) return;
  records.put(discordSettings, { ...settings, lastTrainDate: date });
  emit({ type: 'trainPostDue', date });
}

/** Like `emitTrainPost`. After downtime of more than a week, only the latest recap is emitted. */
export async function emitRecapPost({ records, currentTime, emit }: WriteContext): Promise<void> {
  const settings = await records.get(discordSettings, {});
  const week = getDueRecapWeek(currentTime, (await records.getOrThrow(allianceProfiles, {})).timeZone);
  if (!settings || settings.lastRecapWeek >= week) return;
  records.put(discordSettings, { ...settings, lastRecapWeek: week });
  emit({ type: 'recapPostDue', week });
}
