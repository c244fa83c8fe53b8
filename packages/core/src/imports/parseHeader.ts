import type { Unit } from './layout.ts';
import { findDateText } from './sheetDates.ts';
import { getWordKey, HEADER_WORDS, UNIT_WORDS, WEEKDAY_WORDS, type HeaderMeaning } from './vocabulary.ts';

export interface Header {
  readonly meaning: HeaderMeaning | null;
  readonly unit: Unit;
  readonly dateText: string | null;
  readonly weekdayIndex: number | null;
}

const UNKNOWN_HEADER: Header = { meaning: null, unit: '', dateText: null, weekdayIndex: null };
const MAX_HEADER_LENGTH = 60;

/** Splits a column title such as `Power (M) 2027-01-04` or `VS Monday` into its parts. */
export function parseHeader(title: string): Header {
  if (title.length > MAX_HEADER_LENGTH) return UNKNOWN_HEADER;
  const dateText = findDateText(title);
  const titleWords = (dateText ? title.replace(dateText, ' ') : title).split(/[\s()[\],/_]+/).filter(getWordKey);
  const { unit, words } = removeUnit(titleWords);
  const key = getWordKey(words.join(''));
  const meaning = HEADER_WORDS.get(key) ?? findRepeatedMeaning(title);

  const weekdayIndex = WEEKDAY_WORDS.get(key.replace(/^vs|(?:vs|points|score)$/g, '')) ?? null;
  if (weekdayIndex !== null) return { meaning: 'vsDaily', unit, dateText, weekdayIndex };
  // "4 Jan" and "Week of 4 Jan" both head a column of amounts.
  if (dateText && (key === '' || meaning === 'date')) return { meaning: 'amount', unit, dateText, weekdayIndex };
  return meaning ? { meaning, unit, dateText, weekdayIndex } : UNKNOWN_HEADER;
}

/** Returns the unit that `text` names on its own, as in a row of units under the titles. */
export function parseUnit(text: string): Unit {
  return UNIT_WORDS.get(getWordKey(text.replace(/\bin\b/i, ''))) ?? '';
}

/** Reads `Total Hero Power (THP)`. Any other remark, as in `Power (last week)`, may change the meaning. */
function findRepeatedMeaning(title: string): HeaderMeaning | null {
  const [meaning, remarkMeaning] = title.split('(', 2).map((part) => HEADER_WORDS.get(getWordKey(part)));
  return meaning && meaning === remarkMeaning ? meaning : null;
}

function removeUnit(words: readonly string[]): { unit: Unit; words: readonly string[] } {
  const unit = parseUnit(words.at(-1) ?? '');
  if (unit === '') return { unit, words };
  return { unit, words: words.slice(0, words.at(-2)?.toLowerCase() === 'in' ? -2 : -1) };
}
