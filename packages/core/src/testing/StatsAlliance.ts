import { allianceProfiles } from '../alliance/tables.ts';
import { exercises, type Exercise } from '../exercises/tables.ts';
import type { ExerciseKind } from '../game/exercises.ts';
import { powerSnapshots, type Member } from '../members/tables.ts';
import { scores, type ScoreCategory } from '../scores/tables.ts';
import type { StatsContext } from '../stats/statsContext.ts';
import { stormMatches, type StormMatch } from '../storms/tables.ts';
import { getWeekStart, type CalendarDate } from '../time/calendar.ts';
import { DEFAULT_RESET_TIME, getGameWeek } from '../time/gameTime.ts';
import type { Timestamp } from '../time/timestamp.ts';
import { TestAlliance } from './TestAlliance.ts';

/** The last completed week at the start of the clock. */
export const LAST_WEEK = '2027-01-04';

/** A test alliance in Europe/Berlin whose past events are stored directly. */
export class StatsAlliance extends TestAlliance {
  get context(): StatsContext {
    const profile = this.view.get(allianceProfiles, {});
    if (!profile) throw new Error('StatsAlliance has no profile');
    return { view: this.view, profile, currentTime: this.currentTime };
  }

  getContextIn(timeZone: string): StatsContext {
    return { ...this.context, profile: { ...this.context.profile, timeZone } };
  }

  /** Adds a member who by default joined before every event of a test. */
  addPlayer(name: string, joinedAt: Timestamp = '2026-01-01T00:00:00.000Z', leftAt: Timestamp | null = null): Member {
    return this.addMember({ name, status: leftAt === null ? 'active' : 'left', tenures: [{ joinedAt, leftAt }] });
  }

  /** By default a rostered Desert Storm of team A on the Friday of `LAST_WEEK`. */
  putMatch(fields: Partial<StormMatch> = {}): StormMatch {
    const startsAt = fields.startsAt ?? '2027-01-08T20:00:00.000Z';
    return this.put(stormMatches, {
      id: this.createId(),
      type: 'desert',
      team: 'A',
      startsAt,
      week: getGameWeek(startsAt, DEFAULT_RESET_TIME),
      signupClosesAt: startsAt,
      preparation: 'rostered',
      isClosed: false,
      assignmentBasis: 'hero',
      briefing: '',
      result: null,
      opponent: '',
      ownScore: null,
      opponentScore: null,
      autoCreated: false,
      ...fields,
    });
  }

  putExercise(date: CalendarDate = '2027-01-06', kind: ExerciseKind = 'marshal'): Exercise {
    return this.put(exercises, { id: this.createId(), kind, date, week: getWeekStart(date), tier: 1, notes: '' });
  }

  putScore(event: StormMatch | Exercise, member: Member, value: number, category?: ScoreCategory): void {
    this.put(scores, {
      eventId: event.id,
      memberId: member.id,
      category: category ?? ('kind' in event ? 'damage' : 'total'),
      value,
      source: 'manual',
      week: event.week,
    });
  }

  putHeroPower(member: Member, date: CalendarDate, heroPower: number): void {
    this.put(powerSnapshots, { memberId: member.id, date, heroPower, totalPower: null });
  }
}
