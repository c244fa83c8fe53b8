import { allianceProfiles } from '@alliance/core/alliance/tables';
import {
  createExportRows,
  type ExportCell,
  type ExportFile,
  type ExportRequest,
} from '@alliance/core/exports/exportTables';
import { MAX_IMPORT_VALUE_COUNT } from '@alliance/core/imports/importInput';
import { BYTES_PER_MEGABYTE, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '@alliance/core/imports/sheet';
import type { RecordView } from '@alliance/core/records/recordStore';
import type { Timestamp } from '@alliance/core/time/timestamp';
import { stringify } from 'csv-stringify/sync';
import chunk from 'lodash/chunk.js';

/** Returns the table in as many files as it takes for each to be within the import's limits. */
export function createExportFiles(view: RecordView, request: ExportRequest, currentTime: Timestamp): ExportFile[] {
  const [titles = [], ...rows] = createExportRows(view, request.table, currentTime);
  const baseName = `${view.get(allianceProfiles, {})?.tag}-${request.table}-${currentTime.slice(0, 10)}`;
  for (let partCount = Math.max(1, Math.ceil(rows.length / MAX_ROW_COUNT)); ; partCount += 1) {
    const parts = chunk(rows, Math.ceil(rows.length / partCount)).map((partRows) => ({
      partRows,
      text: formatCsv([titles, ...partRows], request.delimiter),
    }));
    if (!parts.every(({ partRows, text }) => isImportable(partRows, text))) continue;
    return parts.map(({ partRows, text }, index) => ({
      fileName: parts.length === 1 ? `${baseName}.csv` : `${baseName}-part-${index + 1}.csv`,
      text,
      rowCount: partRows.length,
    }));
  }
}

/** `rows` excludes the header row, which counts toward `MAX_ROW_COUNT`. */
function isImportable(rows: readonly ExportCell[][], text: string): boolean {
  const valueCount = rows.flat().filter((cell) => typeof cell === 'number').length;
  return (
    rows.length < MAX_ROW_COUNT &&
    valueCount <= MAX_IMPORT_VALUE_COUNT &&
    Buffer.byteLength(text) <= MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE
  );
}

function formatCsv(rows: ExportCell[][], delimiter: ExportRequest['delimiter']): string {
  return stringify(rows, {
    // Excel reads a file without a byte order mark in the computer's legacy code page.
    bom: true,
    record_delimiter: 'windows',
    delimiter: delimiter === 'comma' ? ',' : ';',
    // A program that splits at another delimiter must not find a formula in the middle of a name.
    quoted_match: /[,;|]/,
  });
}
