/** Each key lists the lower-case characters that look like it, in either case, in the game's fonts. */
const LOOKALIKES_BY_CHARACTER: Record<string, string> = {
  4: '&',
  a: 'аαδλ∆ᗩ',
  b: 'вβßь',
  c: 'сςᑕ',
  d: 'đðᗪ',
  e: 'еεєσ€',
  h: 'нηħᕼ',
  j: ']',
  k: 'кκ',
  l: '1iіıιł|!ᒪ',
  m: 'мμᗰ',
  n: 'иπᑎ',
  o: '0оοøθω',
  p: 'рρᑭ',
  r: 'яᖇ',
  s: '5ѕ$ᔕ',
  t: 'тτ',
  u: 'ᑌ',
  x: 'хχ',
  y: 'уγ',
  ー: '一',
  エ: '工ェ',
  カ: '力',
  タ: '夕',
  ト: '卜',
  ニ: '二',
  ハ: '八',
  ヘ: 'へ',
  リ: 'り',
  ロ: '口',
  ア: 'ァ',
  イ: 'ィ',
  ツ: 'ッ',
  ヤ: 'ャ',
  ユ: 'ュ',
  ヨ: 'ョ',
  あ: 'ぁ',
  い: 'ぃ',
  え: 'ぇ',
  つ: 'っ',
  や: 'ゃ',
  ゆ: 'ゅ',
  よ: 'ょ',
};

const CHARACTERS_BY_LOOKALIKE = new Map(
  Object.entries(LOOKALIKES_BY_CHARACTER).flatMap(([character, lookalikes]) =>
    Array.from(lookalikes, (lookalike) => [lookalike, character] as const),
  ),
);

const IGNORED_PATTERN = /[\p{M}\p{Z}\p{C}]/gu;
const PUNCTUATION_PATTERN = /\p{P}/u;
/** The scripts that the reader has OCR data for. Modifier letters (superscripts) are too small to be read. */
const LEGIBLE_PATTERN =
  /[\dー]|(?=[\p{Lu}\p{Ll}\p{Lo}])[\p{sc=Latn}\p{sc=Cyrl}\p{sc=Hang}\p{sc=Hira}\p{sc=Kana}\p{sc=Hani}\p{sc=Arab}]/u;

export interface FoldedCharacter {
  readonly character: string;
  /** An emoji, a symbol or a letter of another script, for which OCR returns arbitrary text or nothing. */
  readonly isDecoration: boolean;
}

/** Removes case, accents, spaces and punctuation from `name`, merges look-alikes and splits Hangul into jamo. */
export function foldName(name: string): FoldedCharacter[] {
  return Array.from(name.normalize('NFC')).flatMap((original) => {
    const isDecoration = !LEGIBLE_PATTERN.test(original);
    return Array.from(original.normalize('NFKD').toLowerCase().replace(IGNORED_PATTERN, ''))
      .map((character) => CHARACTERS_BY_LOOKALIKE.get(character) ?? character)
      .filter((character) => !PUNCTUATION_PATTERN.test(character))
      .map((character) => ({ character, isDecoration }));
  });
}

/** Letters that the English OCR model lacks, and what it returns for them instead of the base letter. */
const MISREADINGS: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/[ñü]/g, 'ii'],
  [/ñ/g, 'fi'],
  [/ł/g, 't'],
];

/** Returns `name` and the texts that OCR predictably makes of it. */
export function listExpectedReadings(name: string): string[] {
  return [...new Set([name, ...MISREADINGS.map(([pattern, replacement]) => name.replace(pattern, replacement))])];
}

/** Two names with the same key cannot be told apart in a screenshot. For comparison only, never for display. */
export function getFoldedKey(name: string): string {
  return foldName(name)
    .map(({ character }) => character)
    .join('');
}
