import { CONFIDENCE_THRESHOLD } from '@alliance/core/scans/reading';
import { expect, test } from 'vitest';
import { parseAmountVote, tallyVotes, type AmountFormat } from './amountVotes.ts';

const GROUPED: AmountFormat = { notations: ['grouped'] };
const ABBREVIATED: AmountFormat = { notations: ['abbreviated'], decimalCount: 2 };

function tallyTexts(texts: string[], format: AmountFormat): { value: number | undefined; isConfident: boolean } {
  const { candidates, confidence } = tallyVotes(
    texts.flatMap((text) => parseAmountVote(text, format) ?? []),
    2,
  );
  return { value: candidates[0], isConfident: confidence >= CONFIDENCE_THRESHOLD };
}

test.each(['21,450,600', '21.450.600', '21 450 600', '21,450. 600', 'Total Power: 21,450,600'])(
  'accepts two readings of %s',
  (text) => {
    expect(tallyTexts([text, text], GROUPED)).toEqual({ value: 21_450_600, isConfident: true });
  },
);

test.each([
  ['Total Damage: 44.07M', 44_070_000],
  ['Total Damage: 44:07M', 44_070_000],
  ['Total Damage: 1 44.07M', 144_070_000],
  ['23,36G', 23_360_000_000],
  ['1.20B', 1_200_000_000],
])('accepts two readings of %s', (text, value) => {
  expect(tallyTexts([text, text], ABBREVIATED)).toEqual({ value, isConfident: true });
});

test.each([
  ['a comma read as 7', '217450,600'],
  ['both commas read as 7', '2174507600'],
  ['a dropped digit', '21,40,600'],
  ['a leading digit read as a letter', 'Z1,450,600'],
  ['an icon read as a digit', '1 450,600'],
])('is not confident about %s, however often it repeats', (_, text) => {
  expect(tallyTexts(Array<string>(8).fill(text), GROUPED).isConfident).toBe(false);
});

test('restores a lost decimal point without confidence', () => {
  expect(tallyTexts(Array<string>(8).fill('4407M'), ABBREVIATED)).toEqual({ value: 44_070_000, isConfident: false });
});

test('prefers one well-grouped reading to two malformed ones', () => {
  expect(tallyTexts(['217450,600', '217450,600', '21,450,600'], GROUPED).value).toBe(21_450_600);
});

test('is not confident about two readings against one', () => {
  expect(tallyTexts(['14,100', '16,100', '14,100'], GROUPED)).toEqual({ value: 14_100, isConfident: false });
});

test('is confident about four readings against one', () => {
  expect(tallyTexts(['14,100', '16,100', '14,100', '14,100', '14,100'], GROUPED).isConfident).toBe(true);
});

test('gives no value for text without digits', () => {
  expect(tallyTexts(['Unlisted', ''], GROUPED)).toEqual({ value: undefined, isConfident: false });
});
