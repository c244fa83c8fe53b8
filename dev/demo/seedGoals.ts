import { goals } from '@alliance/core/goals/tables';
import { members } from '@alliance/core/members/tables';
import { getMemberByName, type DemoContext } from './demoContext.ts';
import { DEMO_LOGINS } from './logins.ts';

/** The R4 has no goal, so that the empty state can be seen. */
export async function seedGoals({ records }: DemoContext): Promise<void> {
  const roster = await records.list(members);
  const leaderId = getMemberByName(roster, DEMO_LOGINS.leader.memberName).id;
  records.put(goals, { memberId: leaderId, metric: 'vs', target: 120_000_000 });
  const memberId = getMemberByName(roster, DEMO_LOGINS.member.memberName).id;
  records.put(goals, { memberId, metric: 'total', target: 20_000_000 });
}
