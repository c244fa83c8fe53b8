import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { findTimeOff } from '../attendance/timeOff.ts';
import { listActiveMembers } from '../members/memberQueries.ts';
import type { Member } from '../members/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import { addDays, type CalendarDate } from '../time/calendar.ts';
import { getGameDay } from '../time/gameTime.ts';
import type { Timestamp } from '../time/timestamp.ts';
import { getResetTime } from '../timers/armsRace.ts';
import { trainDays, type TrainDay } from './tables.ts';
import { getNextTrainDay, getTrainDay } from './trainQueries.ts';

/** A member's turns as conductor, past and scheduled. */
export interface ConductorStanding {
  readonly member: Member;
  readonly turnCount: number;
  readonly lastTurnDate: CalendarDate | null;
}

export interface ProposedDay {
  readonly day: TrainDay;
  /** The standing before this turn. Undefined when the day has a conductor already or nobody is free. */
  readonly pick: ConductorStanding | undefined;
  /** The members ahead of `pick` who have time off that day. */
  readonly skippedMembers: readonly Member[];
}

/** Fewest turns first, then the longest wait, which for a member without a turn began when they joined. */
function sortStandings(standings: readonly ConductorStanding[]): ConductorStanding[] {
  return sortBy(standings, [
    'turnCount',
    ({ lastTurnDate, member }) => lastTurnDate ?? member.tenures.at(-1)?.joinedAt,
    ({ member }) => member.name.toLowerCase(),
  ]);
}

/** Returns the active members in the order in which they are due to conduct. */
export function listConductorQueue(view: RecordView): ConductorStanding[] {
  const turnsByMemberId = new Map<string, { turnCount: number; lastTurnDate: CalendarDate }>();
  for (const { conductorId, date } of view.list(trainDays)) {
    if (conductorId === null) continue;
    const { turnCount = 0, lastTurnDate = date } = turnsByMemberId.get(conductorId) ?? {};
    turnsByMemberId.set(conductorId, {
      turnCount: turnCount + 1,
      lastTurnDate: date > lastTurnDate ? date : lastTurnDate,
    });
  }
  return sortStandings(
    listActiveMembers(view).map((member) => ({
      member,
      ...(turnsByMemberId.get(member.id) ?? { turnCount: 0, lastTurnDate: null }),
    })),
  );
}

/** Returns the date of the last turn that the conductor of `day` had before it. */
export function findPreviousTurnDate(view: RecordView, day: TrainDay): CalendarDate | undefined {
  const earlierDays = view
    .list(trainDays)
    .filter(({ conductorId, date }) => conductorId === day.conductorId && date < day.date);
  return sortBy(earlierDays, 'date').at(-1)?.date;
}

export function hasTimeOffAtDeparture(view: RecordView, memberId: string, day: TrainDay): boolean {
  return findTimeOff(view, memberId, getGameDay(day.departsAt, getResetTime(view))) !== undefined;
}

/** Proposes conductors for the open days among the seven from `startDate`, or from the next train if that is later. */
export function proposeFairWeek(view: RecordView, startDate: CalendarDate, currentTime: Timestamp): ProposedDay[] {
  const nextDate = getNextTrainDay(view, currentTime).date;
  const firstDate = startDate > nextDate ? startDate : nextDate;
  let queue = listConductorQueue(view);
  const proposal: ProposedDay[] = [];
  for (const dayIndex of range(7)) {
    const proposedDay = proposeDay(view, getTrainDay(view, addDays(firstDate, dayIndex)), queue);
    proposal.push(proposedDay);
    queue = sortStandings(
      queue.map((standing) =>
        standing === proposedDay.pick
          ? { ...standing, turnCount: standing.turnCount + 1, lastTurnDate: proposedDay.day.date }
          : standing,
      ),
    );
  }
  return proposal;
}

function proposeDay(view: RecordView, day: TrainDay, queue: readonly ConductorStanding[]): ProposedDay {
  const skippedMembers: Member[] = [];
  if (day.conductorId !== null) return { day, pick: undefined, skippedMembers };
  for (const standing of queue) {
    if (standing.member.id === day.assignedVipId) continue;
    if (!hasTimeOffAtDeparture(view, standing.member.id, day)) return { day, pick: standing, skippedMembers };
    skippedMembers.push(standing.member);
  }
  return { day, pick: undefined, skippedMembers };
}
