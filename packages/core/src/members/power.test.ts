import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { TestAlliance } from '../testing/TestAlliance.ts';
import type { PowerBasis } from './power.ts';
import { setPower } from './powerCommands.ts';
import { listPowerReadings } from './rosterHistory.ts';
import { powerSnapshots } from './tables.ts';

function recordPower(
  alliance: TestAlliance,
  date: string,
  value: number | null,
  basis: PowerBasis = 'total',
): Promise<void> {
  return alliance.execute(setPower, { date, entries: [{ memberId: alliance.leader.id, basis, value }] });
}

test('a hero reading leaves the total reading of the same day alone', async () => {
  const alliance = new TestAlliance();
  await recordPower(alliance, '2027-01-11', 300);

  await recordPower(alliance, '2027-01-11', 200, 'hero');

  expect(alliance.view.list(powerSnapshots)).toMatchObject([{ totalPower: 300, heroPower: 200 }]);
});

test('refuses a reading dated after tomorrow', async () => {
  await expect(recordPower(new TestAlliance(), '2027-01-13', 300)).rejects.toMatchObject({ code: 'futureDate' });
});

test('lists each reading with its change since the previous one, even if that is before the start date', async () => {
  const alliance = new TestAlliance();
  await recordPower(alliance, '2027-01-01', 300);
  await recordPower(alliance, '2027-01-04', 320);
  await recordPower(alliance, '2027-01-05', 200, 'hero');
  await recordPower(alliance, '2027-01-11', 310);

  expect(listPowerReadings(alliance.view, alliance.leader.id, 'total', '2027-01-04')).toEqual([
    { date: '2027-01-11', value: 310, change: -10 },
    { date: '2027-01-04', value: 320, change: 20 },
  ]);
});

test('the current power is the latest remaining reading, in whatever order readings are set and cleared', async () => {
  const dates = ['2027-01-11', '2027-01-04', '2026-12-28'];
  const stepsArbitrary = fc.array(
    fc.record({ date: fc.constantFrom(...dates), value: fc.option(fc.nat(5), { freq: 2 }) }),
  );
  const property = fc.property(stepsArbitrary, async (steps) => {
    const alliance = new TestAlliance();
    for (const { date, value } of steps) await recordPower(alliance, date, value);

    const valuesByDate = new Map(steps.map(({ date, value }) => [date, value]));
    const expectedDate = dates.find((date) => typeof valuesByDate.get(date) === 'number');
    expect(alliance.getMember(alliance.leader.id)).toMatchObject({
      totalPowerDate: expectedDate ?? null,
      totalPower: valuesByDate.get(expectedDate ?? '') ?? null,
    });
  });
  await fc.assert(property, { seed: 1 });
});
