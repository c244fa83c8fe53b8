import type { Row, SpreadsheetUpload } from '@alliance/core/imports/sheet';
import { readSpreadsheet } from '@alliance/server/spreadsheets/readSpreadsheet';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { createUpload, createWorkbook, createWorkbookFromXml } from './workbooks.ts';

async function readRows(upload: SpreadsheetUpload): Promise<readonly Row[] | undefined> {
  return (await readSpreadsheet(upload))[0]?.rows;
}

describe('text', () => {
  test.each([
    [
      'tabs and amounts with commas',
      'Wren\t214,800,000\nIvo\t98,000,000',
      [
        ['Wren', '214,800,000'],
        ['Ivo', '98,000,000'],
      ],
    ],
    [
      'semicolons and decimal commas',
      'Wren;214,8M;1,2G\nIvo;98,5M;',
      [
        ['Wren', '214,8M', '1,2G'],
        ['Ivo', '98,5M', ''],
      ],
    ],
    ['quotes after a space', 'Wren, "214,800,000"', [['Wren', '214,800,000']]],
    ['a semicolon inside quotes', '"W;ren",5', [['W;ren', '5']]],
    ['a quote inside a name', 'Wren "Ace" B,5', [['Wren "Ace" B', '5']]],
    ['mixed line ends', 'Wren\r\nIvo\rSable\n', [['Wren'], ['Ivo'], ['Sable']]],
    ['an empty first cell', '\tWren\t5', [['', 'Wren', '5']]],
    ['an empty row', 'Wren\n\nIvo', [['Wren'], [''], ['Ivo']]],
    [
      'a list from chat',
      'Wren 214.8M\nIvo 7: 98,000,000',
      [
        ['Wren', '214.8M'],
        ['Ivo 7', '98,000,000'],
      ],
    ],
    ['a list from chat with ranks', 'Wren R4 214.8M', [['Wren', '214.8M', 'R4']]],
    ['a line of names', 'Wren, Ivo\n', [['Wren'], ['Ivo']]],
    ['a numbered list', '1. Wren\n2. Ivo 7', [['Wren'], ['Ivo 7']]],
    ['names that end in digits', 'Ivo 7\nWren 2024', [['Ivo 7'], ['Wren 2024']]],
  ])('reads %s', async (_description, text, expectedRows) => {
    expect(await readRows({ text })).toEqual(expectedRows);
  });

  test.each([
    ['utf8', '🦊Søren'],
    ['utf16', '새벽여우'],
    ['cp1252', 'Søren Müller'],
    ['cp1251', 'Светлана'],
    ['cp949', '새벽여우'],
    ['shiftjis', 'あかつきの狐'],
  ])('reads a file in %s', async (encoding, name) => {
    const bytes = iconv.encode(`Name;Power\r\n${name};5\r\n`, encoding);

    expect(await readRows(createUpload(bytes))).toEqual([
      ['Name', 'Power'],
      [name, '5'],
    ]);
  });

  test('names the row of a quote that is never closed', async () => {
    await expect(readRows({ text: 'Name,Power\nWren,5\n"Ivo,6\nSable,7' })).rejects.toMatchObject({
      code: 'sheetQuoteUnclosed',
      values: { row: 3 },
    });
  });
});

describe('XLSX', () => {
  test('reads every sheet that is not empty, with numbers, dates and booleans', async () => {
    const workbook = await createWorkbook({
      Notes: [['Update on Sundays']],
      Empty: [[]],
      Roster: [['Wren', 23_360_000_000, new Date('2027-01-04'), true]],
    });

    expect(await readSpreadsheet(createUpload(workbook))).toEqual([
      { name: 'Notes', rows: [['Update on Sundays']] },
      { name: 'Roster', rows: [['Wren', 23_360_000_000, '2027-01-04', 'true']] },
    ]);
  });

  test('reads the saved result of a formula', async () => {
    const workbook = await createWorkbookFromXml('<row r="1"><c r="A1"><f>2*21</f><v>42</v></c></row>');

    expect(await readRows(createUpload(workbook))).toEqual([[42]]);
  });

  test('keeps a formula without a saved result as text, not as a blank', async () => {
    const workbook = await createWorkbookFromXml('<row r="1"><c r="A1"><f>2*21</f><v></v></c></row>');

    expect(await readRows(createUpload(workbook))).toEqual([['=2*21']]);
  });

  test('keeps a formula error as text, not as a blank', async () => {
    const workbook = await createWorkbookFromXml('<row r="1"><c r="A1" t="e"><f>1/0</f><v>#DIV/0!</v></c></row>');

    expect(await readRows(createUpload(workbook))).toEqual([['#DIV/0!']]);
  });
});

describe('refusals', () => {
  test.each<[string, () => SpreadsheetUpload | Promise<SpreadsheetUpload>]>([
    ['sheetEmpty', () => ({ text: '\n,,\n' })],
    ['sheetTooLarge', () => createUpload(Buffer.alloc(2 * 1024 * 1024 + 1, 'a'))],
    ['sheetTooManyRows', () => ({ text: 'Wren\n'.repeat(20_001) })],
    ['sheetTooManyColumns', () => ({ text: '5,'.repeat(400) })],
    ['sheetUnpackedTooLarge', async () => createUpload(await createWorkbookFromXml(' '.repeat(21 * 1024 * 1024)))],
  ])('refuses with %s', async (code, createInput) => {
    await expect(readSpreadsheet(await createInput())).rejects.toMatchObject({ code });
  });

  test('accepts exactly the maximum row count', async () => {
    expect(await readRows({ text: 'Wren\n'.repeat(20_000) })).toHaveLength(20_000);
  });

  test('refuses a truncated workbook', async () => {
    const workbook = await createWorkbook({ Roster: [['Wren']] });

    await expect(readRows(createUpload(workbook.subarray(0, 500)))).rejects.toMatchObject({ code: 'sheetUnreadable' });
  });

  test('refuses an Excel 97 file', async () => {
    const bytes = Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex');

    await expect(readRows(createUpload(bytes))).rejects.toMatchObject({ code: 'sheetUnreadable' });
  });
});
