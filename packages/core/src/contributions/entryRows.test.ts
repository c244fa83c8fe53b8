import { describe, expect, test } from 'vitest';
import { setPower } from '../members/powerCommands.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { getZonedTimestamp } from '../time/timeZone.ts';
import { setDonations, setMinimum, setVsPoints } from './contributionCommands.ts';
import { getAdjacentDates, getCurrentPeriod } from './entryPeriods.ts';
import { listEntryRows, selectEntryRows, summarizeEntryRows } from './entryRows.ts';

const PREVIOUS_WEEK = '2027-01-04';
const CURRENT_WEEK = '2027-01-11';

function recordPower(alliance: TestAlliance, date: string, value: number): Promise<void> {
  return alliance.execute(setPower, { date, entries: [{ memberId: alliance.leader.id, basis: 'total', value }] });
}

describe('an officer in Tokyo on Monday at 08:00, which is Sunday 21:00 server time', () => {
  const currentTime = getZonedTimestamp('2027-01-11', '08:00', 'Asia/Tokyo');

  test('records VS points for the game week that is ending', () => {
    expect(getCurrentPeriod('vsWeekly', currentTime, '02:00').date).toBe('2027-01-04');
  });

  test('records daily VS points for the Saturday of that week', () => {
    expect(getCurrentPeriod('vsDaily', currentTime, '02:00').date).toBe('2027-01-09');
  });

  test('records donations for the game week that is ending', () => {
    expect(getCurrentPeriod('donations', currentTime, '02:00').date).toBe('2027-01-04');
  });
});

test('the new game week is the default from reset on', () => {
  expect(getCurrentPeriod('vsWeekly', '2027-01-11T02:00:00.000Z', '02:00').date).toBe('2027-01-11');
});

describe('getAdjacentDates', () => {
  test('leads no further than today', () => {
    const dates = getAdjacentDates(new TestAlliance().view, { metric: 'vsDaily', date: '2027-01-08' }, '2027-01-12');

    expect(dates).toEqual({ previousDate: '2027-01-01', nextDate: '2027-01-12' });
  });

  test('skips the dates without a power reading', async () => {
    const alliance = new TestAlliance();
    await recordPower(alliance, '2026-12-20', 100);

    const dates = getAdjacentDates(alliance.view, { metric: 'totalPower', date: CURRENT_WEEK }, CURRENT_WEEK);

    expect(dates).toEqual({ previousDate: '2026-12-20', nextDate: null });
  });
});

describe('listEntryRows', () => {
  test('counts a recorded zero as short, and no record as neither recorded nor short', async () => {
    const alliance = new TestAlliance();
    alliance.addMember();
    const period = { metric: 'donations', date: CURRENT_WEEK } as const;
    await alliance.execute(setMinimum, { metric: 'donations', week: CURRENT_WEEK, value: 25_000 });
    await alliance.execute(setDonations, { week: CURRENT_WEEK, entries: [{ memberId: alliance.leader.id, value: 0 }] });

    const summary = summarizeEntryRows(listEntryRows(alliance.view, period), period);

    expect(summary).toEqual({ recordedCount: 1, shortCount: 1, total: 0 });
  });

  test('compares the latest earlier power reading with the minimum', async () => {
    const alliance = new TestAlliance();
    await recordPower(alliance, PREVIOUS_WEEK, 90);
    await alliance.execute(setMinimum, { metric: 'totalPower', week: CURRENT_WEEK, value: 100 });

    expect(listEntryRows(alliance.view, { metric: 'totalPower', date: CURRENT_WEEK })).toMatchObject([
      { value: null, countedValue: 90, shortfall: 10 },
    ]);
  });

  test('counts the sum of the VS days when no weekly total was entered', async () => {
    const alliance = new TestAlliance();
    const entries = [0, 1].map((dayIndex) => ({ memberId: alliance.leader.id, dayIndex, value: 7 }));
    await alliance.execute(setVsPoints, { week: PREVIOUS_WEEK, entries });

    expect(listEntryRows(alliance.view, { metric: 'vsWeekly', date: PREVIOUS_WEEK })).toMatchObject([
      { value: null, countedValue: 14 },
    ]);
  });

  test.each([
    [PREVIOUS_WEEK, ['Leader', 'Ivo']],
    [CURRENT_WEEK, ['Leader']],
  ])('in the week of %s, with Ivo gone since 6 January, lists %j', (date, expectedNames) => {
    const alliance = new TestAlliance();
    const tenures = [{ joinedAt: '2026-11-01T10:00:00.000Z', leftAt: '2027-01-06T10:00:00.000Z' }];
    alliance.addMember({ name: 'Ivo', status: 'left', tenures });

    const rows = listEntryRows(alliance.view, { metric: 'donations', date });

    expect(rows.map(({ member }) => member.name)).toEqual(expectedNames);
  });
});

test.each([
  [{ filter: 'all', query: '', order: 'value' }, ['Wren', 'Ivo', 'Leader']],
  [{ filter: 'missing', query: '', order: 'name' }, ['Leader']],
  [{ filter: 'short', query: '', order: 'name' }, ['Ivo']],
  [{ filter: 'all', query: 'wr', order: 'name' }, ['Wren']],
] as const)('selectEntryRows with %j gives %j', async (selection, expectedNames) => {
  const alliance = new TestAlliance();
  const period = { metric: 'donations', date: CURRENT_WEEK } as const;
  const entries = [
    { memberId: alliance.addMember({ name: 'Ivo' }).id, value: 0 },
    { memberId: alliance.addMember({ name: 'Wren' }).id, value: 30_000 },
  ];
  await alliance.execute(setDonations, { week: CURRENT_WEEK, entries });
  await alliance.execute(setMinimum, { metric: 'donations', week: CURRENT_WEEK, value: 25_000 });

  const rows = selectEntryRows(listEntryRows(alliance.view, period), period, selection);

  expect(rows.map(({ member }) => member.name)).toEqual(expectedNames);
});
