import * as v from 'valibot';
import { members } from '../members/tables.ts';
import { AmountSchema } from '../numbers/parseAmount.ts';
import { IdSchema } from '../records/id.ts';
import type { RecordStore } from '../records/recordStore.ts';
import { Refusal } from '../records/refusal.ts';
import type { CalendarDate } from '../time/calendar.ts';
import { ScoreCategorySchema, scores, type Score, type ScoreCategory } from './tables.ts';

const MAX_SCORE_ENTRY_COUNT = 600;

/** Changed cells only. A `value` of null removes the score. */
export const ScoreEntriesSchema = v.pipe(
  v.array(
    v.object({
      memberId: IdSchema,
      category: ScoreCategorySchema,
      value: v.nullable(AmountSchema),
    }),
  ),
  v.maxLength(MAX_SCORE_ENTRY_COUNT),
);
export type ScoreEntry = v.InferOutput<typeof ScoreEntriesSchema>[number];

interface ScoredEvent {
  readonly id: string;
  readonly week: CalendarDate;
  readonly categories: readonly ScoreCategory[];
}

/** Writes `entries` for `event`. Former members are accepted, since a result may be entered after they leave. */
export async function putScores(
  records: RecordStore,
  event: ScoredEvent,
  entries: readonly ScoreEntry[],
  source: Score['source'],
): Promise<void> {
  const memberIds = new Set((await records.list(members)).map((member) => member.id));
  for (const { memberId, category, value } of entries) {
    if (!memberIds.has(memberId)) throw new Refusal('notFound', { table: members.name });
    if (!event.categories.includes(category))
      throw new Refusal('invalidInput', { field: 'category', rule: 'picklist' });
    const key = { eventId: event.id, memberId, category };
    if (value === null) records.delete(scores, key);
    else records.put(scores, { ...key, value, source, week: event.week });
  }
}
