import { randomUUID } from 'node:crypto';
import { attendanceMarks, timeOffPeriods } from '@alliance/core/attendance/tables';
import { members } from '@alliance/core/members/tables';
import { scores } from '@alliance/core/scores/tables';
import { rosterSlots, stormMatches, type StormMatch } from '@alliance/core/storms/tables';
import { addDays } from '@alliance/core/time/calendar';
import { DEFAULT_RESET_TIME, getGameDay } from '@alliance/core/time/gameTime';
import sortBy from 'lodash/sortBy.js';
import { getMemberByName, type DemoContext } from './demoContext.ts';
import { DEMO_LOGINS } from './logins.ts';

/** Marks the starters who have no score in closed matches, and adds time off, one period of it over an upcoming start. */
export async function seedAttendance(demo: DemoContext): Promise<void> {
  const { records, random, currentTime } = demo;
  const allMembers = sortBy(await records.list(members), 'name');
  const matches = sortBy(await records.list(stormMatches), ['startsAt', 'type']);

  async function listStarterIds(match: StormMatch): Promise<string[]> {
    const slots = await records.listBy(rosterSlots, 'matchId', match.id);
    const starterIds = new Set(slots.filter(({ role }) => role === 'starter').map(({ memberId }) => memberId));
    return allMembers.map(({ id }) => id).filter((id) => starterIds.has(id));
  }

  function putTimeOff(memberId: string, startDate: string, dayCount: number, reason: string): void {
    const endDate = addDays(startDate, dayCount - 1);
    records.put(timeOffPeriods, { memberId, id: randomUUID(), startDate, endDate, reason });
  }

  for (const match of matches.filter(({ isClosed }) => isClosed)) {
    const scorerIds = new Set((await records.listBy(scores, 'eventId', match.id)).map(({ memberId }) => memberId));
    for (const memberId of await listStarterIds(match)) {
      if (scorerIds.has(memberId)) continue;
      const status = random.getBoolean(0.35) ? 'excused' : 'noShow';
      records.put(attendanceMarks, { matchId: match.id, memberId, status, week: match.week });
    }
  }

  const gameDay = getGameDay(currentTime, DEFAULT_RESET_TIME);
  const loginMember = getMemberByName(allMembers, DEMO_LOGINS.member.memberName);
  putTimeOff(loginMember.id, addDays(gameDay, -38), 4, 'Moving house');
  putTimeOff(loginMember.id, addDays(gameDay, 19), 9, 'Skiing, little signal');

  const nextMatch = matches.find(({ startsAt, preparation }) => startsAt > currentTime && preparation === 'rostered');
  if (!nextMatch) return;
  const starterIds = await listStarterIds(nextMatch);
  const absentStarter = allMembers.find(({ id, hasAccount }) => !hasAccount && starterIds.includes(id));
  const matchDay = getGameDay(nextMatch.startsAt, DEFAULT_RESET_TIME);
  if (absentStarter) putTimeOff(absentStarter.id, addDays(matchDay, -1), 4, 'Work trip');
}
