import { expect, test } from 'vitest';
import { omitObsoleteEdits } from './cellEdits.ts';

test('drops a cell that was typed in and emptied again once another officer has filled it', () => {
  expect(omitObsoleteEdits({ pim: { text: '', baseValue: null } }, () => 500)).toEqual({});
});

test('keeps text that equals the stored value, since it may be unfinished', () => {
  const edits = { pim: { text: '1000', baseValue: 1000 } };

  expect(omitObsoleteEdits(edits, () => 1000)).toEqual(edits);
});

test('keeps a real edit of a cell that another officer has changed', () => {
  const edits = { pim: { text: '700', baseValue: 100 } };

  expect(omitObsoleteEdits(edits, () => 500)).toEqual(edits);
});
