import { describe, expect, test } from 'vitest';
import { detectLayout, findBestSheetIndex } from './detectLayout.ts';
import { updateColumn, type Layout, type ValueField } from './layout.ts';
import type { Row } from './sheet.ts';

const TODAY = '2027-01-11';

function detectRows(rows: Row[], name = '', subject: ValueField | null = null): Layout {
  return detectLayout({ name, rows }, { today: TODAY, subject });
}

function listFields(layout: Layout): (string | null)[] {
  return layout.columns.map(({ field }) => field);
}

describe('titles', () => {
  test.each([
    [
      ['Name', 'Total Hero Power (THP)', 'Power (last week)'],
      ['name', 'heroPower', null],
    ],
    [
      ['Commander', 'THP', 'CP'],
      ['name', 'heroPower', 'totalPower'],
    ],
    [
      ['Spieler', 'Rang', 'Kampfkraft', 'Spenden'],
      ['name', 'rank', 'totalPower', 'donations'],
    ],
    [
      ['닉네임', '총 전투력'],
      ['name', 'totalPower'],
    ],
    [
      ['Name', 'Previous name', 'Power growth', 'Squad power'],
      ['name', null, null, null],
    ],
    [
      ['Name', 'Mon', 'VS Tuesday', 'Day 3', 'Total'],
      ['name', 'vsDaily', 'vsDaily', 'vsDaily', 'vsWeekly'],
    ],
    [
      ['Name', 'Total', 'Battle', 'Assist', 'Strategy'],
      ['name', 'total', 'battle', 'assist', 'strategy'],
    ],
    [
      ['Name', 'Power', 'Score'],
      ['name', 'totalPower', null],
    ],
    [
      ['Name', 'Power', 'Power'],
      ['name', 'totalPower', null],
    ],
  ])('reads %j', (titles, expectedFields) => {
    expect(listFields(detectRows([titles]))).toEqual(expectedFields);
  });

  test.each([
    ['Power (M)', 'M'],
    ['Power in millions', 'M'],
    ['Damage [B]', 'G'],
    ['Power', ''],
  ])('finds the unit in "%s"', (title, expectedUnit) => {
    expect(detectRows([['Name', title]]).columns[1]?.unit).toBe(expectedUnit);
  });

  test('finds the unit in a row under the titles', () => {
    expect(
      detectRows([
        ['Name', 'Power'],
        ['', '(M)'],
      ]).columns[1]?.unit,
    ).toBe('M');
  });

  test('finds the titles below a heading and export details', () => {
    const rows = [['Ash Foxes'], ['Exported', '2027-01-04'], [], ['Player', 'Power'], ['Wren', '1M']];

    expect(detectRows(rows).headerRowIndex).toBe(3);
  });

  test('does not take a player called Commander for a title', () => {
    expect(detectRows([['Wren'], ['Sable'], ['Commander'], ['Ivo']]).headerRowIndex).toBeNull();
  });

  test('applies a merged date to each column under it', () => {
    const rows = [
      ['', '2026-12-28', '', '2027-01-04', ''],
      ['Name', 'Power', 'THP', 'Power', 'THP'],
    ];

    expect(detectRows(rows).columns.map(({ field, dateText }) => `${field} ${dateText}`)).toEqual([
      'name null',
      'totalPower 2026-12-28',
      'heroPower 2026-12-28',
      'totalPower 2027-01-04',
      'heroPower 2027-01-04',
    ]);
  });
});

describe('a column titled Rank', () => {
  function detectRankField(cells: string[]): string | null | undefined {
    return detectRows([['Name', 'Rank'], ...cells.map((cell, index) => [`Wren${index}`, cell])]).columns[1]?.field;
  }

  test.each([[['5', '4', '1', '3']], [['R1', 'R2', 'R3']], [['5', '4', '4', '7']]])('%j holds ranks', (cells) => {
    expect(detectRankField(cells)).toBe('rank');
  });

  test.each([[['1', '2', '3']], [['9', '2', '14']], [['2', '6', '1', '4', '3', '5']]])(
    '%j holds positions',
    (cells) => {
      expect(detectRankField(cells)).toBeNull();
    },
  );
});

describe('one column per date', () => {
  const weeklyRows = [['Name', '28 Dec', '4 Jan']];

  test('holds what the name of the sheet announces', () => {
    expect(listFields(detectRows(weeklyRows, 'Donations'))).toEqual(['name', 'donations', 'donations']);
  });

  test('holds what the officer set out to import when the sheet does not say', () => {
    expect(listFields(detectRows(weeklyRows, 'Sheet1', 'vsWeekly'))).toEqual(['name', 'vsWeekly', 'vsWeekly']);
  });

  test('holds daily VS points when two dates are in one week', () => {
    expect(listFields(detectRows([['Name', '4 Jan', '5 Jan']], 'VS'))).toEqual(['name', 'vsDaily', 'vsDaily']);
  });

  test.each([
    [['28/12/2026', '04/01/2027'], 'dayFirst'],
    [['12/28/2026', '01/04/2027'], 'monthFirst'],
    [['01/04/2027', '01/11/2027'], null],
  ])('%j is in the order %s', (titles, expectedOrder) => {
    expect(detectRows([['Name', ...titles]]).dateOrder).toBe(expectedOrder);
  });
});

describe('when the officer set out to import one VS day', () => {
  test.each([
    ['VS points', 'vsDaily'],
    ['Points', 'vsDaily'],
    ['VS total', 'vsWeekly'],
  ])('"%s" holds %s', (title, expectedField) => {
    expect(listFields(detectRows([['Name', title]], 'VS', 'vsDaily'))).toEqual(['name', expectedField]);
  });

  test('dates a week apart still hold weekly totals', () => {
    const layout = detectRows([['Name', '28 Dec', '4 Jan']], '', 'vsDaily');

    expect(listFields(layout)).toEqual(['name', 'vsWeekly', 'vsWeekly']);
  });
});

test('"Points" on a sheet named after a Storm holds the board that the officer set out to import', () => {
  expect(listFields(detectRows([['Name', 'Points']], 'Canyon Storm', 'assist'))).toEqual(['name', 'assist']);
});

describe('without titles', () => {
  test('tells positions, names, ranks and amounts apart', () => {
    const rows = [
      ['1', 'Wren', 'R4', '210M', '98M'],
      ['2', 'Sable', 'R2', '180M', '77M'],
    ];

    expect(listFields(detectRows(rows))).toEqual([null, 'name', 'rank', 'totalPower', 'heroPower']);
  });

  test('takes a single column of digits for names', () => {
    expect(listFields(detectRows([['70411']]))).toEqual(['name']);
  });
});

test('ignores a Status column that is not about membership', () => {
  expect(
    listFields(
      detectRows([
        ['Name', 'Status'],
        ['Wren', 'online'],
      ]),
    ),
  ).toEqual(['name', null]);
});

test('prefers the sheet with the table to a sheet of notes', () => {
  const sheets = [
    { name: 'Notes', rows: [['Update on Sundays'], ['Ask Wren']] },
    {
      name: 'Roster',
      rows: [
        ['Name', 'Power'],
        ['Wren', 210_000_000],
      ],
    },
  ];

  expect(findBestSheetIndex(sheets, { today: TODAY, subject: null })).toBe(1);
});

test('choosing another name column releases the previous one', () => {
  const layout = updateColumn(detectRows([['Name', 'Discord']]), 1, { field: 'name' });

  expect(listFields(layout)).toEqual([null, 'name']);
});
