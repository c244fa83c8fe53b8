import { members } from '@alliance/core/members/tables';
import { STANDARD_DURATION_HOURS } from '@alliance/core/shields/shield';
import { shields } from '@alliance/core/shields/tables';
import { addMinutes } from '@alliance/core/time/timestamp';
import { phaseAlerts } from '@alliance/core/timers/tables';
import { getMemberByName, type DemoContext } from './demoContext.ts';
import { DEMO_LOGINS } from './logins.ts';
import { DEMO_NAMES } from './names.ts';

/** Gives about half of the members a shield, and the R5 two Arms Race alerts. The R1 login has no record. */
export async function seedShields({ records, random, currentTime }: DemoContext): Promise<void> {
  const allMembers = await records.list(members);

  function putShield(name: string, durationHours: number, remainingMinutes: number): void {
    const startsAt = addMinutes(currentTime, remainingMinutes - durationHours * 60);
    records.put(shields, { memberId: getMemberByName(allMembers, name).id, startsAt, durationHours, endedAt: null });
  }

  for (const name of DEMO_NAMES) {
    if (name === DEMO_LOGINS.member.memberName || random.getBoolean(0.5)) continue;
    const durationHours = STANDARD_DURATION_HOURS[random.getInteger(0, 2)] ?? 24;
    putShield(name, durationHours, random.getInteger(-60, durationHours * 60));
  }
  putShield(DEMO_LOGINS.leader.memberName, 8, 200);
  putShield(DEMO_LOGINS.officer.memberName, 24, 1380);

  const memberId = getMemberByName(allMembers, DEMO_LOGINS.leader.memberName).id;
  records.put(phaseAlerts, { memberId, phaseIndexes: [4, 1], themes: [], leadMinutes: 0 });
}
