import { describe, expect, test } from 'vitest';
import { getDonationsByMemberId } from '../contributions/contributionQueries.ts';
import { vsRecords } from '../contributions/tables.ts';
import { exercises } from '../exercises/tables.ts';
import { powerSnapshots } from '../members/tables.ts';
import { scores } from '../scores/tables.ts';
import { stormMatches } from '../storms/tables.ts';
import { importRows, previewRows } from '../testing/importSheet.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';

describe('values', () => {
  test('stores one reading per dated column, and the latest as current power', async () => {
    const alliance = new TestAlliance();

    await importRows(alliance, [
      ['Name', '4 Jan', '28 Dec'],
      ['Leader', '210M', '200M'],
    ]);

    expect(alliance.view.list(powerSnapshots)).toHaveLength(2);
    expect(alliance.getMember(alliance.leader.id)).toMatchObject({
      totalPower: 210_000_000,
      totalPowerDate: '2027-01-04',
    });
  });

  test('stores a donation in the week that contains its date', async () => {
    const alliance = new TestAlliance();

    await importRows(alliance, [
      ['Name', 'Date', 'Donations'],
      ['Leader', '2027-01-10', '35,000'],
    ]);

    expect(getDonationsByMemberId(alliance.view, '2027-01-04').get(alliance.leader.id)).toBe(35_000);
  });

  test.each([
    { total: '12M', expectedWeeklyPoints: null },
    { total: '40M', expectedWeeklyPoints: 40_000_000 },
  ])(
    'stores a VS total of $total beside 5M and 7M as $expectedWeeklyPoints',
    async ({ total, expectedWeeklyPoints }) => {
      const alliance = new TestAlliance();
      const rows = [
        ['Name', 'Mon', 'Wed', 'Total'],
        ['Leader', '5M', '7M', total],
      ];

      await importRows(alliance, rows, { defaultDate: '2027-01-04' });

      expect(alliance.view.list(vsRecords)).toMatchObject([
        { dailyPoints: [5_000_000, null, 7_000_000, null, null, null], weeklyPoints: expectedWeeklyPoints },
      ]);
    },
  );
});

describe('scores', () => {
  const SCORE_ROWS = [
    ['Name', 'Points'],
    ['Leader', '2,200,000'],
  ];

  async function createAllianceWithMatch(isClosed: boolean): Promise<{ alliance: TestAlliance; eventId: string }> {
    const alliance = new TestAlliance();
    const match = alliance.put(stormMatches, { ...(await alliance.addMatch()), isClosed });
    alliance.currentTime = '2027-01-16T10:00:00.000Z';
    return { alliance, eventId: match.id };
  }

  test('stores scores for the chosen match', async () => {
    const { alliance, eventId } = await createAllianceWithMatch(false);

    await importRows(alliance, SCORE_ROWS, { eventId });

    expect(alliance.view.list(scores)).toMatchObject([{ eventId, category: 'total', value: 2_200_000 }]);
  });

  test('finds the match by the date in the sheet', async () => {
    const { alliance, eventId } = await createAllianceWithMatch(false);

    await importRows(alliance, [
      ['Name', 'Date', 'Total score'],
      ['Leader', '2027-01-15', '7'],
    ]);

    expect(alliance.view.list(scores)).toMatchObject([{ eventId, value: 7 }]);
  });

  test('stores damage for the Exercise that the sheet names', async () => {
    const alliance = new TestAlliance();
    const details = { date: '2027-01-09', week: '2027-01-04', tier: 10, notes: '' };
    alliance.put(exercises, { ...details, id: alliance.createId(), kind: 'marshal' });
    const sandworm = alliance.put(exercises, { ...details, id: alliance.createId(), kind: 'sandworm' });

    await importRows(alliance, [
      ['Name', 'Date', 'Event', 'Damage'],
      ['Leader', '2027-01-09', 'Sandworm Battle', '23.36G'],
    ]);

    expect(alliance.view.list(scores)).toMatchObject([
      { eventId: sandworm.id, category: 'damage', value: 23_360_000_000 },
    ]);
  });

  test('reports a new score for a closed match', async () => {
    const { alliance, eventId } = await createAllianceWithMatch(true);

    expect(previewRows(alliance, SCORE_ROWS, { eventId }).problems).toMatchObject([{ code: 'eventClosed' }]);
  });
});
