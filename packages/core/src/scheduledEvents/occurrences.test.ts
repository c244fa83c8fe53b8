import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { TIME_PROPERTY_OPTIONS, timestampArbitrary } from '../testing/timeArbitraries.ts';
import { addMinutes, MINUTES_PER_DAY } from '../time/timestamp.ts';
import { INTERVAL_DAY_OPTIONS } from './eventDetails.ts';
import { findNextStart, listScheduledStarts, listStarts } from './occurrences.ts';

const WEEKLY = { startsAt: '2027-01-12T20:00:00.000Z', intervalDays: 7, skippedStarts: [] };
const intervalArbitrary = fc.constantFrom(...INTERVAL_DAY_OPTIONS);

test.each([
  ['2026-06-01T00:00:00.000Z', '2027-01-12T20:00:00.000Z'],
  ['2027-01-12T20:29:00.000Z', '2027-01-12T20:00:00.000Z'],
  ['2027-01-12T20:30:00.000Z', '2027-01-19T20:00:00.000Z'],
  ['2027-07-01T00:00:00.000Z', '2027-07-06T20:00:00.000Z'],
])('the next start of a weekly event at %s is %s', (currentTime, expectedStart) => {
  expect(findNextStart(WEEKLY, currentTime)).toBe(expectedStart);
});

test('a single event has no next start once it is over', () => {
  expect(findNextStart({ ...WEEKLY, intervalDays: null }, '2027-01-12T20:30:00.000Z')).toBeUndefined();
});

test('the starts equal those found by stepping from the first', async () => {
  await fc.assert(
    fc.property(timestampArbitrary, intervalArbitrary, timestampArbitrary, (startsAt, intervalDays, after) => {
      const expectedStarts: string[] = [];
      for (let start = startsAt; expectedStarts.length < 3; start = addMinutes(start, intervalDays * MINUTES_PER_DAY)) {
        if (start > after) expectedStarts.push(start);
      }
      expect(listScheduledStarts({ startsAt, intervalDays }, after, 3)).toEqual(expectedStarts);
    }),
    TIME_PROPERTY_OPTIONS,
  );
});

test('skipping removes exactly the skipped starts and still returns the requested count', async () => {
  const indexesArbitrary = fc.uniqueArray(fc.nat(9));
  await fc.assert(
    fc.property(timestampArbitrary, intervalArbitrary, indexesArbitrary, (after, intervalDays, skippedIndexes) => {
      const schedule = { ...WEEKLY, intervalDays };
      const starts = listScheduledStarts(schedule, after, 20);
      const skippedStarts = starts.filter((_start, index) => skippedIndexes.includes(index));
      const expectedStarts = starts.filter((_start, index) => !skippedIndexes.includes(index)).slice(0, 5);
      expect(listStarts({ ...schedule, skippedStarts }, after, 5)).toEqual(expectedStarts);
    }),
    TIME_PROPERTY_OPTIONS,
  );
});
