import { donations, vsRecords } from '@alliance/core/contributions/tables';
import { members } from '@alliance/core/members/tables';
import { RECENT_WEEK_COUNT } from '@alliance/core/stats/fallingActivity';
import { getMemberByName, type DemoContext } from './demoContext.ts';
import { DEMO_NAMES } from './names.ts';

const INACTIVE_NAMES = [...DEMO_NAMES.slice(40, 42), ...DEMO_NAMES.slice(70, 72)];

/** Lowers the recent donations and VS points of a few members. */
export async function seedFallingActivity({ records, random, pastWeeks, currentWeek }: DemoContext): Promise<void> {
  const allMembers = await records.list(members);
  for (const name of INACTIVE_NAMES) {
    const memberId = getMemberByName(allMembers, name).id;
    const share = 0.15 + random.getFraction() * 0.35;
    const scaleAmount = (amount: number): number => Math.round((amount * share) / 10) * 10;
    for (const week of [...pastWeeks.slice(-RECENT_WEEK_COUNT), currentWeek]) {
      const donation = await records.get(donations, { memberId, week });
      if (donation) records.put(donations, { ...donation, amount: scaleAmount(donation.amount) });
      const vsRecord = await records.get(vsRecords, { memberId, week });
      if (!vsRecord) continue;
      records.put(vsRecords, {
        ...vsRecord,
        dailyPoints: vsRecord.dailyPoints.map((points) => points && scaleAmount(points)),
      });
    }
  }
}
