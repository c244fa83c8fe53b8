import { describe, expect, test } from 'vitest';
import { donations, vsRecords } from '../contributions/tables.ts';
import { LAST_WEEK, StatsAlliance } from '../testing/StatsAlliance.ts';
import { getComparedSeries } from './comparison.ts';
import { getAllianceSeries, getMemberSeries, getSeriesChange } from './weeklyValues.ts';

const WEEKS = ['2026-12-21', '2026-12-28', LAST_WEEK];

describe('getMemberSeries', () => {
  test('leaves a gap in a week without a power reading', () => {
    const alliance = new StatsAlliance();
    alliance.putHeroPower(alliance.leader, '2026-12-27', 100);
    alliance.putHeroPower(alliance.leader, LAST_WEEK, 120);

    expect(getMemberSeries(alliance.context, alliance.leader, 'heroPower', WEEKS)).toEqual([100, null, 120]);
  });

  test('takes the latest power reading of a week', () => {
    const alliance = new StatsAlliance();
    alliance.putHeroPower(alliance.leader, '2027-01-10', 110);
    alliance.putHeroPower(alliance.leader, LAST_WEEK, 120);

    expect(getMemberSeries(alliance.context, alliance.leader, 'heroPower', [LAST_WEEK])).toEqual([110]);
  });

  test('counts a weekly VS total instead of the days', () => {
    const alliance = new StatsAlliance();
    alliance.put(vsRecords, {
      memberId: alliance.leader.id,
      week: LAST_WEEK,
      dailyPoints: [5, 5, null, null, null, null],
      weeklyPoints: 40,
    });

    expect(getMemberSeries(alliance.context, alliance.leader, 'vs', [LAST_WEEK])).toEqual([40]);
  });

  test('has a participation gap without events, and zero when every event has no record', () => {
    const alliance = new StatsAlliance();
    alliance.putMatch();

    expect(getMemberSeries(alliance.context, alliance.addPlayer('Pim'), 'participation', WEEKS)).toEqual([
      null,
      null,
      0,
    ]);
  });
});

test('the alliance series is the mean of the members with a record', () => {
  const alliance = new StatsAlliance();
  alliance.put(donations, { memberId: alliance.addPlayer('Pim').id, week: LAST_WEEK, amount: 0 });
  alliance.put(donations, { memberId: alliance.addPlayer('Orla').id, week: LAST_WEEK, amount: 300 });

  expect(getAllianceSeries(alliance.context, 'donations', WEEKS)).toEqual([null, null, 150]);
});

describe('getSeriesChange', () => {
  test('spans the first to the last recorded week', () => {
    expect(getSeriesChange([null, 100, null, 150, null])).toEqual({ ratio: 0.5, weekCount: 3 });
  });

  test.each([[[]], [[null, 100]], [[0, 100]]])('is null for %j', (series) => {
    expect(getSeriesChange(series)).toBeNull();
  });
});

describe('getComparedSeries', () => {
  test('summarizes power by its latest reading', () => {
    const alliance = new StatsAlliance();
    alliance.putHeroPower(alliance.leader, '2026-12-21', 100);
    alliance.putHeroPower(alliance.leader, '2026-12-28', 120);

    expect(getComparedSeries(alliance.context, alliance.leader, 'heroPower', WEEKS).summaryValue).toBe(120);
  });

  test('summarizes donations by the mean of the recorded weeks', () => {
    const alliance = new StatsAlliance();
    alliance.put(donations, { memberId: alliance.leader.id, week: '2026-12-21', amount: 100 });
    alliance.put(donations, { memberId: alliance.leader.id, week: LAST_WEEK, amount: 300 });

    expect(getComparedSeries(alliance.context, alliance.leader, 'donations', WEEKS).summaryValue).toBe(200);
  });
});
