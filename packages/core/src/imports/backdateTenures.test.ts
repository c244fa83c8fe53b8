import { expect, test } from 'vitest';
import { members, type Member } from '../members/tables.ts';
import { importRows } from '../testing/importSheet.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';

async function importDonation(week: string, fields: Partial<Member> = {}): Promise<Member['tenures'] | undefined> {
  const alliance = new TestAlliance();
  const tenures = [{ joinedAt: alliance.currentTime, leftAt: null }];
  const { id } = alliance.addMember({ name: 'Pim', tenures, ...fields });
  await importRows(alliance, [
    ['Name', 'Week', 'Donations'],
    ['Pim', week, 25_000],
  ]);
  return alliance.view.get(members, { id })?.tenures;
}

test('imported history starts the tenure at the end of its oldest week', async () => {
  expect(await importDonation('2026-12-07')).toEqual([{ joinedAt: '2026-12-14T01:59:00.000Z', leftAt: null }]);
});

test('a value for the week of joining leaves the tenure as it is', async () => {
  expect(await importDonation('2027-01-11')).toEqual([{ joinedAt: '2027-01-11T10:00:00.000Z', leftAt: null }]);
});

test('a player who was imported as a former member keeps a tenure of no length', async () => {
  const tenures = [{ joinedAt: '2027-01-11T10:00:00.000Z', leftAt: '2027-01-11T10:00:00.000Z' }];

  expect(await importDonation('2026-12-07', { status: 'left', tenures })).toEqual(tenures);
});
