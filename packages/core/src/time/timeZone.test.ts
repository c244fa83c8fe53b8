import * as fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { TIME_PROPERTY_OPTIONS, timestampArbitrary } from '../testing/timeArbitraries.ts';
import { addMinutes } from './timestamp.ts';
import { getZonedDateTime, getZonedTimestamp, TimeZoneSchema } from './timeZone.ts';

/** Changes in both directions and hemispheres, by half an hour, at midnight, and at offsets of 45 minutes. */
const CLOCK_CHANGES = [
  ['Europe/Berlin', '2027-03-28T01:00:00.000Z'],
  ['Europe/Berlin', '2027-10-31T01:00:00.000Z'],
  ['America/New_York', '2027-03-14T07:00:00.000Z'],
  ['America/New_York', '2027-11-07T06:00:00.000Z'],
  ['America/Santiago', '2027-04-04T03:00:00.000Z'],
  ['America/Santiago', '2027-09-05T04:00:00.000Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00:00.000Z'],
  ['Pacific/Chatham', '2027-09-25T14:00:00.000Z'],
] as const;

const TIME_ZONES = ['Asia/Kolkata', 'Asia/Tokyo', 'Pacific/Kiritimati', ...CLOCK_CHANGES.map(([timeZone]) => timeZone)];

const zonedInstantArbitrary = fc.oneof(
  fc.record({ timeZone: fc.constantFrom(...TIME_ZONES), timestamp: timestampArbitrary }),
  fc
    .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.integer({ min: -120, max: 120 }))
    .map(([[timeZone, changesAt], minuteCount]) => ({ timeZone, timestamp: addMinutes(changesAt, minuteCount) })),
);

test('reads the wall clock as Intl does', async () => {
  await fc.assert(
    fc.property(zonedInstantArbitrary, ({ timeZone, timestamp }) => {
      const { date, time } = getZonedDateTime(timestamp, timeZone);

      expect(`${date} ${time}`).toBe(new Date(timestamp).toLocaleString('sv-SE', { timeZone }).slice(0, 16));
    }),
    TIME_PROPERTY_OPTIONS,
  );
});

test('converts a wall clock time to its first occurrence', async () => {
  await fc.assert(
    fc.property(zonedInstantArbitrary, ({ timeZone, timestamp }) => {
      const wallClock = getZonedDateTime(timestamp, timeZone);

      const firstOccurrence = getZonedTimestamp(wallClock.date, wallClock.time, timeZone);

      expect(getZonedDateTime(firstOccurrence, timeZone)).toEqual(wallClock);
      expect(firstOccurrence <= timestamp).toBe(true);
    }),
    TIME_PROPERTY_OPTIONS,
  );
});

test('moves a skipped time forward by the gap', () => {
  expect(getZonedTimestamp('2027-03-28', '02:30', 'Europe/Berlin')).toBe('2027-03-28T01:30:00.000Z');
});

test('resolves a repeated time to summer time', () => {
  expect(getZonedTimestamp('2027-10-31', '02:30', 'Europe/Berlin')).toBe('2027-10-31T00:30:00.000Z');
});

test.each(['Mars/Olympus', '+02:00', ''])('rejects the time zone "%s"', (name) => {
  expect(v.is(TimeZoneSchema, name)).toBe(false);
});
