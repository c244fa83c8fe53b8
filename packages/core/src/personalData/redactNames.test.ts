import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { countCharacters } from '../text/characters.ts';
import { createRedactor } from './redactNames.ts';

test.each([
  ['a whole word', 'Pim', 'Silo: Pim, Orla', 'Silo: …, Orla'],
  ['no part of a longer word', 'Pim', 'Pimento and Pimé', 'Pimento and Pimé'],
  ['no word in another case', 'Silo', 'Hold the silo', 'Hold the silo'],
  ['a name with regular expression syntax', '[x]-*.', 'Ask [x]-*. first', 'Ask … first'],
  ['a name in text without spaces', '小狼', '请小狼守住', '请…守住'],
])('replaces %s', (_description, name, text, expectedText) => {
  expect(createRedactor([name], [])(text)).toBe(expectedText);
});

test('keeps the name of another member that contains the erased name', () => {
  expect(createRedactor(['Pim'], ['Pim Two'])('Pim Two covers Pim')).toBe('Pim Two covers …');
});

test('keeps an erased alias that is now the name of another member', () => {
  expect(createRedactor(['Pim', 'Ash'], ['Ash'])('Ash covers Pim')).toBe('Ash covers …');
});

test('removes any name and never lengthens the text', async () => {
  const nameArbitrary = fc.string({ minLength: 1, maxLength: 20 }).filter((name) => name === name.trim());
  await fc.assert(
    fc.property(nameArbitrary, (name) => {
      const text = `${name}\n${name}`;

      const redactedText = createRedactor([name], [])(text);

      expect(redactedText).toBe('…\n…');
      expect(countCharacters(redactedText)).toBeLessThanOrEqual(countCharacters(text));
    }),
    { seed: 8 },
  );
});
