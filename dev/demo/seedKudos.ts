import { randomUUID } from 'node:crypto';
import { allianceProfiles } from '@alliance/core/alliance/tables';
import { releaseKudos } from '@alliance/core/kudos/releaseKudos';
import { pendingKudos } from '@alliance/core/kudos/tables';
import { members } from '@alliance/core/members/tables';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { getZonedWeek } from '@alliance/core/time/timeZone';
import sortBy from 'lodash/sortBy.js';
import { getMemberByName, type DemoContext } from './demoContext.ts';
import { DEMO_LOGINS } from './logins.ts';

const REASONS = [
  'Held the Silo to the last second',
  'Always answers a rally',
  'Reinforced me at 3 in the morning and saved my troops',
  'Explained hero gear without making me feel silly',
  'Stepped in as a sub with five minutes’ notice',
  'Keeps chat friendly',
  'Clear calls in the Storm',
];
const WEEKLY_KUDOS_COUNT = 30;
/** Kudos go to the strongest members, so that some receive several a week. */
const RECEIVER_COUNT = 16;

export async function seedKudos(demo: DemoContext): Promise<void> {
  const { records, random, pastWeeks, currentTime } = demo;
  const roster = sortBy(await records.list(members), (member) => -(member.heroPower ?? 0));
  const putKudos = (memberId: string, week: CalendarDate, reasonIndex: number): void => {
    const reason = REASONS[reasonIndex % REASONS.length] ?? '';
    records.put(pendingKudos, { id: randomUUID(), memberId, reason, week, isDelivered: false });
  };

  for (const week of pastWeeks) {
    const receiverIndexes = Array.from({ length: WEEKLY_KUDOS_COUNT }, () => random.getInteger(0, RECEIVER_COUNT - 1));
    for (const [index, receiverIndex] of sortBy(receiverIndexes).entries()) {
      const receiver = roster[receiverIndex];
      if (receiver) putKudos(receiver.id, week, index);
    }
  }
  const currentWeek = getZonedWeek(currentTime, (await records.getOrThrow(allianceProfiles, {})).timeZone);
  for (const index of [0, 2, 6])
    putKudos(getMemberByName(roster, DEMO_LOGINS.leader.memberName).id, currentWeek, index);
  putKudos(getMemberByName(roster, DEMO_LOGINS.member.memberName).id, currentWeek, 4);
  await releaseKudos(demo);
}
