import type { AllianceProfile } from '../alliance/tables.ts';
import {
  REGISTRATION_END_WEEKDAY_INDEX,
  STORM_SCHEDULES,
  STORM_TYPES,
  TEAMS,
  type StormType,
  type Team,
} from '../game/storms.ts';
import type { RecordView } from '../records/recordStore.ts';
import { addDays, addWeeks, type CalendarDate, type TimeOfDay } from '../time/calendar.ts';
import { getGameTimestamp, getGameWeek } from '../time/gameTime.ts';
import type { Timestamp } from '../time/timestamp.ts';
import { stormMatches } from './tables.ts';

export function listEnabledStorms({ isCanyonEnabled }: AllianceProfile): StormType[] {
  return STORM_TYPES.filter((type) => type !== 'canyon' || isCanyonEnabled);
}

/** Returns the game day on which the Storm `type` is held in `week`. */
export function getStormDay(type: StormType, week: CalendarDate): CalendarDate {
  return addDays(week, STORM_SCHEDULES[type].weekdayIndex);
}

/** Returns the end of in-game registration in the week of `startsAt`, or `startsAt` when that end is unusable. */
export function getDefaultSignupDeadline(startsAt: Timestamp, resetTime: TimeOfDay, currentTime: Timestamp): Timestamp {
  const lastDay = addDays(getGameWeek(startsAt, resetTime), REGISTRATION_END_WEEKDAY_INDEX);
  const registrationEnd = getGameTimestamp(lastDay, '00:00', resetTime);
  return currentTime < registrationEnd && registrationEnd < startsAt ? registrationEnd : startsAt;
}

/** Returns the first team and usual start of the Storm `type` that is in the future and has no match yet. */
export function suggestNextMatch(
  view: RecordView,
  type: StormType,
  resetTime: TimeOfDay,
  currentTime: Timestamp,
): { team: Team; startsAt: Timestamp } {
  for (let week = getGameWeek(currentTime, resetTime); ; week = addWeeks(week, 1)) {
    const startsAt = getGameTimestamp(getStormDay(type, week), STORM_SCHEDULES[type].defaultStartTime, resetTime);
    const weekMatches = view.listBy(stormMatches, 'week', week).filter((match) => match.type === type);
    const team = TEAMS.find((candidate) => !weekMatches.some((match) => match.team === candidate));
    if (team && currentTime < startsAt) return { team, startsAt };
  }
}
