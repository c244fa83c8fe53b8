import { setAttendance, setTimeOff } from '../attendance/attendanceCommands.ts';
import type { AttendanceStatus } from '../attendance/tables.ts';
import type { Member } from '../members/tables.ts';
import type { ScoreCategory } from '../scores/tables.ts';
import { setMatchScores } from '../storms/resultCommands.ts';
import { confirmRoster, setRosterRoles } from '../storms/rosterCommands.ts';
import type { RosterRole, StormMatch } from '../storms/tables.ts';
import { addWeeks, type CalendarDate } from '../time/calendar.ts';
import { TestAlliance } from './TestAlliance.ts';

/** A `TestAlliance` with shorthands for played matches, attendance and time off. The leader sends every command. */
export class ReviewAlliance extends TestAlliance {
  /** Creates the Friday match `weekOffset` weeks from the current week, with a confirmed roster. */
  async addRosteredMatch(
    weekOffset: number,
    starters: readonly Member[],
    fields: Partial<Pick<StormMatch, 'type' | 'team'>> = {},
  ): Promise<StormMatch> {
    const match = await this.addMatch({ startsAt: `${addWeeks('2027-01-15', weekOffset)}T20:00:00.000Z`, ...fields });
    for (const starter of starters) await this.setRole(match, starter, 'starter');
    await this.execute(confirmRoster, { matchId: match.id });
    return this.getMatch(match.id);
  }

  setRole(match: StormMatch, member: Member, role: RosterRole | null): Promise<void> {
    return this.execute(setRosterRoles, { matchId: match.id, moves: [{ memberId: member.id, role }] });
  }

  setStatus(match: StormMatch, member: Member, status: AttendanceStatus | null): Promise<void> {
    return this.execute(setAttendance, { matchId: match.id, entries: [{ memberId: member.id, status }] });
  }

  setScore(match: StormMatch, member: Member, value: number | null, category: ScoreCategory = 'total'): Promise<void> {
    return this.execute(setMatchScores, { matchId: match.id, entries: [{ memberId: member.id, category, value }] });
  }

  /** Returns the id of the new period. */
  async addTimeOff(member: Member, startDate: CalendarDate, endDate: CalendarDate): Promise<string> {
    const timeOffId = this.createId();
    await this.execute(setTimeOff, { memberId: member.id, timeOffId, details: { startDate, endDate, reason: '' } });
    return timeOffId;
  }
}
