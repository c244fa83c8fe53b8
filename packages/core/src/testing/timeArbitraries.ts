import * as fc from 'fast-check';
import { toTimestamp } from '../time/timestamp.ts';

export const TIME_PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };

/** Instants from 2026 to 2029. */
export const timestampArbitrary = fc.integer({ min: Date.UTC(2026, 0, 1), max: Date.UTC(2030, 0, 1) }).map(toTimestamp);

export const timeOfDayArbitrary = fc
  .integer({ min: 0, max: 1439 })
  .map((minuteOfDay) => toTimestamp(minuteOfDay * 60_000).slice(11, 16));
