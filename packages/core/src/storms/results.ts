import { deleteNoShowMark } from '../attendance/deleteNoShowMark.ts';
import type { StormType } from '../game/storms.ts';
import type { WriteContext } from '../records/command.ts';
import { putScores, type ScoreEntry } from '../scores/scoreWrites.ts';
import type { Score, ScoreCategory } from '../scores/tables.ts';
import { createOptionalLineSchema } from '../text/textSchema.ts';
import { requireMatchInReview } from './matchState.ts';
import type { StormMatch } from './tables.ts';

export const OpponentSchema = createOptionalLineSchema(40);

/** Canyon's total is its own board in the game and is never computed from the other three. */
export const SCORE_CATEGORIES_BY_STORM: Record<StormType, readonly ScoreCategory[]> = {
  desert: ['total'],
  canyon: ['total', 'battle', 'assist', 'strategy'],
};

export async function putMatchScores(
  { records, currentTime }: WriteContext,
  match: StormMatch,
  entries: readonly ScoreEntry[],
  source: Score['source'],
): Promise<void> {
  requireMatchInReview(match, currentTime);
  await putScores(records, { ...match, categories: SCORE_CATEGORIES_BY_STORM[match.type] }, entries, source);
  for (const { memberId, value } of entries) {
    if (value !== null && value > 0) await deleteNoShowMark(records, { matchId: match.id, memberId });
  }
}
