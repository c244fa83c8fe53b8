import maxBy from 'lodash/maxBy.js';
import * as v from 'valibot';
import { AmountSchema } from '../numbers/parseAmount.ts';
import { IdSchema } from '../records/id.ts';
import type { RecordStore } from '../records/recordStore.ts';
import type { CalendarDate } from '../time/calendar.ts';
import { members, powerSnapshots, type Member } from './tables.ts';

export const POWER_BASES = ['total', 'hero'] as const;
export const PowerBasisSchema = v.picklist(POWER_BASES);
export type PowerBasis = v.InferOutput<typeof PowerBasisSchema>;

/** A `value` of null removes the reading. */
export const PowerEntrySchema = v.object({
  memberId: IdSchema,
  basis: PowerBasisSchema,
  value: v.nullable(AmountSchema),
});
export type PowerEntry = v.InferOutput<typeof PowerEntrySchema>;

const FIELDS_BY_BASIS = {
  total: { valueField: 'totalPower', dateField: 'totalPowerDate' },
  hero: { valueField: 'heroPower', dateField: 'heroPowerDate' },
} as const;

export function getPower(source: Pick<Member, 'totalPower' | 'heroPower'>, basis: PowerBasis): number | null {
  return source[FIELDS_BY_BASIS[basis].valueField];
}

/** Writes the reading of `date` and keeps the member's latest power in step with it. */
export async function putPower(
  records: RecordStore,
  date: CalendarDate,
  { memberId, basis, value }: PowerEntry,
): Promise<void> {
  const { valueField, dateField } = FIELDS_BY_BASIS[basis];
  const member = await records.getOrThrow(members, { id: memberId });
  const storedSnapshot = await records.get(powerSnapshots, { memberId, date });
  const snapshot = { memberId, date, totalPower: null, heroPower: null, ...storedSnapshot, [valueField]: value };
  if (snapshot.totalPower === null && snapshot.heroPower === null) records.delete(powerSnapshots, snapshot);
  else records.put(powerSnapshots, snapshot);

  const latestDate = member[dateField];
  if (latestDate !== null && date < latestDate) return;
  if (value !== null) {
    records.put(members, { ...member, [valueField]: value, [dateField]: date });
    return;
  }
  const readings = (await records.listBy(powerSnapshots, 'memberId', memberId)).filter(
    (reading) => reading[valueField] !== null,
  );
  const latestReading = maxBy(readings, (reading) => reading.date);
  records.put(members, {
    ...member,
    [valueField]: latestReading?.[valueField] ?? null,
    [dateField]: latestReading?.date ?? null,
  });
}
