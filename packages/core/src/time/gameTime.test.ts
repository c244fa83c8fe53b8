import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { TIME_PROPERTY_OPTIONS, timeOfDayArbitrary, timestampArbitrary } from '../testing/timeArbitraries.ts';
import { addDays } from './calendar.ts';
import { DEFAULT_RESET_TIME, getGameDay, getGameTimestamp, getGameWeek, getServerTime } from './gameTime.ts';
import { getZonedDateTime, SERVER_TIME_ZONE } from './timeZone.ts';

test('equals the wall clock of UTC−2 at the default reset', async () => {
  await fc.assert(
    fc.property(timestampArbitrary, (timestamp) => {
      expect({
        date: getGameDay(timestamp, DEFAULT_RESET_TIME),
        time: getServerTime(timestamp, DEFAULT_RESET_TIME),
      }).toEqual(getZonedDateTime(timestamp, SERVER_TIME_ZONE));
    }),
    TIME_PROPERTY_OPTIONS,
  );
});

test('places an instant between the reset of its game day and the next', async () => {
  await fc.assert(
    fc.property(timestampArbitrary, timeOfDayArbitrary, (timestamp, resetTime) => {
      const gameDay = getGameDay(timestamp, resetTime);
      const resetAt = getGameTimestamp(gameDay, '00:00', resetTime);

      expect(resetAt.slice(11, 16)).toBe(resetTime);
      expect(resetAt <= timestamp).toBe(true);
      expect(timestamp < getGameTimestamp(addDays(gameDay, 1), '00:00', resetTime)).toBe(true);
    }),
    TIME_PROPERTY_OPTIONS,
  );
});

test('converts game day and server time back to the same minute', async () => {
  await fc.assert(
    fc.property(timestampArbitrary, timeOfDayArbitrary, (timestamp, resetTime) => {
      const result = getGameTimestamp(getGameDay(timestamp, resetTime), getServerTime(timestamp, resetTime), resetTime);

      expect(result.slice(0, 16)).toBe(timestamp.slice(0, 16));
    }),
    TIME_PROPERTY_OPTIONS,
  );
});

test('starts the game week at the reset on Monday', () => {
  expect(getGameWeek('2027-01-11T01:59:59.999Z', DEFAULT_RESET_TIME)).toBe('2027-01-04');
  expect(getGameWeek('2027-01-11T02:00:00.000Z', DEFAULT_RESET_TIME)).toBe('2027-01-11');
});

test('starts the next date at a reset after 12:00 UTC', () => {
  expect(getGameDay('2027-01-11T16:00:00.000Z', '16:00')).toBe('2027-01-12');
});
