import { expect, test } from 'vitest';
import { scores } from '../scores/tables.ts';
import { exercises } from '../exercises/tables.ts';
import type { StatsContext } from '../stats/statsContext.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import {
  DEFAULT_MEMBER_FILTER,
  filterMemberSummaries,
  listMemberSummaries,
  sortMemberSummaries,
  type MemberFilter,
  type MemberSort,
} from './memberList.ts';
import { powerSnapshots } from './tables.ts';

/** Orla grows and scores, Pim does neither, Leader joined today and has no record, and Ulf has left. */
function createContext(): StatsContext {
  const alliance = new TestAlliance();
  const tenures = [{ joinedAt: '2026-12-01T00:00:00.000Z', leftAt: null }];
  const orla = alliance.addMember({ name: 'Orla', rank: 'R2', totalPower: 110, totalPowerDate: '2027-01-04', tenures });
  const pim = alliance.addMember({ name: 'Pim', rank: 'R3', totalPower: 300, totalPowerDate: '2027-01-04', tenures });
  alliance.addMember({ name: 'Ulf', status: 'left' });
  for (const [{ id: memberId, totalPower }, earlierPower] of [
    [orla, 100],
    [pim, 300],
  ] as const) {
    alliance.put(powerSnapshots, { memberId, date: '2026-12-21', totalPower: earlierPower, heroPower: null });
    alliance.put(powerSnapshots, { memberId, date: '2027-01-04', totalPower, heroPower: null });
  }
  const week = '2027-01-04';
  const { id: eventId } = alliance.put(exercises, {
    id: alliance.createId(),
    kind: 'marshal',
    date: week,
    week,
    tier: 1,
    notes: '',
  });
  alliance.put(scores, { eventId, memberId: orla.id, category: 'damage', value: 5, source: 'manual', week });
  const { view, currentTime } = alliance;
  return { view, currentTime, profile: { timeZone: 'UTC', resetTime: '02:00', createdAt: currentTime } };
}

test.each<[Partial<MemberFilter>, string[]]>([
  [{}, ['Leader', 'Orla', 'Pim']],
  [{ status: 'former' }, ['Ulf']],
  [{ status: 'withAccount' }, ['Leader']],
  [{ status: 'withoutAccount' }, ['Orla', 'Pim']],
  [{ rank: 'R3' }, ['Pim']],
  [{ power: 'aboveAverage' }, ['Pim']],
  [{ power: 'belowAverage' }, ['Orla']],
  [{ power: 'outdated' }, ['Leader']],
  [{ growth: 'growing' }, ['Orla']],
  [{ growth: 'notGrowing' }, ['Pim']],
  [{ activity: 'high' }, ['Orla']],
  [{ activity: 'low' }, ['Pim']],
  [{ rank: 'R3', growth: 'growing' }, []],
])('the filter %j leaves %j', (filter, expectedNames) => {
  const context = createContext();

  const summaries = filterMemberSummaries(context, listMemberSummaries(context), {
    ...DEFAULT_MEMBER_FILTER,
    ...filter,
  });

  expect(summaries.map(({ member }) => member.name)).toEqual(expectedNames);
});

test.each<[MemberSort, boolean, string[]]>([
  ['rank', false, ['Leader', 'Pim', 'Orla']],
  ['name', true, ['Pim', 'Orla', 'Leader']],
  ['totalPower', false, ['Pim', 'Orla', 'Leader']],
  ['totalPower', true, ['Orla', 'Pim', 'Leader']],
  ['growth', false, ['Orla', 'Pim', 'Leader']],
  ['activity', true, ['Pim', 'Orla', 'Leader']],
])('sorting by %s with isReversed %s gives %j', (sort, isReversed, expectedNames) => {
  const context = createContext();
  const summaries = filterMemberSummaries(context, listMemberSummaries(context), DEFAULT_MEMBER_FILTER);

  expect(sortMemberSummaries(summaries, sort, isReversed).map(({ member }) => member.name)).toEqual(expectedNames);
});
