import max from 'lodash/max.js';
import maxBy from 'lodash/maxBy.js';
import times from 'lodash/times.js';
import uniq from 'lodash/uniq.js';
import { getWeekStart, type CalendarDate } from '../time/calendar.ts';
import { detectUntitledColumns, fitsField } from './columnContents.ts';
import { findColumnIndex, isScoreField, isValueField, type Column, type Layout, type ValueField } from './layout.ts';
import { isAmountText } from './parseCells.ts';
import { parseHeader, parseUnit, type Header } from './parseHeader.ts';
import { getCellText, listColumnTexts, type Row, type Sheet } from './sheet.ts';
import { inferDateOrder, parseSheetDate } from './sheetDates.ts';
import { findSubject, isSummaryLabel } from './vocabulary.ts';

const HEADER_SEARCH_ROW_COUNT = 30;
const SAMPLE_ROW_COUNT = 200;

export interface DetectionOptions {
  readonly today: CalendarDate;
  /** What the officer set out to import. It names the columns that the sheet itself does not. */
  readonly subject: ValueField | null;
}

export function detectLayout(sheet: Sheet, options: DetectionOptions): Layout {
  const headerRowIndex = findHeaderRowIndex(sheet.rows);
  const firstRowIndex = (headerRowIndex ?? -1) + 1;
  const sampleRows = sheet.rows
    .slice(firstRowIndex, firstRowIndex + SAMPLE_ROW_COUNT)
    .filter((row) => !isSummaryRow(row));
  const headerRow = sheet.rows[headerRowIndex ?? -1] ?? [];
  const subject = getSubject(sheet, headerRowIndex, options.subject);

  const headers = readHeaders(sheet.rows, headerRowIndex);
  const titledColumns = headers.map((header, columnIndex) => {
    const column = toColumn(header, headers, subject);
    return fitsField(listColumnTexts(sampleRows, columnIndex), column.field) ? column : { ...column, field: null };
  });
  const columns = detectUntitledColumns(ignoreRepeatedColumns(titledColumns), sampleRows, {
    headerRow,
    subject,
  });

  const dateTexts = listDateTexts(sheet, { headerRowIndex, columns });
  const layout = { headerRowIndex, columns, dateOrder: inferDateOrder(dateTexts) };
  return detectDailyVsColumns(layout, { headerRow, dateTexts }, options);
}

/** Returns the index of the sheet that looks most like a table of members. */
export function findBestSheetIndex(sheets: readonly Sheet[], options: DetectionOptions): number {
  const scores = sheets.map((sheet) => {
    const layout = detectLayout(sheet, options);
    const hasData = listColumnTexts(sheet.rows, findColumnIndex(layout, 'name')).length > 1;
    const hasSubject = options.subject !== null && findColumnIndex(layout, options.subject) !== -1;
    const hasValues = layout.columns.some(({ field }) => field === 'rank' || isValueField(field));
    return [hasData, layout.headerRowIndex !== null, hasSubject, hasValues].filter(Boolean).length;
  });
  return Math.max(0, scores.indexOf(max(scores) ?? 0));
}

/** Returns the distinct dates, as written, in the headers of imported columns and in the date column. */
export function listDateTexts(sheet: Sheet, layout: Omit<Layout, 'dateOrder'>): string[] {
  const headerDates = layout.columns.flatMap(({ field, dateText }) => (field && dateText ? [dateText] : []));
  const dataRows = sheet.rows.slice((layout.headerRowIndex ?? -1) + 1);
  return uniq([...headerDates, ...listColumnTexts(dataRows, findColumnIndex(layout, 'date'))]);
}

/** What the sheet says about itself comes first. VS points count as weekly until `detectDailyVsColumns` decides. */
function getSubject(
  sheet: Sheet,
  headerRowIndex: number | null,
  intendedSubject: ValueField | null,
): ValueField | null {
  const heading = sheet.rows
    .slice(0, headerRowIndex ?? 0)
    .flat()
    .join(' ');
  const sheetSubject = findSubject(heading) ?? findSubject(sheet.name);
  // The name of a Storm does not say which of its boards the sheet holds.
  if (isScoreField(sheetSubject) && isScoreField(intendedSubject)) return intendedSubject;
  return sheetSubject ?? (intendedSubject === 'vsDaily' ? 'vsWeekly' : intendedSubject);
}

function isSummaryRow(row: Row): boolean {
  return row.slice(0, 2).some((cell) => isSummaryLabel(getCellText(cell)));
}

