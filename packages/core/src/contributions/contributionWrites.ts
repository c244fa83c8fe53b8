import keyBy from 'lodash/keyBy.js';
import times from 'lodash/times.js';
import * as v from 'valibot';
import { allianceProfiles } from '../alliance/tables.ts';
import { members } from '../members/tables.ts';
import { AmountSchema } from '../numbers/parseAmount.ts';
import type { WriteContext } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import type { RecordStore } from '../records/recordStore.ts';
import { Refusal } from '../records/refusal.ts';
import { addDays, DateSchema, getWeekdayIndex, type CalendarDate } from '../time/calendar.ts';
import { getGameDay } from '../time/gameTime.ts';
import { donations, vsRecords, type VsRecord } from './tables.ts';
import { VS_DAY_COUNT } from './vsPoints.ts';

/** The Monday that identifies a week. */
export const WeekSchema = v.pipe(
  DateSchema,
  v.check((date) => getWeekdayIndex(date) === 0),
);

/** A `value` of null removes the donation. */
export const DonationEntrySchema = v.object({ memberId: IdSchema, value: v.nullable(AmountSchema) });
export type DonationEntry = v.InferOutput<typeof DonationEntrySchema>;

/** A `dayIndex` of null is the weekly total. A `value` of null removes the points. */
export const VsEntrySchema = v.object({
  memberId: IdSchema,
  dayIndex: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(VS_DAY_COUNT - 1))),
  value: v.nullable(AmountSchema),
});
export type VsEntry = v.InferOutput<typeof VsEntrySchema>;

/** Writes the donations of the game week that starts on `week`. Former members are accepted. */
export async function putDonations(
  context: WriteContext,
  week: CalendarDate,
  entries: readonly DonationEntry[],
): Promise<void> {
  const { records } = context;
  await requireKnownMembers(records, entries);
  if (week > (await readGameDay(context))) throw new Refusal('futureDate');
  for (const { memberId, value } of entries) {
    if (value === null) records.delete(donations, { memberId, week });
    else records.put(donations, { memberId, week, amount: value });
  }
}

/** Writes VS points of the game week that starts on `week`, and keeps its other values. Former members are accepted. */
export async function putVsPoints(
  context: WriteContext,
  week: CalendarDate,
  entries: readonly VsEntry[],
): Promise<void> {
  const { records } = context;
  await requireKnownMembers(records, entries);
  const gameDay = await readGameDay(context);
  const recordsByMemberId = keyBy(await records.listBy(vsRecords, 'week', week), 'memberId');
  for (const entry of entries) {
    const { memberId, dayIndex } = entry;
    if (addDays(week, dayIndex ?? 0) > gameDay) throw new Refusal('futureDate');
    const record = applyVsEntry(recordsByMemberId[memberId] ?? createEmptyVsRecord(memberId, week), entry);
    recordsByMemberId[memberId] = record;
    if (hasVsPoints(record)) records.put(vsRecords, record);
    else records.delete(vsRecords, record);
  }
}

function createEmptyVsRecord(memberId: string, week: CalendarDate): VsRecord {
  return { memberId, week, dailyPoints: times(VS_DAY_COUNT, () => null), weeklyPoints: null };
}

function applyVsEntry(record: VsRecord, { dayIndex, value }: VsEntry): VsRecord {
  if (dayIndex === null) return { ...record, weeklyPoints: value };
  return { ...record, dailyPoints: record.dailyPoints.map((points, index) => (index === dayIndex ? value : points)) };
}

function hasVsPoints(record: VsRecord): boolean {
  return record.weeklyPoints !== null || record.dailyPoints.some((points) => points !== null);
}

async function readGameDay({ records, currentTime }: WriteContext): Promise<CalendarDate> {
  return getGameDay(currentTime, (await records.getOrThrow(allianceProfiles, {})).resetTime);
}

async function requireKnownMembers(records: RecordStore, entries: readonly { memberId: string }[]): Promise<void> {
  const memberIds = new Set((await records.list(members)).map((member) => member.id));
  if (entries.some(({ memberId }) => !memberIds.has(memberId))) throw new Refusal('notFound', { table: members.name });
}
