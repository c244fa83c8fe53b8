import * as v from 'valibot';
import { normalizeLine } from '../text/textSchema.ts';

export const MAX_FILE_MEGABYTES = 2;
export const MAX_UNPACKED_MEGABYTES = 20;
export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 400;

/** A number is a numeric XLSX cell, which has no separators to misread. A date is `YYYY-MM-DD` text. */
export type Cell = string | number;
export type Row = readonly Cell[];

export const WorkbookSchema = v.object({
  sheets: v.array(v.object({ name: v.string(), rows: v.array(v.array(v.union([v.string(), v.number()]))) })),
});

/** Empty rows and columns keep their index, so that a cell's reference matches the user's spreadsheet. */
export interface Sheet {
  /** The name of the worksheet, or of a text file. */
  readonly name: string;
  readonly rows: readonly Row[];
}

/** The body of `POST /alliances/{id}/spreadsheets`: pasted text, or a file. */
export const SpreadsheetUploadSchema = v.union([
  v.object({ text: v.string() }),
  v.object({ fileName: v.pipe(v.string(), v.maxLength(255)), contentBase64: v.string() }),
]);
export type SpreadsheetUpload = v.InferOutput<typeof SpreadsheetUploadSchema>;

export interface CellAddress {
  readonly rowIndex: number;
  readonly columnIndex: number;
}

/** Spreadsheets show a dash for "nothing here", and Markdown rules its header with dashes. */
const PLACEHOLDER_PATTERN = /^:?[-–—]+:?$/;

export function getCellText(cell: Cell | undefined): string {
  if (cell === undefined || cell === '') return '';
  const text = normalizeLine(String(cell));
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

/** Returns the text of the cells in column `columnIndex` that are not blank. */
export function listColumnTexts(rows: readonly Row[], columnIndex: number): string[] {
  return rows.map((row) => getCellText(row[columnIndex])).filter((text) => text !== '');
}

/** Returns `A` for 0 and `AA` for 26. */
export function getColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}

/** Returns the reference that a spreadsheet shows, such as `C7`. */
export function getCellReference({ rowIndex, columnIndex }: CellAddress): string {
  return `${getColumnLetters(columnIndex)}${rowIndex + 1}`;
}

/** Returns `sheet` with `text` in the cells at `addresses`. */
export function replaceCells(sheet: Sheet, addresses: readonly CellAddress[], text: string): Sheet {
  const rows = [...sheet.rows];
  for (const { rowIndex, columnIndex } of addresses) {
    const row = rows[rowIndex] ?? [];
    rows[rowIndex] = Array.from({ length: Math.max(row.length, columnIndex + 1) }, (_cell, index) =>
      index === columnIndex ? text : (row[index] ?? ''),
    );
  }
  return { ...sheet, rows };
}
