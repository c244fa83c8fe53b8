import * as fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { TIME_PROPERTY_OPTIONS, timestampArbitrary } from '../testing/timeArbitraries.ts';
import { addDays, DateSchema, getDaysBetween, getWeekdayIndex, getWeekStart } from './calendar.ts';

const dateArbitrary = timestampArbitrary.map((timestamp) => timestamp.slice(0, 10));
const dayCountArbitrary = fc.integer({ min: -800, max: 800 });

test('adds days as Temporal does', async () => {
  await fc.assert(
    fc.property(dateArbitrary, dayCountArbitrary, (date, days) => {
      expect(addDays(date, days)).toBe(Temporal.PlainDate.from(date).add({ days }).toString());
    }),
    TIME_PROPERTY_OPTIONS,
  );
});

test('counts the days that addDays added', async () => {
  await fc.assert(
    fc.property(dateArbitrary, dayCountArbitrary, (date, dayCount) => {
      expect(getDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
    TIME_PROPERTY_OPTIONS,
  );
});

test('starts a week on the latest Monday', async () => {
  await fc.assert(
    fc.property(dateArbitrary, (date) => {
      expect(Temporal.PlainDate.from(getWeekStart(date)).dayOfWeek).toBe(1);
      expect(getDaysBetween(getWeekStart(date), date)).toBe(getWeekdayIndex(date));
    }),
    TIME_PROPERTY_OPTIONS,
  );
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '1999-12-31', ''])('rejects the date "%s"', (text) => {
  expect(v.is(DateSchema, text)).toBe(false);
});
