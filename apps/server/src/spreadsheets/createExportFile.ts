import { allianceProfiles } from '@alliance/core/alliance/tables';
import { createExportRows, type ExportFile, type ExportRequest } from '@alliance/core/exports/exportTables';
import type { RecordView } from '@alliance/core/records/recordStore';
import type { Timestamp } from '@alliance/core/time/timestamp';
import { stringify } from 'csv-stringify/sync';

export function createExportFile(view: RecordView, request: ExportRequest, currentTime: Timestamp): ExportFile {
  const rows = createExportRows(view, request.table, currentTime);
  const text = stringify(rows, {
    // Excel reads a file without a byte order mark in the computer's legacy code page.
    bom: true,
    record_delimiter: 'windows',
    delimiter: request.delimiter === 'comma' ? ',' : ';',
    // A program that splits at another delimiter must not find a formula in the middle of a name.
    quoted_match: /[,;|]/,
  });
  const fileName = `${view.get(allianceProfiles, {})?.tag}-${request.table}-${currentTime.slice(0, 10)}.csv`;
  return { fileName, text, rowCount: rows.length - 1 };
}
