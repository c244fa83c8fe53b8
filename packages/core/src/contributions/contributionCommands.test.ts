import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { setDonations, setMinimum, setVsPoints } from './contributionCommands.ts';
import { getDonationsByMemberId, getVsTotalsByMemberId } from './contributionQueries.ts';
import { getMinimum, getShortfall } from './minimums.ts';

const PREVIOUS_WEEK = '2027-01-04';
const CURRENT_WEEK = '2027-01-11';

describe('setDonations', () => {
  function donate(alliance: TestAlliance, memberId: string, value: number | null, week = CURRENT_WEEK): Promise<void> {
    return alliance.execute(setDonations, { week, entries: [{ memberId, value }] });
  }

  test('keeps the cells that a later command does not name', async () => {
    const alliance = new TestAlliance();
    const member = alliance.addMember();

    await donate(alliance, member.id, 35_000);
    await donate(alliance, alliance.leader.id, 0);

    expect(getDonationsByMemberId(alliance.view, CURRENT_WEEK)).toEqual(
      new Map([
        [member.id, 35_000],
        [alliance.leader.id, 0],
      ]),
    );
  });

  test('removes the record when the value is null', async () => {
    const alliance = new TestAlliance();
    await donate(alliance, alliance.leader.id, 35_000);

    await donate(alliance, alliance.leader.id, null);

    expect(getDonationsByMemberId(alliance.view, CURRENT_WEEK).size).toBe(0);
  });

  test('accepts a former member', async () => {
    const alliance = new TestAlliance();
    const formerMember = alliance.addMember({ status: 'left' });

    await donate(alliance, formerMember.id, 900, PREVIOUS_WEEK);

    expect(getDonationsByMemberId(alliance.view, PREVIOUS_WEEK).get(formerMember.id)).toBe(900);
  });

  test('refuses an unknown member', async () => {
    const alliance = new TestAlliance();

    await expect(donate(alliance, alliance.createId(), 1)).rejects.toMatchObject({ code: 'notFound' });
  });

  test('refuses a week that does not start on Monday', async () => {
    const alliance = new TestAlliance();

    await expect(donate(alliance, alliance.leader.id, 1, '2027-01-05')).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test('refuses the new week before the reset that starts it', async () => {
    const alliance = new TestAlliance();
    alliance.currentTime = '2027-01-11T01:59:00.000Z';

    await expect(donate(alliance, alliance.leader.id, 1)).rejects.toMatchObject({ code: 'futureDate' });
  });
});

describe('setVsPoints', () => {
  async function recordPoints(alliance: TestAlliance, ...cells: [number | null, number | null][]): Promise<void> {
    for (const [dayIndex, value] of cells) {
      const entries = [{ memberId: alliance.leader.id, dayIndex, value }];
      await alliance.execute(setVsPoints, { week: PREVIOUS_WEEK, entries });
    }
  }

  function getTotal(alliance: TestAlliance): number | undefined {
    return getVsTotalsByMemberId(alliance.view, PREVIOUS_WEEK).get(alliance.leader.id);
  }

  test('sums the recorded days', async () => {
    const alliance = new TestAlliance();

    await recordPoints(alliance, [0, 7_200_000], [5, 20_000_000]);

    expect(getTotal(alliance)).toBe(27_200_000);
  });

  test('counts only the weekly total, whichever days are recorded before or after it', async () => {
    const dayArbitrary = fc.tuple(fc.integer({ min: 0, max: 5 }), fc.nat());
    await fc.assert(
      fc.property(fc.array(dayArbitrary), fc.nat(), fc.array(dayArbitrary), async (before, total, after) => {
        const alliance = new TestAlliance();

        await recordPoints(alliance, ...before, [null, total], ...after);

        expect(getTotal(alliance)).toBe(total);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  test('counts the days again when the weekly total is removed', async () => {
    const alliance = new TestAlliance();

    await recordPoints(alliance, [0, 7_200_000], [null, 50_000_000], [null, null]);

    expect(getTotal(alliance)).toBe(7_200_000);
  });

  test('leaves no record when the last value is removed', async () => {
    const alliance = new TestAlliance();

    await recordPoints(alliance, [2, 0], [2, null]);

    expect(getTotal(alliance)).toBeUndefined();
  });

  test('refuses Sunday, which has no duel', async () => {
    await expect(recordPoints(new TestAlliance(), [6, 1])).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test('refuses a game day that has not started', async () => {
    const alliance = new TestAlliance();
    const entries = [{ memberId: alliance.leader.id, dayIndex: 1, value: 1 }];

    await expect(alliance.execute(setVsPoints, { week: CURRENT_WEEK, entries })).rejects.toMatchObject({
      code: 'futureDate',
    });
  });
});

describe('minimums', () => {
  test('a minimum holds in later weeks', async () => {
    const alliance = new TestAlliance();

    await alliance.execute(setMinimum, { metric: 'donations', week: PREVIOUS_WEEK, value: 30_000 });

    expect(getMinimum(alliance.view, 'donations', CURRENT_WEEK)).toBe(30_000);
  });

  test('a new minimum leaves earlier weeks unchanged', async () => {
    const alliance = new TestAlliance();
    await alliance.execute(setMinimum, { metric: 'vsDaily', week: PREVIOUS_WEEK, value: 3_600_000 });

    await alliance.execute(setMinimum, { metric: 'vsDaily', week: CURRENT_WEEK, value: 7_200_000 });

    expect(getMinimum(alliance.view, 'vsDaily', PREVIOUS_WEEK)).toBe(3_600_000);
  });

  test('a null value ends the minimum', async () => {
    const alliance = new TestAlliance();
    await alliance.execute(setMinimum, { metric: 'heroPower', week: PREVIOUS_WEEK, value: 50_000_000 });

    await alliance.execute(setMinimum, { metric: 'heroPower', week: CURRENT_WEEK, value: null });

    expect(getMinimum(alliance.view, 'heroPower', CURRENT_WEEK)).toBeNull();
  });

  test.each([
    { value: 0, minimum: 100, expected: 100 },
    { value: 100, minimum: 100, expected: 0 },
    { value: null, minimum: 100, expected: 0 },
    { value: 0, minimum: null, expected: 0 },
  ])('the shortfall of $value against $minimum is $expected', ({ value, minimum, expected }) => {
    expect(getShortfall(value, minimum)).toBe(expected);
  });
});
