import * as v from 'valibot';
import { members } from '../members/tables.ts';
import { formatAmount } from '../numbers/formatAmount.ts';
import type { RecordView } from '../records/recordStore.ts';
import { ScoreEntriesSchema } from './scoreWrites.ts';
import { ScoreCategorySchema, type ScoreCategory } from './tables.ts';

const ScoreInputSchema = v.object({ entries: ScoreEntriesSchema });

/**
 * Returns the scores in the `input` of any command as one tab-separated table for each category, which the import
 * reads. The list is empty when `input` holds no scores.
 */
export function formatScoreInput(view: RecordView, input: unknown): { category: ScoreCategory; text: string }[] {
  const result = v.safeParse(ScoreInputSchema, input);
  if (!result.success) return [];
  return ScoreCategorySchema.options.flatMap((category) => {
    const lines = result.output.entries.flatMap((entry) => {
      const member = view.get(members, { id: entry.memberId });
      if (!member || entry.category !== category || entry.value === null) return [];
      return [`${member.name}\t${formatAmount(entry.value)}`];
    });
    return lines.length > 0 ? [{ category, text: lines.join('\n') }] : [];
  });
}
