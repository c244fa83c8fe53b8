import {
  BYTES_PER_MEGABYTE,
  MAX_COLUMN_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  type Sheet,
  type SpreadsheetUpload,
} from '@alliance/core/imports/sheet';
import { Refusal } from '@alliance/core/records/refusal';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import dropRightWhile from 'lodash/dropRightWhile.js';
import { readDelimitedText } from './readDelimitedText.ts';
import { readXlsx } from './readXlsx.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

/** Unicode, and the Windows code pages in which Excel saves CSV. */
const SPREADSHEET_ENCODINGS = [
  'utf-8',
  'utf-8-sig',
  'utf-16',
  'utf-16-le',
  'utf-16-be',
  'cp874',
  'cp932',
  'cp949',
  'gb18030',
  'big5hkscs',
  'cp1250',
  'cp1251',
  'cp1252',
  'cp1253',
  'cp1254',
  'cp1255',
  'cp1256',
  'cp1257',
  'cp1258',
];

/** Returns the sheets of `upload` that are not empty. The content decides the format, not the file's name. */
export async function readSpreadsheet(upload: SpreadsheetUpload): Promise<Sheet[]> {
  const sheets = (await readSheets(upload)).map(removeTrailingRows).filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw new Refusal('sheetEmpty');
  for (const { rows } of sheets) {
    if (rows.length > MAX_ROW_COUNT) throw new Refusal('sheetTooManyRows', { limit: MAX_ROW_COUNT });
    if (rows.some((row) => row.length > MAX_COLUMN_COUNT)) {
      throw new Refusal('sheetTooManyColumns', { limit: MAX_COLUMN_COUNT });
    }
  }
  return sheets;
}

async function readSheets(upload: SpreadsheetUpload): Promise<Sheet[]> {
  const bytes = 'text' in upload ? Buffer.from(upload.text) : Buffer.from(upload.contentBase64, 'base64');
  if (bytes.length > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new Refusal('sheetTooLarge', { limit: MAX_FILE_MEGABYTES });
  }
  if ('text' in upload) return [{ name: '', rows: readDelimitedText(upload.text) }];
  if (bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) return readXlsx(bytes);

  const { encoding } = detect(bytes, { detectEncodings: SPREADSHEET_ENCODINGS });
  if (encoding === null) throw new Refusal('sheetUnreadable');
  // jschardet's name for UTF-8 with a byte order mark is UTF-8-SIG, which iconv-lite calls UTF-8.
  const text = iconv.decode(bytes, encoding.replace(/-SIG$/, ''));
  return [{ name: upload.fileName, rows: readDelimitedText(text) }];
}

function removeTrailingRows(sheet: Sheet): Sheet {
  // A text file that was cut off at the row limit keeps its extra row, so that it is refused and not shortened.
  if (sheet.rows.length > MAX_ROW_COUNT) return sheet;
  return { ...sheet, rows: dropRightWhile(sheet.rows, (row) => row.every((cell) => cell === '')) };
}
