import type { ArmsRaceTheme } from './armsRace.ts';

export type VsTheme =
  'radarTraining' | 'baseExpansion' | 'ageOfScience' | 'trainHeroes' | 'totalMobilization' | 'enemyBuster' | 'noDuel';

export interface VsDuelDay {
  readonly theme: VsTheme;
  readonly victoryPoints: number;
  /** The Arms Race themes whose actions also score on this day. */
  readonly armsRaceThemes: readonly ArmsRaceTheme[];
}

/** Monday to Sunday. */
export const VS_DUEL_DAYS: readonly VsDuelDay[] = [
  { theme: 'radarTraining', victoryPoints: 1, armsRaceThemes: ['drone'] },
  { theme: 'baseExpansion', victoryPoints: 2, armsRaceThemes: ['base'] },
  { theme: 'ageOfScience', victoryPoints: 2, armsRaceThemes: ['tech'] },
  { theme: 'trainHeroes', victoryPoints: 2, armsRaceThemes: ['hero'] },
  { theme: 'totalMobilization', victoryPoints: 2, armsRaceThemes: ['base', 'unit', 'tech'] },
  // Every kind of speed-up scores on Saturday.
  { theme: 'enemyBuster', victoryPoints: 4, armsRaceThemes: ['base', 'unit', 'tech'] },
  { theme: 'noDuel', victoryPoints: 0, armsRaceThemes: [] },
];
