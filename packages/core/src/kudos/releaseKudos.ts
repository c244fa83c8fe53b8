import sortBy from 'lodash/sortBy.js';
import { allianceProfiles } from '../alliance/tables.ts';
import type { WriteContext } from '../records/command.ts';
import { getZonedWeek } from '../time/timeZone.ts';
import { kudosCounts, pendingKudos, receivedKudos } from './tables.ts';

/** Delivers the waiting kudos in the order of their random ids, and publishes the counts of completed weeks. */
export async function releaseKudos({ records, currentTime }: WriteContext): Promise<void> {
  const { timeZone } = await records.getOrThrow(allianceProfiles, {});
  const currentWeek = getZonedWeek(currentTime, timeZone);
  for (const { isDelivered, ...kudos } of sortBy(await records.list(pendingKudos), 'id')) {
    if (!isDelivered) {
      records.put(receivedKudos, kudos);
      records.put(pendingKudos, { ...kudos, isDelivered: true });
    }
    if (kudos.week < currentWeek) {
      const key = { memberId: kudos.memberId, week: kudos.week };
      const previousCount = (await records.get(kudosCounts, key))?.count ?? 0;
      records.put(kudosCounts, { ...key, count: previousCount + 1 });
      records.delete(pendingKudos, kudos);
    }
  }
}
