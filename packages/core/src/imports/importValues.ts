import * as v from 'valibot';
import { donations, vsRecords } from '../contributions/tables.ts';
import { getVsPoints, VS_DAY_COUNT } from '../contributions/vsPoints.ts';
import { powerSnapshots, type Member } from '../members/tables.ts';
import { AmountSchema } from '../numbers/parseAmount.ts';
import { IdSchema } from '../records/id.ts';
import type { RecordView } from '../records/recordStore.ts';
import { ScoreCategorySchema, scores } from '../scores/tables.ts';
import { DateSchema, getWeekdayIndex, getWeekStart } from '../time/calendar.ts';
import { DATED_FIELDS } from './layout.ts';

/** One amount and where it is stored. The `date` of a weekly amount is the week's Monday. */
export const ImportValueSchema = v.pipe(
  v.variant('field', [
    v.object({ field: v.picklist(DATED_FIELDS), date: DateSchema, value: AmountSchema }),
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
  const { field, date } = importValue;
  switch (field) {
    case 'totalPower':
    case 'heroPower':
      return view.get(powerSnapshots, { memberId, date })?.[field] ?? null;
    case 'donations':
      return view.get(donations, { memberId, week: date })?.amount ?? null;
    case 'vsWeekly':
      return getVsPoints(view.get(vsRecords, { memberId, week: date }), null);
    case 'vsDaily':
      return getVsPoints(view.get(vsRecords, { memberId, week: getWeekStart(date) }), getWeekdayIndex(date));
  }
}
