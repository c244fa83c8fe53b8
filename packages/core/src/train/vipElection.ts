import type { WriteContext } from '../records/command.ts';
import type { CalendarDate } from '../time/calendar.ts';
import { getVipId, hasDeparted } from './schedule.ts';
import { trainDays, vipNotices } from './tables.ts';

/** Emits `vipElected` once per winner. A phone that is closed when the vote ends cannot schedule the VIP's reminder. */
export async function emitVipElection({ records, currentTime, emit }: WriteContext, date: CalendarDate): Promise<void> {
  const day = await records.get(trainDays, { date });
  if (!day || day.assignedVipId !== null || hasDeparted(day, currentTime)) return;
  const memberId = getVipId(day, currentTime);
  if (memberId === null || (await records.get(vipNotices, { date }))?.memberId === memberId) return;
  records.put(vipNotices, { date, memberId });
  emit({ type: 'vipElected', date, memberId });
}
