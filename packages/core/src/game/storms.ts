import type { TimeOfDay } from '../time/calendar.ts';

export const STORM_TYPES = ['desert', 'canyon'] as const;
export type StormType = (typeof STORM_TYPES)[number];

export const TEAMS = ['A', 'B'] as const;
export type Team = (typeof TEAMS)[number];

export const MAX_STARTER_COUNT = 20;
export const MAX_SUBSTITUTE_COUNT = 10;
export const BATTLE_DURATION_MINUTES = 30;
export const REVIEW_DELAY_MINUTES = 60;

/** The length of an in-game announcement. */
export const MAX_BRIEFING_LENGTH = 500;

/** In-game registration closes at the reset that starts Thursday. */
export const REGISTRATION_END_WEEKDAY_INDEX = 3;

interface StormSchedule {
  /** 0 is Monday. */
  readonly weekdayIndex: number;
  /** In server time. */
  readonly startTimes: readonly TimeOfDay[];
  readonly defaultStartTime: TimeOfDay;
}

export const STORM_SCHEDULES: Record<StormType, StormSchedule> = {
  desert: { weekdayIndex: 4, startTimes: ['09:00', '18:00', '23:00'], defaultStartTime: '18:00' },
  canyon: { weekdayIndex: 3, startTimes: ['12:00', '23:00'], defaultStartTime: '23:00' },
};
