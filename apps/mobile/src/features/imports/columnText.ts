import { isValueField, type Column, type Layout } from '@alliance/core/imports/layout';
import { getCellText, getColumnLetters, listColumnTexts, type Sheet } from '@alliance/core/imports/sheet';
import { parseSheetDate } from '@alliance/core/imports/sheetDates';
import { truncateText } from '@alliance/core/text/characters';
import { addDays, getWeekStart, type CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import { formatDayAndMonth, formatWeekday } from '../../i18n/formatTime.ts';

const SAMPLE_ROW_COUNT = 20;
const SAMPLE_COUNT = 2;
const MAX_SAMPLE_LENGTH = 24;

export function shortenCellText(text: string): string {
  const prefix = truncateText(text, MAX_SAMPLE_LENGTH);
  return prefix === text ? text : `${prefix}…`;
}

export function getColumnTitle(sheet: Sheet, { headerRowIndex }: Layout, columnIndex: number): string {
  const title = getCellText(sheet.rows[headerRowIndex ?? -1]?.[columnIndex]);
  return shortenCellText(title) || t('imports.columns.untitled', { letters: getColumnLetters(columnIndex) });
}

/** `312.4M · 268M` */
export function formatSamples(sheet: Sheet, { headerRowIndex }: Layout, columnIndex: number): string {
  const firstRowIndex = (headerRowIndex ?? -1) + 1;
  const texts = listColumnTexts(sheet.rows.slice(firstRowIndex, firstRowIndex + SAMPLE_ROW_COUNT), columnIndex);
  return texts.slice(0, SAMPLE_COUNT).map(shortenCellText).join(' · ') || t('imports.columns.blank');
}

export function getColumnDate({ dateText }: Column, layout: Layout, today: CalendarDate): CalendarDate | null {
  const result = dateText === null ? null : parseSheetDate(dateText, layout.dateOrder, today);
  return result?.isValid ? result.date : null;
}

/** `4 Jan · millions` or `Tue`: how a column of amounts is read, apart from its field. */
export function describeQualifiers(column: Column, layout: Layout, today: CalendarDate): string {
  if (!isValueField(column.field)) return '';
  const date = getColumnDate(column, layout, today);
  const { field, weekdayIndex, unit } = column;
  const weekday =
    field === 'vsDaily' && weekdayIndex !== null && formatWeekday(addDays(getWeekStart(today), weekdayIndex));
  return [weekday, date && formatDayAndMonth(date), unit && t(`imports.columns.inUnits.${unit}`)]
    .filter(Boolean)
    .join(' · ');
}
