import range from 'lodash/range.js';
import { allianceProfiles } from '../alliance/tables.ts';
import { DEFAULT_THEME_TABLE, PHASE_COUNT, PHASE_DURATION_MINUTES, type ArmsRaceTheme } from '../game/armsRace.ts';
import type { RecordView } from '../records/recordStore.ts';
import { getWeekdayIndex, type CalendarDate, type TimeOfDay } from '../time/calendar.ts';
import { DEFAULT_RESET_TIME, getGameDay, getGameTimestamp } from '../time/gameTime.ts';
import { addMinutes, getMillisecondsBetween, MILLISECONDS_PER_MINUTE, type Timestamp } from '../time/timestamp.ts';
import { createDefaultPhaseAlert, phaseAlerts, themeCorrections, type PhaseAlert } from './tables.ts';
import { getVsDay } from './vsDay.ts';

export interface ThemeCell {
  readonly weekdayIndex: number;
  readonly phaseIndex: number;
}

export interface ArmsRacePhase {
  readonly gameDay: CalendarDate;
  /** From 0 to 5. */
  readonly phaseIndex: number;
  readonly theme: ArmsRaceTheme;
  readonly startsAt: Timestamp;
  readonly endsAt: Timestamp;
  readonly countsForVs: boolean;
}

export function getResetTime(view: RecordView): TimeOfDay {
  return view.get(allianceProfiles, {})?.resetTime ?? DEFAULT_RESET_TIME;
}

export function getDefaultTheme({ weekdayIndex, phaseIndex }: ThemeCell): ArmsRaceTheme {
  const theme = DEFAULT_THEME_TABLE[weekdayIndex]?.[phaseIndex];
  if (!theme) throw new RangeError(`No theme for weekdayIndex ${weekdayIndex} and phaseIndex ${phaseIndex}`);
  return theme;
}

export function getTheme(view: RecordView, cell: ThemeCell): ArmsRaceTheme {
  return view.get(themeCorrections, cell)?.theme ?? getDefaultTheme(cell);
}

/** Returns the phase that contains `timestamp`. */
export function getPhase(view: RecordView, timestamp: Timestamp): ArmsRacePhase {
  const resetTime = getResetTime(view);
  const gameDay = getGameDay(timestamp, resetTime);
  const resetAt = getGameTimestamp(gameDay, '00:00', resetTime);
  const minutesSinceReset = getMillisecondsBetween(resetAt, timestamp) / MILLISECONDS_PER_MINUTE;
  const phaseIndex = Math.floor(minutesSinceReset / PHASE_DURATION_MINUTES);
  const theme = getTheme(view, { weekdayIndex: getWeekdayIndex(gameDay), phaseIndex });
  const startsAt = addMinutes(resetAt, phaseIndex * PHASE_DURATION_MINUTES);
  const endsAt = addMinutes(startsAt, PHASE_DURATION_MINUTES);
  return {
    gameDay,
    phaseIndex,
    theme,
    startsAt,
    endsAt,
    countsForVs: getVsDay(gameDay).armsRaceThemes.includes(theme),
  };
}

/** Returns the phases that start within `dayCount` days after `currentTime`, in order. */
export function listUpcomingPhases(view: RecordView, currentTime: Timestamp, dayCount: number): ArmsRacePhase[] {
  return range(1, dayCount * PHASE_COUNT + 1).map((offset) =>
    getPhase(view, addMinutes(currentTime, offset * PHASE_DURATION_MINUTES)),
  );
}

export function getPhaseAlert(view: RecordView, memberId: string): PhaseAlert {
  return view.get(phaseAlerts, { memberId }) ?? createDefaultPhaseAlert(memberId);
}

export function hasPhaseAlert(phaseAlert: PhaseAlert, phase: ArmsRacePhase): boolean {
  return phaseAlert.phaseIndexes.includes(phase.phaseIndex) || phaseAlert.themes.includes(phase.theme);
}
