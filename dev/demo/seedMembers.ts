import { randomUUID } from 'node:crypto';
import { createMember } from '@alliance/core/members/membership';
import type { Rank } from '@alliance/core/members/ranks';
import { members, powerSnapshots, type Member } from '@alliance/core/members/tables';
import { getGameTimestamp, DEFAULT_RESET_TIME } from '@alliance/core/time/gameTime';
import type { DemoContext } from './demoContext.ts';
import { DEMO_LOGINS } from './logins.ts';
import { DEMO_NAMES } from './names.ts';

const OFFICER_NAMES = ['Orla', '별빛늑대', 'Ulf', 'Tove', 'Мирон', 'Saffron'];
/** Joined this week and has no power reading yet. */
const NEWCOMER_NAME = 'Nim42';

function getRank(name: string, index: number): Rank {
  if (name === DEMO_LOGINS.leader.memberName) return 'R5';
  if (OFFICER_NAMES.includes(name)) return 'R4';
  if (name === DEMO_LOGINS.member.memberName || index >= 85) return 'R1';
  return index < 50 ? 'R3' : 'R2';
}

/** Adds the members around the R5, who exists already, and a weekly power reading for each. */
export async function seedMembers(demo: DemoContext): Promise<void> {
  const { records, pastWeeks, currentWeek } = demo;
  const existingMembers = await records.list(members);
  for (const [index, name] of DEMO_NAMES.entries()) {
    const existingMember = existingMembers.find((member) => member.name === name);
    const firstWeek = name === NEWCOMER_NAME ? currentWeek : (pastWeeks[0] ?? currentWeek);
    const fields = { id: existingMember?.id ?? randomUUID(), name, rank: getRank(name, index) };
    const member = {
      ...createMember(fields, getGameTimestamp(firstWeek, '00:00', DEFAULT_RESET_TIME)),
      hasAccount: existingMember !== undefined,
    };
    records.put(members, name === NEWCOMER_NAME ? member : seedPowerHistory(demo, member, index));
  }
}

/** Writes the readings and returns `member` with the latest one. */
function seedPowerHistory(
  { records, random, pastWeeks, currentWeek }: DemoContext,
  member: Member,
  strengthIndex: number,
): Member {
  const dates = [...pastWeeks, currentWeek];
  const finalHeroPower = 212e6 - strengthIndex * 1.3e6 + random.getInteger(-3e6, 3e6);
  const totalToHeroRatio = 1.45 + random.getFraction() * 0.35;
  const growthPerWeek = 0.004 + random.getFraction() * 0.018;
  let latestMember = member;
  for (const [index, date] of dates.entries()) {
    const remainingWeekCount = dates.length - 1 - index;
    const isMissing = remainingWeekCount > 0 && random.getBoolean(0.04);
    if (isMissing) continue;
    const heroPower = Math.round(
      finalHeroPower / (1 + growthPerWeek * (remainingWeekCount + random.getFraction() * 0.8)),
    );
    const totalPower = Math.round(heroPower * totalToHeroRatio);
    records.put(powerSnapshots, { memberId: member.id, date, heroPower, totalPower });
    latestMember = { ...member, heroPower, totalPower, heroPowerDate: date, totalPowerDate: date };
  }
  return latestMember;
}
