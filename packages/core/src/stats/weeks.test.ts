import { expect, test } from 'vitest';
import { LAST_WEEK, StatsAlliance } from '../testing/StatsAlliance.ts';
import { getLastCompletedWeek, listAllianceWeeks, parseWeek } from './weeks.ts';

test.each([
  ['Asia/Tokyo', '2027-01-04'],
  ['Europe/Berlin', '2026-12-28'],
])('on Sunday 10 January at 20:00 UTC, the last completed week in %s starts %s', (timeZone, expectedWeek) => {
  const alliance = new StatsAlliance();
  alliance.currentTime = '2027-01-10T20:00:00.000Z';

  expect(getLastCompletedWeek(alliance.getContextIn(timeZone))).toBe(expectedWeek);
});

test('the alliance’s weeks reach back to an event that is older than the alliance', () => {
  const alliance = new StatsAlliance();
  alliance.putExercise('2026-12-23');

  expect(listAllianceWeeks(alliance.context, LAST_WEEK)).toEqual([LAST_WEEK, '2026-12-28', '2026-12-21']);
});

test('parseWeek returns the Monday of an earlier date', () => {
  expect(parseWeek('2026-12-27', LAST_WEEK)).toBe('2026-12-21');
});

test.each([undefined, 'soon', '2026-02-30', '2027-01-11', ['2026-12-21']])(
  'parseWeek returns the latest week for %j',
  (date) => {
    expect(parseWeek(date, LAST_WEEK)).toBe(LAST_WEEK);
  },
);
