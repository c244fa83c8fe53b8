import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { countCharacters } from './characters.ts';
import { splitIntoNumberedParts } from './numberedParts.ts';

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

test('returns text at the limit as one part without a number', () => {
  expect(splitIntoNumberedParts('🐺'.repeat(500), 500)).toEqual(['🐺'.repeat(500)]);
});

test('splits between paragraphs before it splits between lines', () => {
  expect(splitIntoNumberedParts('Tower: Orla, Ulf, Tove\n\nFrom 12:00\nLab: Orla, Ulf', 44)).toEqual([
    '(1/2) Tower: Orla, Ulf, Tove',
    '(2/2) From 12:00\nLab: Orla, Ulf',
  ]);
});

test('keeps every part within the limit and loses only whitespace', async () => {
  const texts = fc.string({
    unit: fc.constantFrom('a', 'Мирон', '👩‍👩‍👧', ', ', '\n', '\n\n'),
    minLength: 120,
    maxLength: 400,
    size: 'max',
  });
  const property = fc.property(texts, (text) => {
    const parts = splitIntoNumberedParts(text, 100);

    expect(Math.max(...parts.map(countCharacters))).toBeLessThanOrEqual(100);
    expect(removeWhitespace(parts.map((part) => part.replace(/^\(\d+\/\d+\) /, '')).join(''))).toBe(
      removeWhitespace(text),
    );
  });
  await fc.assert(property, { seed: 3 });
});
