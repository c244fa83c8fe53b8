import type { SpreadsheetUpload } from '@alliance/core/imports/sheet';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile, { type SheetData } from 'write-excel-file/node';

export function createUpload(bytes: Uint8Array): SpreadsheetUpload {
  return { fileName: 'roster', contentBase64: Buffer.from(bytes).toString('base64') };
}

export function createWorkbook(rowsBySheetName: Record<string, SheetData>): Promise<Buffer> {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' }));
  return writeXlsxFile(sheets).toBuffer();
}

/** Returns a workbook whose only worksheet holds `rowsXml`, for cells that the writer cannot produce. */
export async function createWorkbookFromXml(rowsXml: string): Promise<Uint8Array> {
  const entries = unzipSync(await createWorkbook({ Roster: [['Name']] }));
  const worksheetPath = 'xl/worksheets/sheet1.xml';
  const xml = strFromU8(entries[worksheetPath] ?? new Uint8Array());
  const worksheet = strToU8(xml.replace(/(?<=<sheetData>).*(?=<\/sheetData>)/s, rowsXml));
  return zipSync({ ...entries, [worksheetPath]: worksheet });
}
