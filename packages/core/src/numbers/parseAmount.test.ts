import * as fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { formatAmount } from './formatAmount.ts';
import { AmountSchema, AmountTextSchema, MAX_AMOUNT, parseAmount } from './parseAmount.ts';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 500 };
const amounts = fc.oneof(fc.nat(), fc.integer({ min: 0, max: MAX_AMOUNT }));

describe('parseAmount', () => {
  test.each([
    ['48,300,000', 48_300_000],
    ['48.300.000', 48_300_000],
    ['48 300 000', 48_300_000],
    ['48\u00A0300\u202F000', 48_300_000],
    ['48’300’000', 48_300_000],
    ['4,83,00,000', 48_300_000],
    ['48300000', 48_300_000],
    ['48,300,000.00', 48_300_000],
    ['48.3M', 48_300_000],
    ['48,3M', 48_300_000],
    [' 48.3 m ', 48_300_000],
    ['４８．３Ｍ', 48_300_000],
    ['٤٨٣٠٠٠٠٠', 48_300_000],
    ['750K', 750_000],
    ['23.36G', 23_360_000_000],
    ['1.2B', 1_200_000_000],
    ['1,234.5M', 1_234_500_000],
    ['999,999,999,999', 999_999_999_999],
    ['0', 0],
  ])('reads %j as %d', (text, value) => {
    expect(parseAmount(text)).toEqual({ isValid: true, value });
  });

  test.each(['', '   ', '\u200B'])('reads the blank text %j as no record', (text) => {
    expect(parseAmount(text)).toEqual({ isValid: true, value: null });
  });

  test.each([
    ['n/a', 'amountUnreadable'],
    ['-', 'amountUnreadable'],
    ['-5', 'amountUnreadable'],
    ['M', 'amountUnreadable'],
    ['1e6', 'amountUnreadable'],
    ['12abc', 'amountUnreadable'],
    ['48,30,0', 'amountUnreadable'],
    ['48,300,00', 'amountUnreadable'],
    ['1.234M', 'amountAmbiguous'],
    ['1,234G', 'amountAmbiguous'],
    ['23.36', 'amountNotWhole'],
    ['1.2345K', 'amountNotWhole'],
    ['1000G', 'amountTooLarge'],
    ['1,000,000,000,000', 'amountTooLarge'],
  ])('rejects %j with %s', (text, error) => {
    expect(parseAmount(text)).toEqual({ isValid: false, error });
  });

  test('reads every amount back with each group separator', async () => {
    await fc.assert(
      fc.property(amounts, fc.constantFrom(',', '.', ' ', "'", '\u00A0', ''), (value, separator) => {
        expect(parseAmount(formatAmount(value).replaceAll(',', separator))).toEqual({ isValid: true, value });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('reads two decimals before a suffix without a rounding error', async () => {
    const units = fc.constantFrom({ suffix: 'K', size: 10 }, { suffix: 'M', size: 1e4 }, { suffix: 'G', size: 1e7 });
    await fc.assert(
      fc.property(fc.nat(999), fc.nat(99), fc.constantFrom('.', ','), units, (whole, hundredths, separator, unit) => {
        const text = `${whole}${separator}${String(hundredths).padStart(2, '0')}${unit.suffix}`;
        expect(parseAmount(text)).toEqual({ isValid: true, value: (whole * 100 + hundredths) * unit.size });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns only storable values, and 0 only for a text whose digits are all 0', async () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0001279.,, KMGn/-e'.split('')), maxLength: 10 });
    await fc.assert(
      fc.property(texts, (text) => {
        const result = parseAmount(text);
        fc.pre(result.isValid && result.value !== null);
        const value = result.isValid ? result.value : undefined;
        expect(v.is(AmountSchema, value)).toBe(true);
        expect(value === 0).toBe(!/[1-9]/.test(text));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('AmountTextSchema names the field that holds unreadable text', () => {
  const schema = v.object({ ownScore: AmountTextSchema, opponentScore: AmountTextSchema });

  const { issues } = v.safeParse(schema, { ownScore: '48,300,000', opponentScore: 'n/a' });

  expect(issues && v.flatten(issues).nested).toEqual({ opponentScore: ['amountUnreadable'] });
});
