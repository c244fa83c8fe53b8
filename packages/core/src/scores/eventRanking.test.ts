import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { getEventRanking, type EventRanking } from './eventRanking.ts';
import { scores } from './tables.ts';

function rankValues(values: readonly number[]): EventRanking {
  const alliance = new TestAlliance();
  const fields = { eventId: alliance.createId(), category: 'total', source: 'manual', week: '2027-01-11' } as const;
  for (const value of values) alliance.put(scores, { ...fields, memberId: alliance.addMember().id, value });
  return getEventRanking(alliance.view, fields.eventId, 'total');
}

test('counts a recorded zero in the average, and not a member without a record', () => {
  expect(rankValues([0, 10])).toMatchObject({ total: 10, average: 5 });
});

test('has no average without records', () => {
  expect(rankValues([])).toEqual({ entries: [], total: 0, average: null });
});

test('positions each score one after the number of higher scores', async () => {
  await fc.assert(
    fc.property(fc.array(fc.nat(5), { maxLength: 12 }), (values) => {
      const expectedPositions = values.map((value) => values.filter((other) => other > value).length + 1);
      expect(rankValues(values).entries.map(({ position }) => position)).toEqual(
        expectedPositions.sort((first, second) => first - second),
      );
    }),
    { seed: 7 },
  );
});
