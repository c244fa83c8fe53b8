export const EXERCISE_KINDS = ['marshal', 'sandworm', 'plague'] as const;
export type ExerciseKind = (typeof EXERCISE_KINDS)[number];

/** The tiers `step`, 2 × `step`, and so on up to `max`. */
export interface TierScale {
  readonly step: number;
  readonly max: number;
}

/** No source gives the highest Sandworm tier (70 has been seen) or any Marauder tier, so those limits are generous. */
export const TIER_SCALES: Record<ExerciseKind, TierScale> = {
  marshal: { step: 1, max: 12 },
  sandworm: { step: 10, max: 300 },
  plague: { step: 1, max: 999 },
};
