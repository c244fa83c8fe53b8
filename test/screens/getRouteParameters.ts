import { joinRequests } from '@alliance/core/alliance/tables';
import { announcements } from '@alliance/core/announcements/tables';
import { timeOffPeriods } from '@alliance/core/attendance/tables';
import { exercises } from '@alliance/core/exercises/tables';
import { hivePins } from '@alliance/core/hive/tables';
import { savedPlans } from '@alliance/core/plans/tables';
import { pacts } from '@alliance/core/pacts/tables';
import type { Table } from '@alliance/core/records/table';
import { scheduledEvents } from '@alliance/core/scheduledEvents/tables';
import { objectives, territoryTargets } from '@alliance/core/season/tables';
import type { Demo } from '../browser/Demo.ts';

/** Returns the demo's values for each dynamic segment of the app's routes. */
export async function getRouteParameters(demo: Demo): Promise<Record<string, string[]>> {
  async function getFirstId(table: Table): Promise<string[]> {
    return (await demo.records.list(table)).slice(0, 1).map((record) => String(record.id));
  }
  return {
    announcementId: await getFirstId(announcements),
    eventId: await getFirstId(scheduledEvents),
    exerciseId: await getFirstId(exercises),
    kind: ['marshal'],
    matchId: [(await demo.getMatch('rostered')).id, (await demo.getMatch('review')).id],
    memberId: [(await demo.getMember('Pim')).id],
    planId: (await demo.records.list(savedPlans))
      .filter(({ stormType }) => stormType === 'desert')
      .slice(0, 1)
      .map(({ id }) => id),
    objectiveId: await getFirstId(objectives),
    pactId: await getFirstId(pacts),
    pinId: await getFirstId(hivePins),
    requestId: await getFirstId(joinRequests),
    targetId: await getFirstId(territoryTargets),
    timeOffId: await getFirstId(timeOffPeriods),
  };
}
