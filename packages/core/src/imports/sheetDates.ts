import * as v from 'valibot';
import { addWeeks, DateSchema, type CalendarDate } from '../time/calendar.ts';
import type { DateOrder } from './layout.ts';

export type DateResult =
  { isValid: true; date: CalendarDate } | { isValid: false; error: 'dateUnreadable' | 'dateAmbiguous' };

interface DateParts {
  readonly year?: string | undefined;
  readonly month: number;
  readonly day: number;
}

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH = String.raw`(?:${MONTH_NAMES.join('|')})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\b\.?`;
const YEAR = String.raw`\d{4}|\d{2}`;
const YEAR_FIRST = String.raw`(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)`;
const DOTTED = String.raw`(\d\d?)\.(\d\d?)\.(${YEAR})?`;
const SLASHED = String.raw`(\d\d?)[/-](\d\d?)(?:[/-](${YEAR}))?`;
const DAY_AND_MONTH_NAME = String.raw`(\d\d?)(?:st|nd|rd|th|\.)?[ -](${MONTH})(?:,?[ -](${YEAR}))?`;
const MONTH_NAME_AND_DAY = String.raw`(${MONTH})[ -](\d\d?)(?:st|nd|rd|th)?(?:,?[ -](\d{4}))?`;
const TIME = String.raw`(?:[T ]\d\d?:\d\d.*)?`;

const DATE_PATTERN = new RegExp(
  String.raw`(?<![\d.,/])(?:${[YEAR_FIRST, DOTTED, SLASHED, DAY_AND_MONTH_NAME, MONTH_NAME_AND_DAY].join('|')})${TIME}(?!\d)`,
  'i',
);

function createWholeTextPattern(format: string): RegExp {
  return new RegExp(`^${format}${TIME}$`, 'i');
}

const YEAR_FIRST_PATTERN = createWholeTextPattern(YEAR_FIRST);
const DOTTED_PATTERN = createWholeTextPattern(DOTTED);
const SLASHED_PATTERN = createWholeTextPattern(SLASHED);
const DAY_AND_MONTH_NAME_PATTERN = createWholeTextPattern(DAY_AND_MONTH_NAME);
const MONTH_NAME_AND_DAY_PATTERN = createWholeTextPattern(MONTH_NAME_AND_DAY);

/** Sheets have columns prepared for the coming weeks, so a date without a year may lie this far ahead. */
const LOOKAHEAD_WEEK_COUNT = 8;

/** Returns the part of `text` that is written like a date, or null. */
export function findDateText(text: string): string | null {
  return DATE_PATTERN.exec(text)?.[0] ?? null;
}

/** Returns the order that `dateTexts` reveal with a day above 12, or null when they reveal none or both. */
export function inferDateOrder(dateTexts: readonly string[]): DateOrder | null {
  const matches = dateTexts.map((text) => SLASHED_PATTERN.exec(text));
  const isDayFirst = matches.some((match) => Number(match?.[1]) > 12);
  const isMonthFirst = matches.some((match) => Number(match?.[2]) > 12);
  if (isDayFirst === isMonthFirst) return null;
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Returns whether the date in `text` depends on the order of day and month. */
export function needsDateOrder(text: string): boolean {
  const match = SLASHED_PATTERN.exec(text);
  return match !== null && Number(match[1]) !== Number(match[2]);
}

export function parseSheetDate(text: string, dateOrder: DateOrder | null, today: CalendarDate): DateResult {
  if (dateOrder === null && needsDateOrder(text)) return { isValid: false, error: 'dateAmbiguous' };
  const parts = splitDate(text, dateOrder);
  const date = parts && toCalendarDate(parts, today);
  return v.is(DateSchema, date) ? { isValid: true, date } : { isValid: false, error: 'dateUnreadable' };
}

function splitDate(text: string, dateOrder: DateOrder | null): DateParts | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) return { year: yearFirst[1], month: Number(yearFirst[2]), day: Number(yearFirst[3]) };

  const slashed = SLASHED_PATTERN.exec(text);
  if (slashed && dateOrder === 'monthFirst') {
    return { month: Number(slashed[1]), day: Number(slashed[2]), year: slashed[3] };
  }
  const dayFirst = slashed ?? DOTTED_PATTERN.exec(text);
  if (dayFirst) return { day: Number(dayFirst[1]), month: Number(dayFirst[2]), year: dayFirst[3] };

  const dayAndName = DAY_AND_MONTH_NAME_PATTERN.exec(text);
  if (dayAndName) return { day: Number(dayAndName[1]), month: getMonthNumber(dayAndName[2]), year: dayAndName[3] };

  const nameAndDay = MONTH_NAME_AND_DAY_PATTERN.exec(text);
  return nameAndDay && { month: getMonthNumber(nameAndDay[1]), day: Number(nameAndDay[2]), year: nameAndDay[3] };
}

function getMonthNumber(monthName = ''): number {
  return MONTH_NAMES.indexOf(monthName.slice(0, 3).toLowerCase()) + 1;
}

function toCalendarDate({ year, month, day }: DateParts, today: CalendarDate): string {
  const monthAndDay = `${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  if (year) return `${year.padStart(4, '20')}-${monthAndDay}`;
  const latestDate = addWeeks(today, LOOKAHEAD_WEEK_COUNT);
  const latestYear = Number(latestDate.slice(0, 4));
  return `${monthAndDay <= latestDate.slice(5) ? latestYear : latestYear - 1}-${monthAndDay}`;
}
