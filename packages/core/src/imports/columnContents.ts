import uniq from 'lodash/uniq.js';
import { RANKS } from '../members/ranks.ts';
import { findColumnIndex, type Column, type ImportField, type ValueField } from './layout.ts';
import { isAmountText, parseFormerFlag, parseRank } from './parseCells.ts';
import { getCellText, listColumnTexts, type Row } from './sheet.ts';
import { findDateText } from './sheetDates.ts';

function isMajority(texts: readonly string[], predicate: (text: string) => boolean): boolean {
  return texts.filter(predicate).length * 2 > texts.length;
}

function isPrefixedRank(text: string): boolean {
  return /^r/i.test(text) && parseRank(text) !== undefined;
}

function isDateText(text: string): boolean {
  return findDateText(text) === text;
}

/** Small integers are positions, ranks or HQ levels. */
function isAmountColumn(texts: readonly string[]): boolean {
  return isMajority(texts, (text) => isAmountText(text) && !/^[1-9]\d?$/.test(text));
}

/** Returns whether `texts` are the positions of a leaderboard, which the game also calls "Rank". */
function isPositionColumn(texts: readonly string[]): boolean {
  if (texts.some(isPrefixedRank)) return false;
  const numbers = texts.map((text) => Number.parseInt(text.replace(/^#/, ''), 10)).filter(Number.isInteger);
  const [firstNumber = 0] = numbers;
  const isSequence = firstNumber <= 2 && numbers.every((number, index) => number === firstNumber + index);
  // A single number above 5 is a mistyped rank, unless it is the last of six positions.
  const highCount = numbers.filter((number) => number > RANKS.length).length;
  return (
    (isSequence && numbers.length > 1) ||
    highCount > 1 ||
    (highCount === 1 && uniq(numbers).length === numbers.length && numbers.length > RANKS.length)
  );
}

/** Returns whether a column's `texts` bear out its title. A "Status" column may well hold "online" and "offline". */
export function fitsField(texts: readonly string[], field: ImportField | null): boolean {
  if (texts.length === 0) return true;
  switch (field) {
    case 'rank':
      return !isPositionColumn(texts) && texts.some((text) => parseRank(text) !== undefined);
    case 'status':
    case 'hasLeft':
      return isMajority(texts, (text) => parseFormerFlag(text, field) !== undefined);
    case 'date':
      return isMajority(texts, isDateText);
    default:
      return true;
  }
}

/** Returns `columns` with the fields that their cells reveal where the titles do not. */
export function detectUntitledColumns(
  columns: readonly Column[],
  rows: readonly Row[],
  { headerRow, subject }: { headerRow: Row; subject: ValueField | null },
): Column[] {
  const detectedColumns = [...columns];
  const textsByColumn = columns.map((_column, columnIndex) => listColumnTexts(rows, columnIndex));

  function assignField(field: ImportField, isMatch: (texts: string[], columnIndex: number) => boolean): void {
    if (findColumnIndex({ columns: detectedColumns }, field) !== -1) return;
    const matchIndex = textsByColumn.findIndex(
      (texts, columnIndex) => detectedColumns[columnIndex]?.field === null && isMatch(texts, columnIndex),
    );
    const column = detectedColumns[matchIndex];
    if (column) detectedColumns[matchIndex] = { ...column, field };
  }

  assignField('rank', (texts) => isMajority(texts, isPrefixedRank));
  // A list without titles may hold nothing but names that are all digits.
  const isSingleColumn = textsByColumn.filter((texts) => texts.length > 0).length === 1;
  assignField('name', (texts, columnIndex) => {
    if (/^(?:notes?|comments?|remarks?)$/i.test(getCellText(headerRow[columnIndex]))) return false;
    if (isSingleColumn && headerRow.length === 0) return texts.length > 0;
    const isMostlyDistinct = uniq(texts).length * 2 > texts.length || headerRow.length === 0;
    return isMostlyDistinct && isMajority(texts, (text) => !isAmountText(text) && !isDateText(text));
  });
  if (headerRow.length > 0) return detectedColumns;

  assignField('date', (texts) => isMajority(texts, isDateText));
  assignField(subject ?? 'totalPower', isAmountColumn);
  if ((subject ?? 'totalPower') === 'totalPower') assignField('heroPower', isAmountColumn);
  return detectedColumns;
}
