import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkDescendingOrder } from './descendingOrder.ts';

function getConfidences(values: number[]): number[] {
  const amounts = values.map((value) => ({ candidates: [value], confidence: 0.95 }));
  return checkDescendingOrder(amounts).map(({ confidence }) => confidence);
}

test('flags only the value with a dropped digit', () => {
  expect(getConfidences([22_000_000, 2_145_600, 21_000_000, 20_000_000])).toEqual([0.95, 0.4, 0.95, 0.95]);
});

test('flags both values when either could be the wrong one', () => {
  expect(getConfidences([900, 700, 800, 600])).toEqual([0.95, 0.4, 0.4, 0.95]);
});

test('proposes the candidate that fits between its neighbours', () => {
  const amounts = [[900], [850], [8000, 800], [700]].map((candidates) => ({ candidates, confidence: 0.75 }));

  expect(checkDescendingOrder(amounts)[2]).toEqual({ candidates: [800], confidence: 0.4 });
});

test('skips an unreadable value', () => {
  const amounts = [[900], [], [700]].map((candidates) => ({ candidates, confidence: 0.75 }));

  expect(checkDescendingOrder(amounts)).toEqual(amounts);
});

test('flags nothing in a descending list with ties', async () => {
  await fc.assert(
    fc.property(fc.array(fc.nat(20)), (values) => {
      expect(getConfidences(values.toSorted((first, second) => second - first))).not.toContain(0.4);
    }),
    { seed: 6 },
  );
});
