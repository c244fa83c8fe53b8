import { markDoubtful, type AmountReading } from './amountVotes.ts';

/** Returns, for each of `values`, the length of the longest chain that ends there and satisfies `canFollow`. */
function getChainLengths(values: readonly number[], canFollow: (previous: number, next: number) => boolean): number[] {
  const lengths: number[] = [];
  for (const value of values) {
    const previousLengths = lengths.filter((_, index) => canFollow(values[index] ?? 0, value));
    lengths.push(1 + Math.max(0, ...previousLengths));
  }
  return lengths;
}

/** Returns whether each of `values` belongs to every longest non-increasing subsequence. */
function listOrderedFlags(values: readonly number[]): boolean[] {
  const prefixLengths = getChainLengths(values, (previous, next) => previous >= next);
  const suffixLengths = getChainLengths(values.toReversed(), (previous, next) => previous <= next).toReversed();
  const maxLength = Math.max(...prefixLengths);
  const chainIndexes = prefixLengths.map((length, index) =>
    length + (suffixLengths[index] ?? 0) - 1 === maxLength ? length : undefined,
  );
  return chainIndexes.map(
    (chainIndex) => chainIndex !== undefined && chainIndexes.filter((other) => other === chainIndex).length === 1,
  );
}

/**
 * Checks the `amounts` of a ranking, from top to bottom. A value that breaks the descending order becomes doubtful,
 * and a doubtful value is replaced by its best candidate that fits between its neighbours.
 */
export function checkDescendingOrder(amounts: readonly AmountReading[]): AmountReading[] {
  const readableAmounts = amounts.filter(({ candidates }) => candidates.length > 0);
  const values = readableAmounts.map(({ candidates }) => candidates[0] ?? 0);
  const orderedFlags = listOrderedFlags(values);

  return amounts.map((amount) => {
    const index = readableAmounts.indexOf(amount);
    if (index === -1 || orderedFlags[index]) return amount;
    const max = values.findLast((_, other) => other < index && orderedFlags[other]) ?? Infinity;
    const min = values.find((_, other) => other > index && orderedFlags[other]) ?? 0;
    const fittingCandidates = amount.candidates.filter((candidate) => candidate >= min && candidate <= max);
    return markDoubtful(fittingCandidates.length > 0 ? { ...amount, candidates: fittingCandidates } : amount);
  });
}
