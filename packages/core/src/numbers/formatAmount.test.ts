import { expect, test } from 'vitest';
import { formatAmount, formatCompactAmount } from './formatAmount.ts';

test.each([
  [0, '0'],
  [999, '999'],
  [1000, '1,000'],
  [999_999_999_999, '999,999,999,999'],
])('formatAmount writes %d as %s', (value, expectedText) => {
  expect(formatAmount(value)).toBe(expectedText);
});

test.each([
  [999, '999'],
  [1500, '1.5K'],
  [999_950, '1.0M'],
  [214_800_000, '214.8M'],
  [23_360_000_000, '23.36G'],
  [412_600_000_000, '412.6G'],
  [1_250_000_000_000, '1,250G'],
  [-2_500_000, '-2.5M'],
])('formatCompactAmount writes %d as %s', (value, expectedText) => {
  expect(formatCompactAmount(value)).toBe(expectedText);
});
