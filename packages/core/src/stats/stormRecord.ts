import orderBy from 'lodash/orderBy.js';
import takeWhile from 'lodash/takeWhile.js';
import type { RecordView } from '../records/recordStore.ts';
import { stormMatches, type MatchResult, type StormMatch } from '../storms/tables.ts';

export interface ResultCounts {
  readonly winCount: number;
  readonly lossCount: number;
  /** Null when no match has a result. */
  readonly winRatio: number | null;
}

/** Returns every match that has a result, latest first. Each team's match counts. */
export function listDecidedMatches(view: RecordView): StormMatch[] {
  const matches = view.list(stormMatches).filter(({ result }) => result !== null);
  return orderBy(matches, ['startsAt', 'team'], ['desc', 'desc']);
}

export function countResults(matches: readonly StormMatch[]): ResultCounts {
  const winCount = matches.filter(({ result }) => result === 'win').length;
  const lossCount = matches.filter(({ result }) => result === 'loss').length;
  return { winCount, lossCount, winRatio: winCount + lossCount === 0 ? null : winCount / (winCount + lossCount) };
}

/** Returns the run of equal results at the start of `matches`, which are latest first. */
export function getStreak(matches: readonly StormMatch[]): { result: MatchResult; length: number } | null {
  const result = matches[0]?.result;
  return result ? { result, length: takeWhile(matches, (match) => match.result === result).length } : null;
}
