import { randomUUID } from 'node:crypto';
import { createMember } from '@alliance/core/members/membership';
import { putPower } from '@alliance/core/members/power';
import { memberChanges, memberNotes, members } from '@alliance/core/members/tables';
import { addDays, addWeeks } from '@alliance/core/time/calendar';
import { DEFAULT_RESET_TIME, getGameTimestamp } from '@alliance/core/time/gameTime';
import type { Timestamp } from '@alliance/core/time/timestamp';
import { getMemberByName, type DemoContext } from './demoContext.ts';

/** Each change led to the member's present name or rank. */
const CHANGES = [
  { name: 'Rowan', field: 'name', previousValue: 'RedRowan', daysAgo: 9 },
  { name: 'Rowan', field: 'rank', previousValue: 'R2', daysAgo: 37 },
  { name: 'Saffron', field: 'rank', previousValue: 'R3', daysAgo: 3 },
  { name: 'Paprika', field: 'rank', previousValue: 'R3', daysAgo: 3 },
  { name: 'Lady Vesper', field: 'name', previousValue: 'Vesper', daysAgo: 18 },
  { name: 'IronMaple', field: 'rank', previousValue: 'R2', daysAgo: 24 },
  { name: 'Gizmo', field: 'name', previousValue: 'Commander48113', daysAgo: 52 },
] as const;

const NOTES = [
  {
    name: 'Rowan',
    authorName: 'Orla',
    daysAgo: 4,
    text: 'Strong on defence and calls targets well. Candidate for R4 next season.',
  },
  {
    name: 'Rowan',
    authorName: 'Kestrel',
    daysAgo: 20,
    text: 'Works late on Thursdays, so put him in the second Canyon slot.',
  },
  { name: 'Paprika', authorName: 'Kestrel', daysAgo: 3, text: 'Quiet since December. Check in before the next Storm.' },
] as const;

const FORMER_MEMBERS = [
  { name: 'Marlowe', daysAgo: 5, totalPower: 231_480_200 },
  { name: 'Tempest', daysAgo: 26, totalPower: 188_052_900 },
  { name: '검은곰', daysAgo: 47, totalPower: 162_907_400 },
] as const;

function getEarlierTime({ currentWeek }: DemoContext, dayCount: number): Timestamp {
  return getGameTimestamp(addDays(currentWeek, -dayCount), '16:30', DEFAULT_RESET_TIME);
}

/** Adds renames, rank changes, officers' notes and former members. */
export async function seedMemberHistory(demo: DemoContext): Promise<void> {
  const { records } = demo;
  const allMembers = await records.list(members);
  for (const { name, field, previousValue, daysAgo } of CHANGES) {
    const member = getMemberByName(allMembers, name);
    const changedAt = getEarlierTime(demo, daysAgo);
    records.put(memberChanges, {
      memberId: member.id,
      changedAt,
      date: changedAt.slice(0, 10),
      field,
      previousValue,
      newValue: member[field],
    });
    if (field === 'name') records.put(members, { ...member, aliases: [previousValue] });
  }
  for (const { name, authorName, daysAgo, text } of NOTES) {
    records.put(memberNotes, {
      id: randomUUID(),
      memberId: getMemberByName(allMembers, name).id,
      authorId: getMemberByName(allMembers, authorName).id,
      text,
      createdAt: getEarlierTime(demo, daysAgo),
    });
  }
  await seedFormerMembers(demo);
}

async function seedFormerMembers(demo: DemoContext): Promise<void> {
  const { records, currentWeek } = demo;
  const joinedAt = getGameTimestamp(addWeeks(currentWeek, -12), '00:00', DEFAULT_RESET_TIME);
  for (const { name, daysAgo, totalPower } of FORMER_MEMBERS) {
    const member = createMember({ id: randomUUID(), name, rank: 'R2' }, joinedAt);
    records.put(members, { ...member, status: 'left', tenures: [{ joinedAt, leftAt: getEarlierTime(demo, daysAgo) }] });
    await putPower(records, addWeeks(currentWeek, -Math.ceil(daysAgo / 7)), {
      memberId: member.id,
      basis: 'total',
      value: totalPower,
    });
  }
}
