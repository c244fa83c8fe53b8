import * as v from 'valibot';
import { TERRITORY_KINDS, TERRITORY_LEVELS } from '../game/seasons.ts';
import { createLineSchema, createTextSchema } from '../text/textSchema.ts';
import type { TerritoryTarget } from './tables.ts';

export const MAX_TARGET_COUNT = 20;

/** In the order in which an alliance works through them. */
export const READINESS_CHECKS = [
  'unlockTime',
  'adjacency',
  'holdingCap',
  'dailyLimit',
  'protection',
  'resistance',
  'officerOnline',
  'announced',
  'troops',
  'garrison',
] as const;
export type ReadinessCheck = (typeof READINESS_CHECKS)[number];

export const TargetDetailsSchema = v.object({
  name: createLineSchema(40),
  kind: v.picklist(TERRITORY_KINDS),
  level: v.picklist(TERRITORY_LEVELS),
  notes: v.pipe(createTextSchema(300), v.trim()),
});

export function listOpenChecks(target: TerritoryTarget): ReadinessCheck[] {
  return READINESS_CHECKS.filter((check) => !target.completedChecks.includes(check));
}
