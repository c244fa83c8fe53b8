import { describe, expect, test } from 'vitest';
import { previewRows } from '../testing/importSheet.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { getCellReference, replaceCells, type Cell, type Row } from './sheet.ts';

function listProblems(rows: readonly Row[]): string[] {
  return previewRows(new TestAlliance(), rows).problems.map(
    (problem) => `${getCellReference(problem)} ${problem.code}`,
  );
}

function listNames(rows: readonly Row[]): string[] {
  return previewRows(new TestAlliance(), rows).entries.map(({ name }) => name);
}

function createColumn(title: string, cells: readonly Cell[]): Row[] {
  return [['Name', title], ...cells.map((cell, index) => [`Wren${index}`, cell])];
}

function readAmounts(title: string, cells: readonly Cell[]): (number | undefined)[] {
  return previewRows(new TestAlliance(), createColumn(title, cells)).entries.map(({ changes }) => changes[0]?.value);
}

describe('a sheet with 48,300,000 in one cell and n/a in another', () => {
  const cells = ['48,300,000', 'n/a'];

  test('gives 48300000 and no other amount', () => {
    expect(readAmounts('Power', cells)).toEqual([48_300_000]);
  });

  test('gives an error that names the cell', () => {
    expect(listProblems(createColumn('Power', cells))).toEqual(['B3 amountUnreadable']);
  });

  test('has no error once the cell is corrected', () => {
    const sheet = replaceCells({ name: '', rows: createColumn('Power', cells) }, [{ rowIndex: 2, columnIndex: 1 }], '');

    expect(listProblems(sheet.rows)).toEqual([]);
  });
});

describe('amounts', () => {
  test.each([
    ['Power', ['', '0', '-'], [undefined, 0, undefined]],
    ['Power', ['23,360,000,000', 23_360_000_000], [23_360_000_000, 23_360_000_000]],
    ['Power', ['3.124E+08', '1,5E+09'], [312_400_000, 1_500_000_000]],
    ['Power', [214_800_000.000_000_03], [214_800_000]],
    ['Power (M)', ['312,4', '268', '1,2G'], [312_400_000, 268_000_000, 1_200_000_000]],
    ['Power (M)', [312.456], [312_456_000]],
    ['Power (M)', ['312.456', '48.3', '1,200'], [312_456_000, 48_300_000, 1_200_000_000]],
    ['Power', ['1.234G', '48.3M'], [1_234_000_000, 48_300_000]],
  ])('under "%s", %j gives %j', (title, cells, expectedAmounts) => {
    expect(readAmounts(title, cells)).toEqual(expectedAmounts);
  });

  test.each([
    ['Power', ['312.4M', '268'], 'B3 amountAmbiguous'],
    ['Power (M)', ['1.234'], 'B2 amountAmbiguous'],
    ['Power', [312.4], 'B2 amountNotWhole'],
    ['Power', [-5], 'B2 amountUnreadable'],
    ['Power', ['#REF!'], 'B2 amountUnreadable'],
    ['Power (M)', [312_400_000], 'B2 amountTooLarge'],
  ])('under "%s", %j gives the error %s', (title, cells, expectedProblem) => {
    expect(listProblems(createColumn(title, cells))).toEqual([expectedProblem]);
  });

  test('does not read 268 as written beside 312.4', () => {
    expect(listProblems(createColumn('Power', [312.4, 268]))).toEqual(['B2 amountNotWhole', 'B3 amountAmbiguous']);
  });

  test('reports an amount that unquoted commas split into several cells', () => {
    expect(
      listProblems([
        ['Name', 'Power'],
        ['Wren', '48', '300', '000'],
      ]),
    ).toEqual(['B2 amountSplit']);
  });
});

test.each<[string, Row[]]>([
  [
    'A2 nameMissing',
    [
      ['Name', 'Power'],
      ['', '5M'],
    ],
  ],
  ['A2 nameTooLong', [['Name'], ['W'.repeat(21)]]],
  [
    'B3 rankUnreadable',
    [
      ['Name', 'Rank'],
      ['Wren', 'R4'],
      ['Ivo', 'R6'],
    ],
  ],
  [
    'B4 statusUnreadable',
    [
      ['Name', 'Active'],
      ['Wren', 'yes'],
      ['Ivo', 'no'],
      ['Sable', 'maybe'],
    ],
  ],
  [
    'B3 conflictingValue',
    [
      ['Name', 'Power'],
      ['Wren', '5M'],
      ['wren', '6M'],
    ],
  ],
  [
    'B3 dateMissing',
    [
      ['Name', 'Date', 'Power'],
      ['Wren', '2027-01-04', '5M'],
      ['Ivo', '', '6M'],
    ],
  ],
  [
    'B2 dateAmbiguous',
    [
      ['Name', '01/04/2027'],
      ['Wren', '5M'],
    ],
  ],
  [
    'B2 dateInFuture',
    [
      ['Name', 'Donations 2027-01-18'],
      ['Wren', '900'],
    ],
  ],
  [
    'B2 noDuelOnSunday',
    [
      ['Name', 'Daily VS 2027-01-10'],
      ['Wren', '5M'],
    ],
  ],
  [
    'B2 eventUnknown',
    [
      ['Name', 'Battle'],
      ['Wren', '5M'],
    ],
  ],
])('reports %s', (expectedProblem, rows) => {
  expect(listProblems(rows)).toEqual([expectedProblem]);
});

test('accepts zeros under the days that are still to come', () => {
  expect(
    listProblems([
      ['Name', 'Mon', 'Tue'],
      ['Wren', '5M', '0'],
    ]),
  ).toEqual([]);
});

test('skips totals, rank headings and repeated titles', () => {
  const titles = ['Name', 'Power'];

  expect(listNames([titles, ['R4'], ['Wren', '5M'], titles, ['Ivo', '6M'], ['Total:', '11M']])).toEqual([
    'Wren',
    'Ivo',
  ]);
});

test('keeps a ranked player called Total', () => {
  expect(
    listNames([
      ['Name', 'Rank'],
      ['Total', 'R3'],
    ]),
  ).toEqual(['Total']);
});

test('removes the apostrophe that protects a name, and no other', () => {
  expect(listNames([["'=Ace="], ["'007"], ["'Tis"]])).toEqual(['=Ace=', '007', "'Tis"]);
});

test('names a cell beyond column Z as a spreadsheet does', () => {
  expect(getCellReference({ rowIndex: 9, columnIndex: 27 })).toBe('AB10');
});
