import * as v from 'valibot';
import { getMetricValue } from '../contributions/metrics.ts';
import { RecordMetricSchema } from '../contributions/tables.ts';
import { VS_DAY_COUNT } from '../contributions/vsPoints.ts';
import type { Member } from '../members/tables.ts';
import { AmountSchema } from '../numbers/parseAmount.ts';
import { IdSchema } from '../records/id.ts';
import type { RecordView } from '../records/recordStore.ts';
import { ScoreCategorySchema, scores } from '../scores/tables.ts';
import { DateSchema, getWeekdayIndex } from '../time/calendar.ts';

/** One amount and where it is stored. The `date` of a weekly amount is the week's Monday. */
export const ImportValueSchema = v.pipe(
  v.variant('field', [
    v.object({ field: RecordMetricSchema, date: DateSchema, value: AmountSchema }),
    v.object({ field: ScoreCategorySchema, eventId: IdSchema, value: AmountSchema }),
  ]),
  v.check((importValue) => importValue.field !== 'vsDaily' || getWeekdayIndex(importValue.date) < VS_DAY_COUNT),
);
export type ImportValue = v.InferOutput<typeof ImportValueSchema>;

/** Two values of one member with the same key are stored in the same field of the same record. */
export function getValueKey(importValue: ImportValue): string {
  return `${importValue.field}|${'date' in importValue ? importValue.date : importValue.eventId}`;
}

/** Returns the amount that `importValue` would replace, or null when there is none. */
export function getStoredValue(view: RecordView, { id: memberId }: Member, importValue: ImportValue): number | null {
  if ('eventId' in importValue) {
    return view.get(scores, { memberId, eventId: importValue.eventId, category: importValue.field })?.value ?? null;
  }
  return getMetricValue(view, memberId, { metric: importValue.field, date: importValue.date });
}
