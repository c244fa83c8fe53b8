import * as v from 'valibot';
import { allianceProfiles } from '../alliance/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import { TimeOfDaySchema, type CalendarDate } from '../time/calendar.ts';
import { getZonedTimestamp, SERVER_TIME_ZONE, TimeZoneSchema } from '../time/timeZone.ts';
import { addMinutes, MINUTES_PER_DAY, type Timestamp } from '../time/timestamp.ts';
import { trainSettings, type TrainDay, type TrainSettings } from './tables.ts';

export const VOTE_CLOSE_LEAD_MINUTES = 30;

export const TrainSettingsInputSchema = v.object({
  departureTime: TimeOfDaySchema,
  timeZone: TimeZoneSchema,
  reminderMinutes: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MINUTES_PER_DAY)),
});

export function createDefaultTrainSettings(timeZone: string): TrainSettings {
  return { departureTime: '20:00', timeZone, reminderMinutes: 15 };
}

export function getTrainSettings(view: RecordView): TrainSettings {
  const allianceTimeZone = view.get(allianceProfiles, {})?.timeZone ?? SERVER_TIME_ZONE;
  return view.get(trainSettings, {}) ?? createDefaultTrainSettings(allianceTimeZone);
}

export function getDepartureTime(date: CalendarDate, settings: Omit<TrainSettings, 'reminderMinutes'>): Timestamp {
  return getZonedTimestamp(date, settings.departureTime, settings.timeZone);
}

export function createTrainDay(date: CalendarDate, settings: TrainSettings): TrainDay {
  return {
    date,
    departsAt: getDepartureTime(date, settings),
    conductorId: null,
    assignedVipId: null,
    topCandidateId: null,
  };
}

export function hasDeparted(day: TrainDay, currentTime: Timestamp): boolean {
  return currentTime >= day.departsAt;
}

export function getVoteCloseTime(day: TrainDay): Timestamp {
  return addMinutes(day.departsAt, -VOTE_CLOSE_LEAD_MINUTES);
}

/** A day has a vote once it has a conductor, unless an officer assigned its VIP. */
export function isVoteOpen(day: TrainDay, currentTime: Timestamp): boolean {
  return day.conductorId !== null && day.assignedVipId === null && currentTime < getVoteCloseTime(day);
}

/** Returns the assigned VIP, or the winner of the closed vote, or null while there is neither. */
export function getVipId(day: TrainDay, currentTime: Timestamp): string | null {
  if (day.assignedVipId !== null) return day.assignedVipId;
  // The first test spares the date arithmetic for every past day of a long history.
  const isVoteClosed = hasDeparted(day, currentTime) || currentTime >= getVoteCloseTime(day);
  return isVoteClosed ? day.topCandidateId : null;
}