function findHeaderRowIndex(rows: readonly Row[]): number | null {
  const filledRows = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, rowIndex) => ({ rowIndex, texts: row.map(getCellText).filter((text) => text !== '') }))
    .filter(({ texts }) => texts.length > 0);
  const candidates = filledRows.flatMap(({ rowIndex, texts }, precedingRowCount) => {
    const headers = texts.map(parseHeader).filter(({ meaning }) => meaning !== null);
    const hasName = headers.some(({ meaning }) => meaning === 'name');
    // One title among amounts, or far down a list, is a player who happens to be called "Commander".
    const isPlausibleAlone = !texts.some(isAmountText) && (texts.length > 1 || (hasName && precedingRowCount <= 1));
    const hasTitle = headers.some(({ dateText }) => dateText === null);
    const isHeader = headers.length > 1 ? hasTitle || !texts.some(isAmountText) : hasTitle && isPlausibleAlone;
    return isHeader ? [{ rowIndex, score: headers.length + (hasName ? 2 : 0) }] : [];
  });
  return maxBy(candidates, ({ score }) => score)?.rowIndex ?? null;
}

/** Reads each title together with the merged group title above it and the unit below it. */
function readHeaders(rows: readonly Row[], headerRowIndex: number | null): Header[] {
  const columnCount = max(rows.map((row) => row.length)) ?? 0;
  if (headerRowIndex === null) return times(columnCount, () => parseHeader(''));
  const [groupRow = [], titleRow = [], nextRow = []] = [-1, 0, 1].map((offset) => rows[headerRowIndex + offset]);
  const unitRow = isUnitRow(nextRow) ? nextRow : [];
  let group = parseHeader('');
  return times(columnCount, (columnIndex) => {
    const groupTitle = getCellText(groupRow[columnIndex]);
    if (groupTitle !== '') group = parseHeader(groupTitle);
    const title = getCellText(titleRow[columnIndex]);
    // A title that is merged over both rows is stored in the upper one.
    const header = parseHeader(title === '' ? groupTitle : title);
    const groupField = group.meaning !== 'amount' && isValueField(group.meaning) ? group.meaning : 'amount';
    return {
      meaning: header.meaning === 'amount' ? groupField : header.meaning,
      unit: header.unit || parseUnit(getCellText(unitRow[columnIndex])) || group.unit,
      dateText: header.dateText ?? group.dateText,
      weekdayIndex: header.weekdayIndex,
    };
  });
}

/** A unit row has nothing under the first title. That tells it from a player called "M". */
function isUnitRow(row: Row): boolean {
  const texts = row.map(getCellText);
  return texts[0] === '' && texts.every((text) => text === '' || parseUnit(text) !== '');
}

function toColumn({ meaning, ...column }: Header, headers: readonly Header[], subject: ValueField | null): Column {
  // Donations are stored by week, so a sheet of daily donations contributes its total.
  if (column.weekdayIndex !== null && subject === 'donations') return { ...column, field: null };
  if (meaning !== 'amount')
    return { ...column, field: meaning, dateText: isValueField(meaning) ? column.dateText : null };

  const meanings = headers.map((header) => header.meaning);
  if (meanings.includes('vsDaily') && subject !== 'donations') return { ...column, field: 'vsWeekly' };
  if (column.dateText !== null) return { ...column, field: subject ?? 'totalPower' };
  if (meanings.includes('battle')) return { ...column, field: 'total' };
  // Beside other amounts, "Total" is their sum and "Score" is the officer's own formula.
  const hasOtherAmounts = headers.some(
    (header) => header.dateText !== null || (header.meaning !== 'amount' && isValueField(header.meaning)),
  );
  return { ...column, field: hasOtherAmounts ? null : (subject ?? 'total') };
}

function ignoreRepeatedColumns(columns: readonly Column[]): Column[] {
  const keys = columns.map(({ field, dateText, weekdayIndex }) => [field, dateText, weekdayIndex].join());
  return columns.map((column, index) =>
    keys.indexOf(keys[index] ?? '') === index ? column : { ...column, field: null },
  );
}

/** VS points are daily when several of their dates are in one week, or when the officer set out to import one day. */
function detectDailyVsColumns(
  layout: Layout,
  { headerRow, dateTexts }: { headerRow: Row; dateTexts: readonly string[] },
  { today, subject }: DetectionOptions,
): Layout {
  if (findColumnIndex(layout, 'vsDaily') !== -1) return layout;
  const dates = uniq(
    dateTexts.flatMap((text) => {
      const result = parseSheetDate(text, layout.dateOrder, today);
      return result.isValid ? [result.date] : [];
    }),
  );
  const hasDailyDates = uniq(dates.map(getWeekStart)).length < dates.length;
  const isSingleDay = subject === 'vsDaily' && dates.length <= 1;
  const hasDateColumn = findColumnIndex(layout, 'date') !== -1;
  const columns = layout.columns.map((column, columnIndex): Column => {
    if (column.field !== 'vsWeekly' || /week|total/i.test(getCellText(headerRow[columnIndex]))) return column;
    const isDated = hasDateColumn || column.dateText !== null;
    return isSingleDay || (hasDailyDates && isDated) ? { ...column, field: 'vsDaily' } : column;
  });
  return { ...layout, columns };
}
