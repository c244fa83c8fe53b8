import sumBy from 'lodash/sumBy.js';
import type { FoldedCharacter } from './nameFolding.ts';

const EDIT_COST = 1;
const CONFUSION_COST = 0.5;
const DECORATION_COST = 0.2;

/** Folded characters that OCR often exchanges. */
const CONFUSABLE_GROUPS = [
  'bs38',
  'bg6',
  'gq9',
  'z27',
  'ce',
  'do',
  'ao',
  'uv',
  'vy',
  'ft',
  'lt',
  'lj',
  'hn',
  'bh',
  'a4',
];
const CONFUSABLE_PAIRS = new Set(
  CONFUSABLE_GROUPS.flatMap((group) =>
    Array.from(group).flatMap((first) => Array.from(group, (second) => first + second)),
  ),
);

const SYLLABIC_PATTERN = /[\p{sc=Hira}\p{sc=Kana}\p{sc=Hani}]/u;
const JAMO_PATTERN = /\p{sc=Hang}/u;

function getSubstitutionCost(expected: FoldedCharacter, actual: FoldedCharacter): number {
  if (expected.character === actual.character) return 0;
  if (expected.isDecoration) return DECORATION_COST;
  return CONFUSABLE_PAIRS.has(expected.character + actual.character) ? CONFUSION_COST : EDIT_COST;
}

function getOmissionCost({ isDecoration }: FoldedCharacter): number {
  return isDecoration ? DECORATION_COST : EDIT_COST;
}

/** Returns the edit distance from `rosterName` to `scannedName`, in which typical OCR errors cost less than 1. */
export function getNameDistance(
  rosterName: readonly FoldedCharacter[],
  scannedName: readonly FoldedCharacter[],
): number {
  let previousCosts = [0];
  for (const actual of scannedName) previousCosts.push((previousCosts.at(-1) ?? 0) + getOmissionCost(actual));

  for (const expected of rosterName) {
    const costs = [(previousCosts[0] ?? 0) + getOmissionCost(expected)];
    for (const [index, actual] of scannedName.entries()) {
      // OCR can return several characters for one decoration.
      const insertionCost = expected.isDecoration ? CONFUSION_COST : getOmissionCost(actual);
      costs.push(
        Math.min(
          (previousCosts[index] ?? 0) + getSubstitutionCost(expected, actual),
          (previousCosts[index + 1] ?? 0) + getOmissionCost(expected),
          (costs[index] ?? 0) + insertionCost,
        ),
      );
    }
    previousCosts = costs;
  }
  return previousCosts.at(-1) ?? 0;
}

function getInformationWeight({ character }: FoldedCharacter): number {
  if (SYLLABIC_PATTERN.test(character)) return 3;
  return JAMO_PATTERN.test(character) ? 1.5 : 1;
}

/**
 * Returns the largest distance at which a reading can still be `rosterName`. It is below one edit for up to six Latin
 * letters, because different players often have short names that are one edit apart.
 */
export function getMaxNameDistance(rosterName: readonly FoldedCharacter[]): number {
  const decorationCount = rosterName.filter(({ isDecoration }) => isDecoration).length;
  const legibleWeight = sumBy(rosterName, (folded) => (folded.isDecoration ? 0 : getInformationWeight(folded)));
  if (legibleWeight < 2) return 0;
  return Math.max(0, legibleWeight - 3) / 4 + decorationCount * DECORATION_COST;
}
