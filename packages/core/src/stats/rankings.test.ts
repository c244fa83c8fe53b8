import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { donations, minimums } from '../contributions/tables.ts';
import { LAST_WEEK, StatsAlliance } from '../testing/StatsAlliance.ts';
import { getDonationWeek } from './donationWeek.ts';
import { getRanking, listPeriodWeeks } from './rankings.ts';
import { rankMembers } from './standings.ts';
import { getStreak, listDecidedMatches } from './stormRecord.ts';

const TWO_WEEKS = ['2026-12-28', LAST_WEEK];

test('a position is one more than the number of higher values', async () => {
  await fc.assert(
    fc.property(fc.array(fc.option(fc.nat(5))), (values) => {
      const alliance = new StatsAlliance();
      const players = values.map((heroPower) => alliance.addMember({ heroPower }));
      const recordedValues = values.filter((value) => value !== null).sort((first, second) => second - first);

      const standings = rankMembers(players, ({ heroPower }) => heroPower);

      expect(standings.map(({ value, position }) => [value, position])).toEqual(
        recordedValues.map((value) => [value, recordedValues.filter((other) => other > value).length + 1]),
      );
    }),
    { seed: 9 },
  );
});

describe('getRanking', () => {
  test('ranks a recorded zero and lists a member without a record apart', () => {
    const alliance = new StatsAlliance();
    const member = alliance.addPlayer('Pim');
    alliance.put(donations, { memberId: member.id, week: LAST_WEEK, amount: 0 });

    expect(getRanking(alliance.context, { type: 'sum', metric: 'donations' }, [LAST_WEEK])).toMatchObject({
      standings: [{ member, value: 0, position: 1 }],
      unrecordedMembers: [alliance.leader],
    });
  });

  test('sums one Storm over the weeks and counts the recorded weeks', () => {
    const alliance = new StatsAlliance();
    alliance.putScore(alliance.putMatch({ startsAt: '2027-01-01T20:00:00.000Z' }), alliance.leader, 300);
    alliance.putScore(alliance.putMatch(), alliance.leader, 400);
    alliance.putScore(alliance.putMatch({ type: 'canyon' }), alliance.leader, 9000);

    const { standings } = getRanking(alliance.context, { type: 'sum', metric: 'desert' }, TWO_WEEKS);

    expect(standings).toMatchObject([{ value: 700, recordedWeekCount: 2 }]);
  });

  test('leaves out former members', () => {
    const alliance = new StatsAlliance();
    alliance.addMember({ status: 'left', heroPower: 500 });

    expect(getRanking(alliance.context, { type: 'power', metric: 'heroPower' }, []).standings).toEqual([]);
  });

  test('measures growth from the first reading of the period to the reading of the following week', () => {
    const alliance = new StatsAlliance();
    alliance.putHeroPower(alliance.leader, '2026-12-28', 100);
    alliance.putHeroPower(alliance.leader, '2027-01-11', 250);
    alliance.putHeroPower(alliance.leader, LAST_WEEK, 200);

    const { standings } = getRanking(alliance.context, { type: 'growth', metric: 'heroPower' }, [LAST_WEEK]);

    expect(standings).toMatchObject([{ value: 0.25, powerChange: 50 }]);
  });

  test.each([
    ['a single reading', [200]],
    ['a first reading of zero', [0, 200]],
  ])('has no growth for %s', (_description, readings) => {
    const alliance = new StatsAlliance();
    for (const [index, power] of readings.entries())
      alliance.putHeroPower(alliance.leader, `2027-01-0${4 + index}`, power);

    expect(getRanking(alliance.context, { type: 'growth', metric: 'heroPower' }, [LAST_WEEK]).standings).toEqual([]);
  });
});

test('the last four weeks end with the last completed week', () => {
  expect(listPeriodWeeks(new StatsAlliance().context, 'fourWeeks')).toEqual(['2026-12-14', '2026-12-21', ...TWO_WEEKS]);
});

test('a donation week counts a zero, and not a missing record, in the mean and the shortfalls', () => {
  const alliance = new StatsAlliance();
  alliance.put(minimums, { metric: 'donations', week: LAST_WEEK, value: 100 });
  alliance.put(donations, { memberId: alliance.addPlayer('Orla').id, week: LAST_WEEK, amount: 0 });
  alliance.put(donations, { memberId: alliance.addPlayer('Pim').id, week: LAST_WEEK, amount: 300 });

  expect(getDonationWeek(alliance.view, LAST_WEEK)).toMatchObject({
    mean: 150,
    shortCount: 1,
    recordedRows: [
      { value: 300, position: 1 },
      { value: 0, position: 2, shortfall: 100 },
    ],
    unrecordedRows: [{ member: alliance.leader }],
  });
});

test('a streak runs from the latest result and skips a match without one', () => {
  const alliance = new StatsAlliance();
  for (const [index, result] of (['loss', 'win', null, 'win'] as const).entries()) {
    alliance.putMatch({ startsAt: `2027-01-0${index + 1}T20:00:00.000Z`, result });
  }

  expect(getStreak(listDecidedMatches(alliance.view))).toEqual({ result: 'win', length: 2 });
});
