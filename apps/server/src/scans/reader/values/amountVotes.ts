import { parseAmount } from '@alliance/core/numbers/parseAmount';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

/** How a screen prints its values. A reading in another notation still counts, but for less. */
export interface AmountFormat {
  /** `plain` is `21450600`, `grouped` is `21,450,600` and `abbreviated` is `21.45M`. */
  readonly notations: readonly ('plain' | 'grouped' | 'abbreviated')[];
  /** The number of decimals of an abbreviated value, which restores a decimal point that OCR lost. */
  readonly decimalCount?: number;
}

export interface AmountVote {
  readonly value: number;
  readonly weight: number;
}

export interface AmountReading {
  /** The values that were read, most votes first. Empty when no reading was a number. */
  readonly candidates: readonly number[];
  readonly confidence: number;
}

export const VALUE_CONFIDENCES = { unanimous: 0.95, majority: 0.75, doubtful: 0.4, unreadable: 0 } as const;

const WEIGHTS = { expected: 1, unexpected: 0.5, malformed: 0.2 } as const;

const ABBREVIATED_PATTERN = /(?<![\d.,])(\d{1,5})(?:[.,] ?(\d{1,2}))? ?([KMGB])$/i;
/** OCR reads a final G as 6 and a final B as 8. */
const MISREAD_SUFFIX_PATTERN = /(?<![\d.,])(\d{1,3}[.,]\d\d)[68]$/;

const INTEGER_PATTERN = /\d(?:[\d.,]|(?<=[.,]) | (?=\d{3}\b))*$/;
const GROUPED_PATTERN = /^(?:[1-9]\d{0,2}(?:(?:[.,] ?| )\d{3})+|\d{1,4})$/;

/** Undoes the stray marks and spaces that OCR puts into a number. */
function repairText(text: string): string {
  return (
    text
      .replace(/[\s.,:;'‘’"”_|-]+$/, '')
      // `44:07M`
      .replace(/(?<=(?:^|\s)\d{1,3}):(?=\d{1,2}[KMGB]$)/, '.')
      // `57.630 .682`
      .replace(/(?<=\d) (?=[.,]\d)/g, '')
      // `1 86.5M`, in fonts where a 1 is as wide as other digits.
      .replace(/(?<=(?:^|[\s:])\d{1,2}) (?=\d{1,2}[.,]\d)/, '')
  );
}

function createVote(text: string, weight: number): AmountVote | undefined {
  const result = parseAmount(text);
  return result.isValid && result.value !== null ? { value: result.value, weight } : undefined;
}

/** A letter or a symbol directly before the final `numeral` of `text` can be a misread leading digit. */
function isWholeWord(numeral: string, text: string): boolean {
  return !/[\p{L}&$%]$/u.test(text.slice(0, -numeral.length));
}

function parseAbbreviated(text: string, { decimalCount = 1 }: AmountFormat): AmountVote | undefined {
  const [, numeral] = MISREAD_SUFFIX_PATTERN.exec(text) ?? [];
  if (numeral !== undefined && decimalCount === 2) return createVote(`${numeral}G`, WEIGHTS.unexpected);

  const [match = '', integerPart, fraction, suffix] = ABBREVIATED_PATTERN.exec(text) ?? [];
  if (integerPart === undefined) return undefined;
  if (fraction === undefined) {
    const restoredNumeral = `${integerPart.slice(0, -decimalCount)}.${integerPart.slice(-decimalCount)}`;
    return createVote(
      restoredNumeral + suffix,
      integerPart.length > decimalCount + 1 ? WEIGHTS.unexpected : WEIGHTS.malformed,
    );
  }
  if (integerPart.length > 3) return undefined;
  const weight = fraction.length === decimalCount ? WEIGHTS.expected : WEIGHTS.unexpected;
  return createVote(`${integerPart}.${fraction}${suffix}`, isWholeWord(match, text) ? weight : WEIGHTS.malformed);
}

function parseInteger(text: string, { notations }: AmountFormat): AmountVote | undefined {
  const [numeral] = INTEGER_PATTERN.exec(text) ?? [];
  if (numeral === undefined) return undefined;
  const digits = numeral.replace(/\D/g, '');

  const isPlain = numeral === digits;
  // In `1 286,560`, the first digit can be a misread icon.
  const isGrouped = GROUPED_PATTERN.test(numeral) && !/^\d+ .*[.,]/.test(numeral);
  if (!isWholeWord(numeral, text) || /^0./.test(digits) || (!isPlain && !isGrouped))
    return createVote(digits, WEIGHTS.malformed);
  if ((isPlain && notations.includes('plain')) || (isGrouped && notations.includes('grouped'))) {
    return createVote(digits, WEIGHTS.expected);
  }
  return createVote(digits, isPlain && notations.includes('abbreviated') ? WEIGHTS.malformed : WEIGHTS.unexpected);
}

/** Parses the number at the end of the OCR result `text`, and weighs it by how well it fits `format`. */
export function parseAmountVote(text: string, format: AmountFormat): AmountVote | undefined {
  const trimmedText = repairText(text);
  const abbreviatedVote = format.notations.includes('abbreviated') ? parseAbbreviated(trimmedText, format) : undefined;
  return abbreviatedVote ?? parseInteger(trimmedText, format);
}

export function markDoubtful({ candidates, confidence }: AmountReading): AmountReading {
  return { candidates, confidence: Math.min(confidence, VALUE_CONFIDENCES.doubtful) };
}

/** Confident when one value has a weight of `minWeight`, and more and a clear majority if any vote disagrees. */
export function tallyVotes(votes: readonly AmountVote[], minWeight: number): AmountReading {
  const totals = Object.values(groupBy(votes, 'value')).map((group) => ({
    value: group[0]?.value ?? 0,
    weight: sumBy(group, 'weight'),
  }));
  const [winner, ...others] = sortBy(totals, ({ weight }) => -weight);
  if (winner === undefined) return { candidates: [], confidence: VALUE_CONFIDENCES.unreadable };

  const candidates = [winner, ...others].map(({ value }) => value);
  // A format error that every rendering repeats, such as a lost decimal point, can hide a lost digit.
  const isWellFormed = votes.some(({ value, weight }) => value === winner.value && weight === WEIGHTS.expected);
  const opposingWeight = sumBy(others, 'weight');
  if (!isWellFormed || winner.weight < minWeight + 2 * opposingWeight)
    return { candidates, confidence: VALUE_CONFIDENCES.doubtful };
  return { candidates, confidence: VALUE_CONFIDENCES[opposingWeight === 0 ? 'unanimous' : 'majority'] };
}
