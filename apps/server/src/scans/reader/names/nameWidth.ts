import sumBy from 'lodash/sumBy.js';

/** Advance widths in em of the game's font. The first matching pattern applies. */
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/\s/u, 0.25],
  [/[iljI|!.,:;'’]/u, 0.3],
  [/[frt1_()[\]-]/u, 0.43],
  [/[mwMWжшщюЖШЩЮ]/u, 0.88],
  [/[\p{Lu}\d]/u, 0.65],
  [/[\p{sc=Latn}\p{sc=Cyrl}\p{sc=Arab}]/u, 0.58],
  [/\p{sc=Hang}/u, 0.88],
];
/** Japanese and Chinese characters, and decorations. */
const FULL_WIDTH = 1;
const X_HEIGHT = 0.52;
const ASCENDER_HEIGHT = 0.72;
const DESCENDER_HEIGHT = 0.2;
const CJK_HEIGHT = 0.9;

function getExpectedHeight(name: string): number {
  const descent = /[gjpqyQруф[\]]/u.test(name) ? DESCENDER_HEIGHT : 0;
  const latinHeight = (/^[acegmnopqrsuvwxyzа-я ._-]+$/u.test(name) ? X_HEIGHT : ASCENDER_HEIGHT) + descent;
  return /[\u3040-\uD7AF]/u.test(name) ? Math.max(CJK_HEIGHT, latinHeight) : latinHeight;
}

/** Returns the ratio of width to height that `name` has on the screen. */
export function getExpectedAspect(name: string): number {
  const width = sumBy(
    Array.from(name.normalize('NFC')),
    (character) => CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FULL_WIDTH,
  );
  return width / getExpectedHeight(name);
}
