import sum from 'lodash/sum.js';
import type { VsRecord } from './tables.ts';

/** The duel runs from Monday to Saturday. */
export const VS_DAY_COUNT = 6;

/** 0 is Monday. Null stands for the weekly total. */
export type VsDayIndex = number | null;

/** Returns the value entered for `dayIndex`, or null when there is none. */
export function getVsPoints(record: VsRecord | undefined, dayIndex: VsDayIndex): number | null {
  if (!record) return null;
  return dayIndex === null ? record.weeklyPoints : (record.dailyPoints[dayIndex] ?? null);
}

/** Returns the points of the week. A weekly total already contains the days, so it replaces their sum. */
export function getVsTotal(record: VsRecord): number {
  return record.weeklyPoints ?? sum(record.dailyPoints.filter((points) => points !== null));
}
