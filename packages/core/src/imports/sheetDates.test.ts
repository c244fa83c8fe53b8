import { expect, test } from 'vitest';
import { parseSheetDate } from './sheetDates.ts';

const TODAY = '2027-01-11';

test.each([
  ['2027-01-04', '2027-01-04'],
  ['2027/1/4', '2027-01-04'],
  ['2027-01-04 00:00:00', '2027-01-04'],
  ['04.01.2027', '2027-01-04'],
  ['4.1.', '2027-01-04'],
  ['4-Jan-27', '2027-01-04'],
  ['January 4th, 2027', '2027-01-04'],
  ['28 Dec', '2026-12-28'],
  ['Jan 25', '2027-01-25'],
  ['1/1/2027', '2027-01-01'],
])('reads %s as %s', (text, date) => {
  expect(parseSheetDate(text, null, TODAY)).toEqual({ isValid: true, date });
});

test.each([
  ['dayFirst', '2026-04-01'],
  ['monthFirst', '2026-01-04'],
] as const)('reads 01/04/2026 in the order %s as %s', (dateOrder, date) => {
  expect(parseSheetDate('01/04/2026', dateOrder, TODAY)).toEqual({ isValid: true, date });
});

test('does not guess the order of 01/04/2026', () => {
  expect(parseSheetDate('01/04/2026', null, TODAY)).toEqual({ isValid: false, error: 'dateAmbiguous' });
});

test.each(['2027-02-30', '31.13.2026', 'last week', '46391'])('rejects %s', (text) => {
  expect(parseSheetDate(text, 'dayFirst', TODAY)).toEqual({ isValid: false, error: 'dateUnreadable' });
});
