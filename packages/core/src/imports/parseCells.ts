import { RANKS, type Rank } from '../members/ranks.ts';
import { MAX_AMOUNT, parseAmount, type AmountResult } from '../numbers/parseAmount.ts';
import type { Unit } from './layout.ts';
import { getCellText, type Cell } from './sheet.ts';
import { findDateText } from './sheetDates.ts';
import { getWordKey, STATUS_WORDS } from './vocabulary.ts';

const MULTIPLIERS_BY_UNIT: Record<Unit, number> = { '': 1, K: 1e3, M: 1e6, G: 1e9 };
const SUFFIX_PATTERN = /\d ?[KMGB]$/i;
const ABBREVIATED_PATTERN = /\d ?[MGB]$|^\d{1,3}[.,](?:[1-9]\d?|0[1-9])$/i;
const EXPONENT_PATTERN = /^\d(?:[.,]\d+)?E\+\d+$/i;
const SHORT_NUMERAL_PATTERN = /^[1-9]\d{0,2}$/;
const THOUSANDS_OR_DECIMALS_PATTERN = /^\d{1,3}([.,])\d{3}$/;
const DECIMALS_PATTERN = /\d([.,])(?:\d\d?|\d{4,}) ?[KMGB]?$/i;
/** Formulas leave binary rounding errors, such as 214800000.00000003. */
const ROUNDING_TOLERANCE = 0.001;

/** What a column's other cells reveal about how its amounts are written. */
export interface AmountStyle {
  readonly unit: Unit;
  readonly decimalSeparator: string | null;
  /** At least half of the cells end in M, G or B, or are short decimals such as `48.3`. */
  readonly isAbbreviated: boolean;
}

export function getAmountStyle(columnTexts: readonly string[], unit: Unit): AmountStyle {
  const separators = new Set(columnTexts.flatMap((text) => DECIMALS_PATTERN.exec(text)?.[1] ?? []));
  const [decimalSeparator = null] = separators.size === 1 ? separators : [];
  const abbreviatedCount = columnTexts.filter((text) => ABBREVIATED_PATTERN.test(text)).length;
  return { unit, decimalSeparator, isAbbreviated: abbreviatedCount * 2 >= columnTexts.length };
}

export function parseAmountCell(cell: Cell | undefined, style: AmountStyle): AmountResult {
  const text = getCellText(cell);
  if (text === '') return { isValid: true, value: null };
  // Among "312.4M" and "240.1M", a bare "268" has more likely lost its suffix than being 268.
  if (style.isAbbreviated && style.unit === '' && SHORT_NUMERAL_PATTERN.test(text)) {
    return { isValid: false, error: 'amountAmbiguous' };
  }
  if (typeof cell === 'number') return scaleNumber(cell, style.unit);
  if (EXPONENT_PATTERN.test(text)) return scaleNumber(Number(text.replace(',', '.')), style.unit);
  if (SUFFIX_PATTERN.test(text)) {
    return parseAmount(resolveSeparator(text.slice(0, -1).trim(), style.decimalSeparator) + text.slice(-1));
  }
  return parseAmount(resolveSeparator(text, style.decimalSeparator, style.unit) + style.unit);
}

/** Rewrites a numeral such as `1.234` so that it has one reading, when the column's decimal separator is known. */
function resolveSeparator(numeral: string, decimalSeparator: string | null, unit?: Unit): string {
  const separator = THOUSANDS_OR_DECIMALS_PATTERN.exec(numeral)?.[1];
  if (!separator || decimalSeparator === null || unit === '') return numeral;
  return separator === decimalSeparator ? `${numeral}0` : numeral.replace(separator, '');
}

function scaleNumber(number: number, unit: Unit): AmountResult {
  const scaledNumber = number * MULTIPLIERS_BY_UNIT[unit];
  const value = Math.round(scaledNumber);
  if (number < 0) return { isValid: false, error: 'amountUnreadable' };
  if (value > MAX_AMOUNT) return { isValid: false, error: 'amountTooLarge' };
  if (unit === '' && Math.abs(value - scaledNumber) > ROUNDING_TOLERANCE) {
    return { isValid: false, error: 'amountNotWhole' };
  }
  return { isValid: true, value };
}

/** Returns whether `text` is written like an amount, with or without a unit in its header. */
export function isAmountText(text: string): boolean {
  return text !== '' && (parseAmount(text).isValid || /^\d+[.,]\d+ ?[KMGB]?$/i.test(text));
}

/** Reads `R4`, `r 4`, `4`, `R4 (Warlord)` and `Leader`. Returns undefined for anything else. */
export function parseRank(text: string): Rank | undefined {
  if (/^leader$/i.test(text)) return 'R5';
  if (/^officer$/i.test(text)) return 'R4';
  const numeral = /^(?:rank|r)[ -]?(\d)(?: .*)?$/i.exec(text)?.[1] ?? text.replace(',', '.');
  return RANKS[Number(numeral) - 1];
}

/** Returns whether `text` marks a former member, or undefined when it is not a status. */
export function parseFormerFlag(text: string, field: 'status' | 'hasLeft'): boolean | undefined {
  const status = /^[✓✔✅☑]/u.test(text) ? 'yes' : STATUS_WORDS.get(getWordKey(text));
  if (status === 'active' || status === 'former') return status === 'former';
  if (status) return (status === 'yes') === (field === 'hasLeft');
  const isLeavingDate = field === 'hasLeft' && findDateText(text) !== null;
  return isLeavingDate ? true : undefined;
}
