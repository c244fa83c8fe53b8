import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../time/calendar.ts';
import { getZonedDateTime } from '../time/timeZone.ts';
import { getMillisecondsBetween, MILLISECONDS_PER_MINUTE } from '../time/timestamp.ts';
import { getDepartureTime } from './schedule.ts';

const BERLIN = 'Europe/Berlin';

describe('20:00 in Berlin across the October clock change', () => {
  const departures = ['2027-10-30', '2027-10-31'].map((date) =>
    getDepartureTime(date, { departureTime: '20:00', timeZone: BERLIN }),
  );

  test('is 20:00 in Berlin on both days', () => {
    expect(departures.map((departure) => getZonedDateTime(departure, BERLIN).time)).toEqual(['20:00', '20:00']);
  });

  test('is 23:30 and then 00:30 in Kolkata', () => {
    expect(departures.map((departure) => getZonedDateTime(departure, 'Asia/Kolkata'))).toEqual([
      { date: '2027-10-30', time: '23:30' },
      { date: '2027-11-01', time: '00:30' },
    ]);
  });
});

test('a departure at a skipped local time moves forward by the gap', () => {
  expect(getDepartureTime('2027-03-28', { departureTime: '02:30', timeZone: BERLIN })).toBe('2027-03-28T01:30:00.000Z');
});

test('a departure at a repeated local time takes the first occurrence', () => {
  expect(getDepartureTime('2027-10-31', { departureTime: '02:30', timeZone: BERLIN })).toBe('2027-10-31T00:30:00.000Z');
});

describe('around a clock change in any zone', () => {
  // Lord Howe changes by 30 minutes. Santiago changes at midnight.
  const clockChangeArbitrary = fc.constantFrom(
    { timeZone: BERLIN, changeDate: '2027-03-28' },
    { timeZone: BERLIN, changeDate: '2027-10-31' },
    { timeZone: 'America/New_York', changeDate: '2027-03-14' },
    { timeZone: 'America/New_York', changeDate: '2027-11-07' },
    { timeZone: 'Australia/Lord_Howe', changeDate: '2027-04-04' },
    { timeZone: 'Australia/Lord_Howe', changeDate: '2027-10-03' },
    { timeZone: 'America/Santiago', changeDate: '2027-04-04' },
    { timeZone: 'America/Santiago', changeDate: '2027-09-05' },
    { timeZone: 'Pacific/Chatham', changeDate: '2027-09-26' },
  );
  const departureArbitrary = fc
    .tuple(clockChangeArbitrary, fc.integer({ min: -2, max: 1 }), fc.integer({ min: 0, max: 95 }))
    .map(([{ timeZone, changeDate }, dayOffset, quarterHourIndex]) => ({
      timeZone,
      date: addDays(changeDate, dayOffset),
      departureTime: new Date(quarterHourIndex * 15 * MILLISECONDS_PER_MINUTE).toISOString().slice(11, 16),
    }));
  const parameters = { seed: 1, numRuns: 1000 };

  test('consecutive trains are 23 to 25 hours apart, so each leaves once', async () => {
    const property = fc.property(departureArbitrary, ({ date, ...settings }) => {
      const gap = getMillisecondsBetween(
        getDepartureTime(date, settings),
        getDepartureTime(addDays(date, 1), settings),
      );

      expect(Math.abs(gap / MILLISECONDS_PER_MINUTE - 24 * 60)).toBeLessThanOrEqual(60);
    });
    await fc.assert(property, parameters);
  });

  test('a train leaves on its date, never early and at most one gap late', async () => {
    const property = fc.property(departureArbitrary, ({ date, ...settings }) => {
      const actual = getZonedDateTime(getDepartureTime(date, settings), settings.timeZone);
      const delay = getMillisecondsBetween(`${date}T${settings.departureTime}Z`, `${actual.date}T${actual.time}Z`);

      expect(actual.date).toBe(date);
      expect([0, 30, 60]).toContain(delay / MILLISECONDS_PER_MINUTE);
    });
    await fc.assert(property, parameters);
  });
});
