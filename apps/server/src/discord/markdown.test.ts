import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { escapeMarkdown, formatReaderTime, joinLines, MAX_MESSAGE_LENGTH } from './markdown.ts';

const FORMATTING_TEXT = fc.string({ unit: fc.constantFrom(...'\\*_~`|<>#[]()@:+-.1 a\n'.split(''), '검', '🐺') });

test.each([
  ['__Wolf__', '\\_\\_Wolf\\_\\_'],
  ['@everyone', '\\@everyone'],
  ['[a](https://example.com)', '\\[a\\]\\(https\\://example.com\\)'],
  ['# Title\n1. First', '\\# Title\n1\\. First'],
  ['검은곰 48.3M', '검은곰 48.3M'],
])('escapes %j', (text, expected) => {
  expect(escapeMarkdown(text)).toBe(expected);
});

test('escaped text reads as the original', () => {
  return fc.assert(
    fc.property(FORMATTING_TEXT, (text) => escapeMarkdown(text).replace(/\\(.)/g, '$1') === text),
    { seed: 7 },
  );
});

test('formats a time in whole epoch seconds', () => {
  expect(formatReaderTime('2027-01-15T20:00:00.900Z')).toBe('<t:1800043200:F> (<t:1800043200:R>)');
});

test('keeps a message of exactly the maximum length', () => {
  expect(joinLines(['a'.repeat(999), 'b'.repeat(1000)])).toHaveLength(2000);
});

test('omits whole lines from the end of a longer message', () => {
  expect(joinLines(['a'.repeat(1000), 'b'.repeat(1000)])).toBe(`${'a'.repeat(1000)}\n…`);
});

test('no message exceeds the maximum length', () => {
  const lines = fc.array(fc.nat(2500).map((length) => 'a'.repeat(length)));
  return fc.assert(
    fc.property(lines, (messageLines) => joinLines(messageLines).length <= MAX_MESSAGE_LENGTH),
    { seed: 7 },
  );
});
