export const ARMS_RACE_THEMES = ['base', 'unit', 'tech', 'drone', 'hero'] as const;
export type ArmsRaceTheme = (typeof ARMS_RACE_THEMES)[number];

export const PHASE_COUNT = 6;
export const PHASE_DURATION_MINUTES = 240;

/** Monday to Sunday, by phase. It rests on one player's readings, so officers can correct each cell. */
export const DEFAULT_THEME_TABLE: readonly (readonly ArmsRaceTheme[])[] = [
  ['base', 'unit', 'hero', 'tech', 'drone', 'hero'],
  ['unit', 'tech', 'base', 'drone', 'hero', 'base'],
  ['drone', 'hero', 'tech', 'base', 'unit', 'tech'],
  ['base', 'unit', 'hero', 'tech', 'drone', 'hero'],
  ['tech', 'drone', 'unit', 'hero', 'base', 'unit'],
  ['unit', 'tech', 'base', 'drone', 'hero', 'base'],
  ['drone', 'hero', 'tech', 'base', 'unit', 'tech'],
];
