import { allianceProfiles } from '@alliance/core/alliance/tables';
import { goals } from '@alliance/core/goals/tables';
import { members } from '@alliance/core/members/tables';
import { addWeeks, type CalendarDate } from '@alliance/core/time/calendar';
import { getZonedWeek } from '@alliance/core/time/timeZone';
import { getMemberByName, type DemoContext } from './demoContext.ts';
import { DEMO_LOGINS } from './logins.ts';

/** The R4 has no goal, so that the empty state can be seen. */
export async function seedGoals({ records, currentTime }: DemoContext): Promise<void> {
  const { timeZone } = await records.getOrThrow(allianceProfiles, {});
  const getPastWeek = (weekCount: number): CalendarDate => addWeeks(getZonedWeek(currentTime, timeZone), -weekCount);
  const roster = await records.list(members);
  const leaderId = getMemberByName(roster, DEMO_LOGINS.leader.memberName).id;
  records.put(goals, { memberId: leaderId, startWeek: getPastWeek(8), metric: 'vs', target: 120_000_000 });
  const memberId = getMemberByName(roster, DEMO_LOGINS.member.memberName).id;
  records.put(goals, { memberId, startWeek: getPastWeek(8), metric: 'total', target: 10_000_000 });
  records.put(goals, { memberId, startWeek: getPastWeek(3), metric: 'total', target: 20_000_000 });
}
