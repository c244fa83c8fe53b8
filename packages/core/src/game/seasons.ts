export const SEASONS = [1, 4] as const;
export type Season = (typeof SEASONS)[number];

export const SEASON_WEEK_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8] as const;
export type SeasonWeekNumber = (typeof SEASON_WEEK_NUMBERS)[number];

export const TERRITORY_KINDS = ['city', 'stronghold'] as const;
export const TERRITORY_LEVELS = [1, 2, 3, 4, 5, 6] as const;

export const COPPER_SEASON: Season = 4;
export const COPPER_WEEK_NUMBERS = [4, 5, 6, 7] as const;
/** Wednesday and Saturday. */
export const COPPER_WEEKDAY_INDEXES = [2, 5] as const;
export const COPPER_SERVER_TIME = '12:30';
