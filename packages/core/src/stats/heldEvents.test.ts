import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LAST_WEEK, StatsAlliance } from '../testing/StatsAlliance.ts';
import { addMinutes } from '../time/timestamp.ts';
import { getZonedWeek } from '../time/timeZone.ts';
import { getHistoryStart, listHeldEvents } from './heldEvents.ts';
import { listWeeks } from './weeks.ts';

describe('listHeldEvents', () => {
  test('counts both teams of one Storm as one event', () => {
    const alliance = new StatsAlliance();
    const matches = [alliance.putMatch(), alliance.putMatch({ team: 'B', startsAt: '2027-01-09T01:00:00.000Z' })];

    expect(listHeldEvents(alliance.context, LAST_WEEK)).toMatchObject([{ kind: 'desert', matches }]);
  });

  test('lists Storms and Exercises in start order', () => {
    const alliance = new StatsAlliance();
    alliance.putMatch();
    alliance.putMatch({ type: 'canyon', startsAt: '2027-01-07T14:00:00.000Z' });
    alliance.putExercise('2027-01-10', 'sandworm');
    alliance.putExercise('2027-01-04');

    const kinds = listHeldEvents(alliance.context, LAST_WEEK).map(({ kind }) => kind);

    expect(kinds).toEqual(['marshal', 'canyon', 'desert', 'sandworm']);
  });

  test('leaves out a match that has not started', () => {
    const alliance = new StatsAlliance();
    alliance.putMatch({ startsAt: '2027-01-15T20:00:00.000Z' });

    expect(listHeldEvents(alliance.context, '2027-01-11')).toEqual([]);
  });

  test('leaves out a draft without a result or a score', () => {
    const alliance = new StatsAlliance();
    alliance.putMatch({ preparation: 'draft' });

    expect(listHeldEvents(alliance.context, LAST_WEEK)).toEqual([]);
  });

  test('counts a draft once it has a score', () => {
    const alliance = new StatsAlliance();
    alliance.putScore(alliance.putMatch({ preparation: 'draft' }), alliance.leader, 5);

    expect(listHeldEvents(alliance.context, LAST_WEEK)).toHaveLength(1);
  });

  test.each([
    ['Europe/Berlin', '2027-01-04'],
    ['America/New_York', '2026-12-28'],
  ])('puts a match at 23:30 UTC on Sunday 3 January in the week of %s that starts %s', (timeZone, week) => {
    const alliance = new StatsAlliance();
    alliance.putMatch({ startsAt: '2027-01-03T23:30:00.000Z' });

    expect(listHeldEvents(alliance.getContextIn(timeZone), week)).toHaveLength(1);
  });

  test('keeps a Storm whose teams play either side of midnight on Sunday in the earlier week', () => {
    const alliance = new StatsAlliance();
    alliance.putMatch({ startsAt: '2027-01-03T20:00:00.000Z' });
    alliance.putMatch({ team: 'B', startsAt: '2027-01-04T01:00:00.000Z' });

    const eventCounts = ['2026-12-28', LAST_WEEK].map((week) => listHeldEvents(alliance.context, week).length);

    expect(eventCounts).toEqual([1, 0]);
  });

  test('puts every match in exactly the week of its start, in any time zone and across clock changes', async () => {
    const timeZones = fc.constantFrom('Europe/Berlin', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Asia/Kolkata');
    await fc.assert(
      fc.property(timeZones, fc.nat(6 * 7 * 48), (timeZone, halfHourCount) => {
        const alliance = new StatsAlliance();
        const { startsAt } = alliance.putMatch({
          startsAt: addMinutes('2026-10-05T00:00:00.000Z', halfHourCount * 30),
        });
        const context = alliance.getContextIn(timeZone);

        const weeks = listWeeks('2026-11-23', 9).filter((week) => listHeldEvents(context, week).length > 0);

        expect(weeks).toEqual([getZonedWeek(startsAt, timeZone)]);
      }),
      { seed: 9 },
    );
  });
});

describe('getHistoryStart', () => {
  test('is the week itself for matches on their usual days', () => {
    const alliance = new StatsAlliance();
    alliance.putMatch();

    expect(getHistoryStart(alliance.context, LAST_WEEK)).toBe(LAST_WEEK);
  });

  test('is the previous game week when a match starts on Monday before the reset', () => {
    const alliance = new StatsAlliance();
    alliance.putMatch({ startsAt: '2027-01-04T01:00:00.000Z' });

    expect(getHistoryStart(alliance.context, LAST_WEEK)).toBe('2026-12-28');
  });
});
