import * as v from 'valibot';

/** Twelve digits, which covers the largest values in the game. */
export const MAX_AMOUNT = 999_999_999_999;

export const AmountSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_AMOUNT));

export type AmountError = 'amountUnreadable' | 'amountAmbiguous' | 'amountNotWhole' | 'amountTooLarge';

/** A `value` of null means that the text was blank: no record, which differs from zero. */
export type AmountResult = { isValid: true; value: number | null } | { isValid: false; error: AmountError };

const EXPONENTS_BY_SUFFIX: Record<string, number> = { '': 0, K: 3, M: 6, G: 9, B: 9 };
const AMOUNT_PATTERN = /^(\d(?:[\d.,' ]*\d)?) ?([KMGB]?)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;
const DECIMAL_PATTERN = /^(.+)([.,])(\d+)$/;
const THOUSANDS_OR_DECIMALS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Parses a whole number as players write it: `48,300,000`, `48.300.000`, `48 300 000`, `48.3M`, `48,3M`, `1.2B`. */
export function parseAmount(text: string): AmountResult {
  const normalizedText = normalizeAmountText(text);
  if (normalizedText === '') return { isValid: true, value: null };

  const [, numeral, suffix = ''] = AMOUNT_PATTERN.exec(normalizedText) ?? [];
  if (numeral === undefined) return { isValid: false, error: 'amountUnreadable' };
  // "1.234M" is either 1,234,000 or 1,234,000,000.
  if (suffix !== '' && THOUSANDS_OR_DECIMALS_PATTERN.test(numeral)) return { isValid: false, error: 'amountAmbiguous' };

  const decimalNumeral = toDecimalNumeral(numeral);
  if (decimalNumeral === undefined) return { isValid: false, error: 'amountUnreadable' };

  // An exponent avoids the rounding error of a multiplication.
  const value = Number(`${decimalNumeral}e${EXPONENTS_BY_SUFFIX[suffix]}`);
  if (value > MAX_AMOUNT) return { isValid: false, error: 'amountTooLarge' };
  if (!Number.isInteger(value)) return { isValid: false, error: 'amountNotWhole' };
  return { isValid: true, value };
}

/** The schema of a text field that holds an amount. Blank text gives null. */
export const AmountTextSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const result = parseAmount(dataset.value);
    if (result.isValid) return result.value;
    addIssue({ message: result.error });
    return NEVER;
  }),
);

function normalizeAmountText(text: string): string {
  return (
    text
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      // The last hexadecimal digit of an Arabic-Indic or Persian digit's code is its value.
      .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/[’٬]/g, "'")
      .replace(/٫/g, '.')
      .trim()
      .toUpperCase()
  );
}

/** Returns `numeral` without group separators and with a decimal point, or undefined when its grouping is invalid. */
function toDecimalNumeral(numeral: string): string | undefined {
  if (isIntegerNumeral(numeral)) return numeral.replace(/\D/g, '');
  const [, integerPart = '', decimalSeparator = '', fraction] = DECIMAL_PATTERN.exec(numeral) ?? [];
  if (!isIntegerNumeral(integerPart) || integerPart.includes(decimalSeparator)) return undefined;
  return `${integerPart.replace(/\D/g, '')}.${fraction}`;
}

function isIntegerNumeral(numeral: string): boolean {
  return /^\d+$/.test(numeral) || GROUPED_INTEGER_PATTERN.test(numeral);
}
