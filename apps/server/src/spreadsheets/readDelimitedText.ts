import { isAmountText, parseRank } from '@alliance/core/imports/parseCells';
import { parseHeader } from '@alliance/core/imports/parseHeader';
import { MAX_ROW_COUNT, type Row } from '@alliance/core/imports/sheet';
import { Refusal } from '@alliance/core/records/refusal';
import { CsvError, parse } from 'csv-parse/sync';

/** The comma is last, because amounts such as `48,300,000` and `214,8M` put one on every line. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LINE_COUNT = 50;
/** `Orla 214.8M` or `Orla: 214,800,000`. The number in a name such as `Nim 42` is too short to match. */
const NAME_AND_AMOUNT_PATTERN =
  /^(.{1,40}?)(?: ?[:=] ?| [-–] | +)(\d+(?:[.,]\d+)? ?[KMGB]|\d{1,3}(?:[.,]\d{3})+|\d{6,})$/i;
/** `1. `, `2) `, `- ` or `• ` at the start of a line. */
const LIST_MARKER_PATTERN = /^ *(?:\d{1,3}[.)]|[-*•]) +/gm;

/** Splits CSV, TSV or a list from chat into rows. Reading stops one row after `MAX_ROW_COUNT`. */
export function readDelimitedText(text: string): Row[] {
  const sampleLines = text
    .replace(/"[^"]*"/g, '""')
    .split(/[\r\n]+/, SAMPLE_LINE_COUNT)
    .filter((line) => line.trim() !== '');
  const isCommon = (isMatch: (line: string) => boolean): boolean =>
    sampleLines.filter(isMatch).length * 2 >= sampleLines.length;

  const delimiter = DELIMITERS.find((candidate) => isCommon((line) => line.includes(candidate))) ?? ',';
  const isChatList = delimiter === ',' && isCommon((line) => isChatLine(line.trim()));
  const isBulleted = isCommon((line) => line.search(LIST_MARKER_PATTERN) === 0);
  const bareText = isBulleted ? text.replace(LIST_MARKER_PATTERN, '') : text;
  if (!isChatList) return splitLineOfNames(parseRows(bareText, delimiter));
  return bareText.split(/\r\n|\r|\n/, MAX_ROW_COUNT + 1).map(splitChatLine);
}

function isChatLine(line: string): boolean {
  return NAME_AND_AMOUNT_PATTERN.exec(line)?.[1]?.includes(',') === false;
}

function splitChatLine(line: string): Row {
  const [, label, amount] = NAME_AND_AMOUNT_PATTERN.exec(line.trim()) ?? [];
  if (label === undefined || amount === undefined) return [line];
  const [, name, rank] = /^(.+) \(?(R[1-5])\)?$/i.exec(label) ?? [];
  return name && rank ? [name, amount, rank] : [label, amount];
}

/** Turns a single line such as `Orla, Ulf, Pim` into one row per name. */
function splitLineOfNames(rows: Row[]): Row[] {
  const filledRows = rows.filter((row) => row.some((cell) => cell !== ''));
  const texts = filledRows.length === 1 ? filledRows.flat().map(String) : [];
  const isName = (text: string): boolean => !isAmountText(text) && !parseRank(text) && !parseHeader(text).meaning;
  return texts.length > 1 && texts.every(isName) ? texts.map((text) => [text]) : rows;
}

function parseRows(text: string, delimiter: string): Row[] {
  try {
    return parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      bom: true,
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      to: MAX_ROW_COUNT + 1,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Refusal('sheetQuoteUnclosed', { row: Number(error.records) + 1 });
  }
}
