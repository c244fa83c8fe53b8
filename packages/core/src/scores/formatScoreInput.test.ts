import { expect, test } from 'vitest';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { formatScoreInput } from './formatScoreInput.ts';

const alliance = new TestAlliance();
const pim = alliance.addMember({ name: 'Pim' });
const tove = alliance.addMember({ name: 'Tove' });

test('lists the names and values of each category', () => {
  const entries = [
    { memberId: pim.id, category: 'total', value: 1_900_000 },
    { memberId: pim.id, category: 'battle', value: 700 },
    { memberId: tove.id, category: 'total', value: 0 },
    { memberId: tove.id, category: 'battle', value: null },
  ];

  expect(formatScoreInput(alliance.view, { entries })).toEqual([
    { category: 'total', text: 'Pim\t1,900,000\nTove\t0' },
    { category: 'battle', text: 'Pim\t700' },
  ]);
});

test('ignores entries that are not scores', () => {
  expect(formatScoreInput(alliance.view, { entries: [{ memberId: pim.id, status: 'played' }] })).toEqual([]);
});
