import { BYTES_PER_MEGABYTE, MAX_UNPACKED_MEGABYTES, type Cell, type Sheet } from '@alliance/core/imports/sheet';
import { Refusal } from '@alliance/core/records/refusal';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import mapValues from 'lodash/mapValues.js';
import readXlsxFile from 'read-excel-file/node';

const ERROR_CELL_PATTERN = /(<(?:\w+:)?c [^<>]{0,100}?\bt=)"e"/g;
const UNCALCULATED_CELL_PATTERN = /<c (r="\w+")(?: s="\d+")?(?: t="n")?><f>([^<]*)<\/f>(?:<v><\/v>|<v ?\/>)?<\/c>/g;

/** Reads every worksheet. A formula gives the result that was saved with it. */
export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const worksheets = await readXlsxFile(Buffer.from(repackWorkbook(bytes)));
    return worksheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(toCell)) }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('sheetUnreadable');
  }
}

/**
 * read-excel-file has no limit on the unpacked size, so it gets an archive that was unpacked here first.
 * fflate unpacks no more of an entry than its declared size.
 */
function repackWorkbook(bytes: Uint8Array): Uint8Array {
  let unpackedByteCount = 0;
  const entries = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(?:xml|rels)$/.test(name)) return false;
      unpackedByteCount += originalSize;
      if (unpackedByteCount <= MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) return true;
      throw new Refusal('sheetUnpackedTooLarge', { limit: MAX_UNPACKED_MEGABYTES });
    },
  });
  return zipSync(mapValues(entries, keepFailedFormulas), { level: 0 });
}

/**
 * read-excel-file returns a blank, which means "no record", for an error such as `#REF!` and for a formula that was
 * saved without its result. As text, each is reported with its cell.
 */
function keepFailedFormulas(bytes: Uint8Array): Uint8Array {
  const xml = strFromU8(bytes)
    .replace(ERROR_CELL_PATTERN, '$1"str"')
    .replace(UNCALCULATED_CELL_PATTERN, '<c $1 t="str"><v>=$2</v></c>');
  return strToU8(xml);
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value === 'boolean') return String(value);
  return typeof value === 'string' || typeof value === 'number' ? value : '';
}
