import type { RecordView } from '../records/recordStore.ts';
import type { CalendarDate } from '../time/calendar.ts';
import { donations, vsRecords } from './tables.ts';
import { getVsTotal } from './vsPoints.ts';

/** Returns the donations of `week` by member id. A member with no record is absent. */
export function getDonationsByMemberId(view: RecordView, week: CalendarDate): Map<string, number> {
  return new Map(view.listBy(donations, 'week', week).map(({ memberId, amount }) => [memberId, amount]));
}

/** Returns the VS points of `week` by member id. A member with no record is absent. */
export function getVsTotalsByMemberId(view: RecordView, week: CalendarDate): Map<string, number> {
  return new Map(view.listBy(vsRecords, 'week', week).map((record) => [record.memberId, getVsTotal(record)]));
}
