import min from 'lodash/min.js';
import { allianceProfiles } from '../alliance/tables.ts';
import { isWeeklyMetric } from '../contributions/metrics.ts';
import { exercises } from '../exercises/tables.ts';
import { members } from '../members/tables.ts';
import type { RecordStore } from '../records/recordStore.ts';
import { stormMatches } from '../storms/tables.ts';
import { addDays } from '../time/calendar.ts';
import { getGameTimestamp } from '../time/gameTime.ts';
import type { Timestamp } from '../time/timestamp.ts';
import type { ImportedPlayer } from './importInput.ts';
import type { ImportValue } from './importValues.ts';

/**
 * Starts each player's first tenure no later than their oldest imported value. Otherwise an event before the import
 * would count only for those who scored in it, and its participation would be 100%.
 */
export async function backdateTenures(records: RecordStore, players: readonly ImportedPlayer[]): Promise<void> {
  const { resetTime } = await records.getOrThrow(allianceProfiles, {});
  const eventTimesById = new Map([
    ...(await records.list(stormMatches)).map(({ id, startsAt }) => [id, startsAt] as const),
    ...(await records.list(exercises)).map(({ id, date }) => [id, getGameTimestamp(date, '00:00', resetTime)] as const),
  ]);
  const membersById = new Map((await records.list(members)).map((member) => [member.id, member]));

  /** A dated value proves membership only by the end of its day or week. */
  function getMembershipTime(importValue: ImportValue): Timestamp | undefined {
    if ('eventId' in importValue) return eventTimesById.get(importValue.eventId);
    const lastDay = isWeeklyMetric(importValue.field) ? addDays(importValue.date, 6) : importValue.date;
    return getGameTimestamp(lastDay, '23:59', resetTime);
  }

  for (const { memberId, values } of players) {
    const member = membersById.get(memberId);
    const [firstTenure, ...laterTenures] = member?.tenures ?? [];
    const joinedAt = min(values.map(getMembershipTime));
    if (!member || !firstTenure || joinedAt === undefined || joinedAt >= firstTenure.joinedAt) continue;
    // A player who was imported as a former member has a tenure of no length, whose end is unknown.
    if (firstTenure.joinedAt === firstTenure.leftAt) continue;
    records.put(members, { ...member, tenures: [{ ...firstTenure, joinedAt }, ...laterTenures] });
  }
}
